import { createDecoder } from 'libopus-wasm';
import { FRAME_MS, FRAME_SAMPLES, framesIn, msOf, SAMPLE_RATE } from '../../../core/audioFormat.js';
import { PauseDetector } from '../live/pauseDetector.js';
import { PlayoutBuffer } from '../live/playoutBuffer.js';
import { VoiceChain } from '../voice/voiceChain.js';

/** A sender whose packets are all corrupt for this long is not sending Opus. */
const MOST_CORRUPT_IN_A_ROW = framesIn(3000);

/** Opus packets as they arrive. They are decoded once; each output has a buffer, since each card has its own clock. */
export class LiveSource {
  #opus;
  #feeders;
  #bufferOf;
  #onFailure;
  #voice;
  #pauses = new PauseDetector();
  #voicedSamples = 0;
  #packets = { all: 0, corrupt: 0, corruptInARow: 0 };

  static async open(options) {
    return new LiveSource(await createDecoder({ sampleRate: SAMPLE_RATE, channels: 1 }), options);
  }

  constructor(opus, { source, levelling, feeders, onFailure }) {
    this.#opus = opus;
    this.#feeders = feeders;
    this.#bufferOf = new Map([...feeders].map((feeder) => [feeder, new PlayoutBuffer(feeder)]));
    this.#onFailure = onFailure;
    this.#voice = source.kind === 'live' ? new VoiceChain(levelling) : null;
  }

  push(packet) {
    const samples = this.#decode(packet);
    for (let at = 0; at < samples.length; at += FRAME_SAMPLES) {
      const frame = samples.subarray(at, at + FRAME_SAMPLES);
      // Before any gain, which would hide the level of the room.
      const kind = this.#pauses.kindOf(frame);
      if (this.#pauses.isSpeaking) this.#voicedSamples += frame.length;
      this.#voice?.apply(frame, this.#pauses);
      for (const feeder of this.#feeders) this.#bufferOf.get(feeder).push(frame, kind, this.#voice?.hurry);
    }
  }

  tick(played, feeder) {
    this.#voice?.notePlayed(played, feeder);
  }

  jump() {
    for (const feeder of this.#feeders) feeder.jump();
  }

  report(feeder) {
    const voicedMs = Math.round(msOf(this.#voicedSamples));
    return {
      warnings: this.#voice?.warnings ?? [],
      voicedMs,
      ...this.#bufferOf.get(feeder).state,
      ...this.#losses(feeder),
    };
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
