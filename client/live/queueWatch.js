import { FRAME_MS } from '../../core/audioFormat.js';

/** Fewer cannot tell a queue from one hold-up. */
const LEAST_READINGS = 3;
/** Receipts this close came in one packet, and are one reading. */
const TOGETHER_MS = FRAME_MS / 2;

/**
 * Watches one link for a queue. A link that is too thin shows as a queue that stands or grows, where a lost packet or
 * a stall makes one that empties at once.
 */
export class QueueWatch {
  #leastTripMs = Infinity;
  /** Since the queue was last short, oldest first, as `{ arrived, atMs }`. */
  #readings = [];

  /** How much longer than the quickest this round trip was. */
  queueMsOf(tripMs) {
    this.#leastTripMs = Math.min(this.#leastTripMs, tripMs);
    return tripMs - this.#leastTripMs;
  }

  /**
   * Notes that the frames before `arrived` had come by `atMs`, behind a queue. Once that has stood for `overMs`,
   * returns the frames that the link carries as a share of those that are spoken. Until then, null.
   */
  shareCarried({ arrived, atMs }, overMs) {
    const readings = this.#readings;
    const last = readings[readings.length - 1];
    if (atMs - last?.atMs < TOGETHER_MS) last.arrived = arrived;
    else readings.push({ arrived, atMs });
    while (readings.length > LEAST_READINGS && atMs - readings[1].atMs >= overMs) readings.shift();
    return readings.length >= LEAST_READINGS && atMs - readings[0].atMs >= overMs
      ? steadyShare(readings)
      : null;
  }

  clear() {
    this.#readings.length = 0;
  }

  /** Another way has another round trip. */
  forgetPath() {
    this.#leastTripMs = Infinity;
    this.clear();
  }
}

/** One hold-up that stands out says nothing of how thin the link is, so it is left out. */
function steadyShare(readings) {
  const steps = readings
    .slice(1)
    .map(({ arrived, atMs }, index) => ({
      soundMs: (arrived - readings[index].arrived) * FRAME_MS,
      tookMs: atMs - readings[index].atMs,
    }))
    .sort((one, other) => other.tookMs - one.tookMs);
  const steady = steps[0].tookMs > 3 * steps[1].tookMs ? steps.slice(1) : steps;
  const sumOf = (field) => steady.reduce((sum, step) => sum + step[field], 0);
  return sumOf('soundMs') / sumOf('tookMs');
}
