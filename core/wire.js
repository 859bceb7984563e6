// The messages on both WebSockets. docs/protocol.md describes each one.
import { Refusal } from './refusal.js';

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

const HEADER_BYTES = 5;
const MAX_PACKET_BYTES = 1275; // The largest Opus frame (RFC 6716, section 3.2.1).
const AUDIO = 1;
const RECEIPT = 2;

function withHeader(kind, sequence, payloadBytes) {
  const bytes = new Uint8Array(HEADER_BYTES + payloadBytes);
  bytes.set([kind, sequence >>> 24, sequence >>> 16, sequence >>> 8, sequence]);
  return bytes;
}

export function encodeFrame(sequence, packet) {
  const frame = withHeader(AUDIO, sequence, packet.length);
  frame.set(packet, HEADER_BYTES);
  return frame;
}

export function encodeReceipt(sequence) {
  return withHeader(RECEIPT, sequence, 0);
}

/** The sequence number of an audio frame, or -1 if the bytes are not one. */
export function frameSequence(frame) {
  if (frame[0] !== AUDIO || frame.length <= HEADER_BYTES || frame.length > HEADER_BYTES + MAX_PACKET_BYTES)
    return -1;
  return ((frame[1] << 24) | (frame[2] << 16) | (frame[3] << 8) | frame[4]) >>> 0;
}

export function framePacket(frame) {
  return frame.subarray(HEADER_BYTES);
}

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
