/** Live sound is mono at this rate from the microphone to the hub's outputs. */
export const SAMPLE_RATE = 48000;

/** Opus bits a second. */
export const BITRATE = 64000;

/** A frame cannot leave before it is full, so its length is added to the delay. */
export const FRAME_MS = 10;

export const FRAME_SAMPLES = (SAMPLE_RATE * FRAME_MS) / 1000;

export const samplesIn = (ms) => Math.round((ms * SAMPLE_RATE) / 1000);

export const framesIn = (ms) => Math.round(ms / FRAME_MS);

export const msOf = (sampleCount) => (sampleCount * 1000) / SAMPLE_RATE;

/** Cuts buffers of any size into whole frames. Each frame is a new array that the caller may keep. */
export class FrameCutter {
  /**
   * @param ArrayType the typed array that frames are made of
   * @param frameLength elements in a frame: pass twice the samples to cut 16-bit sound as bytes
   */
  constructor(ArrayType = Float32Array, frameLength = FRAME_SAMPLES) {
    this.newFrame = () => new ArrayType(frameLength);
    this.frame = this.newFrame();
    this.filled = 0;
  }

  /** Returns the frames that this buffer completes, and keeps the rest for the next call. */
  push(buffer) {
    const frames = [];
    for (let read = 0; read < buffer.length;) {
      const piece = buffer.subarray(read, read + this.frame.length - this.filled);
      this.frame.set(piece, this.filled);
      this.filled += piece.length;
      read += piece.length;
      if (this.filled === this.frame.length) frames.push(...this.flush());
    }
    return frames;
  }

  /** Returns what is left as one frame padded with silence, or no frame if nothing is left. */
  flush() {
    if (this.filled === 0) return [];
    const { frame } = this;
    this.frame = this.newFrame();
    this.filled = 0;
    return [frame];
  }
}

/** The loudest sample, in the samples' own scale. */
export function peakOf(samples) {
  let loudest = 0;
  for (let index = 0; index < samples.length; index++) {
    const size = Math.abs(samples[index]);
    if (size > loudest) loudest = size;
  }
  return loudest;
}

/** Whole 16-bit samples, or an array that holds just their bytes, as samples from -1 to 1. */
export function toFloatSamples({ buffer, byteOffset, byteLength }) {
  const whole = new Int16Array(buffer, byteOffset, byteLength / 2);
  const samples = new Float32Array(whole.length);
  for (let index = 0; index < whole.length; index++) samples[index] = whole[index] / 32768;
  return samples;
}

/** Samples from -1 to 1 as whole 16-bit ones. Louder ones are clipped. */
export function toWholeSamples(samples) {
  const whole = new Int16Array(samples.length);
  for (let index = 0; index < samples.length; index++) {
    whole[index] = Math.max(-32768, Math.min(32767, Math.round(samples[index] * 32768)));
  }
  return whole;
}
