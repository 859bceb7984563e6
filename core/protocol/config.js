// What the server tells a hub of its mosque. The hub acts on it with nobody watching, so it checks it first. Defaults
// fill in what a config stored by an earlier release lacks.
import { number, object, string } from 'yup';
import { choice, flag, id, list, text, whole } from '../fields.js';
import {
  CATEGORIES,
  MAX_RECORDING_SEC,
  MAX_UPLOAD_BYTES,
  PRAYERS,
  RELAY_CHANNELS,
  ROLES,
} from '../records.js';
import { MIX_PATTERN } from '../recordingSound.js';
import { deviceSchema, prayerSettingsSchema } from '../schemas.js';
import { fridaySchema, timetableSchema } from '../timetable.js';

/** Text that the hub only shows. Its rules are the server's, so no name can make a hub refuse a config. */
const label = string().strict().defined();

const seconds = whole('malformed', 0, MAX_RECORDING_SEC);
const orNull = (schema) => schema.nullable().default(null);
const { lat, lng } = prayerSettingsSchema.fields;

export const recordingSchema = object({
  id: id(),
  title: label,
  category: choice(CATEGORIES),
  // It becomes a file name.
  sha256: text('malformed').matches(/^[0-9a-f]{64}$/, 'malformed'),
  sizeBytes: whole('malformed', 1, MAX_UPLOAD_BYTES),
  durationSec: seconds,
  trimStartSec: seconds,
  trimEndSec: seconds,
  gainDb: number().default(0),
  mix: orNull(string().matches(MIX_PATTERN)),
});

export const configSchema = object({
  mosqueId: id(),
  centre: orNull(object({ id: id() })),
  members: list(
    object({ userId: id(), displayName: label, role: choice(ROLES), perms: list(text('malformed'), 100) }),
    10_000,
  ),
  settings: prayerSettingsSchema.shape({
    revision: whole('malformed', 0, 2 ** 31 - 1),
    lat: lat.nullable(),
    lng: lng.nullable(),
    friday: fridaySchema,
    timetable: timetableSchema,
  }),
  sound: object({ levelling: flag().default(true), speakersInRadioMode: flag().default(false) }),
  schedule: list(
    object({
      prayer: choice(PRAYERS),
      autoPlay: flag(),
      recording: orNull(recordingSchema),
      volume: whole('malformed', 10, 100).default(100),
      waitMin: whole('malformed', 0, 5).default(0),
    }),
    PRAYERS.length,
  ),
  devices: list(deviceSchema.omit(['revision']).shape({ id: id(), name: label }), RELAY_CHANNELS),
});
