// What even loudness means, for recordings and live voices alike.
import { SAMPLE_RATE } from './audioFormat.js';

export const TARGET_LUFS = -18;

/** More than this would bring up the room's noise with the voice. */
export const MOST_GAIN_DB = 20;

export const gainDbFor = (lufs) => Math.min(MOST_GAIN_DB, TARGET_LUFS - lufs);

/** A second-order section that stops `zeroHz` and passes what is well above `poleHz`, by the bilinear transform. */
function section(zeroHz, poleHz, q) {
  const [zero, pole] = [zeroHz, poleHz].map((hz) => Math.tan((Math.PI * hz) / SAMPLE_RATE));
  const a0 = 1 + pole / q + pole ** 2;
  const b0 = (1 + zero ** 2) / a0;
  return {
    b0,
    b1: (2 * (zero ** 2 - 1)) / a0,
    b2: b0,
    a1: (2 * (pole ** 2 - 1)) / a0,
    a2: (1 - pole / q + pole ** 2) / a0,
  };
}

/**
 * An inverse Chebyshev high-pass filter. It takes at least 30 dB from rumble and from mains hum at 50 and 60 Hz,
 * and under 0.5 dB from a voice at 90 Hz.
 */
export const RUMBLE_FILTER = [
  section(16.05, 49.04, 0.548),
  section(43.84, 63.79, 0.973),
  section(59.89, 75.72, 3.157),
];
