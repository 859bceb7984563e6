import FFT from 'fft.js';

/** The spectrum of a stretch of sound. It is worked out again and again in the same memory. */
export class Spectrum {
  #fft;
  #window;
  #windowed;

  /** The real and imaginary part of each frequency in turn. */
  parts;

  /** A transform of `size`, a power of two, for `length` samples that fade in and out over `fadeLength`. */
  constructor(size, length, fadeLength = length / 2) {
    this.#fft = new FFT(size);
    this.#window = new Float32Array(length).map(
      (_, at) => Math.sin((Math.PI / 2) * Math.min(1, at / fadeLength, (length - at) / fadeLength)) ** 2,
    );
    this.#windowed = new Float64Array(size);
    this.parts = new Float64Array(2 * size);
    this.binCount = size / 2;
  }

  /** Takes the samples that begin at `start`. */
  of(samples, start) {
    for (let at = 0; at < this.#window.length; at++)
      this.#windowed[at] = samples[start + at] * this.#window[at];
    this.#fft.realTransform(this.parts, this.#windowed);
    return this;
  }

  powerAt(bin) {
    return this.parts[2 * bin] ** 2 + this.parts[2 * bin + 1] ** 2 + 1e-30;
  }

  /** Leaves at each frequency only its phase against the other spectrum's, so that all frequencies count alike. */
  keepPhaseAgainst(other) {
    const { parts } = this;
    for (let at = 0; at <= 2 * this.binCount; at += 2) {
      const real = parts[at] * other.parts[at] + parts[at + 1] * other.parts[at + 1];
      const imaginary = parts[at + 1] * other.parts[at] - parts[at] * other.parts[at + 1];
      const size = Math.sqrt(real ** 2 + imaginary ** 2) + 1e-30;
      parts[at] = real / size;
      parts[at + 1] = imaginary / size;
    }
    return this;
  }

  /** Transforms back, into the real and imaginary part of each sample in turn. */
  invertInto(samples) {
    this.#fft.completeSpectrum(this.parts);
    this.#fft.inverseTransform(samples, this.parts);
  }
}
