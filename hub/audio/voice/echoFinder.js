import { samplesIn } from '../../../core/audioFormat.js';
import { Spectrum } from './spectrum.js';

/** Sound is compared at 8 kHz. Higher tones fold down, alike on both sides. */
const STEP = 6;

/** Just over a second, so echoes are found up to 820 ms late. A bin of its spectrum is about 1 Hz. */
const KEPT = 8192;

/** How much of the microphone's sound is looked at each time. */
export const LOOK_SAMPLES = samplesIn(200);
const COMPARED = LOOK_SAMPLES / STEP;
const LATEST = KEPT - COMPARED;

/** An echo's strength is measured in bands of 500 Hz from 250 Hz up, since a hall howls where it is strongest. */
const BAND_SPECTRUM_SIZE = 2048;
const BAND_BINS = 128;
const BAND_STARTS = [0.5, 1.5, 2.5, 3.5, 4.5, 5.5, 6.5].map((band) => band * BAND_BINS);

/** A steady tone spreads over this many bins to either side. */
const TONE_BINS = 15;

/** The last second of a stream. */
class Track {
  samples = new Float32Array(KEPT);
  count = 0;
  #sum = 0;
  #summed = 0;

  append(block) {
    const fresh = block.subarray(-KEPT * STEP);
    const added = Math.floor((this.#summed + fresh.length) / STEP);
    this.samples.copyWithin(0, added);
    this.count += added;
    let sum = this.#sum;
    for (let index = 0, at = KEPT - added; index < fresh.length; index++) {
      sum += fresh[index];
      if (++this.#summed < STEP) continue;
      this.samples[at++] = sum;
      sum = this.#summed = 0;
    }
    this.#sum = sum;
  }
}

function meanOfBand(start, valueAt) {
  let sum = 0;
  for (let bin = start; bin < start + BAND_BINS; bin++) sum += valueAt(bin);
  return sum / BAND_BINS;
}

/**
 * Looks for what the hub played in what the microphone hears. It compares phases alone (GCC-PHAT), so a held note,
 * which resembles its own past at a few frequencies, counts for little, and an echo, which does at all, for much.
 */
export class EchoFinder {
  #heard = new Track();
  #played = new Track();
  #latest = new Spectrum(KEPT, COMPARED);
  #lastSecond = new Spectrum(KEPT, KEPT, samplesIn(30) / STEP);
  #matches = new Float64Array(2 * KEPT);
  #echo = new Spectrum(BAND_SPECTRUM_SIZE, COMPARED);
  #cause = new Spectrum(BAND_SPECTRUM_SIZE, COMPARED);

  noteHeard(block) {
    this.#heard.append(block);
  }

  notePlayed(samples) {
    this.#played.append(samples);
  }

  /** Compares the latest sound heard with the last second played. The other methods tell what this look found. */
  look() {
    const latest = this.#latest.of(this.#heard.samples, LATEST);
    this.#lastSecond.of(this.#played.samples, 0).keepPhaseAgainst(latest).invertInto(this.#matches);
  }

  /**
   * The best `{ offset, strength }` between two offsets. An offset is from the heard stream to the played one, in
   * samples, and stays the same however late frames come. Unrelated sounds reach a strength of about 4 by chance.
   */
  bestMatch(fromOffset = -Infinity, toOffset = Infinity) {
    const last = Math.min(LATEST, this.#placeOf(toOffset));
    let [bestAt, best] = [0, 0];
    for (let at = Math.max(0, this.#placeOf(fromOffset)); at <= last; at++) {
      if (Math.abs(this.#matches[2 * at]) > best) best = Math.abs(this.#matches[2 * (bestAt = at)]);
    }
    return {
      offset: (bestAt + this.#played.count - this.#heard.count) * STEP,
      strength: best * Math.sqrt(KEPT),
    };
  }

  lagSamplesAt(offset) {
    return (LATEST - this.#placeOf(offset)) * STEP;
  }

  /** For each band its `clarity`, up to 1 where the echo is all that is heard, and `coupling`, the gain on the way back. */
  bandsAt(offset) {
    const echo = this.#echo.of(this.#heard.samples, LATEST);
    const cause = this.#cause.of(this.#played.samples, this.#placeOf(offset));
    const logRatios = BAND_STARTS.map((start) =>
      meanOfBand(start, (bin) => Math.log(echo.powerAt(bin) / cause.powerAt(bin))),
    );
    const { parts } = echo.keepPhaseAgainst(cause);
    return BAND_STARTS.map((start, band) => {
      const agreement = Math.hypot(
        ...[0, 1].map((part) => meanOfBand(start, (bin) => parts[2 * bin + part])),
      );
      // How the correlation of two noises follows from the agreement of their phases, to within a hundredth.
      const clarity = agreement * (1.27 - 0.27 * agreement ** 2);
      return { clarity, coupling: clarity * Math.exp(logRatios[band] / 2) };
    });
  }

  /** The share of the heard sound's energy that is one tone. */
  get purity() {
    const latest = this.#latest;
    let [top, whole, tone] = [0, 0, 0];
    for (let bin = 0; bin < latest.binCount; bin++) {
      whole += latest.powerAt(bin);
      if (latest.powerAt(bin) > latest.powerAt(top)) top = bin;
    }
    for (let bin = Math.max(0, top - TONE_BINS); bin < Math.min(latest.binCount, top + TONE_BINS); bin++)
      tone += latest.powerAt(bin);
    return tone / whole;
  }

  #placeOf(offset) {
    return Math.round(offset / STEP) + this.#heard.count - this.#played.count;
  }
}
