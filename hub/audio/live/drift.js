import { SAMPLE_RATE } from '../../../core/audioFormat.js';

/** 500 parts in a million is under a hundredth of a semitone, and more than two sound clocks differ. */
const MOST_CORRECTION = 500e-6;

/** An error in the delay is worked off over this long. Clocks 200 ppm apart then settle 0.6 ms off. */
const SETTLING_SAMPLES = 3 * SAMPLE_RATE;

/** The speed itself changes gradually, so that jitter does not modulate the pitch. */
const SMOOTHING_SAMPLES = SAMPLE_RATE / 2;

const TAPS = 16;
const PHASES = 1024;

/** A Hann-windowed sinc for each fraction of a sample. */
const KERNELS = Float32Array.from({ length: PHASES * TAPS }, (_, index) => {
  const angle = Math.PI * ((index % TAPS) - (TAPS / 2 - 1) - Math.floor(index / TAPS) / PHASES);
  return angle === 0 ? 1 : (Math.sin(angle) / angle) * Math.cos(angle / TAPS) ** 2;
});

/** Matches the microphone's clock to the card's, by resampling ever so slightly faster or slower. */
export class DriftCorrector {
  #correction = 0;
  #carried = new Float32Array(TAPS - 1);
  #offset = 0;

  /** `excess` is how many samples more than needed are buffered; negative if too few. `hurry` adds to the speed. */
  apply(block, excess, hurry = 0) {
    const wanted = Math.max(-MOST_CORRECTION, Math.min(MOST_CORRECTION, excess / SETTLING_SAMPLES));
    this.#correction += ((wanted - this.#correction) * block.length) / SMOOTHING_SAMPLES;
    return this.#resample(block, 1 + this.#correction + hurry);
  }

  #resample(block, step) {
    const input = new Float32Array(TAPS - 1 + block.length);
    input.set(this.#carried);
    input.set(block, TAPS - 1);
    const output = new Float32Array(Math.max(0, Math.ceil((block.length - this.#offset) / step)));
    for (let index = 0; index < output.length; index++) {
      const phase = Math.min(Math.floor((this.#offset + index * step) * PHASES), block.length * PHASES - 1);
      const first = Math.floor(phase / PHASES);
      const kernel = (phase % PHASES) * TAPS;
      let sum = 0;
      for (let tap = 0; tap < TAPS; tap++) sum += input[first + tap] * KERNELS[kernel + tap];
      output[index] = sum;
    }
    this.#offset = Math.max(0, this.#offset + output.length * step - block.length);
    this.#carried = input.subarray(block.length);
    return output;
  }
}
