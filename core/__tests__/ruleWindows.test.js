import assert from 'node:assert/strict';
import { it } from 'node:test';
import fc from 'fast-check';
import { computeDays } from '../prayerTimes.js';
import { PRAYERS } from '../records.js';
import { lastRuleEvent, nextRuleEvent, ruleWindows } from '../ruleWindows.js';

const MINUTE_MS = 60_000;
const at = (time) => Date.parse(`2027-06-${time}:00Z`);
const rule = (prayer, onBeforeMin, offAfterMin) => ({ prayer, onBeforeMin, offAfterMin, enabled: true });

it("merges one day's Isha with the next day's Fajr, and names the prayer at each end", () => {
  const days = [
    { date: '2027-06-20', fajr: '2027-06-20T01:30:00Z', isha: '2027-06-20T22:30:00Z' },
    { date: '2027-06-21', fajr: '2027-06-21T01:30:00Z', isha: '2027-06-21T22:30:00Z' },
  ];
  const windows = ruleWindows(days, [rule('isha', 10, 120), rule('fajr', 60, 20)]);
  assert.equal(windows.length, 3);
  assert.deepEqual(lastRuleEvent(windows, at('21T00:30')), {
    id: '2027-06-20 isha -10',
    atMs: at('20T22:20'),
    on: true,
    prayer: 'isha',
  });
  assert.deepEqual(nextRuleEvent(windows, at('21T00:30')), {
    id: '2027-06-21 fajr 20',
    atMs: at('21T01:50'),
    on: false,
    prayer: 'fajr',
  });
});

it('switches exactly as a minute-by-minute reading of the rules does', () => {
  const anyRule = fc.record({
    prayer: fc.constantFrom(...PRAYERS),
    onBeforeMin: fc.nat(120),
    offAfterMin: fc.nat(180),
    enabled: fc.boolean(),
  });
  const property = fc.property(fc.nat(63), fc.array(anyRule, { maxLength: 8 }), (lat, rules) => {
    const days = computeDays({ lat, lng: 0, timezone: 'UTC', calcMethod: 'MWL' }, '2027-06-20', 2);
    const onMinutes = new Set();
    for (const day of days) {
      for (const { prayer, onBeforeMin, offAfterMin } of rules.filter(({ enabled }) => enabled)) {
        for (let minute = -onBeforeMin; minute < offAfterMin; minute += 1) {
          onMinutes.add(Date.parse(day[prayer]) + minute * MINUTE_MS);
        }
      }
    }

    const windows = ruleWindows(days, rules);
    for (let nowMs = at('19T20:00'); nowMs < at('22T05:00'); nowMs += MINUTE_MS) {
      assert.equal(lastRuleEvent(windows, nowMs)?.on ?? false, onMinutes.has(nowMs));
      const changesNext = onMinutes.has(nowMs) !== onMinutes.has(nowMs + MINUTE_MS);
      assert.equal(nextRuleEvent(windows, nowMs)?.atMs === nowMs + MINUTE_MS, changesNext);
    }
  });
  fc.assert(property, { seed: 7, numRuns: 100 });
});
