import { Refusal } from '../../../core/refusal.js';

/** The mosque's own loudspeakers, behind their amplifier. */
export class SpeakerOutlet {
  output = 'speaker';
  #hold;

  /** The amplifier warms up from here on, while the source is being opened. */
  constructor({ amplifier }) {
    this.#hold = amplifier.hold();
  }

  async open(cue) {
    if (await cue.waitIfThereIsTime(this.#hold.isOn)) return cue.wait(this.#hold.isWarm).then(() => null);
    // Someone may have switched the amplifier on by hand, so an adhan is still worth sounding.
    if (cue.isScheduled) return 'amplifier_failed';
    throw new Refusal('amplifier_failed');
  }

  async verify() {}

  async close() {
    this.#hold.release();
    return null;
  }
}
