import { openEncoder } from '../../cli/live/encoder.js';
import { FrameCutter } from '../../core/audioFormat.js';

/** 16-bit samples as the Opus packets that a sender would make of them. */
export async function packetsOf(samples) {
  const encoder = await openEncoder();
  return new FrameCutter(Int16Array).push(samples).map((frame) => encoder.encode(frame));
}
