// The fixed vocabularies and limits of the data model.

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'];
export const PRAYER_NAMES = { fajr: 'Fajr', dhuhr: 'Dhuhr', asr: 'Asr', maghrib: 'Maghrib', isha: 'Isha' };
export const CALC_METHODS = ['MWL', 'ISNA', 'Egypt', 'Makkah', 'Karachi', 'Turkey'];
export const ASR_METHODS = ['standard', 'hanafi'];
export const HIGH_LATITUDE_RULES = ['angle', 'seventh', 'twilight'];
export const ROLES = ['admin', 'official'];
export const PERMISSIONS = [
  'live',
  'play',
  'editRecordings',
  'switchMode',
  'automation',
  'manageUsers',
  'central',
];
export const MODES = ['radio', 'internet'];
export const CATEGORIES = ['adhan', 'prayer', 'sermon', 'other'];
export const LOG_ACTIONS = [
  'live_start',
  'live_stop',
  'play',
  'mode_change',
  'device_on',
  'device_off',
  'rule_fire',
];

export const RELAY_CHANNELS = 16;
export const DAY_TABLE_DAYS = 8;
export const MAX_UPLOAD_BYTES = 100 * 1024 * 1024;
export const MAX_RECORDING_SEC = 3 * 60 * 60;

export const CODE_LENGTH = 8;
/** Leaves out 0, O, 1, I and L, which people mistake for one another. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
