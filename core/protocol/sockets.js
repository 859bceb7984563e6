// The messages on both WebSockets. docs/protocol.md describes each one.
import { Refusal } from '../refusal.js';

export const PROTOCOL_VERSION = 1;
export const LIVE_PATH = '/live';
export const HUB_PATH = '/hub';

export const HEARTBEAT_MS = 3000;
export const LINK_TIMEOUT_MS = 15_000;
/** A hub refuses a command that reaches it later than this after the server sent it. */
export const COMMAND_DEADLINE_MS = 4000;
/** A hub that has taken a command answers within this, if only to say that it is still connecting. */
export const COMMAND_ANSWER_MS = 4000;

export const MAX_MESSAGE_BYTES = 256 * 1024;
export const LOG_BATCH_ENTRIES = 100;

/** Reads a text message. Its fields are for the receiver to check. */
export function parseMessage(text) {
  let message;
  try {
    message = JSON.parse(text);
  } catch {
    throw new Refusal('malformed');
  }
  if (typeof message?.type !== 'string') throw new Refusal('malformed');
  return message;
}
