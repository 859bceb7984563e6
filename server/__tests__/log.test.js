import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { storeLogBatches } from '../log/store.js';
import { times } from './support/records.js';
import { ok, startTestServer } from './support/server.js';

const server = await startTestServer();
const entry = (id, atMs, changes) => ({
  id: String(id),
  at: new Date(Date.UTC(2025, 0) + atMs).toISOString(),
  userId: null,
  action: 'play',
  result: 'ok',
  detail: 'delayed',
  facts: { prayer: 'fajr' },
  ...changes,
});
const store = (mosqueId, entries) => server.app.storeLog([{ mosqueId, entries }]);
const page = (mosque, query = '') => ok(server.call(mosque.admin, 'GET', `${mosque.path}/log?${query}`));
const idsOf = ({ entries }) => entries.map(({ id }) => id);

test("an entry comes back whole, with its user's name, to its own mosque only", async () => {
  const [mosque, other] = await times(2, () => server.newMosque());
  const sent = entry('a', 0, { mosqueId: mosque.id, userId: mosque.admin.id });
  await store(mosque.id, [sent]);
  await store(other.id, [sent]);
  assert.deepEqual(await page(mosque), { entries: [{ ...sent, userName: 'Admin' }], next: null });
  assert.deepEqual(await page(other), { entries: [], next: null });
});

test('an entry from a clock that is a year fast does not stay on top', async () => {
  const mosque = await server.newMosque();
  const inMs = (ms) => ({ at: new Date(Date.now() + ms).toISOString() });
  await store(mosque.id, [entry('fast', 0, inMs(365 * 24 * 3_600_000))]);
  await store(mosque.id, [entry('next', 0, inMs(1000))]);
  assert.deepEqual(idsOf(await page(mosque)), ['next', 'fast']);
});

test('a long page is compressed only for a client that asks', async () => {
  const mosque = await server.newMosque();
  const detail = 'delayed '.repeat(25);
  await store(
    mosque.id,
    Array.from({ length: 100 }, (_, index) => entry(index, index, { detail })),
  );
  const read = (encoding) =>
    server.call(mosque.admin, 'GET', `${mosque.path}/log?limit=100`, undefined, {
      'Accept-Encoding': encoding,
    });
  const [packed, plain] = [await read('gzip, br'), await read('identity')];
  assert.deepEqual(
    [packed, plain].map(({ headers }) => headers.get('content-encoding')),
    ['gzip', null],
  );
  assert.deepEqual(packed.body, plain.body);
});

test('pages give each entry once, newest first, while more arrive', async () => {
  const batches = fc.array(fc.nat(5), { minLength: 1, maxLength: 30 });
  const property = fc.asyncProperty(batches, fc.integer({ min: 1, max: 7 }), async (moments, limit) => {
    const mosque = await server.newMosque();
    const entries = moments.map((atMs, index) => entry(index, atMs));
    await times(2, () => store(mosque.id, entries));
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const reply = await page(mosque, `limit=${limit}${cursor && `&cursor=${cursor}`}`);
      seen.push(...idsOf(reply));
      cursor = reply.next;
      await store(mosque.id, [entry(`new${seen.length}`, 100)]);
    }
    const expected = entries.toSorted((first, second) => first.at.localeCompare(second.at)).reverse();
    assert.deepEqual(seen, idsOf({ entries: expected }));
  });
  await fc.assert(property, { seed: 1, numRuns: 10 });
});

test("in batches stored together, each mosque's oldest entries make way, and repeats do not count", async () => {
  const kept = 3;
  const batch = fc.record({ owner: fc.nat(2), moments: fc.array(fc.nat(9), { maxLength: 4 }) });
  const property = fc.asyncProperty(fc.array(fc.array(batch, { maxLength: 4 })), async (groups) => {
    const mosques = await times(3, () => server.newMosque());
    for (const group of groups) {
      const batches = group.map(({ owner, moments }) => ({
        mosqueId: mosques[owner].id,
        entries: moments.map((atMs) => entry(atMs, atMs)),
      }));
      assert.deepEqual(
        await storeLogBatches(server.db, batches, { kept, nowMs: Date.now() }),
        batches.map(idsOf),
      );
    }
    for (const [index, mosque] of mosques.entries()) {
      const sent = groups
        .flat()
        .flatMap(({ owner, moments }) => (owner === index ? moments.map(String) : []));
      assert.deepEqual(idsOf(await page(mosque)), [...new Set(sent)].sort().reverse().slice(0, kept));
    }
  });
  await fc.assert(property, { seed: 1, numRuns: 10 });
});

test('whatever a hub sends is acknowledged, and the log stays readable', async () => {
  const mosque = await server.newMosque();
  const field = fc.constantFrom('mosqueId', 'at', 'userId', 'action', 'result', 'detail', 'facts');
  const value = fc.oneof(fc.jsonValue({ stringUnit: 'binary' }), fc.constant('a\0b'), fc.maxSafeInteger());
  const damages = fc.sample(fc.tuple(field, value), { seed: 1, numRuns: 200 });
  const entries = damages.map(([name, junk], index) => entry(index, 0, { [name]: junk }));
  const [acknowledged] = await store(mosque.id, [null, 7, {}, ...entries]);
  assert.deepEqual(acknowledged, idsOf({ entries }));
  assert.ok((await page(mosque, 'limit=200')).entries.length > 50);
});
