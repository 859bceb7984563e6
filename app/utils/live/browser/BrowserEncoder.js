import { BITRATE, FRAME_MS, SAMPLE_RATE } from '../../../../core/audioFormat.js';

/** WebCodecs resamples by itself, and an Opus packet is the same whatever rate went in. */
const opusConfig = (sampleRate) => ({
  codec: 'opus',
  sampleRate,
  numberOfChannels: 1,
  bitrate: BITRATE,
  bitrateMode: 'constant',
  opus: { application: 'lowdelay', frameDuration: FRAME_MS * 1000 },
});

export async function canEncodeOpus() {
  return (await AudioEncoder.isConfigSupported(opusConfig(SAMPLE_RATE))).supported;
}

/** Turns mono buffers of any size and rate into Opus packets, through WebCodecs. */
export class BrowserEncoder {
  #encoder;
  #sampleRate = null;
  #timestampUs = 0;

  constructor(onPacket, onError) {
    const output = (chunk) => {
      const packet = new Uint8Array(chunk.byteLength);
      chunk.copyTo(packet);
      onPacket(packet);
    };
    this.#encoder = new AudioEncoder({ output, error: onError });
  }

  encode(samples, sampleRate) {
    // The rate changes when the system moves to another microphone.
    if (sampleRate !== this.#sampleRate) this.#encoder.configure(opusConfig(sampleRate));
    this.#sampleRate = sampleRate;
    const audioData = new AudioData({
      format: 'f32-planar',
      sampleRate,
      numberOfChannels: 1,
      numberOfFrames: samples.length,
      timestamp: Math.round(this.#timestampUs),
      data: samples,
    });
    this.#timestampUs += (samples.length * 1e6) / sampleRate;
    this.#encoder.encode(audioData);
    audioData.close();
  }

  /** Resolves once the last sound has come out as a packet. A failure has gone to `onError` already. */
  async finish() {
    if (this.#encoder.state === 'configured') await this.#encoder.flush().catch(() => {});
    if (this.#encoder.state !== 'closed') this.#encoder.close();
  }
}
