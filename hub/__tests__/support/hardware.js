// In-memory drivers that take time to answer and fail on demand. `world` is what outlives a run of the hub.
import { Refusal } from '../../../core/refusal.js';
import { sleep } from '../../time/clock.js';

const DRIVER_TIMEOUT_MS = 3000;
const TEST_SOUND_MS = 3000;

export function createWorld() {
  return {
    files: new Map(),
    cached: new Set(),
    /** Every sound that was heard: { output, source, fromMs, toMs }, on the true clock. */
    heard: [],
    playing: new Set(),
    isKeyed: false,
    relays: {},
    broken: { speaker: false, radio: false, rigctld: false, board: false, disk: false, download: false },
    latencyMs: { board: 0, disk: 20, download: 700 },
  };
}

export function memoryFolder(world, clock) {
  return {
    list: async () => [...world.files.keys()],
    read: async (name) => world.files.get(name) ?? null,
    remove: async (name) => world.files.delete(name),
    async write(name, text) {
      await sleep(clock, world.latencyMs.disk);
      if (world.broken.disk) throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
      world.files.set(name, text);
    },
  };
}

/** A recording's "path" is the recording itself. */
export function memoryCache(world, clock) {
  const has = (recording) => world.cached.has(recording.sha256);
  return {
    has,
    hasRoomFor: () => true,
    keep() {},
    verify() {},
    cancelDownloads() {},
    async fetch(recording) {
      if (has(recording)) return recording;
      await sleep(clock, world.latencyMs.download);
      if (world.broken.download) throw new Refusal('download_failed');
      world.cached.add(recording.sha256);
      return recording;
    },
  };
}

export function memoryAudio(world, clock, trueNow) {
  async function check(output) {
    await sleep(clock, 40);
    if (world.broken[output]) throw new Refusal('output_lost');
  }

  function prepare({ output, source, onSounding }) {
    const record = { output, source, fromMs: null, toMs: null };
    let resolveDone, timer;
    const sound = { record, ready: check(output), done: new Promise((resolve) => (resolveDone = resolve)) };
    sound.ready.catch(() => sound.end('output_lost'));

    function startSounding() {
      if (record.fromMs !== null || record.toMs !== null) return;
      record.fromMs = trueNow();
      world.heard.push(record);
      world.playing.add(sound);
      onSounding();
    }

    return Object.assign(sound, {
      end(failure = null) {
        record.toMs ??= trueNow();
        clock.clearTimeout(timer);
        world.playing.delete(sound);
        const soundedMs = record.toMs - (record.fromMs ?? record.toMs);
        const liveFigures = source.kind === 'live' && { delayMs: 20, concealedMs: 0, droppedMs: 0 };
        if (clock.isAlive) resolveDone({ soundedMs, failure, ...liveFigures });
      },
      begin() {
        if (world.broken[output]) return sound.end('output_lost');
        if (source.kind === 'live') return;
        const lengthMs = source.path
          ? ((source.endSec ?? source.path.durationSec) - source.startSec) * 1000
          : TEST_SOUND_MS;
        timer = clock.setTimeout(() => sound.end(), lengthMs);
        startSounding();
      },
      push: startSounding,
      finish: () => (timer = clock.setTimeout(() => sound.end(), 30)),
      cut: () => sound.end(),
    });
  }

  return { check, prepare };
}

/** Runs calls in order, with a time limit that includes the wait, as the real drivers do. */
function driverCalls(clock, isBroken, code, latencyMs = () => 10) {
  let queue = Promise.resolve();
  return (act) => {
    const limitMs = clock.uptime() + DRIVER_TIMEOUT_MS;
    const call = queue.then(async () => {
      const leftMs = limitMs - clock.uptime();
      const neededMs = isBroken() ? leftMs : latencyMs();
      if (Math.min(neededMs, leftMs) > 0) await sleep(clock, Math.min(neededMs, leftMs));
      if (isBroken() || neededMs > leftMs) throw new Refusal(code);
      return act();
    });
    queue = call.catch(() => {});
    return call;
  };
}

export function memoryKeyer(world, clock) {
  const call = driverCalls(clock, () => world.broken.rigctld, 'radio_no_answer');
  let retry;
  const unkey = () =>
    call(() => (world.isKeyed = false)).catch((error) => {
      retry = clock.setTimeout(() => unkey().catch(() => {}), 1000);
      throw error;
    });
  if (world.isKeyed) unkey().catch(() => {});
  return {
    check: () => call(() => {}),
    isKeyed: () => call(() => world.isKeyed),
    unkey,
    key: () =>
      call(() => {
        clock.clearTimeout(retry);
        world.isKeyed = true;
      }),
  };
}

export function memoryBoard(world, clock) {
  const call = driverCalls(
    clock,
    () => world.broken.board,
    'relay_no_answer',
    () => world.latencyMs.board,
  );
  return {
    read: (channel) => call(() => world.relays[channel] ?? false),
    set: (channel, on) => call(() => (world.relays[channel] = on)),
  };
}
