import { PRAYER_NAMES } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';

/** Scripts look for these words, so they stand alone. The entry's facts have the rest. */
const ADHAN_NOTES = ['delayed', 'missed', 'skipped'];

function subjectOf({ kind, title, prayer, mode, deviceName, on }) {
  if (deviceName) return `${deviceName} ${on ? 'on' : 'off'}${prayer ? ` for ${PRAYER_NAMES[prayer]}` : ''}`;
  if (kind === 'adhan') return `${PRAYER_NAMES[prayer]} adhan`;
  return kind === 'test' ? 'Sound test' : (title ?? mode);
}

function callOf({ centreName, speakerName, audience }) {
  if (centreName) return `Central call from ${centreName}${speakerName ? ` by ${speakerName}` : ''}`;
  return audience && `Central call to ${audience} ${audience === 1 ? 'mosque' : 'mosques'}`;
}

/** A log entry's English detail. */
export function describeFacts(facts) {
  const { note, cause, durationSec, delayMs, concealedMs, droppedMs } = facts;
  if (ADHAN_NOTES.includes(note)) return note;
  return [
    subjectOf(facts),
    callOf(facts),
    note,
    cause && new Refusal(cause).message,
    durationSec != null && `${durationSec} s`,
    delayMs != null && `delay ${delayMs} ms, ${concealedMs} ms concealed, ${droppedMs} ms lost`,
  ]
    .filter(Boolean)
    .join('; ');
}
