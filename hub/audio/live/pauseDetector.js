import { samplesIn } from '../../../core/audioFormat.js';
import { powerOf } from '../stages/decibels.js';
import { RecentSound } from '../stages/recentSound.js';
import { LevelMeter, LowCut } from './level.js';

/** The room's noise wavers this far above its quietest moment. */
const NEAR_FLOOR = powerOf(7);

/** This far under the voice, nothing is part of it. */
const INAUDIBLE = powerOf(-40);

/** This far under the voice, a steady pitch in the room's noise is mains hum or an echo, not a softly held note. */
const HUM = powerOf(-28);

/** A breath is at least this far under the voice. */
const BREATH = powerOf(-22);

const PITCHED_CLARITY = 0.85;

/** Echo blurs a voice's pitch to this. Noise is often as clear by chance, but not at the same pitch twice running. */
const BLURRED_CLARITY = 0.6;
const SAME_PITCH_SHARE = 0.05;

/** A vowel holds its pitch for this long, and the consonants after it last no longer than this. */
const VOWEL_SAMPLES = samplesIn(40);
const CONSONANTS_SAMPLES = samplesIn(300);

/** Fans, traffic and handling rumble under this, which would make the floor unsteady. */
const RUMBLE_HZ = 200;

/** Above this a room is quiet, so an s or an f stands out though it adds little to the whole. */
const HISS_HZ = 1500;

/** Tells pauses from voice, against the room's own noise and the speaker's own loudness. */
export class PauseDetector {
  #rumbleCut = new LowCut(RUMBLE_HZ);
  #hissCuts = [new LowCut(HISS_HZ), new LowCut(HISS_HZ)];
  #whole = new LevelMeter();
  #hiss = new LevelMeter();
  #recent = new RecentSound();
  #lastPeriod = 0;
  #vowelSamples = 0;
  #samplesSinceVowel = Infinity;

  /** The pitch period of the vowel that is sounding, in samples, or 0. */
  get period() {
    return this.#samplesSinceVowel === 0 ? this.#lastPeriod : 0;
  }

  /** Whether someone is surely speaking. Steps and doors are no pause, but they are not speech either. */
  get isSpeaking() {
    return this.#samplesSinceVowel <= CONSONANTS_SAMPLES;
  }

  /**
   * What this block, the next of the stream and at most 10 ms long, holds: `voice`, `silence`, or something
   * `faint`, which is a breath if it lasts and a soft consonant if it does not.
   */
  kindOf(block) {
    const sound = this.#rumbleCut.apply(block.slice());
    this.#recent.append(sound);
    const power = this.#whole.measure(sound);
    const hiss = this.#hiss.measure(this.#hissCuts.reduce((rest, cut) => cut.apply(rest), sound));
    const { floor, voice } = this.#whole;
    const isPitched = this.#isPitched();
    this.#vowelSamples = isPitched && power > floor * NEAR_FLOOR ? this.#vowelSamples + block.length : 0;
    this.#samplesSinceVowel =
      this.#vowelSamples >= VOWEL_SAMPLES ? 0 : this.#samplesSinceVowel + block.length;
    if (power <= voice * INAUDIBLE) return 'silence';

    const hisses = hiss > this.#hiss.floor * NEAR_FLOOR && hiss > voice * INAUDIBLE;
    if (power <= floor * NEAR_FLOOR && !hisses)
      return power <= voice * HUM || !isPitched ? 'silence' : 'voice';
    return power <= voice * BREATH && !isPitched ? 'faint' : 'voice';
  }

  #isPitched() {
    const { period, clarity } = this.#recent.pitch();
    const isSteady = Math.abs(period - this.#lastPeriod) < period * SAME_PITCH_SHARE;
    this.#lastPeriod = period;
    return clarity > (isSteady ? BLURRED_CLARITY : PITCHED_CLARITY);
  }
}
