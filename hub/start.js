import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { openAudio } from './audio/index.js';
import { openKeyer, openRelayBoard } from './drivers/index.js';
import { createHub } from './hub.js';
import { Connection } from './link/connection.js';
import { createDownloader } from './link/download.js';
import { linkHub } from './link/link.js';
import { lockFolder, openFolder } from './storage/folder.js';
import { Outbox } from './storage/outbox.js';
import { RecordingCache } from './storage/recordingCache.js';
import { loadSecret, openStore } from './storage/store.js';
import { systemClock as clock } from './time/clock.js';
import { machineClock } from './time/machineClock.js';
import { TrustedTime } from './time/trustedTime.js';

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
export async function startHub({ logger, onPairingCode, onPaired, ...options }) {
  const { server, data, frequency: frequencyMHz } = options;
  await mkdir(data, { recursive: true, mode: 0o700 });
  const unlock = await lockFolder(data);
  // First, since opening it unkeys a transmitter that an earlier run left on.
  const keyer = options.ptt ? openKeyer(options.ptt, { frequencyMHz, logger }) : null;
  const board = options.relays
    ? openRelayBoard(options.relays, { activeLow: options.relaysActiveLow, logger })
    : null;
  const folder = await openFolder(data);
  const secret = await loadSecret(folder);
  const store = await openStore(folder, logger);

  const time = new TrustedTime({ clock, store, machine: machineClock, trustClock: options.trustClock });
  const outbox = new Outbox({ store, folder, time, logger });
  const cache = new RecordingCache({
    path: join(data, 'recordings'),
    maxBytes: options.cacheMb * 1024 * 1024,
    download: createDownloader({ server, secret }),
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
    ...{ store, outbox, cache, audio, keyer, board, time, clock, logger, frequencyMHz },
    hardware: describeHardware(options, keyer, board),
    leadInMs: options.leadIn,
    tailMs: options.tail,
  });
  const connection = new Connection({ server, logger });
  linkHub({ hub, connection, outbox, time, clock, secret, logger, onPairingCode, onPaired });
  connection.dial();

  return {
    async close() {
      connection.removeAllListeners('text');
      await hub.close();
      connection.close();
      time.stop();
      await Promise.allSettled([audio.close(), keyer?.close(), board?.close()]);
      unlock();
    },
  };
}
