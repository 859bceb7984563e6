import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { whyNot } from '../../core/broadcastState.js';
import { COMMANDS } from '../../core/permissions.js';
import { encodeFrames } from '../../core/protocol/frames.js';
import { HUB_LINK_VERSION, HUB_PATH, LIVE_PATH } from '../../core/protocol/sockets.js';
import { IDLE_STATUS, PACKET, ScriptedPeer } from '../../e2e/support/scriptedPeers.js';
import { waitFor } from '../../e2e/support/wait.js';
import { startFrontAndBack } from './support/twoServers.js';

const RUNS = { seed: 1448, numRuns: 250, endOnFailure: true };
const { front, back, newMosque } = await startFrontAndBack({ limitScale: 100 });

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.constantFrom(undefined, null, -1, 1e308, '', '\0', '\ud800', '__proto__', 'x'.repeat(5000), [[]], {
    toString: 1,
  }),
);

function pathsIn(value, path = []) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  return keys.flatMap((key) => [[...path, key], ...pathsIn(value[key], [...path, key])]);
}

/** One of the messages with one field, at any depth, replaced. That gets further in than noise does. */
function bent(messages) {
  const targets = messages.flatMap((message) => pathsIn(message).map((path) => ({ message, path })));
  return fc.tuple(fc.constantFrom(...targets), oddValue).map(([{ message, path }, value]) => {
    const copy = structuredClone(message);
    path.slice(0, -1).reduce((parent, key) => parent[key], copy)[path.at(-1)] = value;
    return JSON.stringify(copy);
  });
}

const noise = fc.oneof(fc.uint8Array({ maxLength: 20 }), fc.string(), fc.json({ maxDepth: 2 }));
const mixOf = (messages, ...others) =>
  fc.array(fc.oneof({ weight: 12, arbitrary: bent(messages) }, ...others, noise), {
    minLength: 1,
    maxLength: 4,
  });

/** Resolves once the server has read everything that was sent, or has closed the socket. */
function drained(peer) {
  if (peer.socket.readyState === peer.socket.OPEN) peer.socket.ping();
  return Promise.race([peer.closed, new Promise((resolve) => peer.socket.once('pong', resolve))]);
}

async function assertStillWorks() {
  const errors = [...front.logLines, ...back.logLines].filter((line) => JSON.parse(line).level >= 50);
  assert.deepEqual(errors, []);
  const { hub, goLive } = await newMosque();
  (await goLive()).sendFrames(3);
  await waitFor('sound', () => hub.frames.length === 3);
}

test('whatever a hub sends, the server stays up and shows a status that the app can read', async () => {
  const mosque = await newMosque();
  const error = {
    code: 'no_prayer_times',
    message: '',
    params: { date: '2027-01-06' },
    at: '2027-01-06T05:00:00.000Z',
  };
  const broadcast = {
    id: 'b',
    kind: 'live',
    userId: 'u',
    title: 't',
    prayer: 'asr',
    elapsedMs: 1,
    ending: false,
  };
  const adhanAlerts = [{ date: '2027-01-06', prayer: 'asr', outcome: 'missed', cause: 'hub_not_ready' }];
  const status = { ...IDLE_STATUS, broadcastState: 'live', broadcast, error, adhanAlerts };
  const entry = {
    id: 'e',
    mosqueId: mosque.id,
    at: error.at,
    userId: 'u',
    action: 'play',
    result: 'ok',
    detail: 'd',
  };
  const messages = [
    { type: 'status', status },
    { type: 'heartbeat', uptimeMs: 1 },
    { type: 'log', entries: [{ ...entry, facts: { title: 't' } }] },
    { type: 'result', id: 'LIVE', error },
    { type: 'broken', broadcastId: 'LIVE', cause: 'sender_lost' },
    { type: 'onAir', broadcastId: 'LIVE', mode: 'radio', received: 0 },
    { type: 'report', broadcastId: 'LIVE', received: 1, level: 1, waitingAdhan: 'asr' },
    { type: 'ended', broadcastId: 'LIVE', reason: 'stopped', error },
  ];
  const property = fc.asyncProperty(mixOf(messages), async (sent) => {
    const hub = await mosque.redial();
    await hub.next('config');
    const sender = await mosque.dial();
    const command = await hub.next('command');
    const id = command.args.broadcastId;
    hub.answer(command);
    for (const message of sent) hub.send(typeof message === 'string' ? message.replace('LIVE', id) : message);
    await drained(hub);
    const record = await mosque.status();
    for (const command of COMMANDS)
      whyNot(command, record, { userId: 'u', role: 'official', perms: ['live'] });
    await Promise.all([sender.close(), hub.close()]);
  });
  await fc.assert(property, RUNS);
  await mosque.log();
  await assertStillWorks();
});

test('whatever a sender sends, the hub gets only good frames and is never left on air', async () => {
  const { hub, goLive } = await newMosque();
  const frames = fc.nat(2).map((sequence) => encodeFrames(sequence, [PACKET]));
  const messages = [
    { type: 'stop', skipAdhan: false },
    { type: 'interrupted' },
    { type: 'skip', prayer: 'asr' },
    { type: 'probe', n: 0 },
    { type: 'start', version: 1 },
  ];
  const property = fc.asyncProperty(mixOf(messages, { weight: 12, arbitrary: frames }), async (sent) => {
    hub.frames.length = hub.heard.length = 0;
    const sender = await goLive();
    const ended = new Promise((resolve) => hub.once('liveStop', resolve).once('liveLost', resolve));
    for (const message of sent) sender.send(message);
    await drained(sender);
    await Promise.all([sender.close(), ended]);
    hub.frames.forEach((frame, sequence) => assert.equal(frame.readUInt32BE(1), sequence));
    hub.removeAllListeners().obey();
  });
  await fc.assert(property, RUNS);
  await assertStillWorks();
});

test('whatever numbers a continuing sender names, the hub gets frames in order and the server stays up', async () => {
  const { hub, goLive, admin } = await newMosque();
  const sequence = fc.oneof(fc.nat(3), fc.integer({ min: 2 ** 32 - 3, max: 2 ** 32 - 1 }));
  const step = fc.record({ type: fc.constantFrom('gap', 'jump', 'stillHere'), sequence });
  let runs = 0;
  const property = fc.asyncProperty(fc.array(step, { minLength: 1, maxLength: 4 }), async (steps) => {
    hub.air.sounded.length = 0;
    const broadcastId = `b${runs++}`;
    const sender = await goLive(admin, { broadcastId });
    for (const { type, sequence } of steps) {
      sender.send({ type, sequence });
      sender.sendRange(sequence, sequence + 1);
    }
    await drained(sender);
    hub.send({ type: 'report', broadcastId });
    await drained(hub);
    sender.send({ type: 'stop' });
    await sender.closed;
    await waitFor('the end', () => hub.air.call === null, { everyMs: 1 });
    assert.ok(hub.air.sounded.every((frame, index, all) => index === 0 || frame > all[index - 1]));
  });
  await fc.assert(property, { ...RUNS, numRuns: 100 });
  await assertStillWorks();
});

test('any greeting on either socket is answered', async () => {
  const { id, admin, hub } = await newMosque();
  const hello = {
    type: 'hello',
    version: HUB_LINK_VERSION,
    secret: hub.secret,
    uptimeMs: 1,
    status: IDLE_STATUS,
  };
  const start = {
    type: 'start',
    version: 1,
    token: admin.token,
    mosqueId: id,
    acknowledge: false,
    receipts: false,
    broadcastId: null,
    resume: false,
    to: [id],
    skipAdhan: 'asr',
    errorAt: '2027-01-06T05:00:00.000Z',
  };
  for (const [path, greeting] of [
    [LIVE_PATH, start],
    [HUB_PATH, hello],
  ]) {
    const property = fc.asyncProperty(
      fc.oneof({ weight: 5, arbitrary: bent([greeting]) }, noise),
      async (sent) => {
        const peer = await ScriptedPeer.connect(front.url, path);
        peer.send(sent);
        await new Promise((resolve) => peer.once('any', resolve));
        assert.match(peer.heard[0].type, /^(refused|heartbeat|ended|onAir)$/);
        await peer.close();
      },
    );
    await fc.assert(property, RUNS);
  }
  await assertStillWorks();
});
