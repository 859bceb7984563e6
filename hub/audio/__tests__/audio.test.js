import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { SAMPLE_RATE } from '../../../core/audioFormat.js';
import { WAV_HEADER_BYTES } from '../../../core/wavHeader.js';
import { childrenOf } from '../../../e2e/support/children.js';
import { packetsOf } from '../../../e2e/support/packets.js';
import { makeSpeech, peak, readWav, shareHeard, toWav } from '../../../e2e/support/speech.js';
import { waitFor } from '../../../e2e/support/wait.js';
import { hasEnded } from '../../drivers/__tests__/support/owners.js';
import { openAudio } from '../index.js';
import { WavFile } from '../outputs/wavFile.js';
import { play, startSounding, temporaryFolder } from './support.js';

const SAMPLES = fileURLToPath(new URL('../../../../shared/data/audio', import.meta.url));
const speech = makeSpeech({ seconds: 20, seed: 11 });
const second = (number) => speech.subarray(number * SAMPLE_RATE, (number + 1) * SAMPLE_RATE);
const declaredBytes = (path) => readFileSync(path).readUInt32LE(WAV_HEADER_BYTES - 4);

async function setUp(t, { volume = 1 } = {}) {
  const folder = temporaryFolder(t);
  const [speaker, radio, path] = ['out/speaker.wav', 'radio.wav', 'speech'].map((name) => join(folder, name));
  mkdirSync(join(folder, 'out'));
  writeFileSync(path, toWav(speech));
  const outputs = {
    speaker: { target: `file:${speaker}`, volume },
    radio: { target: `file:${radio}`, volume },
  };
  const audio = await openAudio({ outputs });
  t.after(audio.close);
  const recording = (startSec = 0, endSec = null) => ({ kind: 'file', path, startSec, endSec });
  return { audio, folder, speaker, radio, recording };
}

test('a recording is silent until begun, then plays its trim on its own output alone', async (t) => {
  const { audio, speaker, radio, recording } = await setUp(t, { volume: 0.5 });
  const sound = audio.prepare({ outputs: ['radio'], source: recording(3, 4) });
  await sound.ready;
  await audio.check('radio');
  assert.equal(peak(readWav(radio)), 0);
  sound.begin();
  const { soundedMs, failure } = await sound.done;

  const heard = readWav(radio);
  assert.equal(failure, null);
  assert.ok(Math.abs(soundedMs - 1000) < 10);
  assert.deepEqual(
    [2, 3, 4].map((number) => shareHeard(second(number), heard)),
    [0, 1, 0],
  );
  assert.ok(Math.abs(peak(heard) - peak(second(3)) / 2) < 0.01);
  assert.equal(peak(readWav(speaker)), 0);
});

test('live sound is played out to its end, reported, and its corrupt packet counted', async (t) => {
  const { audio, speaker } = await setUp(t);
  const reports = [];
  const sound = audio.prepare({
    outputs: ['speaker'],
    source: { kind: 'live' },
    onReport: (report) => reports.push(report),
  });
  [Uint8Array.of(0xff), ...(await packetsOf(second(0)))].forEach(sound.push);
  sound.begin();
  sound.finish();
  const result = await sound.done;

  assert.equal(result.failure, null);
  assert.equal(result.concealedMs, 10);
  assert.equal(shareHeard(second(0), readWav(speaker)), 1);
  assert.ok(Math.abs(Math.max(...reports.map(({ level }) => level)) - peak(readWav(speaker))) < 0.1);
});

test('a cut ends the sound and its ffmpeg, also before the sound is ready', async (t) => {
  const { audio, speaker, recording } = await setUp(t);
  const early = audio.prepare({ outputs: ['speaker'], source: recording() });
  early.cut();
  early.cut();
  assert.deepEqual(await early.done, {
    soundedMs: 0,
    delayMs: 0,
    concealedMs: 0,
    droppedMs: 0,
    failure: null,
  });

  const sound = await startSounding(audio, recording());
  sound.cut();
  assert.equal((await sound.done).failure, null);
  const endedAt = readWav(speaker).length;
  await waitFor('more of the file', () => readWav(speaker).length > endedAt + SAMPLE_RATE / 2);
  assert.equal(peak(readWav(speaker).subarray(endedAt)), 0);
  await waitFor('ffmpeg to end', () => childrenOf(process.pid).flatMap(childrenOf).length === 0);
});

test('what is no recording is refused before any sound', async (t) => {
  const { audio, folder, recording } = await setUp(t);
  const contents = { text: 'hello', empty: '', playlist: 'ffconcat version 1.0\nfile speech\n' };
  for (const [name, text] of Object.entries(contents)) writeFileSync(join(folder, name), text);
  const sources = [...Object.keys(contents), 'absent'].map((name) => ({
    ...recording(),
    path: join(folder, name),
  }));
  for (const source of [...sources, recording(30, 31)]) {
    const sound = audio.prepare({ outputs: ['speaker'], source });
    await assert.rejects(sound.ready, { code: 'file_unreadable' });
    assert.equal((await sound.done).failure, 'file_unreadable');
  }
});

test(
  'recordings from real programs are all read, and those of silence fail',
  { skip: !existsSync(SAMPLES) && 'no sample files' },
  async (t) => {
    const { audio } = await setUp(t);
    for (const { file } of JSON.parse(readFileSync(join(SAMPLES, 'expected.json'))).files) {
      const { soundedMs, failure } = await play(audio, {
        kind: 'file',
        path: join(SAMPLES, file),
        startSec: 0,
        endSec: 0.3,
        gainDb: file.includes('voice-memo') ? 20 : 0,
      });
      assert.ok(soundedMs > 0, file);
      assert.equal(failure, file.endsWith('.mp3') ? 'no_sound' : null, file);
    }
  },
);

test('an output that can no longer be written ends the sound, and works again once it can', async (t) => {
  const { audio, folder, speaker, recording } = await setUp(t);
  const sound = await startSounding(audio, recording());
  rmSync(join(folder, 'out'), { recursive: true });
  assert.equal((await sound.done).failure, 'output_lost');
  await assert.rejects(audio.check('speaker'), { code: 'output_lost' });
  await audio.check('radio');

  mkdirSync(join(folder, 'out'));
  assert.equal((await play(audio, recording(0, 1))).failure, null);
  assert.equal(shareHeard(second(0), readWav(speaker)), 1);
});

for (const signal of ['SIGKILL', 'SIGSTOP']) {
  test(`${signal} to the playout process ends the sound, and the next one plays`, async (t) => {
    const { audio, speaker, recording } = await setUp(t);
    const sound = await startSounding(audio, recording());
    const [playout] = childrenOf(process.pid);
    const [ffmpeg] = childrenOf(playout);
    process.kill(playout, signal);
    assert.equal((await sound.done).failure, 'output_lost');
    await waitFor('ffmpeg to end', () => hasEnded(ffmpeg));

    assert.equal((await play(audio, recording(10, 11))).failure, null);
    assert.equal(shareHeard(second(10), readWav(speaker)), 1);
  });
}

test('a killed hub leaves no process behind, and a valid file that the next one adds to', async (t) => {
  const path = join(temporaryFolder(t), 'speaker.wav');
  const outputs = { speaker: { target: `file:${path}`, volume: 1 } };
  const script = `import { openAudio } from '${new URL('../index.js', import.meta.url)}';
    const audio = await openAudio(${JSON.stringify({ outputs })});
    audio.prepare({ outputs: ['speaker'], source: { kind: 'test' } }).begin();`;
  const hub = spawn(process.execPath, ['--input-type=module', '--eval', script]);
  t.after(() => hub.kill('SIGKILL'));
  await waitFor('the chime', () => peak(readWav(path)) > 0.1);
  const [playout] = childrenOf(hub.pid);
  hub.kill('SIGKILL');
  await once(hub, 'exit');
  await waitFor('playout to end', () => hasEnded(playout));
  const before = readWav(path);
  assert.ok(declaredBytes(path) <= before.byteLength);

  await (await openAudio({ outputs })).close();
  assert.deepEqual(readWav(path).subarray(0, before.length), before);
  assert.equal(declaredBytes(path), statSync(path).size - WAV_HEADER_BYTES);
});

test('a full WAV file is set aside, and a file of another kind is not written over', async (t) => {
  const path = join(temporaryFolder(t), 'speaker.wav');
  const output = await WavFile.open(path, 10_000);
  while (!existsSync(`${path}.old`)) await Promise.all([output.drain(), sleep(10)]);
  await output.close();
  assert.equal(output.failure, null);
  for (const file of [path, `${path}.old`]) assert.equal(declaredBytes(file), readWav(file).byteLength);

  writeFileSync(path, 'the minutes of a meeting');
  await assert.rejects(WavFile.open(path), /is not a 48 kHz/);
  assert.equal(readFileSync(path, 'utf8'), 'the minutes of a meeting');
});
