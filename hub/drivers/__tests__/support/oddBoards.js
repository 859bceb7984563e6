// Modbus relay boards that bend the standard in the ways that their owners report.
import { once } from 'node:events';
import { createServer } from 'node:net';

const [WRITE_COIL, EXCEPTION, ILLEGAL_DATA_ADDRESS] = [5, 0x80, 2];
const REFUSED = Symbol('refused');

const packed = (coils) =>
  Array.from({ length: Math.ceil(coils.length / 8) }, (_, byte) =>
    coils.slice(byte * 8, byte * 8 + 8).reduce((bits, on, bit) => bits | (on << bit), 0),
  );

const standard = (coils, from, count, arrange = (bytes) => bytes) =>
  from + count <= coils.length ? arrange(packed(coils.slice(from, from + count))) : REFUSED;

const onlyAll = (otherwise) => (coils, from, count) =>
  from === 0 && count === coils.length ? packed(coils) : otherwise;

/** How each answers a read: with these bytes, with an exception, or not at all. */
export const HABITS = {
  'keeps to the standard': standard,
  'answers any read with all its coils': packed,
  'refuses a read of anything but all its coils': onlyAll(REFUSED),
  'ignores a read of anything but all its coils': onlyAll(null),
  'sends the bytes in reverse order': (...read) => standard(...read, (bytes) => bytes.reverse()),
};

function checksum(bytes) {
  let sum = 0xffff;
  for (const byte of bytes) {
    sum ^= byte;
    for (let bit = 0; bit < 8; bit++) sum = (sum >> 1) ^ (sum & 1 ? 0xa001 : 0);
  }
  return [sum & 0xff, sum >> 8];
}

export const FRAMINGS = {
  'modbus-tcp': {
    headerBytes: 6,
    wrap: (reply, request) => [...request.subarray(0, 5), reply.length, ...reply],
  },
  'modbus-rtu-tcp': { headerBytes: 0, wrap: (reply) => [...reply, ...checksum(reply)] },
};

/** Serves `coils`, an array of booleans that it changes in place. Resolves to the board's `--relays`. */
export async function startOddBoard(t, { coils, habit, framing }) {
  function answer(request) {
    const [code, from, value] = [request[1], request.readUInt16BE(2), request.readUInt16BE(4)];
    const refusal = [request[0], code | EXCEPTION, ILLEGAL_DATA_ADDRESS];
    if (code === WRITE_COIL) {
      if (from >= coils.length) return refusal;
      coils[from] = value !== 0;
      return request.subarray(0, 6);
    }
    const bytes = HABITS[habit](coils, from, value);
    return bytes === REFUSED ? refusal : bytes && [request[0], code, bytes.length, ...bytes];
  }

  const { headerBytes, wrap } = FRAMINGS[framing];
  const server = createServer((socket) => {
    socket.on('error', () => {});
    socket.on('data', (request) => {
      const reply = answer(request.subarray(headerBytes));
      if (reply) socket.write(Buffer.from(wrap(reply, request)));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  return `${framing}://127.0.0.1:${server.address().port}`;
}
