import { existsSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { AudioContext, mediaDevices } from 'node-web-audio-api';
import { SAMPLE_RATE } from '../../../core/audioFormat.js';
import { threadsOf } from '../../processFiles.js';
import { Output, RING_SAMPLES } from './output.js';
import { watchForSpinning } from './spinWatch.js';

/** The card's own buffer, which must be a power of two. Half of this runs dry whenever the machine is busy. */
const CARD_BUFFER_SAMPLES = 512;

/** The library renders in blocks of this many samples, and copies exactly only from a block's start. */
const RENDER_BLOCK = 128;
const START_BLOCKS = 32;

/** The library reports no errors from a running card: one that is gone just stops its clock. */
const STOPPED_MS = 1500;

/** Counts for at most this much of `STOPPED_MS`: the card stood still too if this process was frozen. */
const LONGEST_LOOK_MS = 100;

/** What the converter may still hold, beyond the latency that the driver admits to. */
const DRAIN_MS = 20;

async function outputDevices() {
  const devices = await mediaDevices.enumerateDevices();
  return devices.filter(({ kind, label }) => kind === 'audiooutput' && label !== 'null');
}

export const deviceNames = async () => (await outputDevices()).map(({ label }) => label);

async function sinkIdOf(name) {
  if (name === 'default') return '';
  const device = (await outputDevices()).find(({ label }) => label === name);
  if (!device) throw new Error(`No free sound device is named "${name}"`);
  return device.deviceId;
}

/** The library takes the default device instead of one that is unplugged in the moment of opening. */
function wasUnplugged(name) {
  const card = name.match(/CARD=(\w+)/)?.[1];
  return card !== undefined && !existsSync(`/proc/asound/${card}`);
}

/** Starts looping the buffer, and returns the time on the card's clock at which its first sample plays. */
function startLoop(context, buffer) {
  const loop = Object.assign(context.createBufferSource(), { buffer, loop: true });
  loop.connect(context.destination);
  const block = Math.round((context.currentTime * context.sampleRate) / RENDER_BLOCK) + START_BLOCKS;
  const startTime = (block * RENDER_BLOCK) / context.sampleRate;
  loop.start(startTime);
  if (context.currentTime < startTime) return { loop, startTime };
  loop.stop();
  return startLoop(context, buffer);
}

/**
 * A sound card. It loops one buffer for ever, and we write into that buffer just ahead of it.
 * This rests on the library sharing, not copying, a channel that was fetched before the buffer was given to
 * a node. Its version is pinned, and __tests__/soundDevice.test.js hears whether that still holds.
 */
export class SoundDevice extends Output {
  #context;
  #playing;
  #lookForSpinning;
  #lastTime = 0;
  #lookedAtMs = performance.now();
  #stoppedMs = 0;

  static async open(name) {
    const sinkId = await sinkIdOf(name);
    const otherThreads = threadsOf(process.pid);
    const context = new AudioContext({
      sinkId,
      sampleRate: SAMPLE_RATE,
      latencyHint: CARD_BUFFER_SAMPLES / SAMPLE_RATE,
    });
    const threads = threadsOf(process.pid).filter((thread) => !otherThreads.includes(thread));
    const device = new SoundDevice(context, context.createBuffer(1, RING_SAMPLES, SAMPLE_RATE), threads);
    if (wasUnplugged(name)) device.failure = new Error(`The sound device "${name}" was unplugged`);
    return device;
  }

  constructor(context, buffer, threads) {
    super(buffer.getChannelData(0));
    this.#context = context;
    this.#playing = startLoop(context, buffer);
    this.#lookForSpinning = watchForSpinning(threads);
  }

  /** A dead card cannot be closed, and its thread spins: only ending the process frees it. */
  needsNewProcess = true;

  position() {
    return Math.max(0, Math.round((this.#context.currentTime - this.#playing.startTime) * SAMPLE_RATE));
  }

  collect() {
    const [time, nowMs] = [this.#context.currentTime, performance.now()];
    const waitedMs = Math.min(nowMs - this.#lookedAtMs, LONGEST_LOOK_MS);
    this.#stoppedMs = time === this.#lastTime ? this.#stoppedMs + waitedMs : 0;
    [this.#lastTime, this.#lookedAtMs] = [time, nowMs];
    this.#lookForSpinning(this.#stoppedMs > 0);
    if (this.#stoppedMs > STOPPED_MS) this.failure ??= new Error('The sound device stopped playing');
    return super.collect();
  }

  async check() {
    const from = this.position();
    while (!this.failure && this.position() === from) await sleep(2);
  }

  drain() {
    return sleep(this.#context.outputLatency * 1000 + DRAIN_MS);
  }
}
