import { createDecoder } from 'libopus-wasm';
import { FRAME_SAMPLES, SAMPLE_RATE } from '../../../core/audioFormat.js';

/** Turns Opus packets of any legal duration into samples. A corrupt one is concealed and counted. */
export async function openDecoder() {
  const opus = await createDecoder({ sampleRate: SAMPLE_RATE, channels: 1 });
  let lastLength = FRAME_SAMPLES;
  return {
    concealedSamples: 0,
    decode(packet) {
      try {
        const samples = opus.decodeFloat(packet);
        lastLength = samples.length;
        return samples;
      } catch {
        this.concealedSamples += lastLength;
        return opus.decodePacketLossFloat(lastLength);
      }
    },
    close: () => opus.free(),
  };
}
