// A recording, measured as the server does and played by a real playout process. ffmpeg's ebur128 judges the sound.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { test } from 'node:test';
import { atLoudness, meter } from '../../../e2e/support/loudness.js';
import { makeSpeech, readWav, toWav } from '../../../e2e/support/speech.js';
import { measureSound } from '../../../server/recordings/measureSound.js';
import { openAudio } from '../index.js';
import { play, temporaryFolder } from './support.js';

const speech = toWav(atLoudness(makeSpeech({ seconds: 3, seed: 5 }), -24));

function makeFile(t, name, filters) {
  const path = join(temporaryFolder(t), name);
  execFileSync('ffmpeg', ['-v', 'error', '-i', 'pipe:0', '-af', filters, path], { input: speech });
  return path;
}

async function hear(t, path, trim = { startSec: 0, endSec: 3 }) {
  const speaker = join(temporaryFolder(t), 'speaker.wav');
  const audio = await openAudio({ outputs: { speaker: { target: `file:${speaker}` } } });
  t.after(audio.close);
  const { failure } = await play(audio, { kind: 'file', path, ...trim, ...(await measureSound(path, trim)) });
  assert.equal(failure, null);
  return meter(readWav(speaker), { peak: true });
}

const FILES = {
  'quiet.mp3': 'volume=-11dB,aresample=44100,pan=stereo|c0=c0|c1=c0',
  'loud.m4a': 'volume=12dB',
  'inverted.wav': 'pan=stereo|c0=c0|c1=-1*c0',
  'right-only.wav': 'pan=stereo|c1=c0',
  'ten-channels.wav': 'asplit=10,amerge=inputs=10',
};

for (const [name, filters] of Object.entries(FILES)) {
  test(`${name} leaves at -18 LUFS, with peaks under -1 dBFS`, async (t) => {
    const { lufs, peakDb } = await hear(t, makeFile(t, name, filters));
    assert.ok(Math.abs(lufs + 18) < 1 && peakDb <= -1, `${lufs} LUFS, ${peakDb} dBFS`);
  });
}

test('the gain is for the trimmed part alone, and at most 20 dB', async (t) => {
  const path = makeFile(t, 'faint-end.wav', "aloop=1:144000,volume=-21dB:enable='gte(t,2.9)'");
  const { lufs } = await hear(t, path, { startSec: 3, endSec: 6 });
  assert.ok(Math.abs(lufs - (-24 - 21 + 20)) < 1, `${lufs} LUFS`);
});

test('a long recording is measured from excerpts, and whole if they miss its sound', async (t) => {
  const inverted = 'aresample=8000,pan=stereo|c0=c0|c1=-1*c0';
  const trim = { startSec: 0, endSec: 330 };
  for (const filling of ['aloop=109:24000', 'apad=whole_dur=330']) {
    const { gainDb, mix, isSilent } = await measureSound(
      makeFile(t, 'long.wav', `${inverted},${filling}`),
      trim,
    );
    assert.deepEqual([['+-', '-+'].includes(mix), isSilent], [true, false]);
    assert.ok(Math.abs(gainDb - 6) < 1.5, `${gainDb} dB`);
  }
});
