import { FRAME_MS, FRAME_SAMPLES, FrameCutter, toFloatSamples } from '../../core/audioFormat.js';
import { PauseDetector } from '../../hub/audio/live/pauseDetector.js';
import { findSamples } from './fileFormat.js';

/** No microphone gets this far ahead of the clock, so input that does is a recording. */
const RECORDING_AHEAD_MS = 3000;

/** Both what is read ahead of a recording, and the most that is kept of a microphone while connecting. */
const MOST_WAITING_FRAMES = 8000 / FRAME_MS;

/** Kept before the first word, whose first sound may be as soft as the room. */
const RUN_UP_FRAMES = 200 / FRAME_MS;

/** Input that has not begun by then may be waiting for "On air". Its format is still checked when it comes. */
const FIRST_BYTES_PATIENCE_MS = 3000;

/**
 * The microphone of client/live/voice.js, for a stream. A real microphone's frames are passed on the moment they are whole; a recording's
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
  /** The first bytes, until they have shown the format. */
  #head = Buffer.alloc(0);
  #soundBytesLeft;
  #listener = null;
  #onOpen = () => {};
  #onEnd = null;

  /** Why the input could not be used. */
  error = null;

  constructor(stream) {
    this.#stream = stream;
    stream.on('data', (bytes) => this.#read(bytes));
    stream.on('end', () => this.#end());
    stream.on('error', (error) => this.#fail(error));
  }

  async open(listener) {
    if (this.error) throw this.error;
    this.#listener = listener;
    if (!this.#head) return;
    await new Promise((resolve) => {
      this.#onOpen = resolve;
      setTimeout(resolve, FIRST_BYTES_PATIENCE_MS).unref();
    });
  }

  /** Forgets what a microphone heard so far. */
  skipToNow() {
    if (!this.#isRecording) this.#waiting = [];
  }

  /** Passes on the frames that have waited and those that follow, then calls `onEnd`. */
  start(onEnd) {
    if (this.#onEnd) return;
    if (!this.#isRecording) this.#skipQuietStart();
    this.#onEnd = onEnd;
    this.#deliver();
  }

  close() {
    this.#listener = null;
    clearTimeout(this.#timer);
    this.#stream.destroy();
  }

  #read(bytes) {
    const sound = (this.#head ? this.#readHead(bytes) : bytes)?.subarray(0, this.#soundBytesLeft);
    if (!sound) return;
    this.#soundBytesLeft -= sound.length;
    this.#take(this.#cutter.push(sound));
  }

  /** Returns the sound so far, once the format is known to be right. */
  #readHead(bytes) {
    const head = (this.#head = Buffer.concat([this.#head, bytes]));
    try {
      const samples = findSamples(head, this.#stream.readableEnded);
      if (!samples) return null;
      [this.#head, this.#soundBytesLeft] = [null, samples.soundBytes];
      this.#onOpen();
      return head.subarray(samples.skipBytes);
    } catch (error) {
      return this.#fail(error);
    }
  }

  #fail(error) {
    this.error ??= error;
    this.#stream.destroy();
    this.#listener?.onFailure(error);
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

  #end() {
    if (this.#head) this.#read(Buffer.alloc(0));
    const lastFrames = this.#cutter.flush();
    if (this.#readMs + lastFrames.length === 0)
      return this.#fail(new Error('There is no sound on standard input'));
    this.#hasEnded = true;
    this.#isRecording ||= !this.#onEnd;
    this.#take(lastFrames);
  }

  #skipQuietStart() {
    const detector = new PauseDetector();
    const firstSound = this.#waiting.findIndex((frame) => detector.kindOf(frame) !== 'silence');
    this.#waiting.splice(0, (firstSound < 0 ? this.#waiting.length : firstSound) - RUN_UP_FRAMES);
  }

  #deliver() {
    if (!this.#onEnd || !this.#listener) return;
    clearTimeout(this.#timer);
    while (this.#waiting.length > 0 && this.#isDue()) this.#listener?.onSamples(this.#waiting.shift());
    if (this.#waiting.length < MOST_WAITING_FRAMES / 2) this.#stream.resume();
    if (this.#waiting.length > 0) {
      this.#timer = setTimeout(() => this.#deliver(), this.#nextDueMs - performance.now());
    } else if (this.#hasEnded) this.#onEnd();
  }

  #isDue() {
    if (!this.#isRecording) return true;
    this.#nextDueMs ??= performance.now();
    if (this.#nextDueMs > performance.now()) return false;
    this.#nextDueMs += FRAME_MS;
    return true;
  }
}
