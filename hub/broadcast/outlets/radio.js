import { Refusal } from '../../../core/refusal.js';
import { codeDurationMs } from '../../audio/sources/code.js';
import { sleep, within } from '../../time/clock.js';

/** Allows for the radio's answer, so that the lead-in is over when an adhan is due. */
const KEYING_MS = 400;
/** A code gets this long beyond its own length. A stuck sound card must not hold the key down. */
const CODE_GRACE_MS = 2000;

/** From the key to the first sound. */
export function radioLeadMs({ leadInMs, openCode }) {
  return leadInMs + (openCode ? codeDurationMs(openCode) : 0);
}

/** The transmitter: key, lead-in and the receivers' opening code; then their closing code, the tail and the unkey. */
export class RadioOutlet {
  output = 'radio';
  #keyer;
  #audio;
  #troubles;
  #clock;
  #timing;
  #hasTriedKey = false;
  #isKeyed = false;
  #reading = null;
  #codeSound = null;

  /** @param timing { leadInMs, tailMs, openCode, closeCode } */
  constructor({ keyer, audio, troubles, clock, timing }) {
    this.#keyer = keyer;
    this.#audio = audio;
    this.#troubles = troubles;
    this.#clock = clock;
    this.#timing = timing;
  }

  /** Why it cannot even be tried, or null. */
  get absence() {
    return this.#keyer ? null : 'no_transmitter';
  }

  async open(cue) {
    const { leadInMs, openCode } = this.#timing;
    const keyAheadMs = radioLeadMs(this.#timing) + KEYING_MS;
    // Check the radio early, so that there is time to fall back to the speaker.
    if (cue.msLeft() > keyAheadMs) await cue.wait(this.#keyer.check());
    await cue.until(keyAheadMs);

    cue.throwIfCancelled();
    this.#hasTriedKey = true;
    await cue.wait(this.#keyer.key());
    this.#isKeyed = true;
    this.#troubles.clear('radio_not_unkeyed');
    await cue.wait(sleep(this.#clock, leadInMs));

    cue.throwIfCancelled();
    const failure = openCode && (await cue.wait(this.#send(openCode)));
    if (failure) throw new Refusal(failure);
    return null;
  }

  /** A slow radio is not asked twice at once. */
  async verify() {
    if (!this.#isKeyed) return;
    this.#reading ??= this.#keyer.isKeyed().finally(() => (this.#reading = null));
    if (!(await this.#reading)) throw new Refusal('radio_dropped');
  }

  /** If the unkey is not confirmed, the keyer goes on trying by itself. */
  async close({ hasSounded }) {
    const { tailMs, closeCode } = this.#timing;
    if (!this.#hasTriedKey) return null;
    this.#codeSound?.cut();
    const sendsCode = this.#isKeyed && closeCode;
    if (sendsCode) await this.#send(closeCode);
    if (sendsCode || hasSounded) await sleep(this.#clock, tailMs);
    try {
      await this.#keyer.unkey();
      return null;
    } catch {
      this.#troubles.raise('radio_not_unkeyed');
      return 'radio_not_unkeyed';
    }
  }

  /** Resolves to the cause of a failure, or null. */
  async #send(code) {
    const earlier = this.#codeSound;
    const sound = this.#audio.prepare({ outputs: ['radio'], source: { kind: 'code', ...code } });
    this.#codeSound = sound;
    Promise.all([sound.ready, earlier?.done]).then(sound.begin, sound.cut);
    const result = await within(this.#clock, codeDurationMs(code) + CODE_GRACE_MS, sound.done);
    if (result) return result.failure;
    sound.cut();
    return 'output_lost';
  }
}
