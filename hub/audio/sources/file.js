import { spawn } from 'node:child_process';
import { FRAME_SAMPLES, FrameCutter, peakOf, samplesIn } from '../../../core/audioFormat.js';
import { decodingArguments } from '../../../core/recordingSound.js';

/** ffmpeg is held back once this much is decoded, so a recording of any length takes the same memory. */
const DECODED_AHEAD_SAMPLES = samplesIn(2000);

/** An ffmpeg that gives nothing for this long, though there is room, is stuck. */
const STUCK_MS = 10_000;

/** -46 dBFS. A recording that never gets louder was heard by nobody. */
const AUDIBLE_PEAK = 0.005;

/**
 * Streams a trimmed recording through ffmpeg, and resolves once its first sound is decoded.
 * Should this process be killed, ffmpeg ends by itself on its closed pipe.
 */
export function openFile({ source, levelling, feeders, signal, onFailure }) {
  const ffmpeg = spawn('ffmpeg', decodingArguments({ ...source, levelling }), {
    stdio: ['ignore', 'pipe', 'pipe'],
    signal,
    killSignal: 'SIGKILL',
  });
  const cutter = new FrameCutter(Uint8Array, FRAME_SAMPLES * Float32Array.BYTES_PER_ELEMENT);
  const stuck = setTimeout(() => ffmpeg.kill('SIGKILL'), STUCK_MS);
  let complaint = '';
  let hasSamples = false;
  let isAudible = false;

  const isFarAhead = () => [...feeders].every(({ lead }) => lead >= DECODED_AHEAD_SAMPLES);

  function tick() {
    if (isFarAhead()) stuck.refresh();
    else ffmpeg.stdout.resume();
  }

  return new Promise((ready, fail) => {
    function add(frames) {
      for (const { buffer } of frames) {
        const block = new Float32Array(buffer);
        for (const feeder of feeders) feeder.add(block);
        isAudible ||= peakOf(block) > AUDIBLE_PEAK;
      }
      hasSamples ||= frames.length > 0;
      if (hasSamples) ready({ tick });
    }
    ffmpeg.stdout.on('data', (bytes) => {
      stuck.refresh();
      add(cutter.push(bytes));
      if (isFarAhead()) ffmpeg.stdout.pause();
    });
    ffmpeg.stderr.on('data', (text) => (complaint = `${complaint}${text}`.slice(-500)));
    ffmpeg.on('error', (error) => (complaint = error.message));
    ffmpeg.on('close', (exitCode) => {
      clearTimeout(stuck);
      add(cutter.flush());
      const error = new Error(complaint.trim() || 'ffmpeg gave no more sound');
      if (!hasSamples) return fail(error);
      if (signal.aborted) return;
      if (exitCode !== 0) onFailure('file_unreadable', error);
      else if (!isAudible) onFailure('no_sound', new Error('The recording holds only silence'));
      for (const feeder of feeders) feeder.finish();
    });
  });
}
