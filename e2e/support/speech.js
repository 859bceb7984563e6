// Sound to speak into the product, and ways to check what came out. Samples are 48 kHz mono Int16Array.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { peakOf, SAMPLE_RATE } from '../../core/audioFormat.js';
import { WAV_HEADER_BYTES, wavHeader } from '../../core/wavHeader.js';
import { seededRandom } from './random.js';

export { followSpeech, shareHeard } from './hearing.js';

const FULL_SCALE = 32768;

export const toSamples = (bytes) => new Int16Array(new Uint8Array(bytes).buffer, 0, bytes.length >> 1);

/** Made-up words at a wandering pitch, so that no stretch of the speech resembles another. */
function madeUpSentences(seconds, random) {
  const below = (limit) => Math.floor(random() * limit);
  const some = (count, make, gap) => Array.from({ length: count }, make).join(gap);
  const word = () => some(1 + below(3), () => 'bdfghklmnrstvwz'[below(15)] + 'aeiou'[below(5)], '');
  const phrase = () => `<prosody pitch="${25 + below(60)}">${some(4 + below(5), word, ' ')}</prosody>,`;
  return `<speak>${some(Math.ceil(seconds / 1.2) + 1, phrase, '\n')}</speak>`;
}

/** Exactly `seconds` of speech, the same for the same seed. Needs espeak-ng and ffmpeg. */
export function makeSpeech({ seconds, seed = 1, voice = 'en' }) {
  const run = (program, args, input) =>
    execFileSync(program, args.split(' '), { input, maxBuffer: Infinity });
  const text = madeUpSentences(seconds, seededRandom(seed));
  const spoken = run('espeak-ng', `-m -a 70 -v ${voice} --stdin --stdout`, text);
  const raw = run('ffmpeg', `-v error -f wav -i pipe:0 -ar ${SAMPLE_RATE} -ac 1 -f s16le pipe:1`, spoken);
  return toSamples(raw).slice(0, Math.round(seconds * SAMPLE_RATE));
}

/** The samples as raw s16le, which `mosque-broadcast live` reads. */
export const toBytes = (samples) => Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);

export const toWav = (samples) => Buffer.concat([wavHeader(samples.byteLength), toBytes(samples)]);

/** Reads a WAV file that the hub wrote, or is still writing. */
export const readWav = (path) => toSamples(readFileSync(path).subarray(WAV_HEADER_BYTES));

/** The loudest sample, from 0 to 1. */
export const peak = (samples) => peakOf(samples) / FULL_SCALE;
