import { Application, createEncoder } from 'libopus-wasm';
import { BITRATE, FRAME_SAMPLES, SAMPLE_RATE } from '../../core/audioFormat.js';

/** Opus in its low-delay mode, which looks 2.5 ms ahead instead of 6.5. */
export const openEncoder = () =>
  createEncoder({
    application: Application.RestrictedLowDelay,
    sampleRate: SAMPLE_RATE,
    channels: 1,
    frameSize: FRAME_SAMPLES,
    bitrate: BITRATE,
    vbr: false,
  });
