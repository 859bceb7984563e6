// Broadcasting with real server, hub and rigctld processes, judged by the sound that the hub writes.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import WebSocket from 'ws';
import { openEncoder } from '../cli/live/encoder.js';
import { FrameCutter, SAMPLE_RATE, toFloatSamples } from '../core/audioFormat.js';
import { LIVE_LIMIT_MS } from '../core/broadcastState.js';
import { startProcess } from './support/processes.js';
import { FIRST_FORMATS, unlessInHistory, unpackRelease } from './support/released.js';
import { startRigctld } from './support/rigctld.js';
import { ScriptedSender } from './support/scriptedPeers.js';
import { makeSpeech, peak, shareHeard, toBytes, toWav } from './support/speech.js';
import { startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

const speech = makeSpeech({ seconds: 3, seed: 11 });
let rig, stack, recording, longRecording;

before(async () => {
  rig = await startRigctld();
  stack = await startStack({ radio: rig.url });
  recording = await stack.upload(toWav(speech));
  longRecording = await stack.upload(toWav(makeSpeech({ seconds: 60, seed: 12 })));
});

after(async () => {
  await stack?.close();
  await rig?.kill();
});

const idle = () => stack.waitForStatus({ broadcastState: 'idle' });
const codeOf = (promise) =>
  promise.then(
    () => 'ok',
    ({ code }) => code,
  );

const BROADCASTS = {
  async live() {
    const sender = stack.startLive();
    sender.child.stdin.write(toBytes(speech));
    await sender.printed(/(On air)/);
    const wasKeyed = await rig.isKeyed();
    sender.child.stdin.end();
    assert.equal(await sender.exited, 0, sender.output);
    return wasKeyed;
  },
  async recording() {
    await stack.admin.hub.play(recording.id);
    await stack.waitForStatus({ broadcastState: 'playing' });
    return rig.isKeyed();
  },
};

for (const [mode, output, otherOutput] of [
  ['radio', 'radio', 'speaker'],
  ['internet', 'speaker', 'radio'],
]) {
  for (const [kind, broadcast] of Object.entries(BROADCASTS)) {
    test(`${kind} in ${mode} mode sounds on the ${output} output only`, async () => {
      assert.equal((await stack.admin.hub.setMode(mode)).mode, mode);
      const heard = stack.listen();
      assert.equal(await broadcast(), mode === 'radio');
      await idle();
      assert.ok(shareHeard(speech, heard(output)) > 0.9);
      assert.equal(peak(heard(otherOutput)), 0);
      assert.equal(await rig.isKeyed(), false);
    });
  }
}

test('the radio is on the licensed frequency, and the log names each broadcast and its user', async () => {
  assert.equal(await rig.frequencyHz(), 454_100_000);
  const log = await waitFor('the log', async () => (await stack.log()).length === 8 && stack.log());
  const oneMode = ['mode_change', 'live_start', 'live_stop', 'play'];
  assert.deepEqual(
    log.map(({ action }) => action),
    [...oneMode, ...oneMode],
  );
  assert.ok(log.every(({ result, userId }) => result === 'ok' && userId === stack.admin.user.id));
  assert.match(log[2].detail, /\d+ s; delay \d+ ms, \d+ ms concealed, 0 ms lost/);
});

test('a trim is applied, and a replaced or damaged file never plays from the cache', async () => {
  const whole = makeSpeech({ seconds: 6, seed: 13 });
  const part = (fromSec, toSec) => whole.subarray(fromSec * SAMPLE_RATE, toSec * SAMPLE_RATE);
  const trimmed = await stack.upload(toWav(whole), { trimStartSec: 2, trimEndSec: 4 });
  async function play() {
    const heard = stack.listen();
    await stack.admin.hub.play(trimmed.id);
    await idle();
    return heard('speaker');
  }

  const first = await play();
  assert.ok(shareHeard(part(2, 4), first) > 0.9);
  assert.ok(shareHeard(part(0, 2), first) < 0.2 && shareHeard(part(4, 6), first) < 0.2);

  const { api } = stack.admin;
  const body = new FormData();
  const replacement = makeSpeech({ seconds: 2, seed: 14 });
  body.append('file', new Blob([toWav(replacement)]), 'new.wav');
  await fetch(api.recordingFileUrl(trimmed.id), { method: 'PUT', headers: api.headers, body });
  assert.ok(shareHeard(replacement, await play()) > 0.9);

  const cache = join(stack.dir, 'hub', 'recordings');
  for (const name of await readdir(cache)) await writeFile(join(cache, name), 'worn-out card');
  assert.ok(shareHeard(replacement, await play()) > 0.9);
});

test('the mode cannot change, and nothing else can start, while a recording plays', async () => {
  const { hub } = stack.admin;
  await hub.play(longRecording.id);
  const refusals = await Promise.all([hub.setMode('radio'), hub.goLive(), hub.soundTest()].map(codeOf));
  assert.deepEqual(refusals, ['busy', 'busy', 'busy']);
  await hub.stop();
  assert.equal((await idle()).mode, 'internet');
});

test('twenty officials press Go Live at once, and exactly one wins', async () => {
  const officials = [];
  while (officials.length < 20)
    officials.push(await stack.addMember(['live'], `Official ${officials.length}`));
  const answers = await Promise.all(officials.map(({ hub }) => codeOf(hub.goLive())));
  assert.deepEqual(answers.toSorted(), [...Array(19).fill('busy'), 'ok']);
  const winner = officials[answers.indexOf('ok')];
  const { broadcastState, broadcast } = await stack.status();
  assert.deepEqual([broadcastState, broadcast.userId], ['live', winner.user.id]);
  await winner.hub.stop();
  await idle();
});

test('a mode switch racing Go Live never leaves a broadcast on the wrong output', async () => {
  const { hub } = stack.admin;
  for (const headStartMs of [0, 2, 5, 10, 20, 50]) {
    const { mode: from } = await idle();
    const to = from === 'radio' ? 'internet' : 'radio';
    const live = codeOf(hub.goLive());
    await new Promise((resolve) => setTimeout(resolve, headStartMs));
    const [switched, wentLive] = await Promise.all([codeOf(hub.setMode(to)), live]);
    const { mode, broadcast } = await stack.status();
    assert.ok(switched === 'ok' || wentLive === 'ok');
    assert.equal(mode, switched === 'ok' ? to : from);
    assert.equal(await rig.isKeyed(), wentLive === 'ok' && mode === 'radio');
    if (wentLive !== 'ok') continue;
    assert.equal(broadcast.output, mode === 'radio' ? 'radio' : 'speaker');
    await hub.stop();
  }
});

test('a repeated command acts once, also after a restart, and one that reaches a frozen hub late does not act', async () => {
  await idle();
  await stack.admin.hub.setMode('internet');
  const sendTest = () =>
    stack.admin.api.call('POST', `/mosques/${stack.mosque.id}/hub/test`, { commandId: 'once' });
  await sendTest();
  await idle();
  await sendTest();
  await stack.hub.stop('SIGKILL');
  await stack.startHub();
  await waitFor('the restarted hub to answer', sendTest);
  const heard = stack.listen();

  await stack.hub.freeze();
  await assert.rejects(stack.admin.hub.play(recording.id), { status: 503, message: 'Hub unreachable' });
  stack.hub.thaw();
  await waitFor('the hub to answer', () => stack.admin.hub.setMode('internet'));
  assert.equal((await stack.status()).broadcastState, 'idle');
  assert.equal(peak(heard('speaker')), 0);
  assert.equal((await stack.log()).filter(({ facts }) => facts.kind === 'test').length, 1);
});

test('a broadcast of nothing but invalid Opus is logged as failed', async () => {
  const sender = await ScriptedSender.dial(stack.url, {
    token: stack.admin.token,
    mosqueId: stack.mosque.id,
  });
  const { broadcastId } = await sender.next('onAir');
  // Two 5 ms frames of equal length, which an odd number of bytes cannot be.
  sender.sendFrames(50, Uint8Array.of(0xe9, 1, 2, 3));
  sender.send({ type: 'stop' });
  assert.equal((await sender.next('ended')).error.code, 'bad_frame');
  await stack.waitForLog('live_start', 'failed', ({ facts }) => facts.cause === 'bad_frame');
  assert.equal((await stack.log()).filter(({ facts }) => facts.broadcastId === broadcastId).length, 1);
  await stack.admin.hub.acknowledge();
});

test("a sender that knows only the first release's protocol is heard, and told what it was promised", async () => {
  const heard = stack.listen();
  const socket = new WebSocket(`${stack.url.replace('http', 'ws')}/live`);
  const [told, receipts] = [[], []];
  socket.on('message', (data, isBinary) => (isBinary ? receipts.push(data) : told.push(JSON.parse(data))));
  const next = (type, isIt = () => true) =>
    waitFor(type, () => told.find((message) => message.type === type && isIt(message)));
  const header = (kind, sequence) => Buffer.of(kind, 0, 0, sequence >> 8, sequence);
  await once(socket, 'open');
  const [token, mosqueId] = [stack.admin.token, stack.mosque.id];
  socket.send(
    JSON.stringify({ type: 'start', version: 1, token, mosqueId, acknowledge: true, receipts: true }),
  );
  assert.equal((await next('onAir')).mode, 'internet');

  const encoder = await openEncoder();
  const frames = new FrameCutter().push(toFloatSamples(speech));
  frames.forEach((frame, sequence) =>
    socket.send(Buffer.concat([header(1, sequence), encoder.encodeFloat(frame)])),
  );
  const report = await next('report', ({ received }) => received === frames.length);
  for (const figure of ['level', 'bufferMs', 'jitterMs', 'concealedMs', 'droppedMs', 'remainingMs'])
    assert.equal(typeof report[figure], 'number', figure);
  assert.equal(report.waitingAdhan, null);
  socket.send(JSON.stringify({ type: 'stop' }));
  const { reason, error } = await next('ended');

  assert.deepEqual([reason, error], ['stopped', null]);
  assert.deepEqual(new Set(told.map(({ type }) => type)), new Set(['onAir', 'report', 'ended']));
  assert.deepEqual(
    receipts,
    frames.map((_, sequence) => header(2, sequence)),
  );
  assert.ok(shareHeard(speech, heard('speaker')) > 0.9);
});

test("the first release's `live` is heard", { skip: unlessInHistory(FIRST_FORMATS) }, async () => {
  const heard = stack.listen();
  const live = startProcess(['live', '--server', stack.url], {
    script: unpackRelease(FIRST_FORMATS, join(stack.dir, 'release')),
    env: { MOSQUE_BROADCAST_TOKEN: stack.admin.token },
    stdin: 'pipe',
  });
  live.child.stdin.end(toBytes(speech));
  assert.equal(await live.exited, 0, live.output);
  assert.ok(shareHeard(speech, heard('speaker')) > 0.9);
});

test('a second hub on the same folder is refused', async () => {
  const second = startProcess([
    'hub',
    '--server',
    stack.url,
    '--data',
    join(stack.dir, 'hub'),
    '--speaker',
    'default',
  ]);
  assert.equal(await second.exited, 1);
  await second.printed(/(Another hub is already running)/);
});

test('the hub ends a live broadcast at 90 minutes', async () => {
  await stack.admin.hub.setMode('radio');
  const sender = stack.startLive();
  sender.child.stdin.write(toBytes(makeSpeech({ seconds: 60, seed: 15 })));
  await stack.waitForStatus((hub) => hub.broadcast?.elapsedMs > 500);
  await stack.skipHubTime(LIVE_LIMIT_MS);
  await stack.waitForLog('live_stop', 'ok', ({ facts }) => facts.cause === 'time_limit');
  await idle();
  assert.equal(await rig.isKeyed(), false);
});
