// The hub's real live source and feeder, on a simulated sound card.
import {
  FRAME_MS,
  FRAME_SAMPLES,
  msOf,
  samplesIn,
  toFloatSamples,
  toWholeSamples,
} from '../../core/audioFormat.js';
import { Feeder } from '../../hub/audio/feeder.js';
import { Output } from '../../hub/audio/outputs/output.js';
import { LiveSource } from '../../hub/audio/sources/live.js';
import { badLink } from './badLink.js';
import { Hall } from './hall.js';

const TICK_MS = 20;

const NO_CODEC = { encoder: { encodeFloat: (frame) => frame }, decoder: { decodeFloat: (frame) => frame } };

/** Takes sound a period at a time, as a card does. */
class SimulatedCard extends Output {
  nowMs = 0;

  position() {
    const period = 128;
    return Math.floor(samplesIn(this.nowMs) / period) * period;
  }
}

/**
 * Speaks `sound` (16-bit, repeated to fill `seconds`) over a `link` (see badLink), from a microphone whose clock
 * runs `driftPpm` fast, and which may be in a `hall` (see Hall) with the loudspeaker. Frames go as they are,
 * unless a `codec` is given (see openCodec).
 *
 * Returns what was `heard` (unless `listen` is false), the hub's figures, and its `course`: for each second of the
 * sound, the hub's report and the `delayMs` from mouth to card.
 */
export function simulatePlayout(sound, options = {}) {
  const { link, hall, codec = NO_CODEC, levelling = false, driftPpm = 0, seconds, listen = true } = options;
  const card = new SimulatedCard();
  const feeder = new Feeder(card, () => 1);
  const source = new LiveSource(codec.decoder, {
    source: { kind: 'live' },
    levelling,
    feeders: new Set([feeder]),
  });
  const room = hall && new Hall(hall);
  const arrivalOf = badLink(link);
  const soundFrames = Math.floor(sound.length / FRAME_SAMPLES);
  const played = [];
  const course = [];
  let tickAtMs = 0;
  let mostLead = 0;

  function runUntil(timeMs) {
    for (; tickAtMs <= timeMs; tickAtMs += TICK_MS) {
      card.nowMs = tickAtMs;
      const samples = card.collect();
      if (listen) played.push(Buffer.from(toWholeSamples(samples).buffer));
      room?.play(samples);
      source.tick(samples, feeder);
      feeder.feed();
    }
    card.nowMs = timeMs;
  }

  feeder.begin();
  const frameCount = seconds ? (seconds * 1000) / FRAME_MS : soundFrames;
  for (let count = 1; count <= frameCount; count++) {
    const sentAtMs = (count * FRAME_MS) / (1 + driftPpm / 1e6);
    const at = ((count - 1) % soundFrames) * FRAME_SAMPLES;
    const frame = toFloatSamples(sound.subarray(at, at + FRAME_SAMPLES));
    runUntil(arrivalOf(sentAtMs));
    room?.addEcho(frame);
    source.push(codec.encoder.encodeFloat(frame));
    mostLead = Math.max(mostLead, feeder.lead);
    if ((count * FRAME_MS) % 1000 > 0) continue;
    course.push({ delayMs: msOf(card.position() + feeder.lead) - sentAtMs, ...source.report(feeder) });
  }
  feeder.finish();
  while (!feeder.hasEnded) runUntil(tickAtMs);

  const heard = new Int16Array(new Uint8Array(Buffer.concat(played)).buffer);
  return { heard, course, howlMs: room?.howlMs, mostBufferMs: msOf(mostLead), ...source.figures(feeder) };
}
