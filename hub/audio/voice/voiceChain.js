import { RUMBLE_FILTER } from '../../../core/loudness.js';
import { Filter } from '../stages/filter.js';
import { HowlGuard } from './howlGuard.js';
import { Leveller } from './leveller.js';

/** A sixth of a semitone, while the howl guard shifts the voice in time. */
const MOST_STRETCH = 0.01;

function stretched(frame, length) {
  const step = (frame.length - 1) / (length - 1);
  return new Float32Array(length).map((_, index) => {
    const before = Math.min(Math.floor(index * step), frame.length - 2);
    return frame[before] + (index * step - before) * (frame[before + 1] - frame[before]);
  });
}

/** Makes a microphone's sound right for the hall: no rumble, even loudness and no howl. It holds no sound back. */
export class VoiceChain {
  #rumbleFilter = null;
  #leveller = null;
  guard = new HowlGuard();
  #gain = 1;
  #shiftedSamples = 0;

  /** Without `levelling`, the sound stays as it is unless it howls. */
  constructor(levelling) {
    globalThis.spy?.(this);
    if (!levelling) return;
    this.#rumbleFilter = new Filter(RUMBLE_FILTER);
    this.#leveller = new Leveller();
  }

  /** Causes to tell the speaker of. Turned down for a howl, speaking up would not help. */
  get warnings() {
    if (this.guard.isWarning) return ['howl'];
    return this.#leveller?.isTooQuiet ? ['too_quiet'] : [];
  }

  /** Takes the next frame, which it changes, and the PauseDetector that has just judged it. Returns what to play. */
  apply(frame, { isSpeaking, period }) {
    this.#rumbleFilter?.apply(frame);
    this.guard.noteHeard(frame);
    this.#leveller?.measure(frame, { isSpeaking: isSpeaking && !this.guard.hearsTone, period });
    this.#amplify(frame, Math.min(this.#leveller?.gain ?? 1, this.guard.mostGain));
    return this.#shift(frame);
  }

  notePlayed(samples, feeder) {
    this.guard.notePlayed(samples, this.#gain, feeder);
  }

  #amplify(frame, gain) {
    const [from, step] = [this.#gain, (gain - this.#gain) / frame.length];
    for (let index = 0; index < frame.length; index++) frame[index] *= from + step * index;
    this.#gain = gain;
  }

  #shift(frame) {
    const most = Math.round(frame.length * MOST_STRETCH);
    const shift = Math.max(-most, Math.min(most, this.guard.shiftSamples - this.#shiftedSamples));
    this.#shiftedSamples += shift;
    return shift === 0 ? frame : stretched(frame, frame.length - shift);
  }
}
