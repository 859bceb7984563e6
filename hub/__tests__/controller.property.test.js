// Random commands and faults through the real hub. Whatever happens: no two sounds at once, no sound on the wrong
// output, no status that the hardware contradicts, no stuck state, no keyed transmitter, and a true log. Each frame
// sounds once and in order or is counted as lost, and none sounds after its sender was told that it ended.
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
const CENTRE = { id: 'centre', name: 'Centre', userName: 'Caller' };
const CODES = { openCode: { system: 'dtmf', digits: '12' }, closeCode: { system: 'dtmf', digits: '3' } };
const EXCUSES = ['stopped', 'called_live', 'adhan_already_playing', 'output_lost', 'hub_restarted'];

const step = (name, ...parameters) => fc.tuple(fc.constant(name), ...parameters);
const anyUser = fc.constantFrom('admin', 'imam', 'imam', 'imam', 'muezzin', 'player', 'listener', 'stranger');
const anySkip = fc.constantFrom(null, null, 'dhuhr');
const anyCommand = fc.oneof(
  {
    weight: 2,
    arbitrary: step(
      'play',
      fc.constantFrom(...BY_HAND).map((what) => ({ recordingId: what.id, recording: what })),
    ),
  },
  { weight: 2, arbitrary: step('setMode', fc.record({ mode: fc.constantFrom('radio', 'internet') })) },
  step('stop', fc.record({ skipAdhan: fc.boolean() })),
  step('setVolume', fc.record({ output: fc.constantFrom('speaker', 'radio'), percent: fc.nat(100) })),
  step('soundTest'),
  step('acknowledge'),
);
const anyStep = fc.oneof(
  { weight: 6, arbitrary: step('command', anyUser, anyCommand) },
  {
    weight: 4,
    arbitrary: step(
      'goLive',
      anyUser,
      fc.record({
        acknowledge: fc.boolean(),
        skipAdhan: anySkip,
        centre: fc.constantFrom(null, null, CENTRE),
      }),
    ),
  },
  { weight: 7, arbitrary: step('redial', fc.constantFrom(true, true, true, false)) },
  step('renumber', fc.integer({ min: -3, max: 3 })),
  step('tick', anySkip),
  { weight: 12, arbitrary: step('speak', fc.constantFrom(1, 15, 45, 300, 700, 2000, 6000)) },
  step('pause', fc.constantFrom(5000, 11_000)),
  { weight: 2, arbitrary: step('break', fc.constantFrom(...PARTS), fc.boolean()) },
  step('slow', fc.constantFrom('board', 'disk', 'download'), fc.constantFrom(900, 8000)),
  step('repeat'),
  step('senderStops', fc.boolean()),
  { weight: 2, arbitrary: step('senderLost') },
  { weight: 2, arbitrary: step('linkLost') },
  step('radioDrops'),
  step('withdraw', anyUser),
  step('powerCut'),
  step('freeze', fc.constantFrom(2000, 20_000)),
);

const isProgramme = ({ source }) => source.kind !== 'code';
/** A sound on two outputs is heard twice. */
const countSounds = (records) => new Set(records.map(({ sound }) => sound)).size;

const STEPS = {
  command(hub, run, userId, [name, args]) {
    run.sent.push({ process: hub.process, result: hub.send(userId, name, args) });
  },
  goLive(hub, run, userId, more) {
    const args = hub.liveArgs(userId, more);
    run.speakers.set(args.broadcastId, { userId, args });
    STEPS.command(hub, run, userId, ['goLive', args]);
  },
  async redial(hub, run, isSameSignIn) {
    const { userId, args } = run.speakers.get(hub.feed.broadcastId) ?? {};
    if (!args) return;
    if (isSameSignIn) return STEPS.command(hub, run, userId, ['goLive', { ...args, resume: true }]);
    assert.notEqual(await hub.command(userId, 'goLive', { ...args, resume: true, signIn: 'other' }), 'ok');
  },
  renumber: (hub, run, by) => (hub.feed.sequence = Math.max(0, hub.feed.sequence + by)),
  tick: (hub, run, prayer) => hub.order('liveSkip', { prayer }),
  repeat(hub, run) {
    if (run.sent.length > 0) hub.hub.runCommand(run.sent.at(-1).result.command);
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
  senderStops: (hub, run, skipAdhan) => hub.order('liveStop', { skipAdhan }),
  senderLost: (hub) => hub.order('liveLost', { cause: 'sender_lost' }),
  linkLost: (hub) => hub.hub.live.linkClosed(),
  radioDrops: (hub) => (hub.world.isKeyed = false),
  async withdraw(hub, run, userId) {
    await hub.configure({ members: MEMBERS.filter((member) => member.userId !== userId) });
    assert.ok(
      ![...hub.world.playing].some(isProgramme) || hub.status.broadcast.userId !== userId,
      'on air without leave',
    );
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
  const playing = [...hub.world.playing].filter(isProgramme);
  assert.ok(countSounds(playing) <= 1, 'two sounds at once');
  assert.ok(
    [...hub.world.playing].filter(({ output }) => output === 'radio').length <= 1,
    'a code over a sound',
  );
  if (playing.length > 0)
    assert.ok(
      !hub.told.some((told) => told.type === 'ended' && told.broadcastId === broadcast.id),
      'after the end',
    );
  assert.equal(broadcast !== null, ['connecting', 'live', 'playing'].includes(broadcastState));
  assert.equal(error !== null, broadcastState === 'error');
  for (const { output, source } of playing) {
    assert.equal(broadcastState, source.kind === 'live' ? 'live' : 'playing');
    assert.ok(broadcast.outputs.includes(output));
    if (broadcast.kind !== 'adhan' && !run.speakersInRadioMode && !(broadcast.centreName && run.hadBadDisk))
      assert.equal(output, mode === 'radio' ? 'radio' : 'speaker');
    if (mode === 'internet' && !run.hadBadDisk) assert.equal(output, 'speaker');
  }

  if (playing.some(({ output }) => output === 'speaker') && broadcast.kind !== 'adhan')
    assert.ok(hub.world.relays[1], 'the amplifier is off');

  const forHowLong = (name, isSo) => {
    run.sinceMs[name] = isSo && !run.hadFreeze ? (run.sinceMs[name] ?? hub.clock.uptimeMs) : null;
    return hub.clock.uptimeMs - (run.sinceMs[name] ?? Infinity);
  };
  const { isKeyed, broken } = hub.world;
  const isKeyedForNothing = isKeyed && !broadcast?.outputs.includes('radio') && !broken.rigctld;
  assert.ok(forHowLong('keyed', isKeyedForNothing) < 12 * SECOND, 'left keyed');
  const isUnheard = !isKeyed && playing.some(({ output }) => output === 'radio');
  assert.ok(forHowLong('unheard', isUnheard) < 5 * SECOND, 'on air with the key up');
}

function checkFrames(hub, run) {
  for (const [id, { args }] of run.speakers) {
    const sounded = hub.world.frames
      .filter(({ broadcastId }) => broadcastId === id)
      .map(({ sequence }) => sequence);
    assert.ok(
      sounded.every((sequence, at) => !(sequence <= sounded[at - 1])),
      'a frame was repeated',
    );
    const ends = hub.told.filter(({ type, broadcastId }) => type === 'ended' && broadcastId === id);
    if (ends.length !== 1 || sounded.length === 0 || (args.centre && run.hadPowerCut)) continue;
    const holes = sounded.at(-1) + 1 - (args.centre ? sounded[0] : 0) - sounded.length;
    assert.ok(ends[0].droppedMs >= holes * 10, 'a loss was not counted');
    if (!run.hadFreeze) assert.equal(ends[0].droppedMs, holes * 10);
  }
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
  const calls = countSounds(adhans);
  const isHandOver =
    calls === 2 && adhans.length === 2 && adhans[0].output === 'radio' && adhans[1].output === 'speaker';
  assert.ok(calls <= 1 || isHandOver || (run.hadBadDisk && run.hadPowerCut), 'doubled');
  checkFrames(hub, run);

  const log = await hub.log();
  const firstSounds = log.filter(
    ({ action, result, facts }) =>
      ['live_start', 'play'].includes(action) && result === 'ok' && facts.durationSec == null,
  );
  const broadcastsHeard = countSounds(hub.world.heard.filter(isProgramme)) - Number(isHandOver);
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
  assert.equal(countSounds([...hub.world.playing].filter(isProgramme)), 1, 'the next broadcast works');
}

test('500 random sequences of commands and faults hold the bar', async () => {
  const statesSeen = new Set();
  let continued = 0;
  const property = fc.asyncProperty(
    fc.integer({ min: 5, max: 40 }),
    fc.array(anyStep, { minLength: 5, maxLength: 40, size: 'max' }),
    fc.record({
      speakersInRadioMode: fc.boolean(),
      hasCodes: fc.boolean(),
      startsLive: fc.boolean(),
      mode: fc.constantFrom('internet', 'radio'),
    }),
    async (secondsToAdhan, steps, { speakersInRadioMode, hasCodes, startsLive, mode }) => {
      const hub = await SimulatedHub.start({
        atMs: DHUHR - secondsToAdhan * SECOND,
        schedule: autoPlay(['dhuhr'], SCHEDULED),
        centre: { id: CENTRE.id },
        sound: { speakersInRadioMode },
        codes: hasCodes ? CODES : {},
        confirmed: { mode },
        devices: [device('Amplifier', 1, [], { isAmplifier: true, warmUpSec: 1 })],
      });
      const run = { sent: [], speakers: new Map(), sinceMs: {}, speakersInRadioMode };
      hub.clock.afterEachTimer = () => {
        checkAlways(hub, run);
        statesSeen.add(`${hub.status.broadcastState} ${hub.status.mode}`);
      };
      const opening = startsLive
        ? [
            ['goLive', 'imam'],
            ['pause', 2000],
            ['speak', 10],
          ]
        : [];
      for (const [name, ...parameters] of [...opening, ...steps]) await STEPS[name](hub, run, ...parameters);
      await checkAtRest(hub, run);
      continued += (await hub.summary()).filter((line) => line === 'live_start ok continued').length;
    },
  );
  await fc.assert(property, { seed: Number(process.env.SEED ?? 1448), numRuns: 500 });
  assert.equal(statesSeen.size, 10, 'every state was reached in both modes');
  assert.ok(continued > 20, `only ${continued} broadcasts were continued`);
});
