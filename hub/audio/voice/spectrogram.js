import FFT from 'fft.js';
import { peakOf } from '../../../core/audioFormat.js';

/** Sound is analysed at 8 kHz. Higher tones fold down, alike in all streams. */
export const STEP = 6;

/** A spectrum is of 64 ms. */
export const SIZE = 512;
export const BINS = SIZE / 2;

/** Bands of 500 Hz from 250 Hz up. */
export const BAND_BINS = 32;
export const BAND_STARTS = [0.5, 1.5, 2.5, 3.5, 4.5, 5.5, 6.5].map((band) => band * BAND_BINS);

/** 70 dB under a pure tone lies only what the window leaks, which would match at a fixed offset like an echo. */
const LEAKAGE = 3e-4;

const WINDOW = new Float64Array(SIZE).map((_, at) => Math.sin((Math.PI * at) / SIZE) ** 2);

const fft = new FFT(SIZE);
const windowed = new Float64Array(SIZE);
const parts = new Float64Array(2 * SIZE);

class Spectrum {
  /** The real and imaginary part of each frequency in turn, scaled to a size of 1. */
  phases = new Float64Array(2 * BINS);
  sizes = new Float64Array(BINS).fill(1e-15);

  take(samples) {
    const { phases, sizes } = this;
    for (let at = 0; at < samples.length; at++) windowed[at] = samples[at] * WINDOW[at];
    fft.realTransform(parts, windowed);
    for (let bin = 0; bin < BINS; bin++) {
      sizes[bin] =
        Math.sqrt(parts[2 * bin] * parts[2 * bin] + parts[2 * bin + 1] * parts[2 * bin + 1]) + 1e-15;
    }
    const leakage = peakOf(sizes) * LEAKAGE;
    for (let at = 0; at < phases.length; at++) phases[at] = parts[at] / (sizes[at >> 1] + leakage);
  }
}

/** The last `kept` spectra of a stream, `hop` steps apart. They are worked out in the same memory again and again. */
export class Spectrogram {
  #hop;
  #spectra;
  #steps = new Float64Array(SIZE);
  #filled;
  #sum = 0;
  sampleCount = 0;

  /** The number of the newest spectrum, which ends at this many hops into the stream. */
  newest = 0;

  constructor({ hop, kept }) {
    this.#hop = hop;
    this.#filled = SIZE - hop;
    this.#spectra = Array.from({ length: kept }, () => new Spectrum());
  }

  at(number) {
    return this.#spectra.at(number % this.#spectra.length);
  }

  append(block) {
    let sum = this.#sum;
    for (let index = 0, summed = this.sampleCount % STEP; index < block.length; index++) {
      sum += block[index];
      if (++summed < STEP) continue;
      this.#steps[this.#filled++] = sum;
      sum = summed = 0;
      if (this.#filled < SIZE) continue;
      this.at(++this.newest).take(this.#steps);
      this.#steps.copyWithin(0, this.#hop);
      this.#filled -= this.#hop;
    }
    this.#sum = sum;
    this.sampleCount += block.length;
  }
}
