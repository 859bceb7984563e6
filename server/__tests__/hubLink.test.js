import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { COMMAND_DEADLINE_MS, HUB_PATH } from '../../core/protocol/sockets.js';
import {
  IDLE_STATUS,
  logEntry,
  ScriptedHub,
  ScriptedPeer,
  ScriptedSender,
} from '../../e2e/support/scriptedPeers.js';
import { waitFor } from '../../e2e/support/wait.js';
import { countRows } from '../database/countRows.js';
import { newServerKey } from '../serverKey.js';
import { upload, wav } from './support/audio.js';
import { settings, times } from './support/records.js';
import { ok, startTestServer } from './support/server.js';
import { startFrontAndBack } from './support/twoServers.js';

const { front, back, newMosque } = await startFrontAndBack();
const refusalOf = async (hub) => (await hub.next('refused')).error.code;

describe('the hub link', { concurrency: true }, () => {
  test('a bad greeting is refused by name', async () => {
    assert.equal(await refusalOf(await ScriptedHub.dial(back.url, { version: 3 })), 'wrong_version');
    const greetings = [{ secret: 'short' }, { status: null }, { uptimeMs: 'soon' }, { type: 'status' }];
    for (const hello of greetings)
      assert.equal(await refusalOf(await ScriptedHub.dial(back.url, hello)), 'malformed');
    const binary = await ScriptedPeer.connect(back.url, HUB_PATH);
    binary.send(new Uint8Array(9));
    assert.equal(await refusalOf(binary), 'malformed');
  });

  test('a status is shown without unknown fields, and a false one never replaces it', async () => {
    const { hub, status } = await newMosque();
    hub.send({
      type: 'status',
      status: { ...IDLE_STATUS, mode: 'radio', online: 'forged', id: 'forged', more: 1 },
    });
    await hub.settle();
    const { id, online, lastSeen, hasSettings, ...shown } = await status();
    assert.deepEqual({ ...shown, storedConfig: null }, { ...IDLE_STATUS, mode: 'radio' });
    assert.ok(id !== 'forged' && online === true && Date.parse(lastSeen) > 0);

    hub.send({ type: 'status', status: { ...IDLE_STATUS, broadcastState: 'live', broadcast: null } });
    assert.equal(await refusalOf(hub), 'malformed');
    await waitFor('the last status', async () => (await status()).mode === 'radio');
    assert.equal((await status()).broadcastState, 'idle');
  });

  test("a broadcast's time runs on between statuses", async () => {
    const { hub, status } = await newMosque();
    const broadcast = { id: 'b', kind: 'recording', elapsedMs: 5000 };
    hub.send({ type: 'status', status: { ...IDLE_STATUS, broadcastState: 'playing', broadcast } });
    await waitFor('the time to run', async () => (await status()).broadcast?.elapsedMs > 5100);
  });

  test('a second connection of a hub replaces the first, on either server', async () => {
    const mosque = await newMosque();
    const second = (await mosque.redial({}, front)).obey();
    await mosque.hub.closed;
    await second.next('config');
    assert.equal((await ok(mosque.command('test'))).online, true);
    assert.deepEqual([mosque.hub.all('command').length, second.all('command').length], [0, 1]);
  });

  test('configs arrive in order, and a command comes after the config that allows it', async () => {
    const mosque = await newMosque();
    for (let revision = 0; revision < 10; revision++) {
      const saved = front.call(
        mosque.admin,
        'PUT',
        `${mosque.path}/settings`,
        settings({ revision, lat: revision }),
      );
      await Promise.all([ok(saved), times(5, () => back.app.hubs.pushConfig(mosque.id))]);
    }
    const official = await front.newUser();
    const invite = await ok(
      front.call(mosque.admin, 'POST', '/invites', { mosqueId: mosque.id, perms: ['play'] }),
    );
    await ok(front.call(official, 'POST', '/invites/redeem', { code: invite.code }));
    await ok(mosque.command('test', {}, official));

    const revisions = mosque.hub.all('config').map(({ config }) => config.settings.revision);
    assert.deepEqual(
      revisions,
      revisions.toSorted((first, second) => first - second),
    );
    const [{ config }, command] = mosque.hub.heard.filter(({ type }) => type !== 'heartbeat').slice(-2);
    assert.equal(config.settings.revision, 10);
    assert.ok(config.members.some(({ userId }) => userId === command.userId));
  });

  test("a command carries a deadline on the hub's clock, and returns the hub's answer", async () => {
    const mosque = await newMosque({ obedient: false });
    const switched = mosque.command('mode', { mode: 'radio' });
    const command = await mosque.hub.next('command');
    assert.deepEqual(
      [command.name, command.userId, command.args],
      ['setMode', mosque.admin.id, { mode: 'radio' }],
    );
    assert.ok(
      command.deadlineMs > COMMAND_DEADLINE_MS - 1 &&
        command.deadlineMs <= mosque.hub.uptimeMs + COMMAND_DEADLINE_MS,
    );
    mosque.hub.answer(command, { mode: 'radio' });
    assert.equal((await ok(switched)).mode, 'radio');

    for (const [sent, code, status] of [
      ['busy', 'busy', 409],
      ['signed_out', 'internal', 500],
    ]) {
      const refused = mosque.command('test');
      mosque.hub.answer(await mosque.hub.next('command'), { error: { code: sent } });
      assert.deepEqual([(await refused).code, (await refused).status], [code, status]);
    }
  });

  test('a repeated commandId reaches the hub as the same id, but only from the same user', async () => {
    const mosque = await newMosque();
    const official = await mosque.newMember(['play']);
    for (const who of [mosque.admin, mosque.admin, official])
      await ok(mosque.command('test', { commandId: 'once' }, who));
    const [first, repeat, other] = mosque.hub.all('command').map(({ id }) => id);
    assert.ok(first === repeat && first !== other);
  });

  test('a command without the permission, or with bad arguments, never reaches the hub', async () => {
    const mosque = await newMosque();
    const other = await newMosque();
    const foreign = await ok(upload(front, other, wav(1)));
    assert.equal(
      (await mosque.command('mode', { mode: 'radio' }, await mosque.newMember(['play']))).code,
      'not_permitted',
    );
    assert.equal((await mosque.command('test', {}, other.admin)).code, 'not_a_member');
    assert.equal((await mosque.command('mode', { mode: 'loud' })).code, 'bad_choice');
    assert.equal((await mosque.command('play', { recordingId: foreign.id })).code, 'not_found');
    await mosque.hub.settle();
    assert.deepEqual(mosque.hub.all('command'), []);
  });

  test('"Hub unreachable" is said of a sent command only after its deadline', async () => {
    const mosque = await newMosque({ obedient: false });
    const reply = mosque.command('test');
    const { deadlineMs } = await mosque.hub.next('command');
    await mosque.hub.close();
    assert.deepEqual([(await reply).status, (await reply).body.message], [503, 'Hub unreachable']);
    assert.ok(mosque.hub.uptimeMs > deadlineMs);
    assert.equal((await mosque.command('test')).code, 'hub_unreachable');
  });

  test('a deadline runs from the arrival of the request, for a command and for Go Live', async () => {
    const server = await startTestServer();
    const { id, admin, hub, path } = await server.newMosque();
    const { executeQuery } = server.db.getExecutor();
    let release;
    const locked = new Promise((resolve) => (release = resolve));
    let waiting = 0;
    server.db.getExecutor().executeQuery = async function (query, ...rest) {
      if (query.sql.includes('"sessions"')) await (waiting++, locked);
      return executeQuery.call(this, query, ...rest);
    };
    const reply = server.call(admin, 'POST', `${path}/hub/test`, {});
    const sender = await ScriptedSender.dial(server.url, { token: admin.token, mosqueId: id });
    await waitFor('both to wait for the database', () => waiting === 2);
    setTimeout(release, COMMAND_DEADLINE_MS + 50);
    assert.deepEqual(
      [(await reply).code, (await sender.next('ended')).reason],
      ['server_too_slow', 'server_too_slow'],
    );
    await hub.settle();
    assert.deepEqual(hub.all('command'), []);
  });

  test('a hub of the first release is refused, and its officials are told to update it', async () => {
    const mosque = await newMosque();
    await mosque.hub.close();
    const status = { mode: 'radio', broadcastState: 'idle', hardware: IDLE_STATUS.hardware };
    assert.equal(await refusalOf(await mosque.redial({ version: 1, status })), 'hub_outdated');
    await waitFor('the trouble', async () => (await mosque.status()).troubles[0]?.code === 'hub_outdated');
    assert.equal((await mosque.status()).online, false);
    await (await mosque.redial()).next('config');
    await waitFor('no trouble', async () => (await mosque.status()).troubles.length === 0);
  });

  test("behind a proxy only a paired hub, or one with the server's key, is let in", async () => {
    const server = await startTestServer();
    const { hub, admin, path } = await server.newMosque();
    const serverKey = await newServerKey(server.db);
    const dial = (hello) =>
      ScriptedHub.dial(server.url, { socket: { headers: { 'X-Forwarded-For': '192.0.2.1' } }, ...hello });
    assert.equal(await refusalOf(await dial()), 'server_key_needed');
    assert.equal(await refusalOf(await dial({ serverKey: 'guess' })), 'wrong_server_key');
    assert.equal(await countRows(server.db, 'hubs', {}), 1);
    await (await dial({ secret: hub.secret })).next('config');

    const { code } = await (await dial({ serverKey })).next('pairingCode');
    await ok(server.call(admin, 'PUT', `${path}/hub`, { pairingCode: code }));
    const replaced = await dial({ secret: hub.secret });
    await replaced.closed;
    assert.deepEqual(
      replaced.heard.map(({ type }) => type),
      ['revoked', 'refused'],
    );
  });

  test("a hub fetches its own mosque's recordings, and no others", async () => {
    const [mosque, other] = [await newMosque(), await newMosque()];
    const { id, sha256 } = await ok(upload(front, mosque, wav(1)));
    await ok(mosque.command('play', { recordingId: id }));
    assert.equal((await mosque.hub.next('prefetch')).recording.sha256, sha256);
    assert.equal((await mosque.hub.next('command')).args.recording.sha256, sha256);

    const fetchAs = (token) => back.call(token && { token }, 'GET', `/hub/recordings/${id}/file`);
    assert.deepEqual((await fetchAs(mosque.hub.secret)).body, wav(1));
    assert.equal((await fetchAs(other.hub.secret)).status, 404);
    for (const token of [null, mosque.admin.token, (await back.newHub()).hub.secret])
      assert.equal((await fetchAs(token)).status, 401);
    assert.ok(!back.logLines.join('').includes('already sent'));
  });

  test('log entries are stored once, and bad ones neither block the queue nor reach another mosque', async () => {
    const [mosque, other] = [await newMosque(), await newMosque()];
    const entries = [
      logEntry('a', mosque),
      logEntry('b', other),
      logEntry('c', mosque, { action: 'x' }),
      null,
      logEntry('d', mosque),
    ];
    // Right behind the greeting, as a hub with a backlog sends it.
    const hub = await mosque.redial();
    for (let repeat = 0; repeat < 2; repeat++) {
      hub.send({ type: 'log', entries });
      assert.deepEqual((await hub.next('logged')).ids, ['a', 'b', 'c', 'd']);
    }
    assert.deepEqual(
      (await mosque.log()).map(({ id }) => id),
      ['d', 'a'],
    );
    assert.deepEqual(await other.log(), []);
  });

  test('a replaced hub is told so, now or whenever it comes back, and its broadcast ends', async () => {
    const mosque = await newMosque();
    const sender = await mosque.goLive();
    const replacement = await back.newHub();
    await ok(front.call(mosque.admin, 'PUT', `${mosque.path}/hub`, { pairingCode: replacement.pairingCode }));
    await mosque.hub.next('revoked');
    assert.equal((await sender.next('ended')).reason, 'hub_unreachable');
    await mosque.hub.close();

    const returned = await mosque.redial();
    await returned.next('pairingCode');
    assert.deepEqual(returned.heard.map(({ type }) => type).slice(0, 3), [
      'heartbeat',
      'revoked',
      'pairingCode',
    ]);
    await ok(mosque.command('test'));
    assert.equal(replacement.hub.all('command').length, 1);
  });

  test('each offline hub keeps its last status and when it was seen, also after a restart', async () => {
    const server = await startTestServer();
    const mosques = await times(3, async (index) => {
      const { hub, admin, path } = await server.newMosque();
      hub.send({ type: 'status', status: { ...IDLE_STATUS, channels: { [index + 1]: true } } });
      await hub.settle();
      return { admin, path, before: await ok(server.call(admin, 'GET', `${path}/hub`)) };
    });
    await server.close();

    const restarted = await startTestServer({ storage: server.storage });
    for (const { admin, path, before } of mosques) {
      const after = await ok(restarted.call(admin, 'GET', `${path}/hub`));
      assert.deepEqual(after, { ...before, online: false, lastSeen: after.lastSeen });
      assert.ok(Math.abs(Date.parse(after.lastSeen) - Date.parse(before.lastSeen)) < 5000);
    }
  });

  test('heartbeats are answered without writing to the database', async () => {
    const server = await startTestServer();
    const { hub } = await server.newMosque();
    const savedAt = async () =>
      (await server.db.selectFrom('hubs').select('last_seen').executeTakeFirst()).last_seen;
    const saved = await waitFor('the first sighting', savedAt);
    server.skip(60_000);
    for (let beat = 0; beat < 50; beat++) hub.send({ type: 'heartbeat', uptimeMs: hub.uptimeMs });
    await waitFor('a later heartbeat', () => hub.all('heartbeat').length > 51);
    assert.ok(hub.all('heartbeat').at(-1).timeMs > saved + 59_000);
    assert.equal(await savedAt(), saved);
  });

  test('an expired pairing code is refused, and the hub gets a new one', async () => {
    const server = await startTestServer();
    const [user, { hub, pairingCode }] = [await server.newUser(), await server.newHub()];
    const pair = (code) => server.call(user, 'POST', '/mosques', { pairingCode: code, name: 'A' });
    server.skip(31 * 60_000);
    assert.equal((await pair(pairingCode)).code, 'wrong_pairing_code');
    const { code } = await hub.next('pairingCode');
    await ok(pair(code));
    const written =
      server.logLines.join('') + JSON.stringify(await server.db.selectFrom('hubs').selectAll().execute());
    for (const secret of [pairingCode, code, hub.secret, user.token]) assert.ok(!written.includes(secret));
  });

  test('unpaired hubs are limited, and leave nothing behind', async () => {
    const server = await startTestServer({ socketLimits: { unpairedHubs: 2, newHubsPerMinute: 5 } });
    const paired = await server.newMosque();
    const waiting = [await server.newHub(), await server.newHub()];
    assert.equal(await refusalOf(await ScriptedHub.dial(server.url)), 'server_busy');
    assert.equal(await refusalOf(await ScriptedHub.dial(server.url, { uptimeMs: -1 })), 'malformed');
    for (const { hub } of waiting) await hub.close();
    await waitFor('their rows to go', async () => (await countRows(server.db, 'hubs', {})) === 1);

    await server.newHub();
    assert.equal(await refusalOf(await ScriptedHub.dial(server.url)), 'rate_limited');
    await (await ScriptedHub.dial(server.url, { secret: paired.hub.secret })).next('config');
  });
});
