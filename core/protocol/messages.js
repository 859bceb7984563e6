// Every text message of both WebSockets, by direction and type. docs/protocol.md says what each one means.
import { CATEGORIES, CODE_LENGTH, MODES, PRAYERS } from '../records.js';
import { Refusal } from '../refusal.js';
import {
  amount,
  count,
  flag,
  hubRefusal,
  id,
  instant,
  listOf,
  matching,
  number,
  oneOf,
  optional,
  record,
  refusal,
  sentence,
  text,
  unchecked,
  word,
} from './readers.js';
import { HUB_LINK_VERSION, LOG_BATCH_ENTRIES, PROTOCOL_VERSION } from './sockets.js';
import { readStatus, volumes } from './status.js';

const MAX_CHOSEN_MOSQUES = 10_000;
const MAX_WARNINGS = 20;

const mode = oneOf(MODES);
const prayerOrNull = optional(oneOf(PRAYERS));
const figure = (sent) => (Number.isFinite(sent) ? sent : 0);
const chosenMosques = listOf(id, MAX_CHOSEN_MOSQUES);

/** Read first, since a later version's other fields may differ. */
const versionUpTo = (newest) => (sent) => {
  if (!Number.isInteger(sent) || sent < 1 || sent > newest) throw new Refusal('wrong_version');
  return sent;
};

function parseJson(received) {
  try {
    return JSON.parse(received);
  } catch {
    throw new Refusal('malformed');
  }
}

/**
 * `read(text)` gives the message with its declared fields, or null for a type that a later release has added.
 * `write(message)` gives the text. Both throw `malformed` for a field that breaks its declaration.
 */
function direction(fieldsByType) {
  const types = Object.entries(fieldsByType);
  const readers = new Map(types.map(([type, fields]) => [type, record({ type: text, ...fields })]));
  return {
    read(received) {
      const message = parseJson(received);
      return readers.get(text(message?.type))?.(message) ?? null;
    },
    write: (message) => JSON.stringify(readers.get(message.type)(message)),
  };
}

/** What a hub reports while on air, and the relay passes on. */
const playout = {
  received: optional(count, 0),
  level: figure,
  bufferMs: figure,
  jitterMs: figure,
  concealedMs: figure,
  droppedMs: figure,
  remainingMs: figure,
  waitingAdhan: prayerOrNull,
  skippedAdhan: prayerOrNull,
  warnings: listOf(word, MAX_WARNINGS),
  silentEndsInMs: optional(number),
};

const ending = { reason: word, stoppedByName: optional(sentence), droppedMs: figure };

export const senderToServer = direction({
  start: {
    version: versionUpTo(PROTOCOL_VERSION),
    token: optional(text),
    mosqueId: id,
    broadcastId: optional(id),
    resume: flag,
    to: optional((sent) => (sent === 'all' ? sent : chosenMosques(sent))),
    skipAdhan: prayerOrNull,
    acknowledge: flag,
    errorAt: optional(instant),
    receipts: flag,
  },
  gap: { sequence: count },
  jump: { sequence: count },
  skip: { prayer: prayerOrNull },
  stillHere: {},
  renew: {},
  probe: { n: count },
  stop: { skipAdhan: flag, frames: optional(count) },
  interrupted: {},
});

export const serverToSender = direction({
  onAir: { broadcastId: id, mode, received: optional(count, 0) },
  broken: { cause: word },
  report: {
    ...playout,
    relayed: optional(count, 0),
    audience: optional(record({ sounding: count, total: count })),
  },
  probe: { n: count },
  ended: { ...ending, error: optional(refusal) },
});

export const hubToServer = direction({
  hello: {
    version: versionUpTo(HUB_LINK_VERSION),
    secret: matching(/^[\x21-\x7e]{20,200}$/),
    serverKey: optional(text),
    uptimeMs: amount,
    status: readStatus,
  },
  heartbeat: { uptimeMs: amount },
  status: { status: readStatus },
  result: { id, error: optional(hubRefusal) },
  onAir: { broadcastId: id, mode, received: optional(count) },
  report: { broadcastId: id, ...playout },
  broken: { broadcastId: id, cause: word },
  ended: { broadcastId: id, ...ending, error: optional(hubRefusal) },
  // The server drops a bad entry by itself, so that it cannot hold up those behind it.
  log: { entries: listOf(unchecked, LOG_BATCH_ENTRIES) },
});

export const serverToHub = direction({
  refused: { error: refusal },
  revoked: {},
  pairingCode: { code: matching(new RegExp(`^[A-Z0-9]{${CODE_LENGTH}}$`)) },
  // The hub checks `config`, `recording` and `args` against their schemas itself, since it must tell of a refusal.
  config: { config: unchecked, digest: id, confirmed: optional(record({ mode, volumes })) },
  prefetch: { recording: unchecked },
  command: { id, name: word, userId: id, deadlineMs: number, args: unchecked },
  heartbeat: { timeMs: number },
  logged: { ids: listOf(unchecked, LOG_BATCH_ENTRIES) },
  liveFrom: { broadcastId: id, sequence: count },
  liveJump: { broadcastId: id, sequence: count },
  liveSkip: { broadcastId: id, prayer: prayerOrNull },
  liveStillHere: { broadcastId: id },
  liveRenew: { broadcastId: id },
  liveStop: { broadcastId: id, skipAdhan: flag },
  liveLost: { broadcastId: id, cause: word },
});

/** The `args` of the command `goLive`. */
export const readGoLive = record({
  broadcastId: id,
  signIn: id,
  resume: flag,
  continuable: flag,
  acknowledge: flag,
  errorAt: optional(instant),
  skipAdhan: prayerOrNull,
  audience: optional(count),
  centre: optional(record({ id, name: sentence, userName: sentence })),
  recording: optional(record({ id, title: sentence, category: oneOf(CATEGORIES), durationSec: amount })),
});
