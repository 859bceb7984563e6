import fc from 'fast-check';
import { CODE_ALPHABET, CODE_LENGTH } from '../../../../core/records.js';
import { scrubEvent, scrubText } from '../../../utils/crashReports/scrub';

const code = fc.string({
  unit: fc.constantFrom(...CODE_ALPHABET),
  minLength: CODE_LENGTH,
  maxLength: CODE_LENGTH,
});
const secret = fc.oneof(
  code,
  code.map((text) => `${text.slice(0, 4)}-${text.slice(4)}`),
  code.map((text) => `"${text.toLowerCase()}"`),
  fc.emailAddress(),
  fc.uint8Array({ minLength: 32, maxLength: 32 }).map((bytes) => Buffer.from(bytes).toString('base64url')),
  fc.constant('data:audio/wav;base64,UklGRg=='),
);

test('no part of a code, token, address or sound survives, wherever it stands in a message', () => {
  fc.assert(
    fc.property(secret, fc.nat(320), (text, place) => {
      expect(scrubText(`${' '.repeat(place)}${text} …`)).toMatch(/^(\[hidden\]|[ …])*$/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('an ordinary message stays readable', () => {
  const message = "Cannot read properties of undefined (reading 'duration')";
  expect(scrubText(message)).toBe(message);
});

test("a phone's report keeps its model, but not its owner's name or anything unlisted", () => {
  const event = scrubEvent({
    release: '0.1.0',
    user: { id: 'installation' },
    extra: { body: 'anything' },
    breadcrumbs: [{ message: 'anything' }],
    tags: { mosqueId: 'm', other: 'anything' },
    contexts: { os: { name: 'iOS' }, device: { model: 'iPhone14,2', name: "Yusuf's phone" }, state: {} },
  });
  expect(event).toEqual({
    release: '0.1.0',
    tags: { mosqueId: 'm' },
    contexts: { os: { name: 'iOS' }, device: { model: 'iPhone14,2' } },
  });
});
