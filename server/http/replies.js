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
const perPrayer = (schema) => record(Object.fromEntries(records.PRAYERS.map((name) => [name, schema])));
const user = record({ id: text, email: text, displayName: text });
const centre = record({ id: text, name: text });
const troubles = listOf(record({ code: text }));
const mosque = {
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
  offsets: perPrayer(whole),
  friday: record({ dhuhr: orNull(text), autoPlay: flag }),
  timetable: orNull({ type: 'object' }),
  schedule: listOf(
    record({ prayer, autoPlay: flag, recordingId: orNull(text), volume: whole, waitMin: whole }),
  ),
  sound: record({ levelling: flag, speakersInRadioMode: flag }),
  centre: orNull(centre),
  followerCount: whole,
  followCodeExpiresAt: orNull(instant),
  role,
  perms,
  mailAlerts: orNull(flag),
};

export const REPLIES = {
  Error: {
    ...record({ code: text, message: text, params: { type: 'object' } }),
    required: ['code', 'message'],
  },
  Health: record({ status: oneOf(['ok', 'degraded']), troubles: listOf(text), protocolVersion: whole }),
  OpenApi: { type: 'object' },
  User: user,
  Session: record({ token: text, user }),
  ResetRequest: record({ mailEnabled: flag }),
  Mosque: record(mosque),
  ListedMosque: record({
    ...mosque,
    hub: record({
      online: flag,
      lastSeen: orNull(instant),
      broadcastState: oneOf(STATES),
      troubles,
      adhanAlerts: listOf({ type: 'object' }),
      clockTrusted: flag,
    }),
  }),
  TimetablePreview: record({
    columns: listOf(record({ index: whole, heading: text, firstTime: text })),
    chosen: perPrayer(whole),
    firstDate: text,
    lastDate: text,
    dayCount: whole,
    isYearly: flag,
    shiftedDayCount: whole,
    largestDifference: record({ prayer, date: text, minutes: whole }),
  }),
  Centre: centre,
  FollowCode: record({ code: text, expiresAt: instant }),
  Follower: record({ id: text, name: text, online: flag, times: orNull(perPrayer(instant)) }),
  Member: record({ mosqueId: text, userId: text, displayName: text, email: text, role, perms }),
  Invite: record({ id: text, code: text, mosqueId: text, perms, expiresAt: instant, usedBy: orNull(text) }),
  OpenInvite: record({ id: text, perms, expiresAt: instant, createdByName: text }),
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
  Call: record({
    running: flag,
    mosques: listOf(
      record({
        id: text,
        name: text,
        state: oneOf(['connecting', 'sounding', 'sounded', 'failed']),
        cause: orNull(text),
        droppedMs: whole,
      }),
    ),
  }),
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
    gainDb: number,
    mix: orNull(text),
    isSilent: flag,
    createdBy: text,
    updatedAt: instant,
  }),
  Device: record({
    id: text,
    mosqueId: text,
    revision: whole,
    name: text,
    relayChannel: whole,
    isOn: orNull(flag),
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
