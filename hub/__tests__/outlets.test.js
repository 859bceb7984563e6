import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  ADHAN,
  autoPlay,
  device,
  LEAD_IN_MS,
  MINUTE,
  SECOND,
  SimulatedHub,
  timeOf,
} from './support/simulatedHub.js';

const DHUHR = timeOf('dhuhr');
const codes = {
  openCode: { system: 'dtmf', digits: '1234' },
  closeCode: { system: 'zvei', digits: '56789' },
};

const onRadio = (more) => SimulatedHub.start({ confirmed: { mode: 'radio' }, ...more });
const onBoth = (more) => onRadio({ sound: { speakersInRadioMode: true }, ...more });
const playingOn = (hub) => [...hub.world.playing].map(({ output }) => output);
const heardOn = (hub, wanted) =>
  hub.world.heard.filter(({ output }) => output === wanted).map(({ source }) => source.digits ?? source.kind);

for (const [part, cause, survivor] of [
  ['rigctld', 'radio_no_answer', 'speaker'],
  ['radio', 'output_lost', 'speaker'],
  ['speaker', 'output_lost', 'radio'],
]) {
  for (const moment of ['before', 'during']) {
    test(`with ${part} failing ${moment} it, the ${survivor} goes on, and the failure is shown`, async () => {
      const hub = await onBoth();
      hub.break(part, moment === 'before');
      await hub.goLive();
      await hub.speak(SECOND);
      hub.break(part);
      await hub.speak(15 * SECOND);
      assert.deepEqual([playingOn(hub), hub.status.broadcast.outputs], [[survivor], [survivor]]);
      assert.ok(hub.troubles.includes(cause) && hub.told.at(-1).warnings.includes(cause));
      if (part === 'radio') assert.equal(hub.world.isKeyed, false);

      await hub.command('imam', 'stop');
      assert.equal(hub.status.error.code, cause);
      const failure = (await hub.log()).find(({ result }) => result === 'failed');
      assert.ok(failure.facts.cause === cause && failure.facts.output !== survivor);
    });
  }
}

test('a dead amplifier leaves the radio, and with both outlets gone the broadcast fails', async () => {
  const hub = await onBoth({ devices: [device('Amplifier', 1, [], { isAmplifier: true })] });
  hub.break('board');
  await hub.play(ADHAN);
  await hub.advance(5 * SECOND);
  assert.deepEqual(playingOn(hub), ['radio']);
  hub.world.isKeyed = false;
  await hub.advance(2 * SECOND);
  assert.deepEqual([playingOn(hub), hub.status.error.code], [[], 'radio_dropped']);
});

test('the codes go to the radio alone, under the key, and the adhan is still on time', async () => {
  const hub = await onBoth({ codes, schedule: autoPlay(['dhuhr']) });
  let keyedAtMs;
  hub.clock.afterEachTimer = () => {
    if (hub.world.isKeyed) keyedAtMs ??= hub.clock.trueNowMs;
    else assert.ok(!playingOn(hub).includes('radio'));
  };
  await hub.advanceTo(DHUHR + 5 * MINUTE);
  assert.deepEqual([heardOn(hub, 'radio'), heardOn(hub, 'speaker')], [['1234', 'file', '56789'], ['file']]);
  const [opening, adhan] = hub.world.heard;
  assert.ok(opening.fromMs >= keyedAtMs + LEAD_IN_MS && opening.toMs <= DHUHR);
  assert.deepEqual([adhan.fromMs, hub.world.isKeyed], [DHUHR, false]);
});

test('receivers are closed after a break, a Stop during the opening code, and a shutdown', async () => {
  const hub = await onRadio({ codes });
  hub.send('imam', 'soundTest');
  await hub.advance(LEAD_IN_MS + 200);
  await hub.command('imam', 'stop');
  await hub.goLive();
  await hub.speak(SECOND);
  hub.hub.live.linkClosed();
  await hub.advance(5 * SECOND);
  await hub.resume();
  hub.hub.close();
  await hub.advance(5 * SECOND);
  assert.deepEqual(heardOn(hub, 'radio'), ['1234', '56789', '1234', 'live', '56789', '1234', '56789']);
  assert.equal(hub.world.isKeyed, false);
});
