import { randomBytes } from 'node:crypto';
import { systemClock, within } from '../time/clock.js';

const FORMAT = 1;
const STATE_FILE = 'state.json';
const IDENTITY_FILE = 'identity.json';
/** Nobody waits for the disk for longer than this, which leaves time to answer a command. */
const SAVE_WAIT_MS = 3000;

/** What a hub keeps for the mosque it is paired with. */
export const unpairedState = () => ({
  config: null,
  dayTable: null,
  armedSinceMs: {},
  settledDate: null,
  adhanAlerts: [],
});

const freshState = () => ({
  format: FORMAT,
  mode: 'internet',
  error: null,
  onAir: null,
  adhans: {},
  relays: {},
  log: [],
  serverTime: null,
  ...unpairedState(),
});

function requireKnownFormat({ format }, name) {
  if (format > FORMAT) throw new Error(`${name} was written by a newer version. Update the hub`);
}

/** The secret that the server knows this hub by, made at the first start. */
export async function loadSecret(folder) {
  const text = await folder.read(IDENTITY_FILE);
  const identity = text
    ? JSON.parse(text)
    : { format: FORMAT, secret: randomBytes(32).toString('base64url') };
  requireKnownFormat(identity, IDENTITY_FILE);
  if (!text) await folder.write(IDENTITY_FILE, JSON.stringify(identity));
  return identity.secret;
}

async function loadState(folder, logger) {
  const text = await folder.read(STATE_FILE);
  let stored = {};
  try {
    stored = { ...JSON.parse(text) };
  } catch (error) {
    // Only a failing card does this. The server sends the settings again, so starting afresh beats not starting.
    logger.error({ err: error }, `${STATE_FILE} is damaged, and is kept as damaged-${STATE_FILE}`);
    await folder.write(`damaged-${STATE_FILE}`, text).catch(() => {});
  }
  requireKnownFormat(stored, STATE_FILE);
  return { ...freshState(), ...stored };
}

/**
 * All that the hub remembers, in one file, so that a change and its log entry reach the disk together.
 * Change `state`, then call `save()`. It resolves to whether the disk took it, or to null if the disk is still
 * busy with it after 3 s, and never rejects.
 */
export async function openStore(folder, logger, clock = systemClock) {
  const state = await loadState(folder, logger);
  let writing = Promise.resolve(true);
  let queued = null;

  async function write() {
    queued = null;
    try {
      await folder.write(STATE_FILE, JSON.stringify(state));
      return true;
    } catch (error) {
      logger.error({ err: error }, 'The hub could not save its state');
      return false;
    }
  }

  function save() {
    if (queued) return queued;
    writing = writing.then(write);
    return (queued = within(clock, SAVE_WAIT_MS, writing, () => null));
  }

  return { state, save };
}
