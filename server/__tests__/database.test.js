import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { promisify } from 'node:util';
import pg from 'pg';
import { waitFor } from '../../e2e/support/wait.js';
import { openDatabase } from '../database/index.js';
import { times } from './support/records.js';
import { newStorage, ok, ON_POSTGRES, services, startTestServer } from './support/server.js';

test('several processes can start on an empty database at once', async () => {
  const storage = await newStorage();
  // Each waits for the same moment, since loading modules would otherwise spread them out.
  const script = `
    const { openDatabase } = await import('${new URL('../database/index.js', import.meta.url)}');
    await import('${new URL(`../database/${ON_POSTGRES ? 'postgres' : 'sqlite'}.js`, import.meta.url)}');
    await new Promise((resolve) => setTimeout(resolve, ${Date.now() + 1500} - Date.now()));
    await (await openDatabase(${JSON.stringify(storage)})).destroy();`;
  await times(4, () => promisify(execFile)(process.execPath, ['--input-type=module', '-e', script]));
  await (await startTestServer({ storage })).newMosque();
});

test('a database from a later version is refused with the reason', async () => {
  const storage = await newStorage();
  const db = await openDatabase(storage);
  await db
    .insertInto('kysely_migration')
    .values({ name: '999-later', timestamp: '2099-01-01T00:00:00Z' })
    .execute();
  await db.destroy();
  await assert.rejects(openDatabase(storage), /later version/);
});

test('the server outlives a crash of PostgreSQL, and signs nobody out', { skip: !ON_POSTGRES }, async () => {
  const server = await startTestServer();
  const { admin, mosque } = await server.newMosque();
  await services.postgres.pause();
  assert.equal((await server.call(null, 'GET', '/health')).code, 'unhealthy');
  assert.equal((await server.call(admin, 'GET', '/mosques')).code, 'internal');
  await services.postgres.resume();
  await waitFor(
    'the health to change',
    async () => (await server.call(null, 'GET', '/health')).status === 200,
  );
  assert.deepEqual(await ok(server.call(admin, 'GET', `/mosques/${mosque.id}`)), mosque);
});

test(
  'a save that waits for a locked table fails, and does not happen later',
  { skip: !ON_POSTGRES },
  async () => {
    const server = await startTestServer();
    const { admin, path } = await server.newMosque();
    const otherProgram = new pg.Client(server.storage.url);
    await otherProgram.connect();
    await otherProgram.query('begin; lock table mosques');
    assert.equal((await server.call(admin, 'PUT', path, { name: 'Too late' })).code, 'internal');
    await otherProgram.end();
    assert.equal((await ok(server.call(admin, 'PUT', `${path}/sound`, {}))).name, 'Test Mosque');
  },
);
