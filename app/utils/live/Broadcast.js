import { LIVE_WARNING_MS } from '../../../core/broadcastState.js';
import { Refusal } from '../../../core/refusal.js';
import { CaptureError } from './CaptureError.js';
import { LinkWatch } from './LinkWatch.js';
import { SignalWatch } from './SignalWatch.js';

/**
 * One live broadcast, from the microphone to the hub. It uses neither React nor timers, so the same code runs in a
 * browser's worker and on a locked phone.
 *
 * A capture (phone/PhoneCapture.js, browser/BrowserCapture.js) has three methods, which throw CaptureError:
 *   permit(onAsking)  resolves once the microphone may be used; calls `onAsking` if the user has to be asked
 *   start({ onSamples, onPacket, onInterrupted, onStopPressed })  resolves once the microphone is open
 *   stop()            may come at any time and more than once; resolves after the last packet, and never rejects
 *
 * `onEvent` gets plain data, which can cross from a worker:
 *   { type: 'phase', phase, mode }          asking, connecting, onAir (with the mode) or stopping
 *   { type: 'levels', microphone, hub }     peaks from 0 to 1, 20 times a second
 *   { type: 'status', status }              `{ warning, link, minutesLeft, waitingAdhan }`, when it changes
 *   { type: 'stopPressed' }                 the phone's own Stop button, outside the app
 *   { type: 'ended', problem }              last and once; `problem` is null only after `stop`
 */
export class Broadcast {
  #capture;
  #hub;
  #onEvent;
  #phase = 'connecting';
  #signal = new SignalWatch();
  #link = new LinkWatch();
  #hubPeak = 0;
  #status = { warning: null, link: 'good', minutesLeft: null, waitingAdhan: null };

  constructor({ capture, hub, onEvent }) {
    this.#capture = capture;
    this.#hub = hub;
    this.#onEvent = onEvent;
  }

  /** `senderOptions` go to the hub client's `goLive`. Never rejects: failures are `ended` events. */
  async start(senderOptions) {
    try {
      // The hub is left alone until the user has answered, which can take any time.
      await this.#capture.permit(() => this.#enter('asking'));
      if (this.#isOver) return;
      this.#enter('connecting');
      const [{ mode }] = await Promise.all([this.#openSocket(senderOptions), this.#openMicrophone()]);
      this.#enter('onAir', { mode });
    } catch (error) {
      if (this.#isOver) return;
      // Nothing was on air, so a microphone that did not open is no error of the hub's.
      this.#stopOverSocket();
      this.#end(error instanceof Refusal ? error : CaptureError.from(error));
    }
  }

  async stop({ skipAdhan = false } = {}) {
    if (this.#isOver) return;
    const wasOnAir = this.#phase === 'onAir';
    this.#enter('stopping');
    if (wasOnAir) await this.#capture.stop();
    const { error } = await this.#stopOverSocket({ skipAdhan });
    this.#end(wasOnAir ? error : null);
  }

  get #isOver() {
    return this.#phase === 'stopping' || this.#phase === 'ended';
  }

  #openSocket(senderOptions) {
    return this.#hub.goLive({
      ...senderOptions,
      onReport: (report) => this.#takeReport(report),
      onEnd: ({ error, reason }) => {
        const wasAskedFor = this.#phase === 'stopping' && !error;
        this.#end(wasAskedFor ? null : (error ?? new Refusal(reason)));
      },
    });
  }

  /** Without an open socket, the hub client's `stop` would end whatever someone else has on air. */
  #stopOverSocket(options) {
    return this.#hub.hasLiveSocket() ? this.#hub.stop(options) : {};
  }

  #openMicrophone() {
    return this.#capture.start({
      onSamples: (samples, sampleRate) => this.#hear(samples, sampleRate),
      onPacket: (packet) => this.#hub.sendFrames([packet]),
      onInterrupted: (error) => this.#interrupt(error),
      onStopPressed: () => this.#onEvent({ type: 'stopPressed' }),
    });
  }

  #interrupt(error) {
    if (this.#isOver) return;
    if (this.#phase === 'onAir') this.#hub.interrupt();
    else this.#stopOverSocket();
    this.#end(CaptureError.from(error));
  }

  #hear(samples, sampleRate) {
    const step = this.#signal.hear(samples, sampleRate);
    if (!step || this.#isOver) return;
    if (this.#phase === 'onAir') this.#link.advance(step.elapsedMs);
    const link = this.#link.quality;
    this.#onEvent({ type: 'levels', microphone: step.peak, hub: link === 'stalled' ? 0 : this.#hubPeak });
    this.#update({ warning: step.warning, link });
  }

  #takeReport(report) {
    this.#hubPeak = report.level;
    this.#link.takeReport(report);
    const minutesLeft = report.remainingMs <= LIVE_WARNING_MS ? Math.ceil(report.remainingMs / 60_000) : null;
    this.#update({ minutesLeft, waitingAdhan: report.waitingAdhan });
  }

  #update(changes) {
    if (this.#isOver || Object.entries(changes).every(([key, value]) => this.#status[key] === value)) return;
    this.#status = { ...this.#status, ...changes };
    this.#onEvent({ type: 'status', status: this.#status });
  }

  #enter(phase, details) {
    if (this.#isOver) return;
    this.#phase = phase;
    this.#onEvent({ type: 'phase', phase, ...details });
  }

  #end(error) {
    if (this.#phase === 'ended') return;
    this.#phase = 'ended';
    // In this order, because Android lets an app vibrate from the background only while its service runs.
    this.#onEvent({ type: 'ended', problem: error?.toJSON() ?? null });
    this.#capture.stop();
  }
}
