import { peakOf } from '../../core/audioFormat.js';

const METER_STEP_MS = 50;
const SILENCE_WARNING_MS = 10_000;
/** Under one step of 16-bit sound. The quietest room is louder: this is a muted or blocked microphone. */
const DIGITAL_SILENCE = 1 / 65_536;
const CLIPPING_PEAK = 0.99;
/** One clipped step is a knock on the lectern. This many, close together, is a voice that is too loud. */
const CLIPPED_STEPS_FOR_HINT = 3;
const CLIPPING_HINT_MS = 3000;

export const isDigitalSilence = (peak) => peak < DIGITAL_SILENCE;

/** Reads the captured samples for the meter and its warnings. The samples are its only clock. */
export class SignalWatch {
  #stepMs = 0;
  #stepPeak = 0;
  #silentMs = 0;
  #clippedSteps = 0;
  #sinceClippedMs = 0;

  /** Returns `{ peak, warning }` each time a step of the meter is complete, and null in between. */
  hear(samples, sampleRate) {
    this.#stepMs += (samples.length * 1000) / sampleRate;
    this.#stepPeak = Math.max(this.#stepPeak, peakOf(samples));
    if (this.#stepMs < METER_STEP_MS) return null;

    const [peak, elapsedMs] = [this.#stepPeak, this.#stepMs];
    this.#stepMs = this.#stepPeak = 0;
    this.#silentMs = isDigitalSilence(peak) ? this.#silentMs + elapsedMs : 0;
    this.#countClipping(peak, elapsedMs);
    return { peak, warning: this.#warning() };
  }

  #countClipping(peak, elapsedMs) {
    this.#sinceClippedMs += elapsedMs;
    if (this.#sinceClippedMs > CLIPPING_HINT_MS) this.#clippedSteps = 0;
    if (peak < CLIPPING_PEAK) return;
    this.#clippedSteps += 1;
    this.#sinceClippedMs = 0;
  }

  #warning() {
    if (this.#silentMs >= SILENCE_WARNING_MS) return 'microphone_silent';
    return this.#clippedSteps >= CLIPPED_STEPS_FOR_HINT ? 'too_loud' : null;
  }
}
