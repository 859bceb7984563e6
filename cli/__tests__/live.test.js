import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { FRAME_MS, FRAME_SAMPLES, SAMPLE_RATE } from '../../core/audioFormat.js';
import { CLI } from '../../e2e/support/processes.js';
import { makeSpeech, peak, readWav, shareHeard, toBytes } from '../../e2e/support/speech.js';
import { startStack } from '../../e2e/support/stack.js';
import { waitFor } from '../../e2e/support/wait.js';

let stack;
before(async () => (stack = await startStack()));
after(() => stack.close());

/** A gap on a busy machine splits a window or two, but the first and last words must be there. */
function assertHeard(speech) {
  const heard = readWav(stack.speakerFile);
  for (const part of [speech.subarray(0, SAMPLE_RATE), speech.subarray(-SAMPLE_RATE)]) {
    assert.ok(shareHeard(part, heard) > 0.6);
  }
}

test('a recording piped in all at once is paced, and heard from its first word to its last', async () => {
  const speech = makeSpeech({ seconds: 12, seed: 21 });
  const live = stack.startLive();
  live.child.stdin.end(toBytes(speech));
  assert.equal(await live.exited, 0, live.output);
  assertHeard(speech);
  assert.equal((await stack.waitForLog('live_stop', 'ok')).facts.droppedMs, 0);
});

test('what a microphone hears while connecting is broadcast too, and Ctrl-C plays out the rest', async () => {
  const speech = makeSpeech({ seconds: 2, seed: 22 });
  const live = stack.startLive();
  // In two pieces, the first ending in the middle of a sample. The input stays open, as a microphone's does.
  for (const piece of [toBytes(speech).subarray(0, 333), toBytes(speech).subarray(333)])
    live.child.stdin.write(piece);
  await live.printed(/(On air)/);
  await waitFor('the pipe to empty', () => live.child.stdin.writableLength === 0);
  assert.equal(await live.stop('SIGINT'), 0, live.output);
  assertHeard(speech);
});

test('no full garbage collection holds up a microphone once on air', async () => {
  const live = spawn(process.execPath, ['--trace-gc', CLI, 'live', '--server', stack.url], {
    env: { ...process.env, MOSQUE_BROADCAST_TOKEN: stack.admin.token },
  });
  const printed = text(live.stdout);
  // V8 tidies its heap 8 s after the start.
  const bytes = toBytes(makeSpeech({ seconds: 10, seed: 24 }));
  for (let at = 0; at < bytes.length; at += 2 * FRAME_SAMPLES) {
    live.stdin.write(bytes.subarray(at, at + 2 * FRAME_SAMPLES));
    await sleep(FRAME_MS);
  }
  live.stdin.end();
  const [, starting, onAir] = (await printed).match(/(.*)On air(.*)Stopped/s);
  assert.match(starting, /Mark-Compact/);
  assert.doesNotMatch(onAir, /Mark-Compact/);
});

test('it signs in on the terminal, without showing the password', async () => {
  const speech = makeSpeech({ seconds: 1, seed: 23 });
  const path = join(stack.dir, 'speech.raw');
  writeFileSync(path, toBytes(speech));
  const command = `"${process.execPath}" "${CLI}" live --server ${stack.url} < "${path}"`;
  const terminal = spawn('script', ['--quiet', '--return', '--command', command, '/dev/null']);
  const exited = once(terminal, 'close');
  let screen = '';
  terminal.stdout.on('data', (shown) => (screen += shown));
  for (const [prompt, answer] of [
    ['E-mail: ', stack.admin.email],
    ['Password: ', stack.admin.password],
  ]) {
    await waitFor(prompt, () => screen.includes(prompt));
    terminal.stdin.write(`${answer}\r`);
  }
  assert.equal((await exited)[0], 0, screen);
  assert.ok(!screen.includes(stack.admin.password));
  assertHeard(speech);
});

test('it fails with the cause, and input that it cannot use never puts the hub on air', async () => {
  async function assertFails(live, cause) {
    assert.equal(await live.exited, 1);
    await waitFor(`${cause} in ${live.output}`, () => cause.test(live.output));
  }
  await assertFails(stack.startLive({ token: 'wrong' }), /sign in/i);
  await assertFails(stack.startLive(await stack.addMember(['play'])), /permission/i);

  const logged = (await stack.log()).length;
  const stereo = execFileSync('ffmpeg', '-v error -f lavfi -i sine=d=1:r=44100 -ac 2 -f wav -'.split(' '));
  for (const [bytes, cause] of [
    [Buffer.alloc(0), /no sound/],
    [stereo, /44\.1 kHz stereo.*ffmpeg/s],
  ]) {
    const live = stack.startLive();
    live.child.stdin.end(bytes);
    await assertFails(live, cause);
  }
  assert.deepEqual([(await stack.status()).broadcastState, (await stack.log()).length], ['idle', logged]);
});

test('a signal mutes it, and an admin who stops it is named', async () => {
  const heard = stack.listen();
  const live = stack.startLive(await stack.addMember(['live']));
  await live.printed(/(On air)/);
  live.child.kill('SIGUSR1');
  await live.printed(/(Muted)/);
  live.child.stdin.write(toBytes(makeSpeech({ seconds: 1, seed: 25 })));
  await stack.waitForLog('live_start', 'ok', ({ userId }) => userId !== stack.admin.user.id);
  await stack.admin.hub.stop();
  assert.equal(await live.exited, 1);
  await waitFor('the name', () => /by Imam Yusuf/.test(live.output));
  assert.ok(peak(heard('speaker')) < 0.001);
});
