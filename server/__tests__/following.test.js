import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { computeDay, mosqueDate } from '../../core/prayerTimes.js';
import { waitFor } from '../../e2e/support/wait.js';
import { FOLLOW_CODE_LIFE_MS } from '../limits.js';
import { CAIRO, settings, times } from './support/records.js';
import { ok, startTestServer } from './support/server.js';

const server = await startTestServer({ limitScale: 10 });
const as = ({ admin, path }, method, route = '', body) => server.call(admin, method, path + route, body);
const codeOf = async (centre) => (await ok(as(centre, 'POST', '/follow-code', {}))).code;
const follow = (mosque, code) => as(mosque, 'PUT', '/centre', { code });

test('one code links any number of mosques, after showing whose it is, and their hubs are told', async () => {
  const [centre, first, second] = await times(3, () => server.newMosque());
  await ok(as(centre, 'PUT', '', { name: 'Great Mosque' }));
  const code = await codeOf(centre);
  const named = { id: centre.id, name: 'Great Mosque' };
  assert.deepEqual(await ok(as(first, 'POST', '/centre/preview', { code })), named);
  assert.equal((await ok(as(first, 'GET'))).centre, null);

  for (const mosque of [first, second, first])
    assert.deepEqual((await ok(follow(mosque, ` ${code.toLowerCase()}`))).centre, named);
  assert.deepEqual((await first.hubConfig()).centre, { id: centre.id });
  assert.equal((await ok(as(centre, 'GET'))).followerCount, 2);
  assert.ok(!server.logLines.join().includes(code));

  assert.equal((await ok(as(first, 'DELETE', '/centre'))).centre, null);
  await ok(as(centre, 'DELETE', `/followers/${second.id}`));
  assert.deepEqual([(await first.hubConfig()).centre, (await second.hubConfig()).centre], [null, null]);
  await ok(follow(first, code));
  assert.equal((await follow(second, code)).code, 'wrong_follow_code');
  await ok(follow(second, await codeOf(centre)));
});

test('a code ends when replaced, withdrawn or 7 days old', async () => {
  const [centre, mosque] = await times(2, () => server.newMosque());
  for (const end of [
    codeOf,
    () => as(centre, 'DELETE', '/follow-code'),
    () => server.skip(FOLLOW_CODE_LIFE_MS),
  ]) {
    const code = await codeOf(centre);
    await end(centre);
    assert.equal((await follow(mosque, code)).code, 'wrong_follow_code');
  }
  assert.equal((await ok(as(centre, 'GET'))).followCodeExpiresAt, null);
});

test("a centre sees only a follower's name, link and times, and can remove only its own", async () => {
  const [centre, follower, stranger] = await times(3, () => server.newMosque());
  await ok(follow(follower, await codeOf(centre)));
  const listed = () => ok(as(centre, 'GET', '/followers'));
  assert.deepEqual(await listed(), [{ id: follower.id, name: 'Test Mosque', online: true, times: null }]);

  const saved = await ok(as(follower, 'PUT', '/settings', settings({ offsets: { maghrib: 3 } })));
  const today = mosqueDate(CAIRO.timezone, server.app.now());
  assert.equal((await listed())[0].times.maghrib, computeDay(saved, today).maghrib);
  await follower.hub.close();
  await waitFor('it to show as offline', async () => !(await listed())[0].online);
  assert.equal((await as(stranger, 'DELETE', `/followers/${follower.id}`)).code, 'not_found');
});

test('no mix of links made at the same moment gives a chain or a loop', async () => {
  const mosques = await times(4, () => server.newMosque());
  const pairs = fc.array(fc.tuple(fc.nat(3), fc.nat(3)), { minLength: 2, maxLength: 8 });
  const property = fc.asyncProperty(pairs, async (links) => {
    for (const mosque of mosques) await ok(as(mosque, 'DELETE', '/centre'));
    const codes = await Promise.all(mosques.map(codeOf));
    const replies = await Promise.all(links.map(([from, to]) => follow(mosques[from], codes[to])));
    assert.ok(replies.every(({ status }) => status < 500));
    const linked = await Promise.all(mosques.map((mosque) => ok(as(mosque, 'GET'))));
    assert.ok(!linked.some(({ centre, followerCount }) => centre && followerCount > 0));
    assert.equal(
      linked.some(({ centre }) => centre),
      links.some(([from, to]) => from !== to),
    );
    const follower = mosques[linked.findIndex(({ centre }) => centre)];
    if (follower) assert.equal((await as(follower, 'POST', '/follow-code', {})).code, 'follower_cannot_lead');
  });
  await fc.assert(property, { seed: 17, numRuns: 15 });
});
