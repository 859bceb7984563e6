import { samplesIn } from '../../../core/audioFormat.js';
import { RecentSound } from '../stages/recentSound.js';
import { descending, Extremes } from './extremes.js';

const fromDecibels = (decibels) => 10 ** (decibels / 10);

/** Long enough to hold a breath between the longest phrases of an adhan. */
const MEMORY_SECONDS = 30;

/** The room's noise wavers this far above its quietest moment. */
const NEAR_FLOOR = fromDecibels(7);

/** This far under the voice, nothing is part of it. */
const INAUDIBLE = fromDecibels(-40);

/** This far under the voice, a steady pitch is mains hum or an echo, not a softly held note. */
const HUM = fromDecibels(-28);

const PITCHED_CLARITY = 0.75;

/** Takes out rumble under about 200 Hz (fans, traffic, handling), which would make the floor unsteady. */
const RUMBLE_POLE = 0.974;

const FLOOR_SMOOTHING_SAMPLES = samplesIn(30);

/** Tells pauses from voice, against the room's own noise and the speaker's own loudness. */
export class PauseDetector {
  #powers = new Extremes(MEMORY_SECONDS);
  #recent = new RecentSound();
  #smoothPower = null;
  #heard = 0;
  #rumble = 0;

  /** Whether this block, the next of the stream and at most 10 ms long, holds no voice. */
  isPause(block) {
    const power = this.#listen(block);
    const floor = Math.min(...this.#powers.lows);
    // The median of each second's peak, so that a knock on the microphone is not taken for the voice.
    const voice = descending(this.#powers.highs)[this.#powers.highs.length >> 1];
    if (power <= voice * INAUDIBLE) return true;
    if (power > floor * NEAR_FLOOR) return false;
    return power <= voice * HUM || this.#recent.pitch().clarity < PITCHED_CLARITY;
  }

  #listen(block) {
    const clear = new Float32Array(block.length);
    let energy = 0;
    for (let index = 0; index < block.length; index++) {
      this.#rumble = RUMBLE_POLE * this.#rumble + (1 - RUMBLE_POLE) * block[index];
      clear[index] = block[index] - this.#rumble;
      energy += clear[index] ** 2;
    }
    const power = energy / block.length;
    this.#smoothPower ??= power;
    this.#smoothPower += ((power - this.#smoothPower) * block.length) / FLOOR_SMOOTHING_SAMPLES;
    this.#powers.note(this.#heard, this.#smoothPower);
    this.#recent.append(clear);
    this.#heard += block.length;
    return power;
  }
}
