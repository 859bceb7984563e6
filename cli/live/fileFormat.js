// Tells a sound file from raw sound by its first bytes. Played as raw, a file is noise or a voice at the wrong pitch.
import { SAMPLE_RATE } from '../../core/audioFormat.js';

/** Four or more fixed bytes each, which raw sound begins with once in billions. */
const SIGNATURES = [
  ['an mp3', 'ID3\x02\0', 'ID3\x03\0', 'ID3\x04\0'],
  ['an Ogg', 'OggS\0'],
  ['a FLAC', 'fLaC'],
  ['an AIFF', 'FORM'],
  ['a WebM or Matroska', '\x1aE\xdf\xa3'],
  ['a CAF', 'caff\0'],
  ['an AU', '.snd\0'],
  ['an AMR', '#!AMR'],
  ['a WMA', '0&\xb2u\x8e'],
  ['a Wave64', 'riff.\x91'],
];
const SIGNATURE_BYTES = 12;
const LONGEST_WAV_HEADER_BYTES = 16 * 2 ** 20;
/** A program that writes a WAV into a pipe cannot know its length, and states 0 or about this much. */
const UNKNOWN_WAV_BYTES = 0x7fff0000;
const [PCM, EXTENSIBLE] = [1, 0xfffe];

const MPEG_KBPS = {
  layer2: [0, 32, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320, 384],
  layer3: [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320],
  lowRates: [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160],
};
/** A frame's mark is an ordinary sample too, so only a chain of frames counts. */
const CHAINED_FRAMES = 4;

const RAW = { skipBytes: 0, soundBytes: Infinity };

function refuse(what) {
  const cure = `ffmpeg -v error -i FILE -f s16le -ar ${SAMPLE_RATE} -ac 1 - | mosque-broadcast live …`;
  throw new Error(
    `The input is ${what}, but live takes 48 kHz mono 16-bit sound. Convert it on the way:\n  ${cure}`,
  );
}

function mpegFrameBytes([first, second, third]) {
  const [version, layer] = [(second >> 3) & 3, 4 - ((second >> 1) & 3)];
  if (first !== 0xff || second < 0xe0 || (layer !== 2 && layer !== 3)) return 0;
  const kbps = MPEG_KBPS[version === 3 ? `layer${layer}` : 'lowRates'][third >> 4];
  const sampleRate = [44100, 48000, 32000][(third >> 2) & 3] / [4, NaN, 2, 1][version];
  const frameSamples = layer === 3 && version !== 3 ? 576 : 1152;
  return kbps ? Math.floor((frameSamples * kbps * 125) / sampleRate) + ((third >> 1) & 1) : 0;
}

function aacFrameBytes(header) {
  if (header[0] !== 0xff || (header[1] & 0xf6) !== 0xf0) return 0;
  return ((header[3] & 3) << 11) | (header[4] << 3) | (header[5] >> 5);
}

/** A steady tone repeats itself, and so could chain. Unlike packed data, it never leaps across the scale. */
function leaps(bytes) {
  for (let at = 4; at <= bytes.length; at += 2) {
    if (Math.abs(bytes.readInt16LE(at - 2) - bytes.readInt16LE(at - 4)) > 12_000) return true;
  }
  return false;
}

/** Null while the chain runs past the bytes at hand. */
function isChain(head, frameBytesOf) {
  let at = 0;
  for (let frame = 0; frame < CHAINED_FRAMES; frame++) {
    if (at + SIGNATURE_BYTES > head.length) return null;
    const frameBytes = frameBytesOf(head.subarray(at));
    if (!(frameBytes > 7) || head[at + 1] !== head[1]) return false;
    at += frameBytes;
  }
  return leaps(head.subarray(0, at));
}

function checkWavFormat(chunk) {
  if (chunk.length < 16) refuse('a damaged WAV file');
  const [tag, channels, bits] = [0, 2, 14].map((at) => chunk.readUInt16LE(at));
  const sampleRate = chunk.readUInt32LE(4);
  const isPcm = tag === PCM || (tag === EXTENSIBLE && chunk[24] === PCM);
  if (isPcm && channels === 1 && sampleRate === SAMPLE_RATE && bits === 16) return;
  const layout = { 1: 'mono', 2: 'stereo' }[channels] ?? `${channels}-channel`;
  refuse(`a WAV file of ${sampleRate / 1000} kHz ${layout} ${bits}-bit sound`);
}

function readWav(head) {
  let format = Buffer.alloc(0);
  for (let at = SIGNATURE_BYTES; at + 8 <= head.length;) {
    const [name, size] = [head.toString('latin1', at, at + 4), head.readUInt32LE(at + 4)];
    at += 8;
    if (name === 'data') {
      checkWavFormat(format);
      return { skipBytes: at, soundBytes: size > 0 && size < UNKNOWN_WAV_BYTES ? size : Infinity };
    }
    if (name === 'fmt ') format = head.subarray(at, at + size);
    at += size + (size % 2);
    if (at > LONGEST_WAV_HEADER_BYTES) refuse('a damaged WAV file');
  }
  return null;
}

/**
 * Where the samples lie in an input that begins with `head`, as `{ skipBytes, soundBytes }`, or null if it takes more
 * bytes to tell. `isWhole` says that no more will come. Throws, naming the cure, for a file in another format.
 */
export function findSamples(head, isWhole) {
  if (head.length < SIGNATURE_BYTES) return isWhole ? RAW : null;
  const text = head.toString('latin1', 0, SIGNATURE_BYTES);
  if (/^(RIFF|RF64).{4}WAVE/s.test(text))
    return readWav(head) ?? (isWhole ? refuse('a damaged WAV file') : null);
  if (text.startsWith('ftyp', 4)) refuse('an m4a or mp4 file');
  for (const [name, ...signatures] of SIGNATURES) {
    if (signatures.some((signature) => text.startsWith(signature))) refuse(`${name} file`);
  }
  const [isMpeg, isAac] = [isChain(head, mpegFrameBytes), isChain(head, aacFrameBytes)];
  if (isMpeg || isAac) refuse(isMpeg ? 'an mp3 file' : 'an AAC file');
  return isWhole || (isMpeg === false && isAac === false) ? RAW : null;
}
