// Anyone can connect a hub, so what it says is checked before it is stored or shown to officials.
import { lazy, mixed, number, object, string } from 'yup';
import { STATES } from '../../core/broadcastState.js';
import { check, choice, flag, id, list, text } from '../../core/fields.js';
import { MODES, PRAYERS, RELAY_CHANNELS } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';
import { cleanName } from '../../core/typed.js';

const MAX_TEXT_LENGTH = 500;
const MAX_PARAMS = 20;
const MAX_ALERTS = 20;
const NAME = /^\w{1,40}$/;

const shorten = (value) => cleanName(value.slice(0, MAX_TEXT_LENGTH));
const orNull = (schema) => schema.notRequired().default(null);
const word = () => text('malformed').matches(NAME);
const amount = () => number().min(0).max(Number.MAX_SAFE_INTEGER);
const day = () => text('malformed').matches(/^\d{4}-\d\d-\d\d$/);
const sentence = () =>
  string().transform((value, sent) => (typeof sent === 'string' ? shorten(sent) : (sent ?? null)));

const instant = () => string().transform((value, sent) => new Date(sent ?? NaN).toJSON());

/** An object whose keys a later hub may add to. Whatever `keep` turns to undefined is left out. */
function openRecord(maxKeys, keep) {
  return mixed()
    .default(() => ({}))
    .transform((sent) => {
      const pairs = Object.entries(Object(sent)).slice(0, maxKeys);
      const kept = pairs.map(([key, value]) => [key, NAME.test(key) ? keep(value) : undefined]);
      return Object.fromEntries(kept.filter(([, value]) => value !== undefined));
    });
}

function plainValue(value) {
  if (typeof value === 'string') return shorten(value);
  return value === null || typeof value !== 'object' ? value : undefined;
}

// That code would sign the official out of the app, which is not a hub's to do.
const errorSchema = object({
  code: word().transform((code) => (code === 'signed_out' ? 'internal' : code)),
  message: sentence().default(''),
  params: openRecord(MAX_PARAMS, plainValue),
});

const statusSchema = object({
  mode: choice(MODES),
  broadcastState: choice(STATES),
  switchingMode: lazy((sent) =>
    typeof sent === 'string' ? choice(MODES) : flag().notRequired().default(false),
  ),
  radioFrequencyMHz: orNull(amount()),
  broadcast: orNull(
    object({
      id: id(),
      kind: word(),
      userId: orNull(id()),
      userName: orNull(sentence()),
      title: orNull(sentence()),
      recordingId: orNull(id()),
      prayer: orNull(choice(PRAYERS)),
      output: orNull(word()),
      elapsedMs: orNull(amount()),
      durationSec: orNull(amount()),
      ending: flag().default(false),
    }),
  ),
  error: orNull(errorSchema.shape({ at: orNull(instant()) })),
  hardware: object({ speaker: word(), radio: word(), relays: word() }),
  channels: openRecord(RELAY_CHANNELS, (on) => (typeof on === 'boolean' ? on : undefined)),
  waitingAdhan: orNull(choice(PRAYERS)),
  adhanAlerts: list(
    object({ date: day(), prayer: choice(PRAYERS), outcome: word(), cause: orNull(word()) }),
    MAX_ALERTS,
  ).default([]),
  missingRecordings: list(id(), PRAYERS.length).default([]),
  clockTrusted: flag().default(false),
  dayTable: orNull(object({ revision: amount().required(), lastDate: orNull(day()) })),
}).test(
  // The rules for Stop read the broadcast in these states.
  (status) => status.broadcast !== null || ['idle', 'error'].includes(status.broadcastState),
);

/** What is shown for a hub that has never been heard. */
export const UNKNOWN_STATUS = readStatus({
  mode: 'internet',
  broadcastState: 'idle',
  hardware: { speaker: 'none', radio: 'none', relays: 'none' },
});

export function readStatus(status) {
  return check(statusSchema, status);
}

export function readUptime(uptimeMs) {
  if (Number.isFinite(uptimeMs) && uptimeMs >= 0) return uptimeMs;
  throw new Refusal('malformed');
}

export function readError(error) {
  if (error == null) return null;
  const { params, ...named } = check(errorSchema, error);
  return Object.keys(params).length > 0 ? { ...named, params } : named;
}

const REPORT_FIGURES = [
  'received',
  'level',
  'bufferMs',
  'jitterMs',
  'concealedMs',
  'droppedMs',
  'remainingMs',
];

/** The part of `onAir`, `report` or `ended` that goes on to the sender. */
export function readLiveMessage(message) {
  const { type } = message;
  if (type === 'onAir')
    return { type, broadcastId: message.broadcastId, mode: check(choice(MODES), message.mode) };
  if (type === 'ended')
    return { type, reason: check(word(), message.reason), error: readError(message.error) };
  // Reports come five times a second for each broadcast, too often for yup.
  const report = { type, waitingAdhan: PRAYERS.includes(message.waitingAdhan) ? message.waitingAdhan : null };
  for (const name of REPORT_FIGURES) report[name] = Number.isFinite(message[name]) ? message[name] : 0;
  return report;
}
