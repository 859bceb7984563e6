import fc from 'fast-check';
import { LOG_ACTIONS, MODES, PRAYERS } from '../../../../core/records.js';
import { REFUSALS } from '../../../../core/refusal.js';
import { BROADCAST_REFUSALS } from '../../../../core/refusals/broadcast.js';
import { describeEntry } from '../../../components/log/wording';
import { TRANSLATORS } from '../../../locales/i18n';

const BY_BILAL = { userId: 'u', userName: 'Bilal' };

function say(entry, language = 'en') {
  const { icon, hasFailed, ...words } = describeEntry(TRANSLATORS[language], {
    result: 'ok',
    userId: null,
    ...entry,
  });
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
    'Asr adhan | Automation | OK | Called live, so the recording was not needed',
  ],
  [
    {
      ...BY_BILAL,
      action: 'live_stop',
      result: 'failed',
      facts: { cause: 'server_lost', continuable: true },
    },
    `Live broadcast cut off | Bilal | Failed | ${REFUSALS.server_lost[1]}`,
  ],
  [
    { ...BY_BILAL, action: 'live_start', facts: { kind: 'live', note: 'continued' } },
    'Live broadcast continued | Bilal | OK',
  ],
  [
    { ...BY_BILAL, action: 'live_stop', facts: { kind: 'live', note: 'renewed' } },
    'Live broadcast end | Bilal | OK | Renewed for 90 minutes, with no gap',
  ],
  [
    {
      ...BY_BILAL,
      action: 'live_stop',
      result: 'failed',
      facts: { cause: 'radio_dropped', output: 'radio' },
    },
    'Transmitter fault | Bilal | Failed | The transmitter switched off by itself',
  ],
  [
    { ...BY_BILAL, action: 'live_start', facts: { kind: 'live', audience: 39 } },
    'Live broadcast start | Bilal | OK | Central call to 40 mosques',
  ],
  [
    { action: 'live_start', facts: { kind: 'live', centreName: 'Al-Azhar', speakerName: 'Bilal' } },
    'Live broadcast start | Bilal, from Al-Azhar | OK',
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
      note: fc.constantFrom('delayed', 'missed', 'skipped', 'stopped', 'continued', 'renewed'),
      cause: fc.constantFrom(...Object.keys(BROADCAST_REFUSALS)),
      continuable: fc.boolean(),
      audience: fc.nat(),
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
