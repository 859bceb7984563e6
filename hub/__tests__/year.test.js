// A year on the real hub, with power cuts, server outages, a clock that is lost or jumps, and changing settings.
// What should happen is worked out here from the prayer times alone, with none of the hub's scheduling code.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays, computeDay, computeDays, mosqueDate } from '../../core/prayerTimes.js';
import { PRAYERS } from '../../core/records.js';
import { seededRandom } from '../../e2e/support/random.js';
import * as simulation from './support/simulatedHub.js';

const { autoPlay, CAIRO, DAY, device, HOUR, MINUTE, recording, SECOND, SimulatedHub } = simulation;
const FIRST_DATE = '2027-01-01';
const DEVICES = [
  device('Lights', 1, [
    ['fajr', 30, 60],
    ['maghrib', 20, 90],
    ['isha', 30, 180],
  ]),
  device('Fans', 2, [
    ['dhuhr', 10, 20],
    ['asr', 120, 0],
  ]),
];
// Its clocks change, and in summer Isha is estimated and its window runs past midnight into Fajr's.
const LONDON = { ...CAIRO, lat: 51.51, lng: -0.13, timezone: 'Europe/London', calcMethod: 'MWL' };

function shouldBeOn({ rules }, days, nowMs) {
  return days.some((day) =>
    rules.some(({ prayer, onBeforeMin, offAfterMin }) => {
      const sinceMs = nowMs - Date.parse(day[prayer]);
      return sinceMs >= -onBeforeMin * MINUTE && sinceMs < offAfterMin * MINUTE;
    }),
  );
}

/** The power fails for a while. Often the clock comes back wrong, and jumps when something vouches for it. */
async function cutPower(hub, random, offMs) {
  hub.world.relays = {};
  const isClockLost = random() < 0.5;
  hub.isClockTrusted = !isClockLost;
  hub.clock.errorMs = isClockLost ? Math.round((random() - 0.7) * 3 * DAY) : 0;
  await hub.restart(isClockLost ? offMs / 2 : offMs);
  if (!isClockLost) return;
  await hub.advance(offMs / 2);
  await hub.setClock({ errorMs: 0 });
}

/** The trusted clock is wrong for a moment. It lands clear of any adhan, which the hub would have to call. */
async function jumpClock(hub, errorMs, settings) {
  const wrongMs = hub.clock.trueNowMs + errorMs;
  const days = computeDays(settings, addDays(mosqueDate(settings.timezone, wrongMs), -1), 3);
  if (days.some((day) => PRAYERS.some((prayer) => Math.abs(Date.parse(day[prayer]) - wrongMs) < 5 * MINUTE)))
    return;
  await hub.setClock({ errorMs });
  await hub.advance(10 * SECOND);
  await hub.setClock({ errorMs: 0 });
}

async function liveThroughYear() {
  const random = seededRandom(Number(process.env.SEED ?? 1448));
  const below = (limit) => Math.floor(random() * limit);
  let settings = LONDON;
  const hub = await SimulatedHub.start({
    atMs: Date.parse(FIRST_DATE),
    settings,
    schedule: autoPlay(PRAYERS, recording('adhan', 'adhan', 8)),
    devices: DEVICES,
  });
  await hub.command('imam', 'putDayTable', { revision: 1, days: computeDays(settings, FIRST_DATE, 8) });
  const expected = { startsMs: [], missed: [] };
  const wrongRelays = [];

  for (let dayNumber = 0; dayNumber < 365; dayNumber += 1) {
    const date = addDays(FIRST_DATE, dayNumber);
    for (const prayer of PRAYERS) {
      const roughlyMs = Date.parse(computeDay(settings, date)[prayer]);
      const isWellAhead = hub.clock.trueNowMs < roughlyMs - 30 * MINUTE;
      // Without the server, the hub hears of no change and can fetch nothing.
      if (random() < 0.05) hub.break('download', !hub.world.broken.download);
      // A new offset could put an adhan that was only just missed ahead again, and it would then rightly sound.
      const hasJustMissed = hub.clock.trueNowMs < expected.missed.at(-1)?.atMs + 30 * MINUTE;
      if (isWellAhead && !hasJustMissed && !hub.world.broken.download && random() < 0.06) {
        const offsets = Object.fromEntries(PRAYERS.map((name) => [name, below(21) - 10]));
        settings = { ...settings, offsets, revision: settings.revision + 1 };
        const schedule = autoPlay(PRAYERS, recording(`adhan-${settings.revision}`, 'adhan', 8));
        await hub.configure({ settings, schedule });
      }
      if (isWellAhead && random() < 0.03) await jumpClock(hub, below(72 * HOUR) - 36 * HOUR, settings);
      const days = computeDays(settings, addDays(date, -1), 3);
      const atMs = Date.parse(days[1][prayer]);

      if (isWellAhead && dayNumber < 363 && random() < 0.12) {
        await hub.advanceTo(atMs - 5 * SECOND - below(8 * MINUTE));
        await cutPower(hub, random, 2 * (1 + below([MINUTE, 4 * MINUTE, HOUR, DAY][below(4)])));
      }
      const lateByMs = hub.clock.trueNowMs - atMs;
      if (lateByMs > 2 * MINUTE) {
        expected.missed.push({ prayer, atMs });
        continue;
      }
      expected.startsMs.push(Math.max(atMs, hub.clock.trueNowMs));

      await hub.advanceTo(Math.max(atMs, hub.clock.trueNowMs) + 20 * SECOND);
      if (random() < 0.1) await cutPower(hub, random, 2 * SECOND);
      await hub.advanceTo(atMs + below(25 * MINUTE));
      for (const each of DEVICES) {
        const isOn = hub.world.relays[each.relayChannel] ?? false;
        if (isOn !== shouldBeOn(each, days, hub.clock.trueNowMs))
          wrongRelays.push(`${each.name} after ${prayer} on ${date}`);
      }
    }
  }
  return { hub, expected, wrongRelays };
}

// Outside the tests, where the runner does not track each of its millions of promises.
const { hub, expected, wrongRelays } = await liveThroughYear();

test('each relay is as its rules say after every prayer', () => assert.deepEqual(wrongRelays, []));

test('every adhan that could sound does so once and on time, and the rest are logged', async () => {
  const startsMs = hub.world.heard.map(({ fromMs }) => fromMs);
  assert.equal(startsMs.length, expected.startsMs.length);
  startsMs.forEach((startMs, index) => {
    const lateByMs = startMs - expected.startsMs[index];
    assert.ok(lateByMs >= 0 && lateByMs <= 100, `${new Date(startMs).toISOString()} is ${lateByMs} ms late`);
  });
  const plays = (await hub.log()).filter(({ action }) => action === 'play');
  assert.equal(plays.filter(({ result }) => result === 'ok').length, startsMs.length);
  const failures = plays.filter(({ result }) => result === 'failed');
  const isOf = (entry, { prayer, atMs }) =>
    entry.detail === 'missed' &&
    entry.facts.prayer === prayer &&
    Math.abs(Date.parse(entry.at) - atMs) < HOUR;
  for (const missed of expected.missed)
    assert.equal(
      failures.filter((entry) => isOf(entry, missed)).length,
      1,
      new Date(missed.atMs).toISOString(),
    );
  const isTrue = (entry) => expected.missed.some((missed) => isOf(entry, missed));
  assert.deepEqual(
    failures.filter((entry) => !isTrue(entry)),
    [],
  );
  assert.ok(expected.missed.length > 50);
  assert.deepEqual(hub.faults, []);
});
