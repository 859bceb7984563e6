// A real server for tests. TEST_DATABASE=postgres puts it on PostgreSQL and Redis, which it starts itself.
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { Redis } from 'ioredis';
import pino from 'pino';
import { ScriptedHub } from '../../../e2e/support/scriptedPeers.js';
import { startPostgres, startRedis } from '../../../e2e/support/services.js';
import { createSession } from '../../accounts/sessions.js';
import { insertUser } from '../../accounts/users.js';
import { buildServer } from '../../app.js';
import { openDatabase } from '../../database/index.js';
import { insertMember } from '../../members/store.js';
import { newId } from '../../secrets.js';

export const ON_POSTGRES = process.env.TEST_DATABASE === 'postgres';

const NO_PASSWORD = `scrypt$2$1$1$none$${Buffer.alloc(32).toString('base64')}`;

export const cleanUps = [];
after(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

export const services = ON_POSTGRES ? { postgres: await startPostgres(), redis: await startRedis() } : {};
cleanUps.push(() => Promise.all(Object.values(services).map((service) => service.stop())));

export async function tempFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'mosque-server-'));
  cleanUps.push(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** An empty database and data folder. Servers that are given the same storage are one service. */
export async function newStorage() {
  const dataDir = await tempFolder();
  const url = await services.postgres?.createDatabase();
  return { dataDir, url, file: join(dataDir, 'server.sqlite'), keyPrefix: `${newId()}:` };
}

async function connectRedis({ keyPrefix }) {
  const redis = new Redis(services.redis.url, { keyPrefix, lazyConnect: true, enableOfflineQueue: false });
  await redis.on('error', () => {}).connect();
  return redis;
}

export function toForm(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value instanceof Uint8Array ? new File([value], 'audio') : value);
  }
  return form;
}

/** Resolves to `{ status, headers, body }` and, for a refusal, its `code`. `who` has a token, or is null. */
async function request(url, who, method, path, body, headers = {}) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(who && { Authorization: `Bearer ${who.token}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  const reply = response.headers.get('content-type')?.includes('json') ? JSON.parse(bytes) : bytes;
  return { status: response.status, headers: response.headers, body: reply, code: reply.code };
}

/** The body of a call that has to succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

/** Shortcuts to a mosque with officials. They write accounts directly, since hashing passwords is slow. */
function seeding({ app, db, url, call }) {
  async function newUser(displayName = 'Official') {
    const email = `${newId().toLowerCase()}@example.org`;
    const user = await insertUser(db, { email, displayName, passwordHash: NO_PASSWORD }, app.now());
    return { ...user, token: await createSession(db, user.id, app.now()) };
  }

  async function newHub(hello) {
    const hub = (await ScriptedHub.dial(url, hello)).obey();
    return { hub, pairingCode: (await hub.next('pairingCode')).code };
  }

  async function newMosque(hello) {
    const admin = await newUser('Admin');
    const { hub, pairingCode } = await newHub(hello);
    const mosque = await ok(call(admin, 'POST', '/mosques', { pairingCode, name: 'Test Mosque' }));
    await hub.next('config');

    async function newMember(perms = [], role = 'official') {
      const user = await newUser();
      await insertMember(db, { mosqueId: mosque.id, userId: user.id, role, perms }, app.now());
      return user;
    }

    async function hubConfig() {
      await hub.settle();
      return hub.all('config').at(-1).config;
    }
    return { id: mosque.id, path: `/mosques/${mosque.id}`, mosque, admin, hub, hubConfig, newMember };
  }
  return { newUser, newHub, newMosque };
}

/** Listens on a free port until the test file ends. `options` go to buildServer; `skip(ms)` moves its clock. */
export async function startTestServer({ storage, skippedMs = 0, ...options } = {}) {
  storage ??= await newStorage();
  const logLines = [];
  const logger = pino({ level: 'trace' }, { write: (line) => logLines.push(line) });
  const now = () => Date.now() + skippedMs;
  const db = await openDatabase({ ...storage, logger });
  const redis = ON_POSTGRES ? await connectRedis(storage) : null;
  const { dataDir } = storage;
  const app = await buildServer({
    db,
    redis,
    dataDir,
    logger,
    now,
    webDir: join(dataDir, 'web'),
    ...options,
  });
  const url = await app.listen({ port: 0, host: '127.0.0.1' });

  let closing;
  const close = () =>
    (closing ??= (async () => {
      app.server.closeAllConnections();
      await app.close();
      redis?.disconnect();
      await db.destroy();
    })());
  cleanUps.push(close);

  const call = (...args) => request(url, ...args);
  const server = { app, db, url, storage, logLines, call, close };
  return {
    ...server,
    ...seeding(server),
    skip: (ms) => (skippedMs += ms),
    storedFiles: () => readdir(app.recordingsDir),
  };
}
