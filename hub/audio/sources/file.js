import { spawn } from 'node:child_process';
import { resolve } from 'node:path';
import {
  FRAME_SAMPLES,
  FrameCutter,
  SAMPLE_RATE,
  samplesIn,
  toFloatSamples,
} from '../../../core/audioFormat.js';

/** ffmpeg is held back once this much is decoded, so a recording of any length takes the same memory. */
const DECODED_AHEAD_SAMPLES = samplesIn(2000);

/** An ffmpeg that gives nothing for this long, though there is room, is stuck. */
const STUCK_MS = 10_000;

/** A recording is someone's upload: it must not lead ffmpeg to the network, other files or rare demuxers. */
const ffmpegArguments = ({ path, startSec, endSec }) => [
  ...['-nostdin', '-v', 'error', '-protocol_whitelist', 'file', '-format_whitelist', 'mp3,mov,wav'],
  ...(startSec > 0 ? ['-ss', `${startSec}`] : []),
  ...['-i', `file:${resolve(path)}`],
  ...(endSec == null ? [] : ['-t', `${endSec - (startSec ?? 0)}`]),
  ...['-map', '0:a:0', '-ac', '1', '-ar', `${SAMPLE_RATE}`, '-f', 's16le', 'pipe:1'],
];

/**
 * Streams a trimmed recording through ffmpeg, and resolves once its first sound is decoded.
 * Should this process be killed, ffmpeg ends by itself on its closed pipe.
 */
export function openFile({ source, feeder, signal, onFailure }) {
  const ffmpeg = spawn('ffmpeg', ffmpegArguments(source), {
    stdio: ['ignore', 'pipe', 'pipe'],
    signal,
    killSignal: 'SIGKILL',
  });
  const cutter = new FrameCutter(Uint8Array, FRAME_SAMPLES * 2);
  const stuck = setTimeout(() => ffmpeg.kill('SIGKILL'), STUCK_MS);
  let complaint = '';
  let hasSound = false;

  function tick() {
    if (feeder.lead >= DECODED_AHEAD_SAMPLES) stuck.refresh();
    else ffmpeg.stdout.resume();
  }

  return new Promise((ready, fail) => {
    function add(frames) {
      for (const frame of frames) feeder.add(toFloatSamples(frame));
      hasSound ||= frames.length > 0;
      if (hasSound) ready({ tick });
    }
    ffmpeg.stdout.on('data', (bytes) => {
      stuck.refresh();
      add(cutter.push(bytes));
      if (feeder.lead >= DECODED_AHEAD_SAMPLES) ffmpeg.stdout.pause();
    });
    ffmpeg.stderr.on('data', (text) => (complaint = `${complaint}${text}`.slice(-500)));
    ffmpeg.on('error', (error) => (complaint = error.message));
    ffmpeg.on('close', (exitCode) => {
      clearTimeout(stuck);
      add(cutter.flush());
      const error = new Error(complaint.trim() || 'ffmpeg gave no more sound');
      if (!hasSound) return fail(error);
      if (exitCode !== 0 && !signal.aborted) onFailure(error);
      feeder.finish();
    });
  });
}
