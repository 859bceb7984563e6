import fc from 'fast-check';
import { formatDuration } from '../../../utils/format';
import {
  findErrors,
  handlePositions,
  readDetails,
  readSeconds,
  titleFromFileName,
} from '../../../utils/recordings/form';

const NAMES = { title: 'Fajr adhan', category: 'adhan' };
const inArabicDigits = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

test('a time is read back as it is shown, and as plain seconds, in either kind of digits', () => {
  fc.assert(
    fc.property(fc.nat(3 * 3600), (seconds) => {
      const shown = [formatDuration(seconds), ` ${seconds} `];
      return [...shown, ...shown.map(inArabicDigits)].every((typed) => readSeconds(typed) === seconds);
    }),
    { seed: 1 },
  );
});

test.each([
  ['100', '90', { trimEndSec: 'trim_order' }],
  ['90', '90', { trimEndSec: 'trim_order' }],
  ['180', '', { trimEndSec: 'trim_order' }],
  ['0', '3:01', { trimEndSec: 'trim_past_end' }],
  ['1,5', '90', { trimStartSec: 'bad_seconds' }],
  ['-1', '90', { trimStartSec: 'bad_seconds' }],
  ['1:75', '180', { trimStartSec: 'bad_seconds' }],
  ['', '', {}],
])('start "%s" and end "%s" of 180 s give %j', async (trimStartSec, trimEndSec, errors) => {
  expect(await findErrors({ ...NAMES, trimStartSec, trimEndSec }, 180)).toEqual(errors);
});

test('whatever is typed, the handles stay on the track, and what is saved is what they show', async () => {
  const typed = fc.oneof(fc.integer({ min: -5, max: 200 }).map(String), fc.string({ maxLength: 5 }));
  await fc.assert(
    fc.asyncProperty(typed, typed, async (trimStartSec, trimEndSec) => {
      const values = { ...NAMES, trimStartSec, trimEndSec };
      const { startSec, endSec } = handlePositions(values, 180);
      expect([startSec, endSec].every((seconds) => seconds >= 0 && seconds <= 180)).toBe(true);
      if (Object.keys(await findErrors(values, 180)).length > 0) return;
      expect(readDetails(values, 180)).toEqual({ ...NAMES, trimStartSec: startSec, trimEndSec: endSec });
    }),
    { seed: 1 },
  );
});

test('audio of unknown length is saved without a trim', () => {
  expect(readDetails({ ...NAMES, trimStartSec: 0, trimEndSec: '' }, null)).toEqual(NAMES);
});

test('a file name suggests a title that fits', () => {
  expect(titleFromFileName('Friday_sermon  12.5.MP3')).toBe('Friday sermon 12.5');
  expect(titleFromFileName(`${'a'.repeat(79)}🕌.m4a`)).toBe('a'.repeat(79));
});
