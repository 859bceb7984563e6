import { Airing, WATCH_MS } from './airing.js';

/** Failures after which an adhan moves from the radio to the speaker output. */
const RADIO_FAILURE = /^(radio_|no_transmitter$|output_lost$|hub_stalled$)/;
/** A radio that drops is found out only at the next watch, so the speaker repeats what nobody heard. */
const REPEAT_MS = 2 * WATCH_MS;

/**
 * One broadcast: a single airing, or two when an adhan's radio fails and the speaker output takes over.
 * `done` resolves with the last airing's outcome.
 */
export class Broadcast {
  #parts;
  #events;
  #airing;
  #first;
  #skippedMs = 0;
  #isStopped = false;
  #output;

  /** @param plan { id, kind, userId, userName, output, recording?, adhan? } */
  constructor(plan, parts, events) {
    this.plan = plan;
    this.#parts = parts;
    this.#events = events;
    this.#first = this.#air(plan);
    this.done = this.#outcome();
  }

  get status() {
    const { id, kind, userId, userName, recording, adhan } = this.plan;
    const { elapsedMs } = this.#airing;
    return {
      id,
      kind,
      userId,
      userName,
      title: recording?.title ?? null,
      recordingId: recording?.id ?? null,
      prayer: adhan?.prayer ?? null,
      output: this.#output,
      elapsedMs:
        elapsedMs === null && this.#first.elapsedMs === null ? null : this.#skippedMs + (elapsedMs ?? 0),
      durationSec: recording ? recording.trimEndSec - recording.trimStartSec : null,
      ending: this.#airing.isEnding,
    };
  }

  push(frame) {
    if (this.plan.kind === 'live') this.#airing.push(frame);
  }

  finish(cause) {
    this.#isStopped = true;
    this.#airing.finish(cause);
  }

  cut(cause) {
    this.#isStopped = true;
    this.#airing.cut(cause);
  }

  #air(plan) {
    this.#output = plan.output;
    const onSilent = (outcome) => this.#takeOverFromRadio(outcome);
    this.#airing = new Airing(plan, this.#parts, { ...this.#events, onSilent });
    return this.#airing;
  }

  /** Does not wait for the unkey, since a radio that has failed is slow to answer. */
  #takeOverFromRadio({ cause, soundedMs }) {
    if (!this.plan.adhan || this.#output !== 'radio' || this.#isStopped || !RADIO_FAILURE.test(cause)) return;
    // After a freeze the adhan may be long past, and calling it again would mislead.
    if (cause === 'hub_stalled' && soundedMs > 0) return;
    this.#skippedMs = Math.max(0, Math.round(soundedMs - REPEAT_MS));
    this.#air({ ...this.plan, output: 'speaker', skipSec: this.#skippedMs / 1000 });
    this.#events.onRadioFailure(cause);
  }

  async #outcome() {
    const first = await this.#first.done;
    if (this.#airing === this.#first) return first;
    const second = await this.#airing.done;
    return { ...second, sounded: first.sounded || second.sounded, failure: first.failure ?? second.failure };
  }
}
