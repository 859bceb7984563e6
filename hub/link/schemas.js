// The shapes of what the server sends. The hub acts on these with nobody watching, so it checks them first.
import { object } from 'yup';
import { choice, flag, id, list, name, text, whole } from '../../core/fields.js';
import {
  CATEGORIES,
  MAX_RECORDING_SEC,
  MAX_UPLOAD_BYTES,
  PRAYERS,
  RELAY_CHANNELS,
  ROLES,
} from '../../core/records.js';
import { deviceSchema, prayerSettingsSchema } from '../../core/schemas.js';

const seconds = whole('malformed', 0, MAX_RECORDING_SEC);

export const recordingSchema = object({
  id: id(),
  title: name('malformed', 80),
  category: choice(CATEGORIES),
  // It becomes a file name.
  sha256: text('malformed').matches(/^[0-9a-f]{64}$/, 'malformed'),
  sizeBytes: whole('malformed', 1, MAX_UPLOAD_BYTES),
  durationSec: seconds,
  trimStartSec: seconds,
  trimEndSec: seconds,
});

const { lat, lng } = prayerSettingsSchema.fields;

export const configSchema = object({
  mosqueId: id(),
  members: list(
    object({
      userId: id(),
      displayName: text('malformed'),
      role: choice(ROLES),
      perms: list(text('malformed'), 100),
    }),
    10_000,
  ),
  settings: prayerSettingsSchema.shape({
    revision: whole('malformed', 0, 2 ** 31 - 1),
    lat: lat.nullable(),
    lng: lng.nullable(),
  }),
  schedule: list(
    object({
      prayer: choice(PRAYERS),
      autoPlay: flag(),
      recording: recordingSchema.nullable().default(null),
    }),
    PRAYERS.length,
  ),
  devices: list(deviceSchema.omit(['revision']).shape({ id: id() }), RELAY_CHANNELS),
});
