// What a broadcast writes in the activity log. `record` is the part of a broadcast that survives a restart:
// { kind, userId, title, prayer, mode, note, hasSounded }.

/** Ends that somebody chose, or that the rules ask for. Every other cause is a failure. */
const ORDINARY_ENDS = [null, 'stopped', 'time_limit', 'gave_way_to_adhan', 'not_due'];

export const isFailure = (cause) => !ORDINARY_ENDS.includes(cause);

function entry({ kind, userId, title, prayer, mode }, action, result, facts) {
  const all = Object.entries({ kind, title, prayer, mode, ...facts }).filter(([, value]) => value != null);
  return { action, result, userId, facts: Object.fromEntries(all) };
}

const startAction = ({ kind }) => (kind === 'live' ? 'live_start' : 'play');

/** Written at the first sound, not at the command, so that a silent broadcast is never logged as ok. */
export function soundingEntry(record) {
  return entry(record, startAction(record), 'ok', { note: record.note });
}

export function failureEntry(record, cause) {
  return entry(record, startAction(record), 'failed', { cause });
}

/** Null for a recording that played to its end, or an adhan that turned out not to be due. */
export function endEntry(record, { cause, stoppedBy, elapsedMs, delayMs, concealedMs, droppedMs }) {
  const byStopper = { ...record, userId: stoppedBy ?? record.userId };
  if (cause === 'not_due') return null;
  if (!record.hasSounded) {
    const isSkipped = record.kind === 'adhan' && cause === 'stopped';
    if (isSkipped) return entry(byStopper, 'play', 'failed', { note: 'skipped', cause });
    return failureEntry(record, isFailure(cause) ? cause : 'no_sound');
  }
  if (cause === null) return null;

  const result = isFailure(cause) ? 'failed' : 'ok';
  const facts = {
    ...(cause === 'stopped' ? { note: 'stopped' } : { cause }),
    durationSec: elapsedMs == null ? null : Math.round(elapsedMs / 1000),
  };
  if (record.kind !== 'live') return entry(byStopper, 'play', result, facts);
  const figures = delayMs == null ? [] : Object.entries({ delayMs, concealedMs, droppedMs });
  const rounded = Object.fromEntries(figures.map(([name, value]) => [name, Math.round(value)]));
  return entry(byStopper, 'live_stop', result, { ...facts, ...rounded });
}
