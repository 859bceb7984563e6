import { openDecoder } from '../live/decoder.js';
import { PlayoutBuffer } from '../live/playoutBuffer.js';

export async function openLive({ output, feeder }) {
  const decoder = await openDecoder();
  const buffer = new PlayoutBuffer(output, feeder);
  return {
    buffer,
    decoder,
    push: (packet) => buffer.push(decoder.decode(Buffer.from(packet, 'base64'))),
    close: decoder.close,
  };
}
