import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { openAudio } from './audio/index.js';
import { StoredConfig } from './config.js';
import { openKeyer, openRelayBoard } from './drivers/index.js';
import { watchFfmpeg } from './ffmpegWatch.js';
import { createHub } from './hub.js';
import { Connection } from './link/connection.js';
import { createDownloader } from './link/download.js';
import { linkHub } from './link/link.js';
import { lockFolder, openFolder } from './storage/folder.js';
import { loadSecret } from './storage/identity.js';
import { Outbox } from './storage/outbox.js';
import { RecordingCache } from './storage/recordingCache.js';
import { Store } from './storage/store.js';
import { systemClock as clock } from './time/clock.js';
import { machineClock } from './time/machineClock.js';
import { TrustedTime } from './time/trustedTime.js';
import { Troubles } from './troubles.js';

const outputKind = (target) => (target.startsWith('file:') ? 'file' : 'real');

function describeHardware({ speaker, radio }, keyer, board) {
  const driverKind = (driver, kind) => (driver?.simulated ? 'simulated' : driver ? kind() : 'none');
  return {
    speaker: outputKind(speaker),
    radio: driverKind(keyer, () => outputKind(radio)),
    relays: driverKind(board, () => 'real'),
  };
}

/** Runs a hub on real hardware, disk, clock and network. The options are those of `mosque-broadcast hub`. */
export async function startHub({ logger, onPairingCode, onPaired, onLinked, onRefused, ...options }) {
  const { server, serverKey, data, frequency: frequencyMHz } = options;
  await mkdir(data, { recursive: true, mode: 0o700 });
  const unlock = await lockFolder(data);
  const troubles = new Troubles();
  const onUnkeyed = () => troubles.clear('radio_not_unkeyed');
  // First, since opening it unkeys a transmitter that an earlier run left on.
  const keyer = options.ptt ? openKeyer(options.ptt, { frequencyMHz, onUnkeyed, logger }) : null;
  const board = options.relays
    ? openRelayBoard(options.relays, { activeLow: options.relaysActiveLow, logger })
    : null;
  const folder = await openFolder(data);
  const store = new Store({ folder, troubles, clock, logger });
  await store.load();
  const secret = await loadSecret({ folder, store });
  const config = new StoredConfig({ store, troubles, logger });

  const time = new TrustedTime({ clock, store, machine: machineClock, trustClock: options.trustClock });
  const outbox = new Outbox({ store, folder, config, time, logger });
  const cache = new RecordingCache({
    path: join(data, 'recordings'),
    maxBytes: options.cacheMb * 1024 * 1024,
    download: createDownloader({ server, secret }),
    troubles,
    logger,
  });
  const outputs = {
    speaker: { target: options.speaker, volume: options.speakerVolume / 100 },
    radio: options.radio && { target: options.radio, volume: options.radioVolume / 100 },
  };
  const [audio] = await Promise.all([
    openAudio({ outputs, logger }),
    time.start(),
    outbox.load(),
    cache.load(),
  ]);

  const hub = createHub({
    ...{ store, config, outbox, cache, troubles, audio, keyer, board, time, clock, logger, frequencyMHz },
    hardware: describeHardware(options, keyer, board),
    radioTiming: {
      leadInMs: options.leadIn,
      tailMs: options.tail,
      openCode: options.radioOpen,
      closeCode: options.radioClose,
    },
  });
  const connection = new Connection({ server, logger });
  const installer = { onPairingCode, onPaired, onLinked, onRefused };
  linkHub({ hub, connection, identity: { secret, serverKey }, installer, outbox, time, clock, logger });
  connection.open();
  const stopWatchingFfmpeg = watchFfmpeg({ troubles, clock });

  return {
    async close() {
      connection.removeAllListeners('text');
      await hub.close();
      connection.close();
      stopWatchingFfmpeg();
      time.stop();
      store.stop();
      await Promise.allSettled([audio.close(), keyer?.close(), board?.close()]);
      unlock();
    },
  };
}
