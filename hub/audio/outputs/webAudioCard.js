import { AudioContext, mediaDevices } from 'node-web-audio-api';
import { SAMPLE_RATE } from '../../../core/audioFormat.js';
import { RING_SAMPLES } from './output.js';
import { SoundCard } from './soundCard.js';

/** The card's own buffer, which must be a power of two. Half of this runs dry whenever the machine is busy. */
const CARD_BUFFER_SAMPLES = 512;

/** The library renders in blocks of this many samples, and copies exactly only from a block's start. */
const RENDER_BLOCK = 128;
const START_BLOCKS = 32;

const outputDevices = async () =>
  (await mediaDevices.enumerateDevices()).filter(({ kind }) => kind === 'audiooutput');

async function sinkIdOf(name) {
  if (name === 'default') return '';
  const device = (await outputDevices()).find(({ label }) => label === name);
  if (!device) throw new Error(`No sound device is named "${name}"`);
  return device.deviceId;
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
 * A card on macOS or Windows, where a hub runs only to be tried. It loops one buffer for ever, and we write into
 * that buffer just ahead of it. This rests on the library sharing, not copying, a channel that was fetched before the
 * buffer was given to a node. Its version is pinned, and __tests__/soundServer.test.js hears whether that still holds.
 */
export class WebAudioCard extends SoundCard {
  #context;
  #playing;

  static async list() {
    return (await outputDevices()).map(({ label }) => ({ name: label, description: '' }));
  }

  static async open(name) {
    const context = new AudioContext({
      sinkId: await sinkIdOf(name),
      sampleRate: SAMPLE_RATE,
      latencyHint: CARD_BUFFER_SAMPLES / SAMPLE_RATE,
    });
    return new WebAudioCard(context, context.createBuffer(1, RING_SAMPLES, SAMPLE_RATE));
  }

  constructor(context, buffer) {
    super(buffer.getChannelData(0));
    this.#context = context;
    this.#playing = startLoop(context, buffer);
  }

  get latencyMs() {
    return this.#context.outputLatency * 1000;
  }

  position() {
    return Math.max(0, Math.round((this.#context.currentTime - this.#playing.startTime) * SAMPLE_RATE));
  }

  progress() {
    return this.position();
  }

  close() {
    return this.#context.close();
  }
}
