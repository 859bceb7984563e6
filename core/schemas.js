// The rules of each input, declared once for the app's forms and the server's routes.
import moment from 'moment-timezone';
import { object } from 'yup';
import { choice, decimal, flag, id, list, name, text, whole } from './fields.js';
import {
  ASR_METHODS,
  CALC_METHODS,
  CATEGORIES,
  CODE_LENGTH,
  HIGH_LATITUDE_RULES,
  MAX_RECORDING_SEC,
  PERMISSIONS,
  PRAYERS,
  RELAY_CHANNELS,
  ROLES,
} from './records.js';
import { fridaySchema } from './timetable.js';
import { cleanCode, parseCoordinate, plainText } from './typed.js';

const email = text('bad_email', (typed) => plainText(typed).toLowerCase())
  .max(254, 'bad_email')
  .email('bad_email');
const password = text('password_required').max(200, 'bad_password');
const newPassword = text('bad_password').min(8, 'bad_password').max(200, 'bad_password');
const code = text('bad_code', cleanCode).length(CODE_LENGTH, 'bad_code');
const perms = list(choice(PERMISSIONS), PERMISSIONS.length);
const revision = whole('malformed', 0, 2 ** 31 - 1);
const zoneName = (typed) => moment.tz.zone(plainText(typed).replace(/ /g, '_'))?.name;
const timezone = text('bad_timezone', (typed) => zoneName(typed) ?? '');

function onePerPrayer(item) {
  const isUnique = (rows) => !rows || new Set(rows.map((row) => row?.prayer)).size === rows.length;
  return list(item, PRAYERS.length).test('unique', 'prayer_twice', isUnique);
}

export const loginSchema = object({ email, password });
export const accountNameSchema = object({ displayName: name('bad_display_name', 60) });
export const registerSchema = object({ email, password: newPassword }).concat(accountNameSchema);
export const passwordChangeSchema = object({ currentPassword: password, password: newPassword });
export const deleteAccountSchema = object({ password });
export const resetRequestSchema = object({ email });
export const resetConfirmSchema = object({ email, code, password: newPassword });

export const pairingSchema = object({ pairingCode: code });
export const mosqueNameSchema = object({ name: name('bad_mosque_name', 80) });
export const newMosqueSchema = pairingSchema
  .concat(mosqueNameSchema)
  .shape({ timezone: timezone.default('UTC') });
export const soundSchema = object({ levelling: flag(), speakersInRadioMode: flag() });
export const inviteSchema = object({ mosqueId: id(), perms });
/** An invite code or a follow code. */
export const redeemSchema = object({ code });
export const memberSchema = object({ userId: id(), role: choice(ROLES), perms });
export const memberChangeSchema = object({
  role: choice(ROLES).optional(),
  grant: perms.default([]),
  withdraw: perms.default([]),
});

export const recordingDetailsSchema = object({ title: name('bad_title', 80), category: choice(CATEGORIES) });

export function recordingSchema(durationSec) {
  const seconds = whole('bad_seconds', 0, MAX_RECORDING_SEC);
  return recordingDetailsSchema.shape({
    trimStartSec: seconds.default(0),
    trimEndSec: seconds
      .default(durationSec)
      .max(durationSec, 'trim_past_end')
      .test('order', 'trim_order', (end, { parent }) => !(parent.trimStartSec >= end)),
  });
}

export const prayerSettingsSchema = object({
  lat: decimal('bad_latitude', -90, 90, (typed) => parseCoordinate(typed, 'NS')),
  lng: decimal('bad_longitude', -180, 180, (typed) => parseCoordinate(typed, 'EW')),
  timezone,
  calcMethod: choice(CALC_METHODS),
  asrMethod: choice(ASR_METHODS).default('standard'),
  highLatitudeRule: choice(HIGH_LATITUDE_RULES).default('angle'),
  offsets: object(
    Object.fromEntries(PRAYERS.map((prayer) => [prayer, whole('bad_offset', -30, 30).default(0)])),
  ),
});

const scheduleRow = object({
  prayer: choice(PRAYERS),
  autoPlay: flag(),
  recordingId: id()
    .nullable()
    .default(null)
    .test('chosen', 'recording_required', (value, { parent }) => Boolean(value) || !parent.autoPlay),
  // Left out, these keep their values.
  volume: whole('bad_adhan_volume', 10, 100).optional(),
  waitMin: whole('bad_wait', 0, 5).optional(),
});

export const settingsSchema = prayerSettingsSchema.shape({
  revision,
  friday: fridaySchema.default(undefined),
  schedule: onePerPrayer(scheduleRow),
});

const rule = object({
  prayer: choice(PRAYERS),
  enabled: flag(),
  onBeforeMin: whole('bad_on_before', 0, 120),
  offAfterMin: whole('bad_off_after', 0, 180).test(
    'window',
    'empty_window',
    (after, { parent }) => !(parent.enabled && after === 0 && parent.onBeforeMin === 0),
  ),
});

export const deviceSchema = object({
  revision: revision.default(0),
  name: name('bad_device_name', 40),
  relayChannel: whole('bad_channel', 1, RELAY_CHANNELS),
  isAmplifier: flag().default(false),
  warmUpSec: whole('bad_warm_up', 0, 10).default(3),
  rules: onePerPrayer(rule).default([]),
});
