// Random commands and faults through the real hub. Whatever happens: no two sounds at once, no sound on the wrong
// output, no status that the hardware contradicts, no stuck state, no keyed transmitter, and a true log.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createWorld } from './support/hardware.js';
import * as simulation from './support/simulatedHub.js';

const { autoPlay, device, MEMBERS, MINUTE, recording, SECOND, SimulatedHub, timeOf } = simulation;
const DHUHR = timeOf('dhuhr');
const SCHEDULED = recording('scheduled', 'adhan', 20);
const BY_HAND = [recording('talk', 'sermon', 40), recording('call', 'adhan', 15)];
const PARTS = ['speaker', 'radio', 'rigctld', 'board', 'disk', 'download'];
const EXCUSES = ['stopped', 'called_live', 'adhan_already_playing', 'output_lost', 'hub_restarted'];

const step = (name, ...parameters) => fc.tuple(fc.constant(name), ...parameters);
const anyUser = fc.constantFrom('admin', 'imam', 'imam', 'imam', 'muezzin', 'player', 'listener', 'stranger');
const anyCommand = fc.oneof(
  { weight: 3, arbitrary: step('goLive', fc.record({ acknowledge: fc.boolean() })) },
  {
    weight: 2,
    arbitrary: step(
      'play',
      fc.constantFrom(...BY_HAND).map((what) => ({ recordingId: what.id, recording: what })),
    ),
  },
  { weight: 2, arbitrary: step('setMode', fc.record({ mode: fc.constantFrom('radio', 'internet') })) },
  step('stop', fc.record({ skipAdhan: fc.boolean() })),
  step('soundTest'),
  step('acknowledge'),
);
const anyStep = fc.oneof(
  { weight: 8, arbitrary: step('command', anyUser, anyCommand) },
  { weight: 8, arbitrary: step('speak', fc.constantFrom(1, 15, 45, 300, 700, 2000, 6000)) },
  step('pause', fc.constantFrom(5000, 11_000)),
  { weight: 2, arbitrary: step('break', fc.constantFrom(...PARTS), fc.boolean()) },
  step('slow', fc.constantFrom('board', 'disk', 'download'), fc.constantFrom(900, 8000)),
  step('repeat'),
  step('senderStops', fc.boolean()),
  step('senderLost'),
  step('radioDrops'),
  step('withdraw', anyUser),
  step('powerCut'),
  step('freeze', fc.constantFrom(2000, 20_000)),
);

const STEPS = {
  command(hub, run, userId, [name, args]) {
    run.sent.push({ process: hub.process, result: hub.send(userId, name, args) });
  },
  repeat(hub, run) {
    const last = run.sent.at(-1);
    if (last?.process === hub.process) hub.hub.runCommand(last.result.command);
  },
  speak: (hub, run, forMs) => hub.speak(forMs),
  pause: (hub, run, forMs) => hub.advance(forMs),
  break(hub, run, part, isBroken) {
    run.hadBadDisk ||= part === 'disk';
    hub.break(part, isBroken);
  },
  slow(hub, run, part, latencyMs) {
    run.hadBadDisk ||= part === 'disk';
    hub.world.latencyMs[part] = latencyMs;
  },
  senderStops: (hub, run, skipAdhan) =>
    hub.hub.liveStopped({ broadcastId: hub.status.broadcast?.id, skipAdhan }),
  senderLost: (hub) => hub.hub.liveLost({ cause: 'sender_lost' }),
  radioDrops: (hub) => (hub.world.isKeyed = false),
  async withdraw(hub, run, userId) {
    await hub.configure({ members: MEMBERS.filter((member) => member.userId !== userId) });
    assert.ok(hub.world.playing.size === 0 || hub.status.broadcast.userId !== userId, 'on air without leave');
  },
  async powerCut(hub, run) {
    run.hadPowerCut = true;
    await hub.restart();
  },
  async freeze(hub, run, forMs) {
    run.hadFreeze = true;
    await hub.freeze(forMs);
  },
};

function checkAlways(hub, run) {
  const { broadcastState, broadcast, error, mode } = hub.status;
  const playing = [...hub.world.playing].map((sound) => sound.record);
  assert.ok(playing.length <= 1, 'two sounds at once');
  assert.equal(broadcast !== null, ['connecting', 'live', 'playing'].includes(broadcastState));
  assert.equal(error !== null, broadcastState === 'error');
  for (const { output, source } of playing) {
    assert.equal(broadcastState, source.kind === 'live' ? 'live' : 'playing');
    assert.equal(output, broadcast.output);
    if (broadcast.kind !== 'adhan') assert.equal(output, mode === 'radio' ? 'radio' : 'speaker');
    if (mode === 'internet' && !run.hadBadDisk) assert.equal(output, 'speaker');
  }

  if (playing.some(({ output }) => output === 'speaker') && broadcast.kind !== 'adhan')
    assert.ok(hub.world.relays[1], 'the amplifier is off');

  const forHowLong = (name, isSo) => {
    run.sinceMs[name] = isSo && !run.hadFreeze ? (run.sinceMs[name] ?? hub.clock.uptimeMs) : null;
    return hub.clock.uptimeMs - (run.sinceMs[name] ?? Infinity);
  };
  const { isKeyed, broken } = hub.world;
  const isKeyedForNothing = isKeyed && broadcast?.output !== 'radio' && !broken.rigctld;
  assert.ok(forHowLong('keyed', isKeyedForNothing) < 12 * SECOND, 'left keyed');
  const isUnheard = !isKeyed && playing.some(({ output }) => output === 'radio');
  assert.ok(forHowLong('unheard', isUnheard) < 5 * SECOND, 'on air with the key up');
}

async function checkAtRest(hub, run) {
  for (const part of PARTS) hub.break(part, false);
  hub.world.latencyMs = createWorld().latencyMs;
  await hub.configure({ members: MEMBERS });
  await hub.advanceTo(Math.max(hub.clock.trueNowMs, DHUHR) + 3 * MINUTE);
  assert.ok(['idle', 'error'].includes(hub.status.broadcastState), 'stuck');
  assert.deepEqual(
    [hub.world.isKeyed, hub.world.playing.size, hub.world.relays[1] ?? false],
    [false, 0, false],
  );
  assert.deepEqual(hub.faults, []);
  for (const { process, result } of run.sent)
    if (process === hub.process) assert.ok(result.answer, 'unanswered');

  const adhans = hub.world.heard.filter(({ source }) => source.path?.id === SCHEDULED.id);
  assert.ok(
    adhans.every(({ fromMs }) => fromMs >= DHUHR),
    'early',
  );
  const isHandOver = adhans.length === 2 && adhans[0].output === 'radio' && adhans[1].output === 'speaker';
  assert.ok(adhans.length <= 1 || isHandOver || (run.hadBadDisk && run.hadPowerCut), 'doubled');

  const log = await hub.log();
  const firstSounds = log.filter(
    ({ action, result, facts }) =>
      ['live_start', 'play'].includes(action) && result === 'ok' && facts.durationSec == null,
  );
  const broadcastsHeard = hub.world.heard.length - Number(isHandOver);
  assert.ok(firstSounds.length <= broadcastsHeard, 'a silent broadcast was logged as ok');
  if (!run.hadPowerCut) assert.equal(firstSounds.length, broadcastsHeard);
  if (!(run.hadBadDisk && run.hadPowerCut))
    assert.ok(
      log.some(({ facts }) => facts.kind === 'adhan'),
      'the adhan went missing silently',
    );

  // Short of a dead output, a dead disk or a person's choice, nothing here keeps it from being heard.
  const isExcused = ({ facts }) => facts.kind === 'adhan' && EXCUSES.includes(facts.cause);
  if (!(run.hadBadDisk && run.hadPowerCut))
    assert.ok(adhans.length > 0 || log.some(isExcused), 'the adhan could have sounded');

  await hub.command('admin', 'acknowledge');
  assert.equal(await hub.command('admin', 'soundTest'), 'ok');
  await hub.advance(SECOND);
  assert.equal(hub.world.playing.size, 1, 'the next broadcast works');
}

test('3,000 random sequences of commands and faults hold the bar', async () => {
  const statesSeen = new Set();
  const property = fc.asyncProperty(
    fc.integer({ min: 5, max: 40 }),
    fc.array(anyStep, { minLength: 5, maxLength: 40, size: 'max' }),
    async (secondsToAdhan, steps) => {
      const hub = await SimulatedHub.start({
        atMs: DHUHR - secondsToAdhan * SECOND,
        schedule: autoPlay(['dhuhr'], SCHEDULED),
        devices: [device('Amplifier', 1, [], { isAmplifier: true, warmUpSec: 1 })],
      });
      const run = { sent: [], sinceMs: {} };
      hub.clock.afterEachTimer = () => {
        checkAlways(hub, run);
        statesSeen.add(`${hub.status.broadcastState} ${hub.status.mode}`);
      };
      for (const [name, ...parameters] of steps) await STEPS[name](hub, run, ...parameters);
      await checkAtRest(hub, run);
    },
  );
  await fc.assert(property, { seed: Number(process.env.SEED ?? 1448), numRuns: 3000 });
  assert.equal(statesSeen.size, 10, 'every state was reached in both modes');
});
