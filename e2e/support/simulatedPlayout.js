// The hub's real playout buffer and feeder, on a simulated sound card.
import {
  FRAME_MS,
  FRAME_SAMPLES,
  msOf,
  samplesIn,
  toFloatSamples,
  toWholeSamples,
} from '../../core/audioFormat.js';
import { Feeder } from '../../hub/audio/feeder.js';
import { PauseDetector } from '../../hub/audio/live/pauseDetector.js';
import { PlayoutBuffer } from '../../hub/audio/live/playoutBuffer.js';
import { Output } from '../../hub/audio/outputs/output.js';
import { badLink } from './badLink.js';

const TICK_MS = 20;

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
 * runs `driftPpm` fast. Returns what was `heard` (unless `listen` is false) and, for each second of the
 * sound, `{ delayMs, bufferMs, concealedMs }`: from mouth to card, at the frame's arrival, and so far.
 */
export function simulatePlayout(sound, { link, driftPpm = 0, seconds, listen = true } = {}) {
  const card = new SimulatedCard();
  const feeder = new Feeder(card, () => 1);
  const buffer = new PlayoutBuffer(feeder);
  const pauses = new PauseDetector();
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
      feeder.feed();
    }
    card.nowMs = timeMs;
  }

  feeder.begin();
  const frameCount = seconds ? (seconds * 1000) / FRAME_MS : soundFrames;
  for (let frame = 1; frame <= frameCount; frame++) {
    const sentAtMs = (frame * FRAME_MS) / (1 + driftPpm / 1e6);
    const at = ((frame - 1) % soundFrames) * FRAME_SAMPLES;
    runUntil(arrivalOf(sentAtMs));
    const block = toFloatSamples(sound.subarray(at, at + FRAME_SAMPLES));
    buffer.push(block, pauses.kindOf(block));
    mostLead = Math.max(mostLead, feeder.lead);
    if ((frame * FRAME_MS) % 1000 > 0) continue;
    const delayMs = msOf(card.position() + feeder.lead) - sentAtMs;
    course.push({ delayMs, bufferMs: msOf(feeder.lead), concealedMs: msOf(feeder.gapSamples) });
  }
  feeder.finish();
  while (!feeder.hasEnded) runUntil(tickAtMs);

  const heard = new Int16Array(new Uint8Array(Buffer.concat(played)).buffer);
  return {
    heard,
    course,
    mostBufferMs: msOf(mostLead),
    concealedMs: msOf(feeder.gapSamples),
    droppedMs: msOf(feeder.droppedSamples),
  };
}
