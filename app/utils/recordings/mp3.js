// Players work out an mp3's length, and where a second lies in it, from its first frames. With a variable bitrate that
// can be minutes out. The server and the hub count the frames, and so does this.
import { readBytes } from './localFile';

const CHUNK_BYTES = 1 << 20;
const TAG_HEADER_BYTES = 10;

const MPEG_1 = { samples: 1152, kbps: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320] };
const MPEG_2 = { samples: 576, kbps: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160] };
// By a frame's second byte, which gives the version and the layer.
const LAYER_3 = {
  0xfa: { ...MPEG_1, rates: [44100, 48000, 32000] },
  0xf2: { ...MPEG_2, rates: [22050, 24000, 16000] },
  0xe2: { ...MPEG_2, rates: [11025, 12000, 8000] },
};

/** The frame or ID3 tag that starts at `at`, or null. A tag has only a `size`. */
function partAt(bytes, at) {
  const isTag = bytes[at] === 0x49 && bytes[at + 1] === 0x44 && bytes[at + 2] === 0x33;
  if (isTag) {
    const bodyBytes = bytes.subarray(at + 6, at + 10).reduce((total, byte) => total * 128 + byte, 0);
    return { size: TAG_HEADER_BYTES + bodyBytes };
  }
  const format = bytes[at] === 0xff ? LAYER_3[bytes[at + 1] & 0xfe] : undefined;
  const kbps = format?.kbps[bytes[at + 2] >> 4];
  const rate = format?.rates[(bytes[at + 2] >> 2) & 3];
  if (!kbps || !rate) return null;
  const paddingBytes = (bytes[at + 2] >> 1) & 1;
  return {
    kbps,
    seconds: format.samples / rate,
    size: Math.floor((format.samples * kbps * 125) / rate) + paddingBytes,
  };
}

async function countFrames(file) {
  const index = { durationSec: 0, offsets: [], isVariable: false };
  let position = 0;
  let firstKbps;
  for (;;) {
    const bytes = await readBytes(file, position, CHUNK_BYTES);
    if (bytes.length < TAG_HEADER_BYTES) return firstKbps ? index : null;
    let at = 0;
    while (at + TAG_HEADER_BYTES <= bytes.length) {
      const part = partAt(bytes, at);
      const isOtherFormat = !part && !firstKbps && bytes[at] !== 0;
      if (isOtherFormat) return null;
      if (part?.kbps) {
        if (index.durationSec >= index.offsets.length) index.offsets.push(position + at);
        index.durationSec += part.seconds;
        firstKbps ??= part.kbps;
        index.isVariable ||= part.kbps !== firstKbps;
      }
      at += part?.size ?? 1;
    }
    position += at;
  }
}

const indexes = new WeakMap();

/** `{ durationSec, offsets, isVariable }`, with the byte at which each second starts. Null unless `file` is an mp3. */
export function indexMp3(file) {
  if (!indexes.has(file)) indexes.set(file, countFrames(file));
  return indexes.get(file);
}
