import { RUMBLE_FILTER } from '../../../core/loudness.js';
import { Filter } from '../stages/filter.js';
import { HowlGuard } from './howlGuard.js';
import { Leveller } from './leveller.js';

/** Makes a microphone's sound right for the hall: no rumble, even loudness and no howl. It holds no sound back. */
export class VoiceChain {
  #rumbleFilter = null;
  #leveller = null;
  #guard = new HowlGuard();
  #gain = 1;

  /** Without `levelling`, the sound stays as it is unless it howls. */
  constructor(levelling) {
    if (!levelling) return;
    this.#rumbleFilter = new Filter(RUMBLE_FILTER);
    this.#leveller = new Leveller();
  }

  /** Causes to tell the speaker of. Turned down for a howl, speaking up would not help. */
  get warnings() {
    if (this.#guard.isWarning) return ['howl'];
    return this.#leveller?.isTooQuiet ? ['too_quiet'] : [];
  }

  /** By what share the voice should be played fast, or if negative slow. */
  get hurry() {
    return this.#guard.hurry;
  }

  /** Changes the next frame in place. `pauses` is the PauseDetector that has just judged it. */
  apply(frame, pauses) {
    this.#rumbleFilter?.apply(frame);
    this.#guard.noteHeard(frame);
    this.#leveller?.measure(frame, pauses);
    const gain = Math.min(this.#leveller?.gain ?? 1, this.#guard.mostGain);
    const [from, step] = [this.#gain, (gain - this.#gain) / frame.length];
    for (let index = 0; index < frame.length; index++) frame[index] *= from + step * index;
    this.#gain = gain;
  }

  notePlayed(samples, feeder) {
    this.#guard.notePlayed(samples, this.#gain, feeder);
  }
}
