import { BITRATE, FRAME_MS, FRAME_SAMPLES, FrameCutter } from '../../../../core/audioFormat.js';

/** At a constant bit rate, every packet has this size. */
const PACKET_BYTES = (BITRATE * FRAME_MS) / 8000;

/** Turns 48 kHz buffers of any size into Opus packets, through the native module `opus`. */
export class PhoneEncoder {
  #opus;
  #onPacket;
  #cutter = new FrameCutter();

  constructor(opus, onPacket) {
    this.#opus = opus;
    this.#onPacket = onPacket;
    opus.open(BITRATE);
  }

  encode(samples) {
    for (const frame of this.#cutter.push(samples)) this.#encodeFrame(frame);
  }

  /** Opus runs 2.5 ms behind its input, so a frame of silence pushes the last sound out. */
  finish() {
    for (const frame of [...this.#cutter.flush(), new Float32Array(FRAME_SAMPLES)]) this.#encodeFrame(frame);
  }

  close() {
    this.#opus.close();
  }

  #encodeFrame(frame) {
    const packet = new Uint8Array(PACKET_BYTES);
    this.#onPacket(packet.subarray(0, this.#opus.encode(frame, packet)));
  }
}
