import { BITRATE, FRAME_MS, FRAME_SAMPLES, FrameCutter } from '../../../../core/audioFormat.js';

/** The encoder of client/live/voice.js, through the native module `opus`. It takes 48 kHz buffers of any size. */
export class PhoneEncoder {
  #opus;
  #onPacket;
  #cutter = new FrameCutter();
  #bitrate = BITRATE;

  constructor(opus) {
    this.#opus = opus;
  }

  open({ onPacket }) {
    this.#onPacket = onPacket;
    this.#opus.open(BITRATE);
  }

  encode(samples, sampleRate, bitrate) {
    this.#bitrate = bitrate;
    for (const frame of this.#cutter.push(samples)) this.#encodeFrame(frame);
  }

  /** Opus runs 2.5 ms behind its input, so a frame of silence pushes the last sound out. */
  finish() {
    for (const frame of [...this.#cutter.flush(), new Float32Array(FRAME_SAMPLES)]) this.#encodeFrame(frame);
    this.#opus.close();
  }

  /** At a constant bit rate libopus fills the room that it is given, so a smaller packet is a lower rate. */
  #encodeFrame(frame) {
    const packet = new Uint8Array((this.#bitrate * FRAME_MS) / 8000);
    this.#onPacket(packet.subarray(0, this.#opus.encode(frame, packet)));
  }
}
