import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { storeLogEntries } from '../log/store.js';
import { times } from './support/records.js';
import { ok, startTestServer } from './support/server.js';

const server = await startTestServer();
const entry = (id, atMs, changes) => ({
  id: String(id),
  at: new Date(Date.UTC(2030, 0) + atMs).toISOString(),
  userId: null,
  action: 'play',
  result: 'ok',
  detail: 'delayed',
  facts: { prayer: 'fajr' },
  ...changes,
});
const page = (mosque, query = '') => ok(server.call(mosque.admin, 'GET', `${mosque.path}/log?${query}`));
const idsOf = ({ entries }) => entries.map(({ id }) => id);

test("an entry comes back whole, with its user's name, to its own mosque only", async () => {
  const [mosque, other] = await times(2, () => server.newMosque());
  const sent = entry('a', 0, { mosqueId: mosque.id, userId: mosque.admin.id });
  await storeLogEntries(server.db, mosque.id, [sent]);
  await storeLogEntries(server.db, other.id, [sent]);
  assert.deepEqual(await page(mosque), { entries: [{ ...sent, userName: 'Admin' }], next: null });
  assert.deepEqual(await page(other), { entries: [], next: null });
});

test('pages give each entry once, newest first, while more arrive', async () => {
  const batches = fc.array(fc.nat(5), { minLength: 1, maxLength: 30 });
  const property = fc.asyncProperty(batches, fc.integer({ min: 1, max: 7 }), async (moments, limit) => {
    const mosque = await server.newMosque();
    const entries = moments.map((atMs, index) => entry(index, atMs));
    await times(2, () => storeLogEntries(server.db, mosque.id, entries));
    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const reply = await page(mosque, `limit=${limit}${cursor && `&cursor=${cursor}`}`);
      seen.push(...idsOf(reply));
      cursor = reply.next;
      await storeLogEntries(server.db, mosque.id, [entry(`new${seen.length}`, 100)]);
    }
    const expected = entries.toSorted((first, second) => first.at.localeCompare(second.at)).reverse();
    assert.deepEqual(seen, idsOf({ entries: expected }));
  });
  await fc.assert(property, { seed: 1, numRuns: 10 });
});

test('the oldest entries make way, and repeats do not count', async () => {
  const mosque = await server.newMosque();
  const store = (...moments) =>
    storeLogEntries(
      server.db,
      mosque.id,
      moments.map((atMs) => entry(atMs, atMs)),
      { kept: 3 },
    );
  await store(1, 2, 3);
  await store(1, 2, 3);
  assert.deepEqual(idsOf(await page(mosque)), ['3', '2', '1']);
  await store(5, 4);
  assert.deepEqual(idsOf(await page(mosque)), ['5', '4', '3']);
});

test('whatever a hub sends is acknowledged, and the log stays readable', async () => {
  const mosque = await server.newMosque();
  const field = fc.constantFrom('mosqueId', 'at', 'userId', 'action', 'result', 'detail', 'facts');
  const value = fc.oneof(fc.jsonValue({ stringUnit: 'binary' }), fc.constant('a\0b'), fc.maxSafeInteger());
  const damages = fc.sample(fc.tuple(field, value), { seed: 1, numRuns: 200 });
  const entries = damages.map(([name, junk], index) => entry(index, 0, { [name]: junk }));
  const acknowledged = await storeLogEntries(server.db, mosque.id, [null, 7, {}, ...entries]);
  assert.deepEqual(acknowledged, idsOf({ entries }));
  assert.ok((await page(mosque, 'limit=200')).entries.length > 50);
});
