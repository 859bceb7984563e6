// Judges an upload by what is in it. Names, content types and the lengths in headers are all often wrong.
import { spawn } from 'node:child_process';
import { constants, setPriority } from 'node:os';
import { createInterface } from 'node:readline';
import { inputArguments } from '../../core/recordingSound.js';
import { MAX_RECORDING_SEC } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';

const PROBE_TIMEOUT_MS = 45_000;
/** Enough to get past the damaged first frames of a file that was cut out of a stream. */
const DECODED_PACKETS = 100;

const input = (path) => ['-v', 'quiet', ...inputArguments({ path })];

/** Gives each line of the program's output to `onLine`, which may return false to stop it. */
function readLines(program, args, onLine) {
  return new Promise((resolve, reject) => {
    const child = spawn(program, args, { stdio: ['ignore', 'pipe', 'ignore'] });
    const deadline = setTimeout(() => {
      child.kill('SIGKILL');
      reject(new Refusal('server_busy'));
    }, PROBE_TIMEOUT_MS);
    child.on('error', (cause) => {
      reject(cause.code === 'ENOENT' ? Object.assign(new Refusal('ffmpeg_missing'), { cause }) : cause);
    });
    child.on('close', (exitCode, signal) => {
      clearTimeout(deadline);
      // Ended from outside, as at shutdown, its count would be too short. ffmpeg answers a signal with 255.
      if (!child.killed && (signal || exitCode === 255)) reject(new Error(`${program} was interrupted`));
      else resolve();
    });
    if (!child.pid) return;
    // Live sound comes first on a busy machine.
    setPriority(child.pid, constants.priority.PRIORITY_BELOW_NORMAL);
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (onLine(line) === false) child.kill('SIGKILL');
    });
  });
}

async function readFormat(path) {
  const entries =
    'format=format_name:stream=codec_type,codec_name,nb_read_frames:stream_disposition=attached_pic';
  const args = ['-show_entries', entries, '-count_frames', '-read_intervals', `%+#${DECODED_PACKETS}`];
  let json = '';
  await readLines('ffprobe', [...input(path), ...args, '-of', 'json'], (line) => (json += line));
  const { format, streams = [] } = JSON.parse(json || '{}');

  const audio = streams.find((stream) => stream.codec_type === 'audio');
  const isFilm = streams.some((stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic);
  if (isFilm || !(audio?.nb_read_frames > 0)) return null;
  if (format.format_name === 'wav') return 'wav';
  if (format.format_name === 'mp3') return audio.codec_name === 'mp3' ? 'mp3' : null;
  return ['aac', 'alac'].includes(audio.codec_name) ? 'm4a' : null;
}

/** Adds up the packets that are really there, without decoding them, and stops once past the limit. */
async function readSeconds(path) {
  // framecrc prints "#tb 0: 1/48000", then "stream, dts, pts, duration, size, checksum" for each packet.
  const args = ['-map', '0:a:0', '-c', 'copy', '-flush_packets', '0', '-f', 'framecrc', 'pipe:1'];
  let tickSec = 0;
  let seconds = 0;
  await readLines('ffmpeg', ['-nostdin', ...input(path), ...args], (line) => {
    if (line[0] !== '#') seconds += tickSec * Number(line.split(',', 4)[3] ?? 0);
    else if (line.startsWith('#tb')) tickSec = ratioIn(line);
    return seconds <= MAX_RECORDING_SEC + 1;
  });
  return seconds;
}

function ratioIn(line) {
  const [, numerator, denominator] = /(\d+)\/(\d+)/.exec(line);
  return numerator / denominator;
}

/** `{ format, durationSec }`, to the nearest second and at least 1; or a Refusal. */
export async function probeAudio(path) {
  const format = await readFormat(path);
  const seconds = format ? await readSeconds(path) : 0;
  if (!(seconds > 0)) throw new Refusal('file_not_audio', { field: 'file' });
  const durationSec = Math.max(1, Math.round(seconds));
  if (durationSec > MAX_RECORDING_SEC) throw new Refusal('file_too_long', { field: 'file' });
  return { format, durationSec };
}
