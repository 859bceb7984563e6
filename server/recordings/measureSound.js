// Listens to a recording once, so that every hub can play it at the right loudness without looking ahead.
import { execFile } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { promisify } from 'node:util';
import { gainDbFor } from '../../core/loudness.js';
import { inputArguments, soundFilters } from '../../core/recordingSound.js';
import { Refusal } from '../../core/refusal.js';

const TIMEOUT_MS = 120_000;

/** Any adhan is measured whole. Of a longer recording, this much is taken in excerpts that are spread evenly. */
const FOR_LOUDNESS = { totalSec: 300, count: 12 };

/** How the channels relate shows in much less. */
const FOR_MIX = { totalSec: 16, count: 4 };

/** Even the most gain would leave this inaudible in a hall. */
const SILENT_LUFS = -65;

/** Channels are compared below 1 kHz, where a voice is strongest, in at most this many bytes. */
const COMPARED_RATE = 2000;
const MOST_COMPARED_BYTES = 8 * 2 ** 20;

/** A channel with less than this share of the loudest one's energy is empty. */
const EMPTY_SHARE = 0.01;

/** Stereo with a wide echo may correlate a little below zero, and is not inverted. */
const INVERTED_CORRELATION = -0.3;

function excerptsOf({ startSec, endSec }, { totalSec, count }) {
  if (!(endSec - startSec > totalSec)) return [{ startSec, endSec }];
  const stepSec = (endSec - startSec) / count;
  const lengthSec = totalSec / count;
  return Array.from({ length: count }, (_, index) => {
    const fromSec = Math.floor(startSec + (index + 0.5) * stepSec - lengthSec / 2);
    return { startSec: fromSec, endSec: fromSec + lengthSec };
  });
}

async function runFfmpeg(args) {
  const options = {
    encoding: 'buffer',
    maxBuffer: 2 * MOST_COMPARED_BYTES,
    timeout: TIMEOUT_MS,
    killSignal: 'SIGKILL',
  };
  const running = promisify(execFile)('ffmpeg', ['-nostdin', '-hide_banner', '-nostats', ...args], options);
  // Live sound comes first on a busy machine.
  if (running.child.pid) setPriority(running.child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
  return running.catch((cause) => {
    const code = cause.killed
      ? 'server_busy'
      : { ENOENT: 'ffmpeg_missing', 1: 'file_not_audio', 69: 'file_not_audio' }[cause.code];
    throw code ? Object.assign(new Refusal(code), { cause }) : cause;
  });
}

/** Passes each part through the filters `each`, and all of them through `together` to the output. */
function listen(path, parts, { each, together, output }) {
  // Without `fastseek`, an mp3 is read from its start up to each excerpt.
  const seeking = parts.length > 1 ? ['-fflags', 'fastseek'] : [];
  const inputs = parts.flatMap((part) => [...seeking, ...inputArguments({ path, ...part })]);
  const labels = parts.map((_, index) => `[part${index}]`);
  const graph = [
    ...labels.map((label, index) => `[${index}:a:0]${each}${label}`),
    labels.join('') + together,
  ];
  return runFfmpeg([
    ...inputs,
    '-filter_complex_threads',
    '1',
    '-filter_complex',
    graph.join(';'),
    ...output,
  ]);
}

async function findMix(path, parts) {
  const { stdout: wav } = await listen(path, parts, {
    each: `aresample=${COMPARED_RATE},highpass=f=120`,
    // `concat` refuses channels that have no names, and the parts' order does not matter here.
    together: `ainterleave=n=${parts.length},asetpts=N/SR/TB`,
    output: ['-v', 'quiet', '-map_metadata', '-1', '-fs', `${MOST_COMPARED_BYTES}`, '-f', 'wav', 'pipe:1'],
  });
  const channels = Array.from({ length: wav.readUInt16LE(22) }, (_, channel) => channel);
  const samples = new Int16Array(new Uint8Array(wav.subarray(wav.indexOf('data') + 8)).buffer);
  function productOf(first, second) {
    let sum = 0;
    for (let at = 0; at < samples.length; at += channels.length)
      sum += samples[at + first] * samples[at + second];
    return sum;
  }
  const energies = channels.map((channel) => productOf(channel, channel));
  const loudest = energies.indexOf(Math.max(...energies));
  const signs = channels.map((channel) => {
    if (energies[channel] < energies[loudest] * EMPTY_SHARE) return '.';
    const correlation = productOf(channel, loudest) / Math.sqrt(energies[channel] * energies[loudest]);
    return correlation < INVERTED_CORRELATION ? '-' : '+';
  });
  return signs.join('');
}

async function findLufs(path, parts, mix) {
  const { stderr } = await listen(path, parts, {
    each: soundFilters({ mix }),
    // The meter needs 400 ms before its first reading.
    together: `concat=n=${parts.length}:v=0:a=1,apad=pad_dur=0.4,ebur128=framelog=verbose`,
    output: ['-f', 'null', '-'],
  });
  // The last such line, since the file's own tags are printed too.
  return Number([...String(stderr).matchAll(/ I: +(\S+) LUFS/g)].at(-1)[1]);
}

async function measure(path, mixParts, loudnessParts) {
  // Nearly every file is mono or ordinary stereo, so the meter does not wait to be told so.
  const [mix, plainLufs] = await Promise.all([findMix(path, mixParts), findLufs(path, loudnessParts, null)]);
  const lufs = ['+', '++'].includes(mix) ? plainLufs : await findLufs(path, loudnessParts, mix);
  const isSilent = !(lufs > SILENT_LUFS);
  return { gainDb: isSilent ? 0 : Math.round(10 * gainDbFor(lufs)) / 10, mix, isSilent };
}

/**
 * `{ gainDb, mix, isSilent }` for the trimmed part of a recording: see core/recordingSound.js.
 * Rejects with `file_not_audio` if a hub could not play it.
 */
export async function measureSound(path, trim) {
  const sampled = await measure(path, excerptsOf(trim, FOR_MIX), excerptsOf(trim, FOR_LOUDNESS));
  // The excerpts may all have fallen into pauses.
  return sampled.isSilent ? measure(path, [trim], [trim]) : sampled;
}
