import fc from 'fast-check';
import { LOG_ACTIONS, MODES, PRAYERS } from '../../../../core/records.js';
import { BROADCAST_REFUSALS } from '../../../../core/refusals/broadcast.js';
import { describeEntry } from '../../../components/log/wording';
import { TRANSLATORS } from '../../../locales/i18n';

function say(entry, language = 'en') {
  const { icon, ...words } = describeEntry(TRANSLATORS[language], { result: 'ok', userId: null, ...entry });
  return Object.values(words).filter(Boolean).join(' | ');
}

test.each([
  [
    {
      action: 'play',
      facts: { kind: 'adhan', prayer: 'fajr', title: 'Makkah', mode: 'radio', note: 'delayed' },
    },
    'Fajr adhan | Automation | OK | Makkah | By radio | Delayed',
  ],
  [
    {
      action: 'play',
      result: 'failed',
      facts: { kind: 'adhan', prayer: 'asr', note: 'skipped', cause: 'called_live' },
    },
    'Asr adhan | Automation | Failed | Skipped: The adhan was called live',
  ],
  [
    {
      action: 'live_stop',
      userId: 'u',
      userName: 'Bilal',
      facts: { kind: 'live', note: 'stopped', durationSec: 3725 },
    },
    'Live broadcast end | Bilal | OK | Lasted 1:02:05',
  ],
  [
    { action: 'live_stop', facts: { kind: 'live', delayMs: 15, concealedMs: 0, droppedMs: 0 } },
    'Live broadcast end | Automation | OK | Delay at the hub 0.02\u00a0s',
  ],
  [
    { action: 'live_stop', facts: { kind: 'live', delayMs: 9000, concealedMs: 10_480, droppedMs: 3 } },
    'Live broadcast end | Automation | OK | Delay at the hub 9\u00a0s · Gaps 10.48\u00a0s | 0.01\u00a0s of sound was lost',
  ],
  [
    { action: 'rule_fire', facts: { deviceName: 'Fans', prayer: 'dhuhr', on: false } },
    'Device off by rule | Automation | OK | Fans | For Dhuhr',
  ],
  [
    {
      action: 'live_start',
      result: 'failed',
      detail: 'A new fault',
      facts: { kind: 'live', cause: 'from_a_newer_hub' },
    },
    'Live broadcast start | Automation | Failed | A new fault',
  ],
  [
    { action: 'device_on', userId: 'u', detail: 'Fans on', facts: {} },
    'Device on | A former member | OK | Fans on',
  ],
])('%j reads "%s"', (entry, expected) => expect(say(entry)).toBe(expected));

test('in Arabic, no entry of a hub shows an English word', () => {
  const facts = fc.record(
    {
      kind: fc.constantFrom('live', 'recording', 'adhan', 'test'),
      prayer: fc.constantFrom(...PRAYERS),
      mode: fc.constantFrom(...MODES),
      on: fc.boolean(),
      note: fc.constantFrom('delayed', 'missed', 'skipped', 'stopped'),
      cause: fc.constantFrom(...Object.keys(BROADCAST_REFUSALS)),
      durationSec: fc.nat(),
      delayMs: fc.nat(),
      concealedMs: fc.nat(),
      droppedMs: fc.nat(),
    },
    { requiredKeys: ['kind'] },
  );
  const entry = fc.record({
    action: fc.constantFrom(...LOG_ACTIONS),
    result: fc.constantFrom('ok', 'failed'),
    facts,
  });
  fc.assert(
    fc.property(entry, (stored) => {
      expect(say({ ...stored, detail: 'English' }, 'ar')).not.toMatch(/[a-z]{2}/i);
    }),
    { seed: 1, numRuns: 500 },
  );
});
