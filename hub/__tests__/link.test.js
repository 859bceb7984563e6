// The real hub process against a server that says only what the test tells it to.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { join } from 'node:path';
import { test } from 'node:test';
import fc from 'fast-check';
import { WebSocketServer } from 'ws';
import { FRAME_SAMPLES } from '../../core/audioFormat.js';
import { COMMANDS } from '../../core/permissions.js';
import { encodeFrames } from '../../core/protocol/frames.js';
import { packetsOf } from '../../e2e/support/packets.js';
import { startProcess } from '../../e2e/support/processes.js';
import { ScriptedPeer } from '../../e2e/support/scriptedPeers.js';
import { waitFor } from '../../e2e/support/wait.js';
import { ADHAN, autoPlay, CAIRO, device, MEMBERS } from './support/simulatedHub.js';
import { temporaryFolder } from './support/storage.js';

const CONFIG = {
  mosqueId: 'mosque',
  members: MEMBERS,
  settings: CAIRO,
  schedule: autoPlay([]),
  devices: [device('Fans', 1, [['dhuhr', 10, 20]])],
};
const CONFIGURE = { type: 'config', config: CONFIG, digest: 'first', confirmed: null };

async function startLinkedHub(t) {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(server, 'listening');
  let hub = null;
  t.after(async () => {
    await hub?.stop();
    server.close();
  });
  const data = await temporaryFolder(t);
  const nextLink = () =>
    new Promise((resolve) => server.once('connection', (socket) => resolve(new ScriptedPeer(socket))));
  const flags = [
    '--data',
    data,
    '--speaker',
    `file:${join(data, 'out.wav')}`,
    '--relays',
    'simulated',
    '--trust-clock',
  ];
  hub = startProcess(['hub', '--server', `127.0.0.1:${server.address().port}`, ...flags]);
  return { hub, nextLink, link: await nextLink() };
}

let commands = 0;
const command = (name, args, userId = 'admin') => ({
  type: 'command',
  id: `command-${(commands += 1)}`,
  ...{ name, userId, args, deadlineMs: Number.MAX_SAFE_INTEGER },
});

async function ask(link, message) {
  link.send(message);
  const result = await waitFor('the result', () => link.all('result').find(({ id }) => id === message.id));
  return { error: result.error, status: link.all('status').at(-1)?.status };
}

test('the hub checks permissions itself, keeps its secret, and resends its log until acknowledged', async (t) => {
  const { hub, link, nextLink } = await startLinkedHub(t);
  const { secret } = await link.next('hello');
  link.send(CONFIGURE);
  const switchOn = (userId) => ask(link, command('setDevice', { channel: 1, on: true }, userId));
  assert.equal((await switchOn('player')).error.code, 'not_permitted');
  assert.deepEqual((await switchOn('imam')).status.channels, { 1: true });
  const { entries } = await link.next('log');

  const dialledAgain = nextLink();
  await link.close();
  const second = await dialledAgain;
  assert.equal((await second.next('hello')).secret, secret);
  second.send(CONFIGURE);
  assert.deepEqual((await second.next('log')).entries[0], entries[0]);
  assert.ok(!hub.output.includes(secret));
});

test('while live, a silent link is replaced with no change of state, and frames go on where they were', async (t) => {
  const { link, nextLink } = await startLinkedHub(t);
  const args = { broadcastId: 'id', signIn: 'phone', continuable: true };
  const dialledAgain = nextLink();
  link.on('heartbeat', () => link.send({ type: 'heartbeat', timeMs: Date.now() }));
  link.send(CONFIGURE);
  link.send(command('goLive', args));
  await link.next('onAir');
  link.send({ type: 'liveFrom', broadcastId: 'id', sequence: 0 });
  link.send(encodeFrames(0, await packetsOf(new Int16Array(3 * FRAME_SAMPLES))));
  link.removeAllListeners('heartbeat');

  const second = await dialledAgain;
  assert.equal((await second.next('hello')).status.broadcastState, 'live');
  second.send(command('goLive', { ...args, resume: true }));
  assert.equal((await second.next('onAir')).received, 3);
  await link.closed;
});

/** A well-formed message with one value, at any depth, replaced by any JSON. */
function mutated(message) {
  const paths = [];
  (function walk(value, path) {
    if (path.length > 0) paths.push(path);
    if (value && typeof value === 'object')
      for (const key of Object.keys(value)) walk(value[key], [...path, key]);
  })(message, []);
  return fc.tuple(fc.constantFrom(...paths), fc.jsonValue({ maxDepth: 2 })).map(([path, junk]) => {
    const copy = structuredClone(message);
    path.slice(0, -1).reduce((value, key) => value[key], copy)[path.at(-1)] = junk;
    return copy;
  });
}

test('seeded fuzzing of every message neither crashes the hub nor stops it working', async (t) => {
  const { hub, link } = await startLinkedHub(t);
  const args = {
    mode: 'radio',
    channel: 1,
    on: true,
    acknowledge: true,
    broadcastId: 'id',
    signIn: 'phone',
    continuable: true,
    output: 'speaker',
    percent: 50,
    recordingId: 'adhan',
    recording: ADHAN,
    revision: 1,
    days: [],
  };
  const wellFormed = [
    CONFIGURE,
    { type: 'pairingCode', code: 'ABCD2345' },
    { type: 'heartbeat', timeMs: 1 },
    { type: 'refused', error: { message: 'No' } },
    { type: 'prefetch', recording: ADHAN },
    { type: 'logged', ids: ['id'] },
    { type: 'liveStop', broadcastId: 'id', skipAdhan: true },
    { type: 'liveLost', broadcastId: 'id', cause: 'sender_lost' },
    { type: 'liveFrom', broadcastId: 'id', sequence: 0 },
    { type: 'liveJump', broadcastId: 'id', sequence: 1 },
    { type: 'liveSkip', broadcastId: 'id', prayer: 'asr' },
    { type: 'liveRenew', broadcastId: 'id' },
    ...COMMANDS.map((name) => command(name, args)),
  ];
  const anything = fc.oneof(
    ...wellFormed.map(mutated),
    fc.constantFrom(...wellFormed, { type: 'revoked' }),
    fc.json(),
    fc.string(),
    fc.uint8Array(),
    fc
      .tuple(fc.nat(1), fc.uint8Array({ maxLength: 200 }))
      .map(([sequence, packet]) => encodeFrames(sequence, [packet])),
  );
  for (const [index, message] of fc.sample(anything, { seed: 1448, numRuns: 4000 }).entries()) {
    const isCommand = message.type === 'command' && String(message.id).startsWith('command-');
    // A broadcast's id works only once, so each round has its own.
    const broadcastId = `round-${Math.floor(index / 200)}`;
    const fresh = message.args?.broadcastId === 'id' ? { args: { ...message.args, broadcastId } } : {};
    if (isCommand) link.send({ ...message, ...fresh, id: `fuzz-${index}` });
    else link.send(message.broadcastId === 'id' ? { ...message, broadcastId } : message);
    if (index % 50 > 0) continue;
    link.send(CONFIGURE);
    await ask(link, command('acknowledge', {}));
  }

  await waitFor('a sound test to work', async () => {
    for (const name of ['stop', 'acknowledge']) await ask(link, command(name, {}));
    return (await ask(link, command('soundTest', {}))).status.broadcastState === 'playing';
  });
  assert.equal(hub.child.exitCode, null);
  assert.doesNotMatch(hub.output, /A command failed|A broadcast failed unexpectedly/);
});
