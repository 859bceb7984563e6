// What a hub says of itself. The server checks it before it is stored or shown to officials.
import { STATES } from '../broadcastState.js';
import { MODES, PRAYERS, RELAY_CHANNELS } from '../records.js';
import { Refusal } from '../refusal.js';
import {
  amount,
  count,
  day,
  flag,
  hubRefusal,
  id,
  instant,
  listOf,
  oneOf,
  openRecord,
  optional,
  params,
  record,
  sentence,
  word,
} from './readers.js';

const MAX_LISTED = 20;
const prayer = oneOf(PRAYERS);

/** Percent of the installer's ceiling. */
export const volumes = optional(record({ speaker: amount, radio: amount }), { speaker: 100, radio: 100 });

const broadcast = record({
  id,
  kind: word,
  userId: optional(id),
  userName: optional(sentence),
  userIsAdmin: flag,
  title: optional(sentence),
  recordingId: optional(id),
  prayer: optional(prayer),
  output: optional(word),
  outputs: listOf(word, MAX_LISTED),
  centreName: optional(sentence),
  audience: optional(count),
  downloadPercent: optional(amount),
  elapsedMs: optional(amount),
  durationSec: optional(amount),
  ending: flag,
});

const errorCircumstances = record({
  params,
  at: optional(instant),
  broadcastId: optional(id),
  userId: optional(id),
  continuable: flag,
});

const status = record({
  mode: oneOf(MODES),
  broadcastState: oneOf(STATES),
  switchingMode: optional(oneOf([true, false, ...MODES]), false),
  radioFrequencyMHz: optional(amount),
  broadcast: optional(broadcast),
  error: optional((sent) => ({ ...hubRefusal(sent), ...errorCircumstances(sent) })),
  hardware: record({ speaker: word, radio: word, relays: word }),
  volumes,
  channels: openRecord((on) => (typeof on === 'boolean' ? on : undefined), RELAY_CHANNELS),
  waitingAdhan: optional(prayer),
  skippedAdhan: optional(prayer),
  awaitingCall: optional(prayer),
  adhansDone: listOf(record({ date: day, prayer }), MAX_LISTED),
  adhanAlerts: listOf(record({ date: day, prayer, outcome: word, cause: optional(word) }), MAX_LISTED),
  missingRecordings: listOf(id, PRAYERS.length),
  troubles: listOf(record({ code: word, params }), MAX_LISTED),
  clockTrusted: flag,
  dayTable: optional(record({ revision: amount, lastDate: optional(day) })),
  storedConfig: optional(id),
});

export function readStatus(sent) {
  const clean = status(sent);
  // The rules for Stop read the broadcast in every other state.
  if (!['idle', 'error'].includes(clean.broadcastState) && !clean.broadcast) throw new Refusal('malformed');
  return clean;
}
