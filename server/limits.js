const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export const MAX_BODY_BYTES = 16 * 1024;
export const SESSION_IDLE_MS = 365 * DAY_MS;
export const INVITE_LIFE_MS = 7 * DAY_MS;
export const FOLLOW_CODE_LIFE_MS = 7 * DAY_MS;
export const RESET_CODE_LIFE_MS = HOUR_MS;
/** A connection that carries nothing for this long is closed, which ends a stalled upload. */
export const IDLE_CONNECTION_MS = MINUTE_MS;
/** Enough for 100 MB at 240 kbit/s. */
export const UPLOAD_LIFE_MS = HOUR_MS;

/** Uploads stop with this much of the disk free, and log entries and new accounts with the second. */
const FREE_BYTES_KEPT = 256 * 1024 ** 2;
const DATABASE_BYTES_KEPT = 64 * 1024 ** 2;

const COUNTS = {
  sessionsPerAccount: 20,
  resetCodesPerAccount: 3,
  mosquesAddedPerAccount: 20,
  membershipsPerAccount: 200,
  membersPerMosque: 200,
  invitesPerMosque: 100,
  followersPerCentre: 10_000,
  recordingsPerMosque: 2000,
  recordingBytesPerMosque: 20 * 1024 ** 3,
  logEntriesPerMosque: 1_000_000,
  uploadsAtOncePerAccount: 3,
  uploadsAtOnce: 50,
  passwordChecksWaiting: 100,
};

/**
 * `per` says whose attempts are counted together. No count belongs to an e-mail alone, or a stranger could use it
 * up. With `failuresOnly` an attempt that succeeds is given back, so a whole mosque can share one address.
 * A route lists a person's own rate before the address's, so that what it refuses takes nothing from the others.
 */
const RATES = {
  register: { per: ['address'], max: 60, windowMs: HOUR_MS },
  signIn: { per: ['address'], max: 300, windowMs: 15 * MINUTE_MS },
  wrongPassword: { per: ['address', 'password'], max: 10, windowMs: 15 * MINUTE_MS, failuresOnly: true },
  wrongOwnPassword: { per: ['user'], max: 10, windowMs: 15 * MINUTE_MS, failuresOnly: true },
  resetRequest: { per: ['address', 'email'], max: 10, windowMs: 15 * MINUTE_MS },
  resetRequestAtAddress: { per: ['address'], max: 300, windowMs: 15 * MINUTE_MS },
  wrongResetCode: { per: ['address', 'email'], max: 30, windowMs: 15 * MINUTE_MS, failuresOnly: true },
  wrongResetCodeAtAddress: { per: ['address'], max: 300, windowMs: 15 * MINUTE_MS, failuresOnly: true },
  wrongCode: { per: ['user'], max: 10, windowMs: 15 * MINUTE_MS, failuresOnly: true },
  wrongCodeAtAddress: { per: ['address'], max: 100, windowMs: 15 * MINUTE_MS, failuresOnly: true },
  timetable: { per: ['user'], max: 60, windowMs: 15 * MINUTE_MS },
  change: { per: ['user'], max: 300, windowMs: MINUTE_MS },
};

function mapValues(table, change) {
  return Object.fromEntries(Object.entries(table).map(([name, value]) => [name, change(value)]));
}

/** `scale` multiplies every count and rate, for benchmarks and very large operators. */
export function scaledLimits(scale = 1, overrides = {}) {
  const scaled = (count) => Math.ceil(count * scale);
  return {
    ...mapValues(COUNTS, scaled),
    rates: mapValues(RATES, (rate) => ({ ...rate, max: scaled(rate.max) })),
    freeBytesKept: FREE_BYTES_KEPT,
    databaseBytesKept: DATABASE_BYTES_KEPT,
    ...overrides,
  };
}
