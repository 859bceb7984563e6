import { boolean, number, object, string } from 'yup';
import { isFailure } from './causes.js';

const recordSchema = object({
  kind: string().oneOf(['live', 'recording', 'adhan', 'test']).required(),
  hasSounded: boolean().required(),
  aliveAtMs: number().min(0).max(Date.UTC(9999, 0)),
  elapsedMs: number().nullable(),
});

/** A power cut is timed to a tenth of the broadcast's length, within these bounds, which spare the SD card. */
const ALIVE_NOTE_MS = { least: 900, most: 10_000 };

/**
 * What a broadcast writes in the activity log. Its `record` is on the disk from start to end, so that the next run
 * of the hub can write the entry that a power cut prevented.
 */
export class BroadcastLog {
  #fact;
  #outbox;
  #time;

  constructor({ store, outbox, time }) {
    this.#fact = store.fact('onAir', null, recordSchema);
    this.#outbox = outbox;
    this.#time = time;
  }

  get record() {
    return this.#fact.value;
  }

  open({ id, kind, userId, userName, recording, adhan, centre, audience }) {
    const call = centre ? { centreName: centre.name, speakerName: userName } : { audience };
    const subject = { broadcastId: id, kind, userId, title: recording?.title };
    this.#fact.set({ ...subject, ...call, hasSounded: false, ...adhan?.record });
  }

  /** Resolves as the store's `save` does. */
  amend(changes) {
    return this.#fact.set({ ...this.record, ...changes, aliveAtMs: this.#time.now() });
  }

  stillOnAir(elapsedMs) {
    const everyMs = Math.min(ALIVE_NOTE_MS.most, Math.max(ALIVE_NOTE_MS.least, elapsedMs / 10));
    if (Math.abs(elapsedMs - (this.record.elapsedMs ?? 0)) >= everyMs) this.amend({ elapsedMs });
  }

  close() {
    this.#fact.set(null);
  }

  /** Written at the first sound, not at the command, so that a silent broadcast is never logged as ok. */
  sounded(elapsedMs) {
    if (this.record.hasSounded) return;
    this.#add('ok', { note: this.record.note });
    this.amend({ hasSounded: true, elapsedMs });
  }

  /** One output failed, and the broadcast did not end of it. */
  fault(output, cause) {
    this.#add('failed', { output, cause });
  }

  renewed(figures) {
    this.#add('ok', { note: 'renewed', ...factsOf(figures) });
    this.amend({ hasSounded: false, note: 'renewed' });
    this.sounded(0);
  }

  /** The next sound is logged as a start again. */
  continuing() {
    const { hasSounded, note } = this.record;
    this.amend({ isBroken: false, hasSounded: false, note: hasSounded ? 'continued' : note });
  }

  /** Writes nothing for a recording that played to its end, or an adhan that turned out not to be due. */
  ended({ cause, stopper, isContinuable, atMs, ...figures }) {
    const { kind, hasSounded, note, userId } = this.record;
    const entry = { atMs, userId: stopper?.userId ?? userId };
    const facts = {
      continuable: isContinuable || null,
      stoppedByName: entry.userId === userId ? null : stopper.displayName,
    };
    if (cause === 'not_due' || (cause === null && hasSounded)) return;
    if (hasSounded) {
      const why = cause === 'stopped' ? { note: 'stopped' } : { cause };
      this.#add(isFailure(cause) ? 'failed' : 'ok', { ...why, ...facts, ...factsOf(figures) }, entry);
    } else if (isFailure(cause)) this.#add('failed', { cause, ...facts }, entry);
    else if (kind === 'adhan' && cause === 'stopped')
      this.#add('failed', { note: 'skipped', cause, ...facts }, entry);
    else if (note !== 'continued') this.#add('failed', { cause: 'no_sound' });
  }

  #add(result, more, entry) {
    const { kind, userId, hasSounded, title, prayer, mode } = this.record;
    const { broadcastId, centreName, speakerName, audience } = this.record;
    const all = { kind, title, prayer, mode, broadcastId, centreName, speakerName, audience, ...more };
    const facts = Object.fromEntries(Object.entries(all).filter(([, value]) => value != null));
    const liveAction = hasSounded ? 'live_stop' : 'live_start';
    this.#outbox.add({ action: kind === 'live' ? liveAction : 'play', result, userId, facts, ...entry });
  }
}

function factsOf({ elapsedMs, delayMs, concealedMs, droppedMs }) {
  const durationSec = elapsedMs == null ? null : Math.round(elapsedMs / 1000);
  if (droppedMs == null) return { durationSec };
  return {
    durationSec,
    delayMs: Math.round(delayMs ?? 0),
    concealedMs: Math.round(concealedMs),
    droppedMs: Math.round(droppedMs),
  };
}
