import { FRAME_MS } from '../../core/audioFormat.js';
import { STALL_TIMEOUT_MS } from '../../core/broadcastState.js';
import { LINK_TIMEOUT_MS } from '../../core/protocol/sockets.js';

const KIB = 1024;

const COUNTS = {
  sockets: 10_000,
  /** Sockets that have not yet shown a secret or a token. A city's hubs may share one address. */
  strangersPerAddress: 500,
  unpairedHubs: 1000,
  unpairedHubsPerAddress: 50,
  /** Codes for hubs from one address, each of which is a write to the database. */
  newHubsPerMinute: 120,
  /** Recordings being played to followers, each of which the server decodes and encodes. */
  centralPlays: 10,
};

const SIZES_AND_TIMES = {
  greetingMs: 10_000,
  linkSilenceMs: LINK_TIMEOUT_MS,
  pairingCodeMs: 30 * 60_000,
  /** A broadcast's session, permission and followers are read again within this, in case word of a change was lost. */
  accessCheckMs: 5000,
  /** Counting those that are starting or ending, since each holds a list of the centre's followers. */
  callsPerCentre: 10,
  /** A write costs the same whatever it holds, so an audience larger than this gets several frames to a message. */
  writesPerFrame: 240,

  hubMessages: { perSecond: 200, burst: 1000 },
  /** Each frame counts as one. A tenth over real time allows for a fast clock, and the burst for a stall. */
  senderMessages: { perSecond: (1.1 * 1000) / FRAME_MS, burst: (1.2 * STALL_TIMEOUT_MS) / FRAME_MS },
  /** A long message counts once more for each of these. */
  bytesPerMessage: 4 * KIB,

  /** Past this, reports, receipts and pongs are left out. */
  unsentOptionalBytes: 16 * KIB,
  /** Past this, the peer is not reading and is dropped. */
  unsentBytes: 1024 * KIB,
};

/** What one server allows on its sockets. docs/server.md states the same figures. `scale` multiplies the counts. */
export function socketLimits(scale = 1, overrides = {}) {
  const counts = Object.entries(COUNTS).map(([name, count]) => [name, Math.ceil(count * scale)]);
  return { ...Object.fromEntries(counts), ...SIZES_AND_TIMES, ...overrides };
}
