import { FRAME_MS, FRAME_SAMPLES, FrameCutter, toFloatSamples } from '../../core/audioFormat.js';
import { PauseDetector } from '../../hub/audio/live/pauseDetector.js';

/** No microphone gets this far ahead of the clock, so input that does is a recording. */
const RECORDING_AHEAD_MS = 3000;

/** Both what is read ahead of a recording, and the most that is kept of a microphone while connecting. */
const MOST_WAITING_FRAMES = 8000 / FRAME_MS;

/** Kept before the first word, whose first sound may be as soft as the room. */
const RUN_UP_FRAMES = 200 / FRAME_MS;

/**
 * Frames from a stream of raw sound. A microphone's are passed on the moment they are whole; a recording's
 * are paced. What was said while connecting is kept: the hub sheds that delay in the pauses that follow.
 */
export class SoundInput {
  #stream;
  #cutter = new FrameCutter(Uint8Array, FRAME_SAMPLES * 2);
  #waiting = [];
  #readMs = 0;
  #isRecording = false;
  #hasEnded = false;
  #nextDueMs = null;
  #timer;
  #receiver = null;

  constructor(stream) {
    this.#stream = stream;
    stream.on('data', (bytes) => this.#take(this.#cutter.push(bytes)));
    stream.on('end', () => this.#end());
    stream.on('error', (error) => this.#end(error));
  }

  get isEmpty() {
    return this.#hasEnded && this.#readMs === 0;
  }

  /** Forgets what a microphone heard so far. */
  skipToNow() {
    if (!this.#isRecording) this.#waiting = [];
  }

  /** Calls `onFrame(samples)` for each frame from now on, then `onEnd(error)` after the last. */
  start(receiver) {
    if (!this.#isRecording) this.#skipQuietStart();
    this.#receiver = receiver;
    this.#deliver();
  }

  close() {
    this.#receiver = null;
    clearTimeout(this.#timer);
    this.#stream.destroy();
  }

  #take(frames) {
    this.#waiting.push(...frames.map(toFloatSamples));
    this.#readMs += frames.length * FRAME_MS;
    this.#isRecording ||= this.#readMs > performance.now() * 1.01 + RECORDING_AHEAD_MS;
    this.#deliver();
    const surplus = this.#waiting.length - MOST_WAITING_FRAMES;
    if (surplus > 0 && this.#isRecording) this.#stream.pause();
    else if (surplus > 0) this.#waiting.splice(0, surplus);
  }

  #end(error) {
    this.error = error;
    this.#hasEnded = true;
    this.#isRecording ||= !this.#receiver;
    this.#take(this.#cutter.flush());
  }

  #skipQuietStart() {
    const detector = new PauseDetector();
    const firstSound = this.#waiting.findIndex((frame) => detector.kindOf(frame) !== 'silence');
    this.#waiting.splice(0, (firstSound < 0 ? this.#waiting.length : firstSound) - RUN_UP_FRAMES);
  }

  #deliver() {
    if (!this.#receiver) return;
    clearTimeout(this.#timer);
    while (this.#waiting.length > 0 && this.#isDue()) this.#receiver?.onFrame(this.#waiting.shift());
    if (this.#waiting.length < MOST_WAITING_FRAMES / 2) this.#stream.resume();
    if (this.#waiting.length > 0) {
      this.#timer = setTimeout(() => this.#deliver(), this.#nextDueMs - performance.now());
    } else if (this.#hasEnded) this.#receiver?.onEnd(this.error);
  }

  #isDue() {
    if (!this.#isRecording) return true;
    this.#nextDueMs ??= performance.now();
    if (this.#nextDueMs > performance.now()) return false;
    this.#nextDueMs += FRAME_MS;
    return true;
  }
}
