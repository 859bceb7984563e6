// The binary messages on both WebSockets.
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
