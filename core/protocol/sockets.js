// The addresses, versions, times and sizes that both ends of each WebSocket rely on.

/** Of the HTTP API and the live socket. */
export const PROTOCOL_VERSION = 1;
export const HUB_LINK_VERSION = 2;
export const LIVE_PATH = '/live';
export const HUB_PATH = '/hub';

export const HEARTBEAT_MS = 3000;
export const LINK_TIMEOUT_MS = 15_000;
/** A hub refuses a command that reaches it later than this after the server sent it. */
export const COMMAND_DEADLINE_MS = 4000;
/** A hub that has taken a command answers within this, if only to say that it is still connecting. */
export const COMMAND_ANSWER_MS = 4000;

/** The sender and the relay each keep this much of the newest sound, to give again after a break. */
export const KEPT_SOUND_MS = 10_000;

export const MAX_MESSAGE_BYTES = 256 * 1024;
export const LOG_BATCH_ENTRIES = 100;
