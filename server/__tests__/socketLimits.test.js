import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HUB_PATH, LIVE_PATH, MAX_MESSAGE_BYTES } from '../../core/protocol/sockets.js';
import { PACKET, ScriptedHub, ScriptedPeer, ScriptedSender } from '../../e2e/support/scriptedPeers.js';
import { waitFor } from '../../e2e/support/wait.js';
import { times } from './support/records.js';
import { startTestServer } from './support/server.js';
import { startFrontAndBack } from './support/twoServers.js';

const UNLIMITED = { perSecond: 1e9, burst: 1e9 };
const refusalOf = async (hub) => (await hub.next('refused')).error.code;
const mostUnsentBytes = ({ app }) =>
  Math.max(0, ...Array.from(app.websocketServer.clients, (socket) => socket.bufferedAmount));

test('a full server says so on both sockets, and has room again when someone leaves', async () => {
  const server = await startTestServer({ socketLimits: { sockets: 2 } });
  const [{ hub }] = await times(2, () => server.newHub());
  assert.equal(await refusalOf(await ScriptedHub.dial(server.url)), 'server_busy');
  assert.equal((await (await ScriptedSender.dial(server.url, {})).next('ended')).reason, 'server_busy');
  await hub.close();
  await waitFor('the server to notice', () => server.app.hubs.links.all().length === 1);
  await server.newHub();
});

test('sockets that say nothing are limited for each address, and then closed', async () => {
  const server = await startTestServer({ socketLimits: { strangersPerAddress: 2, greetingMs: 2000 } });
  const known = await times(2, () => server.newHub());
  const silent = await times(2, () => ScriptedPeer.connect(server.url, LIVE_PATH));
  assert.equal(await refusalOf(await ScriptedPeer.connect(server.url, HUB_PATH)), 'rate_limited');
  await Promise.all(silent.map((peer) => peer.closed));
  await Promise.all([server.newHub(), ...known.map(({ hub }) => hub.settle())]);
});

test('a hub that floods, or sends too much at once, is cut off', async () => {
  const server = await startTestServer();
  const [flooding, large, logging] = await times(3, async () => (await server.newMosque()).hub);
  for (let count = 0; count < 5000; count++) flooding.send({ type: 'unknown' });
  large.send('x'.repeat(MAX_MESSAGE_BYTES + 1));
  logging.send({ type: 'log', entries: Array(101).fill({}) });
  assert.deepEqual(
    [await refusalOf(flooding), await large.closed, await refusalOf(logging)],
    ['rate_limited', 1009, 'malformed'],
  );
});

test('a silent hub is dropped, and its sender told', async () => {
  const { newMosque } = await startFrontAndBack({ socketLimits: { linkSilenceMs: 4000 } });
  const mosque = await newMosque();
  const sender = await mosque.goLive();
  mosque.hub.send = () => {};
  assert.equal((await sender.next('ended')).reason, 'hub_unreachable');
  assert.equal((await mosque.status()).online, false);
});

test('a hub that stops reading costs bounded memory, and harms no other mosque', async () => {
  const { back, newMosque } = await startFrontAndBack({ socketLimits: { senderMessages: UNLIMITED } });
  const [slow, other] = [await newMosque(), await newMosque()];
  const [sender, bystander] = [await slow.goLive(), await other.goLive()];
  slow.hub.socket.pause();
  // More than the kernel takes before the server has to hold any.
  sender.sendFrames(10_000, new Uint8Array(1275).fill(PACKET[0]));
  await sender.settle();
  assert.ok(mostUnsentBytes(back) < 640 * 1024);

  bystander.sendFrames(10);
  await waitFor("the other mosque's sound", () => other.hub.frames.length === 10);
  slow.hub.socket.resume();
  await waitFor('the newest sound', () => {
    sender.sendFrames(1);
    return slow.hub.air.sounded.includes(10_000);
  });
  assert.ok(slow.hub.all('liveFrom').at(-1).sequence >= 9000);
});

test('a sender that never reads costs bounded memory, and stays on air', async () => {
  const { front, newMosque } = await startFrontAndBack({ socketLimits: { senderMessages: UNLIMITED } });
  const { hub, goLive, admin } = await newMosque();
  const sender = await goLive(admin, { receipts: true });
  sender.socket.pause();
  const pester = async () => {
    for (let count = 0; count < 5000; count++) sender.socket.ping(Buffer.alloc(125));
    const expected = hub.frames.length + 1;
    sender.sendFrames(1);
    await waitFor('the frame behind the pings', () => hub.frames.length === expected);
  };
  while (mostUnsentBytes(front) === 0) await pester();
  await pester();
  assert.ok(mostUnsentBytes(front) < 17 * 1024);
  await sender.close();
});
