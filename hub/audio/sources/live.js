import { createDecoder } from 'libopus-wasm';
import { FRAME_MS, FRAME_SAMPLES, msOf, SAMPLE_RATE } from '../../../core/audioFormat.js';
import { PauseDetector } from '../live/pauseDetector.js';
import { PlayoutBuffer } from '../live/playoutBuffer.js';

/** A sender whose packets are all corrupt for this long is not sending Opus. */
const MOST_CORRUPT_IN_A_ROW = 3000 / FRAME_MS;

/** Opus packets as they arrive. They are decoded once; each output has a buffer, since each card has its own clock. */
class LiveSource {
  #opus;
  #feeders;
  #bufferOf;
  #onFailure;
  #pauses = new PauseDetector();
  #voicedSamples = 0;
  #packets = { all: 0, corrupt: 0, corruptInARow: 0 };

  constructor(opus, { feeders, onFailure }) {
    this.#opus = opus;
    this.#feeders = feeders;
    this.#bufferOf = new Map([...feeders].map((feeder) => [feeder, new PlayoutBuffer(feeder)]));
    this.#onFailure = onFailure;
  }

  push(packet) {
    const samples = this.#decode(packet);
    for (let at = 0; at < samples.length; at += FRAME_SAMPLES) {
      const block = samples.subarray(at, at + FRAME_SAMPLES);
      const kind = this.#pauses.kindOf(block);
      if (kind === 'voice') this.#voicedSamples += block.length;
      for (const feeder of this.#feeders) this.#bufferOf.get(feeder).push(block, kind);
    }
  }

  jump() {
    for (const feeder of this.#feeders) feeder.jump();
  }

  report(feeder) {
    const voicedMs = Math.round(msOf(this.#voicedSamples));
    return { warnings: [], voicedMs, ...this.#bufferOf.get(feeder).state, ...this.#losses(feeder) };
  }

  figures(feeder) {
    return { delayMs: this.#bufferOf.get(feeder).medianDelayMs, ...this.#losses(feeder) };
  }

  close() {
    const { all, corrupt } = this.#packets;
    if (all > 0 && corrupt === all) this.#giveUp();
    this.#opus.free();
  }

  #losses({ gapSamples, droppedSamples }) {
    return {
      concealedMs: Math.round(msOf(gapSamples)) + this.#packets.corrupt * FRAME_MS,
      droppedMs: Math.round(msOf(droppedSamples)),
    };
  }

  /** A corrupt packet is concealed. Before the first good one it gives nothing, so that it does not count as sound. */
  #decode(packet) {
    const packets = this.#packets;
    packets.all += 1;
    try {
      const samples = this.#opus.decodeFloat(packet);
      packets.corruptInARow = 0;
      return samples;
    } catch {
      packets.corrupt += 1;
      if (++packets.corruptInARow === MOST_CORRUPT_IN_A_ROW) this.#giveUp();
      return packets.corrupt === packets.all ? [] : this.#opus.decodePacketLossFloat(FRAME_SAMPLES);
    }
  }

  #giveUp() {
    this.#onFailure('bad_frame', new Error('The packets are not Opus'));
    for (const feeder of this.#feeders) feeder.finish();
  }
}

export async function openLive(options) {
  return new LiveSource(await createDecoder({ sampleRate: SAMPLE_RATE, channels: 1 }), options);
}
