// In-memory drivers that take time to answer and fail on demand. `world` is what outlives a run of the hub.
import { Refusal } from '../../../core/refusal.js';
import { codeDurationMs } from '../../audio/sources/code.js';
import { sleep } from '../../time/clock.js';

const DRIVER_TIMEOUT_MS = 3000;
const TEST_SOUND_MS = 3000;

export function createWorld() {
  return {
    files: new Map(),
    cached: new Set(),
    /** Every sound that was heard, once for each output: { output, source, volume, fromMs, toMs }. */
    heard: [],
    /** Those that are still being heard. */
    playing: new Set(),
    /** The live packets that were played. */
    frames: [],
    volumes: {},
    isKeyed: false,
    relays: {},
    broken: { speaker: false, radio: false, rigctld: false, board: false, disk: false, download: false },
    latencyMs: { board: 0, disk: 20, download: 700, playOut: 30 },
  };
}

export function memoryFolder(world, clock) {
  return {
    wasUnwritable: world.broken.disk,
    list: async () => [...world.files.keys()],
    read: async (name) => world.files.get(name) ?? null,
    remove: async (name) => world.files.delete(name),
    copy: async (name, to) => world.files.set(to, world.files.get(name)),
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
  const downloadingSinceMs = new Map();
  return {
    has,
    hasRoomFor: () => true,
    keep() {},
    verify() {},
    cancelDownloads() {},
    downloadedBytes({ sha256, sizeBytes }) {
      const fraction = (clock.uptime() - downloadingSinceMs.get(sha256)) / world.latencyMs.download;
      return downloadingSinceMs.has(sha256) ? Math.min(1, fraction) * sizeBytes : null;
    },
    async fetch(recording) {
      if (has(recording)) return recording;
      downloadingSinceMs.set(recording.sha256, clock.uptime());
      await sleep(clock, world.latencyMs.download);
      downloadingSinceMs.delete(recording.sha256);
      if (world.broken.download) throw new Refusal('download_failed');
      world.cached.add(recording.sha256);
      return recording;
    },
  };
}

function lengthMsOf(source) {
  if (source.kind === 'code') return codeDurationMs(source);
  if (source.kind === 'test') return TEST_SOUND_MS;
  return ((source.endSec ?? source.path.durationSec) - source.startSec) * 1000;
}

/** A live "packet" is `{ broadcastId, sequence, voicedMs }`, so that one frame can stand for seconds of speech. */
export function memoryAudio(world, clock, trueNow) {
  async function check(output) {
    await sleep(clock, 40);
    if (world.broken[output]) throw new Refusal('output_lost');
  }

  function prepare({ outputs, onSounding, onReport, onOutputLost, ...request }) {
    const isLive = ['live', 'stream'].includes(request.source.kind);
    const records = new Set(outputs.map((output) => ({ output, ...request, fromMs: null, toMs: null })));
    let [voicedMs, fromMs] = [0, null];
    let resolveDone, timer;
    const done = new Promise((resolve) => (resolveDone = resolve));

    function silence(record) {
      record.toMs = trueNow();
      world.playing.delete(record);
      records.delete(record);
    }

    function end(failure = null) {
      clock.clearTimeout(timer);
      records.forEach(silence);
      const soundedMs = trueNow() - (fromMs ?? trueNow());
      if (clock.isAlive) resolveDone({ soundedMs, failure, delayMs: 20, concealedMs: 0, droppedMs: 0 });
    }

    function loseBrokenOutputs() {
      for (const record of [...records].filter(({ output }) => world.broken[output])) {
        if (records.size === 1) return end('output_lost');
        silence(record);
        onOutputLost(record.output);
      }
    }

    function startSounding() {
      if (fromMs !== null || records.size === 0) return;
      fromMs = trueNow();
      const sound = { end, loseBrokenOutputs };
      for (const record of records) {
        record.fromMs = fromMs;
        Object.defineProperty(record, 'sound', { value: sound });
        world.heard.push(record);
        world.playing.add(record);
      }
      onSounding?.();
    }

    const ready = sleep(clock, 40).then(() => {
      const wasCut = records.size === 0;
      loseBrokenOutputs();
      if (records.size === 0 && !wasCut) throw new Refusal('output_lost');
    });
    ready.catch(() => {});

    return {
      ready,
      done,
      begin() {
        loseBrokenOutputs();
        if (isLive || records.size === 0) return;
        timer = clock.setTimeout(end, lengthMsOf(request.source));
        startSounding();
      },
      push(packet) {
        startSounding();
        world.frames.push(packet);
        voicedMs += packet.voicedMs;
        if (records.size > 0) queueMicrotask(() => onReport({ voicedMs, warnings: [], bufferMs: 20 }));
      },
      jump() {},
      dropOutput: (output) => [...records].filter((record) => record.output === output).forEach(silence),
      finish: () => (timer = clock.setTimeout(end, world.latencyMs.playOut)),
      cut: () => end(),
    };
  }

  return { check, prepare, setVolume: (output, fraction) => (world.volumes[output] = fraction) };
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

export function memoryKeyer(world, clock, onUnkeyed) {
  const call = driverCalls(clock, () => world.broken.rigctld, 'radio_no_answer');
  let retry;
  const unkey = () =>
    call(() => (world.isKeyed = false)).catch((error) => {
      retry = clock.setTimeout(() => unkey().then(onUnkeyed, () => {}), 1000);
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
