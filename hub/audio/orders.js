// What the hub writes to the playout process's standard input. One stream keeps packets and commands in order.
// Each order is a sound's id (4 bytes), a length (2 bytes) and an Opus packet; under the id 0, a message in JSON.
const HEADER_BYTES = 6;
const MESSAGE_ID = 0;

export function packetOrder(id, packet) {
  const order = Buffer.alloc(HEADER_BYTES + packet.length);
  order.writeUInt32BE(id);
  order.writeUInt16BE(packet.length, 4);
  order.set(packet, HEADER_BYTES);
  return order;
}

export const messageOrder = (message) => packetOrder(MESSAGE_ID, Buffer.from(JSON.stringify(message)));

export function readOrders(stream, { onMessage, onPacket }) {
  let unread = Buffer.alloc(0);
  stream.on('data', (bytes) => {
    unread = unread.length === 0 ? bytes : Buffer.concat([unread, bytes]);
    while (unread.length >= HEADER_BYTES) {
      const [id, end] = [unread.readUInt32BE(0), HEADER_BYTES + unread.readUInt16BE(4)];
      if (unread.length < end) return;
      const body = unread.subarray(HEADER_BYTES, end);
      unread = unread.subarray(end);
      if (id === MESSAGE_ID) onMessage(JSON.parse(body));
      else onPacket(id, body);
    }
  });
}
