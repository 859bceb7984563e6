import assert from 'node:assert/strict';
import { test } from 'node:test';
import { waitFor } from '../../e2e/support/wait.js';
import { issueResetCode } from '../accounts/reset.js';
import { RESET_CODE_LIFE_MS } from '../limits.js';
import { startMailServer } from './support/mail.js';
import { tally, times } from './support/records.js';
import { ok, startTestServer } from './support/server.js';

const { smtp, mailsTo, busyAddresses } = await startMailServer();
const server = await startTestServer({ smtp });
const password = 'a new password';
const ask = (email, at = server) => at.call(null, 'POST', '/auth/reset', { email });
const confirm = ({ email }, code, at = server) =>
  at.call(null, 'POST', '/auth/reset/confirm', { email, code, password });
const codeIn = ({ text }) => text.slice(0, 8);

test('a mailed code sets a new password once, and ends the old sessions', async () => {
  const user = await server.newUser();
  await ok(ask(user.email.toUpperCase()));
  const mail = await waitFor('the mail', () => mailsTo(user)[0]);
  const code = codeIn(mail);
  assert.equal(mail.from, smtp.from);

  const replies = await times(2, () => confirm(user, ` ${code.toLowerCase()} `));
  assert.deepEqual(tally(replies), { ok: 1, wrong_reset_code: 1 });
  await ok(server.call(replies.find(({ status }) => status === 200).body, 'GET', '/mosques'));
  assert.equal((await server.call(user, 'GET', '/mosques')).code, 'signed_out');
  await ok(server.call(null, 'POST', '/auth/login', { email: user.email, password }));
  assert.ok(!server.logLines.join().includes(code));
});

test('nothing tells who has an account, and a flood of requests sends three codes that all work', async () => {
  const flooded = await startTestServer({ smtp });
  const [user, stranger] = [await flooded.newUser(), { email: 'nobody@example.org' }];
  const replies = [await ask(stranger.email, flooded), ...(await times(6, () => ask(user.email, flooded)))];
  for (const { status, body } of replies) assert.deepEqual([status, body], [200, { mailEnabled: true }]);
  assert.deepEqual(
    (await confirm(stranger, '22222222')).body,
    (await confirm(user, '22222222', flooded)).body,
  );

  await flooded.close();
  assert.deepEqual([mailsTo(user).length, mailsTo(stranger).length], [3, 0]);
  const restarted = await startTestServer({ storage: flooded.storage });
  await ok(confirm(user, codeIn(mailsTo(user)[0]), restarted));
  assert.equal((await confirm(user, codeIn(mailsTo(user)[1]), restarted)).code, 'wrong_reset_code');
});

test('mail that could not be sent is logged and does not use up the codes', async () => {
  const user = await server.newUser();
  busyAddresses.add(user.email);
  await times(3, () => ok(ask(user.email)));
  await waitFor(
    'three failures',
    () => server.logLines.filter((line) => line.includes('Mailbox busy')).length === 3,
  );
  busyAddresses.clear();
  await ok(ask(user.email));
  await waitFor('the mail', () => mailsTo(user).length === 1);
});

test("a code expires, and opens no one else's account", async () => {
  const [user, other] = await times(2, () => server.newUser());
  const { code } = await issueResetCode(server.db, user.email, server.app.now());
  assert.equal((await confirm(other, code)).code, 'wrong_reset_code');
  server.skip(RESET_CODE_LIFE_MS);
  assert.equal((await confirm(user, code)).code, 'wrong_reset_code');
});

test('without mail the reply says so, and the operator can issue a code', async () => {
  const silent = await startTestServer();
  const user = await silent.newUser();
  assert.deepEqual(await ok(ask(user.email, silent)), { mailEnabled: false });
  await assert.rejects(issueResetCode(silent.db, 'nobody@example.org'), { code: 'no_such_account' });
  const { code } = await issueResetCode(silent.db, ` ${user.email.toUpperCase()}`);
  assert.equal((await ok(confirm(user, code, silent))).user.id, user.id);
});
