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

/** The encoder of client/live/voice.js. It takes whole frames. */
export async function openFrameEncoder() {
  const opus = await openEncoder();
  let onPacket;
  let bitrateInUse = BITRATE;
  return {
    open: (listener) => ({ onPacket } = listener),
    encode(frame, sampleRate, bitrate) {
      if (bitrate !== bitrateInUse) opus.setBitrate((bitrateInUse = bitrate));
      onPacket(opus.encodeFloat(frame));
    },
    /** Silence pushes out what the encoder and the hub's resampler still hold. */
    finish: () => onPacket(opus.encodeFloat(new Float32Array(FRAME_SAMPLES))),
  };
}
