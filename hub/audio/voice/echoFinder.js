import FFT from 'fft.js';
import { BAND_BINS, BAND_STARTS, BINS, SIZE, Spectrogram, STEP } from './spectrogram.js';

/** A look takes in this many spectra of the microphone, which makes 192 ms. */
const LOOKED_AT = 6;
const HEARD_HOP = SIZE / 2;
export const LOOK_SAMPLES = LOOKED_AT * HEARD_HOP * STEP;

/** They are laid against the played spectra at this many slots, 16 ms apart, so echoes are found up to 800 ms late. */
const SLOTS = 54;
const PLAYED_HOP = HEARD_HOP / 2;
const SLOT_SAMPLES = PLAYED_HOP * STEP;

/** Within a slot, the inverse transform tells apart places that are a quarter of a millisecond apart. */
const PLACE_SAMPLES = 2 * STEP;
const PLACES_IN_SLOT = SLOT_SAMPLES / PLACE_SAMPLES;

/**
 * Looks for what the hub played in what the microphone hears. It compares phases alone (GCC-PHAT), so a held note,
 * which resembles its own past at a few frequencies, counts for little, and an echo, which does at all, for much.
 *
 * An `offset` is from the heard stream to the played one, in samples. It stays the same however late frames come.
 */
export class EchoFinder {
  #heard = new Spectrogram({ hop: HEARD_HOP, kept: LOOKED_AT });
  #played = new Spectrogram({ hop: PLAYED_HOP, kept: SLOTS + 2 * LOOKED_AT });
  #fft = new FFT(BINS);
  #agreement = new Float64Array(2 * BINS);
  #match = new Float64Array(2 * BINS);
  #powers = new Float64Array(SLOTS * PLACES_IN_SLOT);

  noteHeard(block) {
    this.#heard.append(block);
  }

  notePlayed(samples) {
    this.#played.append(samples);
  }

  /** Compares the latest sound heard with the last second played. The other methods tell what this look found. */
  look() {
    const [match, powers] = [this.#match, this.#powers];
    for (let slot = 0; slot < SLOTS; slot++) {
      this.#fft.inverseTransform(match, this.#agreementAt(slot));
      for (let place = 0; place < PLACES_IN_SLOT; place++) {
        const at = (2 * place - PLACES_IN_SLOT) & (match.length - 1);
        powers[slot * PLACES_IN_SLOT + place] = match[at] * match[at] + match[at + 1] * match[at + 1];
      }
    }
  }

  /** The best `{ offset, strength }` between two offsets. Unrelated sounds reach a strength of about 4 by chance. */
  bestMatch(fromOffset, toOffset) {
    const powers = this.#powers;
    const last = Math.min(powers.length - 1, this.#placeOf(toOffset));
    let bestAt = 0;
    let best = 0;
    for (let at = Math.max(0, this.#placeOf(fromOffset)); at <= last; at++) {
      if (powers[at] > best) best = powers[(bestAt = at)];
    }
    return {
      offset: this.#firstOffset + bestAt * PLACE_SAMPLES,
      strength: Math.sqrt((best * BINS) / LOOKED_AT),
    };
  }

  /** The offset of an echo that takes no time from the output to the hub. */
  get instantOffset() {
    return this.#played.sampleCount - this.#heard.sampleCount;
  }

  /** For each band its `clarity`, up to 1 where the echo is all that is heard, and `coupling`, the gain on the way back. */
  bandsAt(offset) {
    const place = this.#placeOf(offset);
    const slot = Math.floor(place / PLACES_IN_SLOT);
    const turn = (2 * Math.PI * ((place % PLACES_IN_SLOT) - PLACES_IN_SLOT / 2)) / BINS;
    const agreement = this.#agreementAt(slot);
    return BAND_STARTS.map((start) => {
      let [real, imaginary, logRatio] = [0, 0, 0];
      for (let bin = start; bin < start + BAND_BINS; bin++) {
        const [cosine, sine] = [Math.cos(turn * bin), Math.sin(turn * bin)];
        real += agreement[2 * bin] * cosine - agreement[2 * bin + 1] * sine;
        imaginary += agreement[2 * bin] * sine + agreement[2 * bin + 1] * cosine;
        for (let back = 0; back < LOOKED_AT; back++) {
          logRatio += Math.log(this.#heardAt(back).sizes[bin] / this.#playedAt(slot, back).sizes[bin]);
        }
      }
      const share = Math.hypot(real, imaginary) / (BAND_BINS * LOOKED_AT);
      // How the correlation of two noises follows from the agreement of their phases, to within a hundredth.
      const clarity = share * (1.27 - 0.27 * share ** 2);
      return { clarity, coupling: clarity * Math.exp(logRatio / (BAND_BINS * LOOKED_AT)) };
    });
  }

  #heardAt(back) {
    return this.#heard.at(this.#heard.newest - back);
  }

  #playedAt(slot, back) {
    return this.#played.at(this.#played.newest - (SLOTS - 1 - slot) - 2 * back);
  }

  /** For each frequency, the played phase against the heard one, summed over the look. */
  #agreementAt(slot) {
    const sums = this.#agreement.fill(0);
    for (let back = 0; back < LOOKED_AT; back++) {
      const heard = this.#heardAt(back).phases;
      const played = this.#playedAt(slot, back).phases;
      for (let at = 0; at < sums.length; at += 2) {
        const real = played[at] * heard[at] + played[at + 1] * heard[at + 1];
        const imaginary = played[at + 1] * heard[at] - played[at] * heard[at + 1];
        sums[at] += real;
        sums[at + 1] += imaginary;
      }
    }
    return sums;
  }

  get #firstOffset() {
    return (this.#played.newest - (SLOTS - 1) - 2 * this.#heard.newest - 0.5) * SLOT_SAMPLES;
  }

  #placeOf(offset) {
    return Math.round((offset - this.#firstOffset) / PLACE_SAMPLES);
  }
}
