// A radio mosque whose own speakers sound too, with real server, hub and rigctld processes. multimon-ng stands in
// for the town's receivers. The tests run in order.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { rm, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { childrenOf } from './support/children.js';
import { startRigctld } from './support/rigctld.js';
import { makeSpeech, peak, shareHeard, toBytes, toWav } from './support/speech.js';
import { startStack } from './support/stack.js';
import { waitFor } from './support/wait.js';

const CODES = ['DTMF: 7', 'DTMF: 7', 'DTMF: #', 'ZVEI1: 24680'];

const speech = makeSpeech({ seconds: 2, seed: 31 });
const sermon = makeSpeech({ seconds: 60, seed: 32 });
let rig, stack, recording;

before(async () => {
  rig = await startRigctld();
  stack = await startStack({
    radio: rig.url,
    hubArgs: ['--radio-open', 'dtmf:77#', '--radio-close', 'zvei:24680'],
  });
  recording = await stack.upload(toWav(speech));
  await stack.admin.hub.setMode('radio');
  await stack.admin.api.saveSound(stack.mosque.id, { speakersInRadioMode: true });
  await stack.waitForStatus({ hasSettings: true });
});

after(async () => {
  await stack?.close();
  await rig?.kill();
});

/** What a receiver decodes, less the single tones that a vowel can pass for. */
function codesIn(samples) {
  const run = (program, args, input) =>
    execFileSync(program, args.split(' '), { input, maxBuffer: Infinity });
  const resampled = run('ffmpeg', '-v error -i pipe:0 -ar 22050 -f s16le pipe:1', toWav(samples));
  const decoded = run('multimon-ng', '-q -a DTMF -a ZVEI1 -t raw -', resampled).toString();
  return decoded.match(/DTMF: .|ZVEI1: \w{5,}/g) ?? [];
}

async function play() {
  const heard = stack.listen();
  await stack.admin.hub.play(recording.id);
  await stack.waitForStatus({ broadcastState: 'idle' });
  return { speaker: heard('speaker'), radio: heard('radio') };
}

async function preach() {
  const heard = stack.listen();
  const sender = stack.startLive();
  sender.child.stdin.write(toBytes(sermon));
  await waitFor('the sermon', () => peak(heard('speaker')) > 0.05);
  return { heard, sender };
}

test('the hall and the town hear the same voice, and only the town hears the codes', async () => {
  const heard = stack.listen();
  const sender = stack.startLive();
  sender.child.stdin.end(toBytes(speech));
  assert.equal(await sender.exited, 0, sender.output);
  for (const output of ['speaker', 'radio']) assert.ok(shareHeard(speech, heard(output)) > 0.8, output);
  assert.deepEqual(
    [codesIn(heard('radio')), codesIn(heard('speaker')), await rig.isKeyed()],
    [CODES, [], false],
  );
});

test('the receivers are closed when the sender is lost', async () => {
  const { heard, sender } = await preach();
  await sender.stop('SIGKILL');
  await stack.waitForStatus({ broadcastState: 'error' });
  assert.deepEqual([codesIn(heard('radio')), await rig.isKeyed()], [CODES, false]);
  await stack.admin.hub.acknowledge();
});

test("a killed guard ends the radio's part, under its own name, and the hall hears on", async () => {
  await preach();
  const isGuard = (pid) => readFileSync(`/proc/${pid}/cmdline`, 'utf8').includes('guard');
  process.kill(childrenOf(stack.hub.child.pid).find(isGuard), 'SIGKILL');
  await stack.waitForLog(
    'live_stop',
    'failed',
    ({ facts }) => facts.cause === 'guard_failed' && facts.output === 'radio',
  );
  const heard = stack.listen();
  await waitFor('the sermon to go on', () => peak(heard('speaker')) > 0.05);
  await stack.admin.hub.stop();
  await stack.waitForStatus({ broadcastState: 'error' });
  assert.equal(await rig.isKeyed(), false);
  await stack.admin.hub.acknowledge();
});

test('rigctld killed while keyed says "Check it now" until the unkey is confirmed', async () => {
  const { sender } = await preach();
  await rig.kill();
  const { broadcast } = await stack.waitForStatus(({ troubles }) =>
    troubles.some(({ code }) => code === 'radio_not_unkeyed'),
  );
  assert.deepEqual(broadcast.outputs, ['speaker']);
  await sender.printed(/(Check it now)/);
  await stack.admin.hub.stop();
  rig = await startRigctld({ port: rig.port });
  await stack.waitForStatus(({ troubles, error }) => troubles.length === 0 && error);
  await stack.admin.hub.acknowledge();
});

test('each output has its own volume, and the codes keep theirs', async () => {
  const full = await play();
  await stack.admin.hub.setVolume('speaker', 50);
  assert.deepEqual((await stack.admin.hub.setVolume('radio', 0)).volumes, { speaker: 50, radio: 0 });
  const { speaker, radio } = await play();
  assert.ok(Math.abs(peak(speaker) / peak(full.speaker) - 0.5) < 0.02);
  assert.deepEqual([shareHeard(speech, radio), codesIn(radio)], [0, CODES]);
  await stack.admin.hub.setVolume('radio', 80);
});

const MISHAPS = {
  async 'whose state file is cut short'() {
    await truncate(join(stack.dir, 'hub', 'state.json'), 40);
    await stack.startHub();
    await stack.waitForStatus(({ troubles }) => troubles.some(({ code }) => code === 'state_recovered'));
  },
  async 'that replaces the old one'() {
    await rm(join(stack.dir, 'hub'), { recursive: true });
    await stack.startHub();
    await stack.admin.api.replaceHub(stack.mosque.id, await stack.hub.printed(/Pairing code: (\w+)\n/));
  },
};

for (const [name, happen] of Object.entries(MISHAPS)) {
  test(`a hub ${name} goes on by radio, at the same volumes`, async () => {
    await stack.hub.stop();
    await happen();
    const { mode, volumes } = await stack.waitForStatus({ hasSettings: true });
    assert.deepEqual([mode, volumes], ['radio', { speaker: 50, radio: 80 }]);
    assert.ok(shareHeard(speech, (await play()).radio) > 0.9);
  });
}
