import { BITRATE, FRAME_MS, SAMPLE_RATE } from '../../../../core/audioFormat.js';

/** WebCodecs resamples by itself, and an Opus packet is the same whatever rate went in. */
const opusConfig = (sampleRate, bitrate) => ({
  codec: 'opus',
  sampleRate,
  numberOfChannels: 1,
  bitrate,
  bitrateMode: 'constant',
  opus: { application: 'lowdelay', frameDuration: FRAME_MS * 1000 },
});

export async function canEncodeOpus() {
  return (await AudioEncoder.isConfigSupported(opusConfig(SAMPLE_RATE, BITRATE))).supported;
}

/** The encoder of client/live/voice.js, through WebCodecs. It takes mono buffers of any size and rate. */
export class BrowserEncoder {
  #encoder;
  #sampleRate = null;
  #bitrate = null;
  #timestampUs = 0;

  open({ onPacket, onFailure }) {
    const output = (chunk) => {
      const packet = new Uint8Array(chunk.byteLength);
      chunk.copyTo(packet);
      onPacket(packet);
    };
    this.#encoder = new AudioEncoder({ output, error: onFailure });
  }

  encode(samples, sampleRate, bitrate) {
    // The sample rate changes when the system moves to another microphone.
    if (sampleRate !== this.#sampleRate || bitrate !== this.#bitrate)
      this.#encoder.configure(opusConfig(sampleRate, bitrate));
    [this.#sampleRate, this.#bitrate] = [sampleRate, bitrate];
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

  /** Resolves once the last sound has come out as a packet. A failure has gone to `onFailure` already. */
  async finish() {
    if (this.#encoder.state === 'configured') await this.#encoder.flush().catch(() => {});
    if (this.#encoder.state !== 'closed') this.#encoder.close();
  }
}
