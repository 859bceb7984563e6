import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitFor } from '../../e2e/support/wait.js';
import { issueResetCode } from '../accounts/reset.js';
import { scaledLimits } from '../limits.js';
import { newServerKey } from '../serverKey.js';
import { tally, times } from './support/records.js';
import { ok, ON_POSTGRES, services, startTestServer } from './support/server.js';

const server = await startTestServer({ trustProxy: '127.0.0.1' });
const small = { limitScale: 0.1, trustProxy: '127.0.0.1' };
const password = 'long enough';

/** Addresses reserved for documentation, which only ever appear in the header that a proxy would add. */
const from =
  (address, at = server) =>
  (path, body, who = null) =>
    at.call(who, 'POST', path, body, { 'X-Forwarded-For': address });

test('twenty officials behind one address register and join at once, each after a typo', async () => {
  const mosque = await server.newMosque({ serverKey: await newServerKey(server.db) });
  const post = from('192.0.2.1');
  await times(20, async (index) => {
    const { code } = await ok(post('/invites', { mosqueId: mosque.id, perms: [] }, mosque.admin));
    const session = await ok(
      post('/auth/register', { email: `${index}@example.org`, password, displayName: 'A' }),
    );
    assert.equal((await post('/invites/redeem', { code: '22222222' }, session)).code, 'wrong_invite_code');
    await ok(post('/invites/redeem', { code }, session));
  });
});

test('guessing a password is stopped, and the imam is not locked out', async () => {
  const strict = await startTestServer(small);
  const [guesser, imam] = [from('192.0.2.2', strict), from('192.0.2.3', strict)];
  const email = 'imam@example.org';
  const session = await ok(imam('/auth/register', { email, password, displayName: 'Imam' }));
  const guesses = await times(8, (index) => guesser('/auth/login', { email, password: `guess${index}` }));
  assert.deepEqual(tally(guesses), { wrong_password: 1, rate_limited: 7 });
  assert.ok(Number(guesses.find(({ status }) => status === 429).headers.get('retry-after')) > 0);
  assert.equal((await guesser('/auth/login', { email: ' IMAM@example.org', password })).code, 'rate_limited');

  await ok(strict.call(session, 'GET', '/mosques'));
  for (let round = 0; round < 2; round++) await ok(imam('/auth/login', { email, password }));
});

test("on the mosque's Wi-Fi a reset lets the admin in again, and one person's requests block nobody else's", async () => {
  const strict = await startTestServer(small);
  const post = from('192.0.2.5', strict);
  const { email } = await strict.newUser();
  for (let round = 0; round < 2; round++) await post('/auth/login', { email, password: 'a guess' });
  assert.equal((await post('/auth/login', { email, password })).code, 'rate_limited');

  const impatient = { email: 'impatient@example.org', code: '22222222', password };
  for (const path of ['/auth/reset', '/auth/reset/confirm']) await times(40, () => post(path, impatient));
  await ok(post('/auth/reset', { email }));
  await ok(post('/auth/reset/confirm', { email, password, ...(await issueResetCode(strict.db, email)) }));
  await ok(post('/auth/login', { email, password }));
});

test('guessing pairing and invite codes is stopped for the account at any address', async () => {
  const user = await server.newUser();
  const replies = await times(14, (index) => {
    const post = from(`198.51.100.${index}`);
    return post(
      index % 2 ? '/mosques' : '/invites/redeem',
      { code: '22222222', pairingCode: '22222222', name: 'A' },
      user,
    );
  });
  assert.equal(tally(replies).rate_limited, 4);
});

test('resets are limited for a whole IPv6 network', async () => {
  const { resetRequest, wrongResetCode } = scaledLimits().rates;
  const body = { email: 'imam@example.org', code: '22222222', password };
  for (const [path, { max }] of [
    ['/auth/reset', resetRequest],
    ['/auth/reset/confirm', wrongResetCode],
  ]) {
    const replies = await times(max + 2, (index) => from(`2001:db8::${index + 1}`)(path, body));
    assert.equal(tally(replies).rate_limited, 2);
  }
});

test('registering is limited, and without a proxy the forwarded address is not believed', async () => {
  const direct = await startTestServer({ limitScale: 0.01 });
  const register = (index) =>
    from(`192.0.2.${index}`, direct)('/auth/register', {
      email: `${index}@example.org`,
      password,
      displayName: 'A',
    });
  assert.deepEqual(tally(await times(3, register)), { ok: 1, rate_limited: 2 });
});

test(
  'servers share their counts, and go on counting while Redis is away',
  { skip: !ON_POSTGRES },
  async () => {
    const first = await startTestServer(small);
    const servers = [first, await startTestServer({ ...small, storage: first.storage })];
    const ask = (index) =>
      from('192.0.2.4', servers[index % 2])('/auth/reset', { email: 'imam@example.org' });
    assert.deepEqual(tally(await times(6, ask)), { ok: 1, rate_limited: 5 });

    await services.redis.pause();
    await waitFor(
      'the health to change',
      async () => (await first.call(null, 'GET', '/health')).body.status === 'degraded',
    );
    assert.deepEqual(tally(await times(4, () => ask(0))), { ok: 1, rate_limited: 3 });
    await services.redis.resume();
    await waitFor(
      'the health to change',
      async () => (await first.call(null, 'GET', '/health')).body.status === 'ok',
    );
  },
);
