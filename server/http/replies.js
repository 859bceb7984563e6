// The shapes of replies, as JSON Schema for OpenAPI. The tests hold every route's real reply to its shape.
import { STATES } from '../../core/broadcastState.js';
import * as records from '../../core/records.js';

const text = { type: 'string' };
const whole = { type: 'integer' };
const number = { type: 'number' };
const flag = { type: 'boolean' };
const instant = { type: 'string', format: 'date-time' };
const oneOf = (values) => ({ type: 'string', enum: values });
const orNull = (schema) => ({ ...schema, type: [schema.type, 'null'] });
const record = (properties) => ({ type: 'object', required: Object.keys(properties), properties });
export const listOf = (items) => ({ type: 'array', items });

const prayer = oneOf(records.PRAYERS);
const role = oneOf(records.ROLES);
const perms = listOf(oneOf(records.PERMISSIONS));

export const REPLIES = {
  Error: {
    ...record({ code: text, message: text, params: { type: 'object' } }),
    required: ['code', 'message'],
  },
  Health: record({ status: oneOf(['ok', 'degraded']), protocolVersion: whole }),
  OpenApi: { type: 'object' },
  Session: record({ token: text, user: record({ id: text, email: text, displayName: text }) }),
  ResetRequest: record({ mailEnabled: flag }),
  Mosque: record({
    id: text,
    name: text,
    hubId: orNull(text),
    revision: whole,
    lat: orNull(number),
    lng: orNull(number),
    timezone: text,
    calcMethod: oneOf(records.CALC_METHODS),
    asrMethod: oneOf(records.ASR_METHODS),
    highLatitudeRule: oneOf(records.HIGH_LATITUDE_RULES),
    offsets: record(Object.fromEntries(records.PRAYERS.map((name) => [name, whole]))),
    schedule: listOf(record({ prayer, autoPlay: flag, recordingId: orNull(text) })),
    role,
    perms,
  }),
  Member: record({ mosqueId: text, userId: text, displayName: text, email: text, role, perms }),
  Invite: record({ code: text, mosqueId: text, perms, expiresAt: instant, usedBy: orNull(text) }),
  Hub: {
    description: 'Also has the other fields of `status` in protocol.md.',
    ...record({
      id: orNull(text),
      online: flag,
      lastSeen: orNull(instant),
      mode: oneOf(records.MODES),
      broadcastState: oneOf(STATES),
      radioFrequencyMHz: orNull(number),
    }),
  },
  Recording: record({
    id: text,
    mosqueId: text,
    title: text,
    category: oneOf(records.CATEGORIES),
    fileKey: text,
    format: oneOf(['mp3', 'm4a', 'wav']),
    sha256: text,
    sizeBytes: whole,
    durationSec: whole,
    trimStartSec: whole,
    trimEndSec: whole,
    createdBy: text,
    updatedAt: instant,
  }),
  Device: record({
    id: text,
    mosqueId: text,
    revision: whole,
    name: text,
    relayChannel: whole,
    isOn: flag,
    isAmplifier: flag,
    warmUpSec: whole,
    rules: listOf(record({ deviceId: text, prayer, onBeforeMin: whole, offAfterMin: whole, enabled: flag })),
  }),
  LogPage: record({
    entries: listOf(
      record({
        id: text,
        mosqueId: text,
        at: instant,
        userId: orNull(text),
        userName: orNull(text),
        action: oneOf(records.LOG_ACTIONS),
        result: oneOf(['ok', 'failed']),
        detail: text,
        facts: { type: 'object' },
      }),
    ),
    next: orNull(text),
  }),
};
