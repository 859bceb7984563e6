import { SAMPLE_RATE } from './audioFormat.js';

export const WAV_HEADER_BYTES = 44;
export const BYTES_PER_SAMPLE = 2;

/** The header of a mono 16-bit WAV file that holds this much sound. */
export function wavHeader(dataBytes, sampleRate = SAMPLE_RATE) {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const putText = (offset, text) =>
    header.set(
      [...text].map((letter) => letter.charCodeAt(0)),
      offset,
    );
  putText(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - 8 + dataBytes, true);
  putText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // length of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // channels
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  putText(36, 'data');
  view.setUint32(40, dataBytes, true);
  return header;
}
