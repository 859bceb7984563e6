import { SAMPLE_RATE } from '../../core/audioFormat.js';
import { Refusal } from '../../core/refusal.js';
import { SignalWatch } from './signalWatch.js';

const STALLED_AFTER_MS = 1500;

const asCause = (error) =>
  error instanceof Refusal ? error : Object.assign(new Refusal('microphone_failed'), { cause: error });

/**
 * Turns a platform's microphone into packets, and watches what it hears.
 *
 * A microphone has:
 *   open({ onAsking, onSamples, onFailure })  resolves once it is open. `onSamples(samples, sampleRate)` may be any size.
 *   close()                                   may come at any time, and twice. Resolves after the last samples.
 *   revive()                                  optional: it has given no samples for a while
 * An encoder has:
 *   open({ onPacket, onFailure })
 *   encode(samples, sampleRate, bitrate)
 *   finish()                                  resolves after the last packet
 */
export class Voice {
  #microphone;
  #encoder;
  #signal = new SignalWatch();
  #signalWarning = null;
  #isEncoding = false;
  #hasHeard = false;
  #heardAtMs = null;

  /** Null until the broadcast is on air: what is said before is not part of it. */
  bitrate = null;
  isMuted = false;
  /** How long the microphone has given no samples. */
  stalledMs = 0;

  constructor(microphone, encoder) {
    this.#microphone = microphone;
    this.#encoder = encoder;
  }

  get warning() {
    if (this.stalledMs >= STALLED_AFTER_MS) return 'microphone_stalled';
    return this.isMuted ? null : this.#signalWarning;
  }

  /** Never rejects: a failure, now or later, goes to `onFailure` as a Refusal. `onPeak` runs 20 times a second. */
  async open({ onAsking, onPacket, onPeak, onFailure }) {
    const fail = (error) => onFailure(asCause(error));
    const onSamples = (samples, sampleRate = SAMPLE_RATE) => {
      this.#hasHeard = true;
      if (this.bitrate !== null) {
        if (!this.#isEncoding) this.#encoder.open({ onPacket, onFailure: fail });
        this.#isEncoding = true;
        const sound = this.isMuted ? new Float32Array(samples.length) : samples;
        this.#encoder.encode(sound, sampleRate, this.bitrate);
      }
      const step = this.#signal.hear(samples, sampleRate);
      if (!step) return;
      this.#signalWarning = step.warning;
      onPeak(this.isMuted ? 0 : step.peak);
    };
    await this.#microphone.open({ onAsking, onSamples, onFailure: fail }).catch(fail);
  }

  /** A dead microphone cannot clock its own warning, so the hub's reports do, through this. */
  check(nowMs) {
    if (this.#hasHeard || this.#heardAtMs === null) this.#heardAtMs = nowMs;
    this.#hasHeard = false;
    const triesBefore = Math.floor(this.stalledMs / STALLED_AFTER_MS);
    this.stalledMs = nowMs - this.#heardAtMs;
    if (Math.floor(this.stalledMs / STALLED_AFTER_MS) > triesBefore) this.#microphone.revive?.();
  }

  /** Resolves after the last packet. */
  async close() {
    await this.#microphone.close();
    this.bitrate = null;
    if (!this.#isEncoding) return;
    this.#isEncoding = false;
    try {
      await this.#encoder.finish();
    } catch {
      // An encoder that has failed has no last packet to give, and the broadcast is over either way.
    }
  }
}
