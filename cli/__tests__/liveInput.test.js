import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { Readable } from 'node:stream';
import { test } from 'node:test';
import fc from 'fast-check';
import { toWholeSamples } from '../../core/audioFormat.js';
import { makeSpeech, toBytes, toWav } from '../../e2e/support/speech.js';
import { findSamples } from '../live/fileFormat.js';
import { SoundInput } from '../live/input.js';

const speech = makeSpeech({ seconds: 0.5, seed: 25 });

const converted = (options) =>
  execFileSync('ffmpeg', `-v error -i - ${options} -`.split(' '), { input: toWav(speech) });

/** The samples that `live` would send, when the bytes come in small pieces. */
function samplesSentOf(bytes) {
  const pieces = Array.from({ length: Math.ceil(bytes.length / 7) }, (_, at) =>
    bytes.subarray(7 * at, 7 * at + 7),
  );
  const input = new SoundInput(Readable.from(pieces));
  const sent = [];
  return new Promise((resolve, onFailure) =>
    input
      .open({ onSamples: (frame) => sent.push(...toWholeSamples(frame)), onFailure })
      .then(() => input.start(() => resolve(Int16Array.from(sent)))),
  );
}

test('raw sound and a 48 kHz mono 16-bit WAV are sent sample for sample', async () => {
  const withTagsAtTheEnd = Buffer.concat([toWav(speech), Buffer.from('LIST\x04\0\0\0INFO')]);
  const inputs = [toBytes(speech), withTagsAtTheEnd, converted('-f wav'), converted('-rf64 always -f wav')];
  for (const sent of await Promise.all(inputs.map(samplesSentOf))) assert.deepEqual(sent, speech);
});

test('a file in another format is refused by name, with the cure', async () => {
  const formats = {
    '-ar 44100 -ac 2 -f wav': '44.1 kHz stereo 16-bit',
    '-c:a pcm_f32le -f wav': '32-bit',
    '-f mp3': 'mp3',
    '-id3v2_version 0 -q:a 4 -ar 44100 -f mp3': 'mp3',
    '-id3v2_version 0 -ar 8000 -af volume=0 -f mp3': 'mp3',
    '-f adts': 'AAC',
    '-movflags empty_moov -f ipod': 'm4a',
    '-f ogg': 'Ogg',
    '-f flac': 'FLAC',
    '-f aiff': 'AIFF',
    '-f webm': 'WebM',
  };
  for (const [options, name] of Object.entries(formats)) {
    await assert.rejects(samplesSentOf(converted(options)), new RegExp(`${name}.*ffmpeg`, 's'), options);
  }
  await assert.rejects(samplesSentOf(toWav(speech).subarray(0, 30)), /damaged WAV/);
});

test("raw sound is not taken for a file, even a steady tone that begins with an mp3's mark", () => {
  const tone = fc.record({
    first: fc.constantFrom(0xfbff, 0xfaff, 0xf3ff, 0xe3ff, 0xfdff, 0xf1ff, 0xf9ff, 0xffff),
    period: fc.constantFrom(48, 96, 192, 109),
    loudness: fc.integer({ min: 0, max: 25_000 }),
  });
  const isRaw = ({ first, period, loudness }) => {
    const samples = new Int16Array(9600).map(
      (_, at) => first + Math.round(loudness * Math.sin((2 * Math.PI * at) / period)),
    );
    return findSamples(toBytes(samples), true).skipBytes === 0;
  };
  fc.assert(fc.property(tone, isRaw), { seed: 16, numRuns: 2000 });
  for (let at = 0; at < speech.length; at++) findSamples(toBytes(speech.subarray(at)), true);
});
