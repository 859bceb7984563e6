import { FRAME_MS } from '../../../core/audioFormat.js';

const MOST_FRAMES_HELD = 10_000 / FRAME_MS;
const REPORT_EVERY_FRAMES = 200 / FRAME_MS;

/** Stands in for hub/audio/: it plays one packet every 10 ms, by calling `onPlay(packet)`, and decodes nothing. */
export function simulatedLoudspeaker(onPlay) {
  function prepare({ onSounding, onReport }) {
    const held = [];
    const totals = { soundedMs: 0, concealedMs: 0, droppedMs: 0 };
    let [ticks, isFinishing] = [0, false];
    let timer, settle;
    const drop = (count) => (totals.droppedMs += held.splice(0, count).length * FRAME_MS);

    function end() {
      clearInterval(timer);
      settle({ ...totals, failure: null, delayMs: 0 });
    }

    function tick() {
      if (held.length > 0) {
        if (totals.soundedMs === 0) onSounding();
        totals.soundedMs += FRAME_MS;
        onPlay(held.shift());
      } else if (isFinishing) return end();
      if (++ticks % REPORT_EVERY_FRAMES > 0) return;
      onReport({ ...totals, voicedMs: totals.soundedMs, bufferMs: held.length * FRAME_MS, warnings: [] });
    }

    return {
      ready: Promise.resolve(),
      done: new Promise((resolve) => (settle = resolve)),
      begin: () => (timer = setInterval(tick, FRAME_MS)),
      push: (packet) => drop(held.push(Buffer.from(packet)) - MOST_FRAMES_HELD),
      jump: () => drop(held.length),
      finish: () => (isFinishing = true),
      cut: end,
    };
  }
  return { prepare, async check() {}, setVolume() {} };
}
