// The real sender, server and hub in one process, on simulated time, links and hardware. A minute takes a fraction of
// a second, and goes the same way on a busy machine.
import { mkdtemp, rm } from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import net from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { mock } from 'node:test';
import FakeTimers from '@sinonjs/fake-timers';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import pino from 'pino';
import WebSocket from 'ws';
import { createApi } from '../../../client/api.js';
import { Sender } from '../../../client/live/sender.js';
import { Voice } from '../../../client/live/voice.js';
import { FRAME_MS, FRAME_SAMPLES } from '../../../core/audioFormat.js';
import { SimulatedHub } from '../../../hub/__tests__/support/simulatedHub.js';
import { Connection } from '../../../hub/link/connection.js';
import { linkHub } from '../../../hub/link/link.js';
import { createSession } from '../../../server/accounts/sessions.js';
import { insertUser } from '../../../server/accounts/users.js';
import { buildServer } from '../../../server/app.js';
import { openDatabase } from '../../../server/database/index.js';
import { seededRandom } from '../random.js';
import { SimulatedLink } from './link.js';
import { simulatedLoudspeaker } from './loudspeaker.js';

const [PHONE_PORT, HUB_PORT] = ['1', '2'];
const FAKED = ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval', 'Date', 'performance', 'hrtime'];
const TEN_MS_OF_OPUS = 0xf0;
const logger = pino({ level: 'error' });

/** Without the writer thread, which simulated time would not wait for. */
async function openPlainDatabase(file) {
  await (await openDatabase({ file, logger })).destroy();
  const database = new Sqlite(file);
  database.pragma('synchronous = off');
  return new Kysely({ dialect: new SqliteDialect({ database }) });
}

/** A voice whose packets are as large as Opus's, and hold their own number. */
function numberedVoice(speech) {
  const samples = new Float32Array(FRAME_SAMPLES).fill(0.1);
  let timer, onPacket;
  const microphone = {
    open: async ({ onSamples }) => (timer = setInterval(onSamples, FRAME_MS, samples)),
    close: () => clearInterval(timer),
  };
  return new Voice(microphone, {
    open: (listener) => ({ onPacket } = listener),
    encode(frame, sampleRate, bitrate) {
      const packet = Buffer.alloc((bitrate * FRAME_MS) / 8000, TEN_MS_OF_OPUS);
      packet.writeUInt32BE(speech.saidAtMs.push(Date.now()) - 1, 1);
      onPacket(packet);
    },
    finish() {},
  });
}

/** Runs `play(scene)` with a paired hub, and an official who may go live. */
export async function simulateLive({ mode = 'internet' }, play) {
  const dataDir = await mkdtemp(join(tmpdir(), 'mosque-simulated-'));
  const db = await openPlainDatabase(join(dataDir, 'server.sqlite'));
  const links = { [PHONE_PORT]: new SimulatedLink(), [HUB_PORT]: new SimulatedLink() };
  const time = FakeTimers.install({ now: Date.parse('2027-03-15T08:00Z'), toFake: FAKED });
  syncBuiltinESMExports();
  const startServer = () =>
    buildServer({ db, dataDir, logger, now: Date.now, webDir: dataDir }).then((app) => app.ready());
  let server = await startServer();

  mock.method(Math, 'random', seededRandom(1));
  mock.method(net, 'connect', ({ port }) => {
    const [near, far] = links[port].connect();
    if (server) server.server.emit('connection', far);
    else far.destroy();
    return near;
  });

  async function pass(ms) {
    for (let passedMs = 0; passedMs < ms; passedMs += FRAME_MS) {
      time.tick(FRAME_MS);
      await new Promise(setImmediate);
    }
  }

  async function until(what, isSo) {
    for (let waitedMs = 0; !isSo(); waitedMs += FRAME_MS) {
      if (waitedMs > 120_000) throw new Error(`Gave up waiting for ${what}`);
      await pass(FRAME_MS);
    }
  }

  async function call({ token }, method, url, payload) {
    let reply;
    server
      .inject({ method, url, payload, headers: { authorization: `Bearer ${token}` } })
      .then((it) => (reply = it));
    await until(url, () => reply);
    if (reply.statusCode >= 300) throw new Error(`${url}: ${reply.body}`);
    return reply.json();
  }

  async function newUser(name) {
    const user = { email: `${name}@example.org`, displayName: name, passwordHash: 'none' };
    const { id } = await insertUser(db, user, Date.now());
    return { id, token: await createSession(db, id, Date.now()) };
  }

  try {
    const played = [];
    const clock = { now: Date.now, uptime: () => performance.now(), setTimeout, clearTimeout };
    const audio = simulatedLoudspeaker((packet) =>
      played.push({ frame: packet.readUInt32BE(1), atMs: Date.now(), kbps: (packet.length * 8) / FRAME_MS }),
    );
    const mosque = Object.assign(new SimulatedHub(), {
      clock: { process: () => clock, advance: pass },
      audio,
    });
    await mosque.boot();
    let pairingCode;
    const connection = new Connection({ server: `http://127.0.0.1:${HUB_PORT}`, logger });
    linkHub({
      ...{ hub: mosque.hub, outbox: mosque.outbox, connection, clock, logger },
      time: { serverSaid() {} },
      identity: { secret: 'the-secret-of-a-simulated-hub' },
      installer: { onPairingCode: (code) => (pairingCode = code), onPaired() {}, onLinked() {} },
    });
    connection.open();
    await until('a pairing code', () => pairingCode);

    const [admin, official] = [await newUser('admin'), await newUser('muezzin')];
    const { id: mosqueId } = await call(admin, 'POST', '/mosques', { pairingCode, name: 'Test Mosque' });
    const { code } = await call(admin, 'POST', '/invites', { mosqueId, perms: ['live'] });
    await call(official, 'POST', '/invites/redeem', { code });
    await pass(1000);
    const asAdmin = (method, route, body = {}) => call(admin, method, `/mosques/${mosqueId}/${route}`, body);
    await asAdmin('POST', 'hub/mode', { mode });

    return await play({
      ...{ mosque, played, pass, until, phoneLink: links[PHONE_PORT], hubLink: links[HUB_PORT] },
      withdrawPermission: () => asAdmin('PATCH', `members/${official.id}`, { withdraw: ['live'] }),
      stopAsAdmin: () => asAdmin('POST', 'hub/stop'),

      async restartServer(downMs) {
        const killed = server;
        server = null;
        for (const link of Object.values(links)) link.reset();
        killed.close();
        await pass(downMs);
        server = await startServer();
      },

      /** Resolves to `{ sender, saidAtMs, shown }` once on air. `shown` has every snapshot, with `atMs` added. */
      async goLive() {
        const speech = { saidAtMs: [], shown: [] };
        speech.sender = new Sender({
          api: createApi({ server: `http://127.0.0.1:${PHONE_PORT}`, token: official.token }),
          mosqueId,
          WebSocket,
          voice: numberedVoice(speech),
          onChange: (snapshot) => speech.shown.push({ ...snapshot, atMs: Date.now() }),
        });
        speech.sender.start();
        await until('the first sound', () => played.length > 0);
        return speech;
      },
    });
  } finally {
    time.uninstall();
    syncBuiltinESMExports();
    mock.reset();
    await db.destroy();
    await rm(dataDir, { recursive: true, force: true });
  }
}
