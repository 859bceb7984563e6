// The binary messages on both WebSockets.
const AUDIO = 1;
const RECEIPT = 2;
const BATCH = 3;

const HEADER_BYTES = 5;
const LENGTH_BYTES = 2;
const MAX_PACKET_BYTES = 1275; // The largest Opus frame (RFC 6716, section 3.2.1).

const newBytes = (length) => new Uint8Array(length);

function withHeader(bytes, kind, sequence) {
  bytes[0] = kind;
  for (let at = 1; at < HEADER_BYTES; at++) bytes[at] = sequence >>> (32 - 8 * at);
  return bytes;
}

const sequenceOf = (bytes) => ((bytes[1] << 24) | (bytes[2] << 16) | (bytes[3] << 8) | bytes[4]) >>> 0;

/**
 * Consecutive Opus packets as one message. Several share one header, which is what a thin link needs.
 * A server passes Node's pooled `allocate`, which costs a fraction of a new array.
 */
export function encodeFrames(firstSequence, packets, allocate = newBytes) {
  const [kind, lengthBytes] = packets.length === 1 ? [AUDIO, 0] : [BATCH, LENGTH_BYTES];
  const payloadBytes = packets.reduce((sum, packet) => sum + lengthBytes + packet.length, 0);
  const bytes = withHeader(allocate(HEADER_BYTES + payloadBytes), kind, firstSequence);
  let at = HEADER_BYTES;
  for (const packet of packets) {
    if (kind === BATCH) [bytes[at], bytes[at + 1]] = [packet.length >> 8, packet.length];
    bytes.set(packet, at + lengthBytes);
    at += lengthBytes + packet.length;
  }
  return bytes;
}

/** `{ sequence, packets }`, or null if the bytes are not sound. The packets are views of `bytes`. */
export function readFrames(bytes) {
  if (bytes[0] !== AUDIO && bytes[0] !== BATCH) return null;
  const packets = [];
  for (let at = HEADER_BYTES; at < bytes.length;) {
    const length = bytes[0] === AUDIO ? bytes.length - at : (bytes[at] << 8) | bytes[at + 1];
    if (bytes[0] === BATCH) at += LENGTH_BYTES;
    if (length === 0 || length > MAX_PACKET_BYTES || at + length > bytes.length) return null;
    packets.push(bytes.subarray(at, at + length));
    at += length;
  }
  const sequence = sequenceOf(bytes);
  // Reports name the next frame, so its number must fit too.
  return packets.length > 0 && sequence + packets.length < 2 ** 32 ? { sequence, packets } : null;
}

export const encodeReceipt = (sequence, allocate = newBytes) =>
  withHeader(allocate(HEADER_BYTES), RECEIPT, sequence);

/** The sequence number in a receipt, or -1 if the bytes are not one. */
export function readReceipt(bytes) {
  return bytes[0] === RECEIPT && bytes.length === HEADER_BYTES ? sequenceOf(bytes) : -1;
}

/** How long an Opus packet sounds, from its table of contents (RFC 6716, section 3.1). */
export function packetMs(packet) {
  const [config, countCode] = [packet[0] >> 3, packet[0] & 3];
  const count = countCode === 3 ? packet[1] & 63 : Math.min(countCode + 1, 2);
  if (config < 12) return count * [10, 20, 40, 60][config % 4];
  return count * (config < 16 ? 10 << (config % 2) : 2.5 * 2 ** (config % 4));
}
