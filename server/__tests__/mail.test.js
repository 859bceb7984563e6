import assert from 'node:assert/strict';
import { test } from 'node:test';
import { IDLE_STATUS, ScriptedHub } from '../../e2e/support/scriptedPeers.js';
import { waitFor } from '../../e2e/support/wait.js';
import { createMailer } from '../mail/mailer.js';
import { startMailServer } from './support/mail.js';
import { ok, ON_POSTGRES, startTestServer } from './support/server.js';

const MINUTE_MS = 60_000;
const { smtp, mailsTo, busyAddresses } = await startMailServer();

/** `checked()` resolves once a check that began after the call has finished. */
async function startWatcher(t, storage, skippedMs) {
  const server = await startTestServer({ smtp, storage, skippedMs, alertCheckMs: 10 });
  t.after(server.close);
  const { mock } = t.mock.method(server.app.hubs, 'onlineHubs');
  async function checked() {
    const before = mock.callCount();
    await waitFor('a check', () => mock.callCount() >= before + 3);
  }
  return { ...server, checked };
}

test('mail goes over TLS, and a certificate that nobody vouches for is accepted only on this machine', async () => {
  async function send(options) {
    const server = await startMailServer(options);
    await createMailer(server.smtp)('imam@example.org', { subject: 'A', text: 'B' });
    return server.mailsTo({ email: 'imam@example.org' })[0].secure;
  }
  // Any name but the usual ones of loopback counts as another machine's.
  const host = '127.0.0.2';
  assert.deepEqual([await send(), await send({ secure: true })], [true, true]);
  await assert.rejects(send({ host }), /self.signed/);
  await assert.rejects(send({ host, secure: true }), /self.signed/);
  await assert.rejects(send({ host, disabledCommands: ['STARTTLS'], allowInsecureAuth: true }), /STARTTLS/);
});

test('admins who want it get one mail after 15 minutes offline, and one when the hub is back', async (t) => {
  const first = await startWatcher(t);
  const servers = ON_POSTGRES ? [first, await startWatcher(t, first.storage)] : [first];
  async function pass(minutes) {
    for (const server of servers) server.skip(minutes * MINUTE_MS);
    await Promise.all(servers.map((server) => server.checked()));
  }
  const { admin, hub, path, newMember } = await first.newMosque();
  const [unwilling, official] = [await newMember([], 'admin'), await newMember(['live'])];
  assert.equal(
    (await ok(first.call(unwilling, 'PUT', `${path}/mail-alerts`, { on: false }))).mailAlerts,
    false,
  );

  await hub.close();
  await waitFor('the hub to go', async () => !(await ok(first.call(admin, 'GET', `${path}/hub`))).online);
  await pass(0);
  await pass(14);
  assert.deepEqual(mailsTo(admin), []);
  await pass(1);
  await pass(60);
  assert.equal(mailsTo(admin).length, 1);
  assert.match(mailsTo(admin)[0].text, /Test Mosque.*offline for 15 minutes/s);

  await (await ScriptedHub.dial(first.url, { secret: hub.secret })).next('config');
  await pass(60);
  assert.match(mailsTo(admin)[1].text, /online again/);
  assert.deepEqual(
    [admin, unwilling, official].map((user) => mailsTo(user).length),
    [2, 0, 0],
  );
});

test('a missed adhan is mailed once, also if mail fails at first, and a restart sends nothing', async (t) => {
  const server = await startWatcher(t);
  const { admin, hub } = await server.newMosque();
  const alert = { date: '2027-01-07', prayer: 'fajr', outcome: 'missed', cause: 'output_lost' };
  const status = { ...IDLE_STATUS, adhanAlerts: [alert] };
  busyAddresses.add(admin.email);
  hub.send({ type: 'status', status });
  await waitFor('a failure', () => server.logLines.some((line) => line.includes('Mailbox busy')));
  busyAddresses.clear();
  const { text } = await waitFor('the mail', () => mailsTo(admin)[0]);
  assert.match(text, /Fajr adhan of 2027-01-07.*sound device.*الفجر/s);
  await server.close();

  const again = await startWatcher(t, server.storage, 60 * MINUTE_MS);
  await again.checked();
  await (await ScriptedHub.dial(again.url, { secret: hub.secret, status })).next('config');
  await again.checked();
  assert.equal(mailsTo(admin).length, 1);
});
