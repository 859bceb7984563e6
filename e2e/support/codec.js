import { createDecoder } from 'libopus-wasm';
import { openEncoder } from '../../cli/live/encoder.js';
import { SAMPLE_RATE } from '../../core/audioFormat.js';

/** A sender's Opus encoder and a hub's decoder. */
export const openCodec = async () => ({
  encoder: await openEncoder(),
  decoder: await createDecoder({ sampleRate: SAMPLE_RATE, channels: 1 }),
});
