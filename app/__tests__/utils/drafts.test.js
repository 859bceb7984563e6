import fc from 'fast-check';
import { setIn } from 'formik';
import { Refusal } from '../../../core/refusal.js';
import { DRAFT_KINDS, onTopOf, sendDraft, theirChanges } from '../../utils/drafts';

const { valuesOf } = DRAFT_KINDS.settings;
const NO_OFFSETS = { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 };
const base = valuesOf({
  lat: 30,
  lng: 31,
  timezone: 'Africa/Cairo',
  calcMethod: 'Egypt',
  offsets: NO_OFFSETS,
  friday: { dhuhr: null, autoPlay: true },
});
const withOffsets = (offsets) => ({ ...base, offsets: { ...NO_OFFSETS, ...offsets } });
const draft = {
  kind: 'settings',
  mosqueId: 'm',
  revision: 1,
  bases: [base],
  values: withOffsets({ isha: 5 }),
};
/** The same draft, after its user has put Isha back. */
const corrected = { ...draft, bases: [base, draft.values], values: base };

/** The server's rule for revisions, and no more. The browser tests run drafts against the real one. */
function serverHolding(values, revision) {
  const server = {
    mosque: { ...values, revision },
    getMosque: async () => server.mosque,
    async saveSettings(mosqueId, settings) {
      if (settings.revision !== server.mosque.revision) throw new Refusal('stale_revision');
      return (server.mosque = { ...settings, revision: settings.revision + 1 });
    },
  };
  return server;
}

test('a draft of the current revision is saved', async () => {
  expect(await sendDraft(serverHolding(base, 1), draft)).toMatchObject({ revision: 2, offsets: { isha: 5 } });
});

test("someone else's newer change is not overwritten", async () => {
  const server = serverHolding(withOffsets({ fajr: 2 }), 2);
  await expect(sendDraft(server, draft)).rejects.toMatchObject({ code: 'stale_revision' });
  expect(server.mosque).toMatchObject({ revision: 2, offsets: { fajr: 2, isha: 0 } });
});

test('applied on top, a draft keeps what it did not touch, and does not overwrite a still newer change', async () => {
  const server = serverHolding(withOffsets({ fajr: 2 }), 2);
  const merged = onTopOf(draft, server.mosque);
  expect((await sendDraft(server, merged)).offsets).toMatchObject({ fajr: 2, isha: 5 });
  const later = serverHolding(withOffsets({ fajr: 2, isha: 9 }), 3);
  await expect(sendDraft(later, merged)).rejects.toMatchObject({ code: 'stale_revision' });
});

test('a draft whose reply was lost is no conflict, and is not saved twice', async () => {
  expect(await sendDraft(serverHolding(draft.values, 2), draft)).toMatchObject({ revision: 2 });
});

test("a correction after a lost reply is one's own, also when someone else has changed another field", async () => {
  expect(await sendDraft(serverHolding(draft.values, 2), corrected)).toMatchObject({
    revision: 3,
    offsets: { isha: 0 },
  });
  const record = withOffsets({ isha: 5, fajr: 2 });
  expect(theirChanges(corrected, record)).toEqual([{ field: 'offsets.fajr', theirs: 2 }]);
  expect(onTopOf(corrected, record).values).toEqual(withOffsets({ fajr: 2 }));
});

test('a newer revision that holds just what the user saw is no conflict', async () => {
  expect(await sendDraft(serverHolding(base, 4), draft)).toMatchObject({ revision: 5, offsets: { isha: 5 } });
});

test("Friday, an adhan's volume and its wait are merged and reviewed one by one", () => {
  const changed = (changes) =>
    Object.entries(changes).reduce((values, change) => setIn(values, ...change), base);
  const mine = { 'friday.dhuhr': '13:00', 'schedule.0.volume': 40 };
  const theirs = { 'friday.autoPlay': false, 'schedule.0.volume': 60, 'schedule.0.waitMin': 2 };
  const own = { ...draft, values: changed(mine) };
  expect(onTopOf(own, changed(theirs)).values).toEqual(changed({ ...theirs, ...mine }));
  expect(theirChanges(own, changed(theirs))).toEqual([
    { field: 'friday.autoPlay', theirs: false },
    { field: 'schedule.0.volume', theirs: 60, mine: 40 },
    { field: 'schedule.0.waitMin', theirs: 2 },
  ]);
});

test('each field ends as mine if I changed it, and as theirs if not', () => {
  const offsets = fc.record(Object.fromEntries(Object.keys(NO_OFFSETS).map((prayer) => [prayer, fc.nat(2)])));
  const property = fc.property(offsets, offsets, offsets, (before, mine, theirs) => {
    const own = { ...draft, bases: [withOffsets(before)], values: withOffsets(mine) };
    const merged = onTopOf(own, withOffsets(theirs)).values.offsets;
    return Object.keys(merged).every(
      (key) => merged[key] === (mine[key] === before[key] ? theirs : mine)[key],
    );
  });
  fc.assert(property, { seed: 1 });
});
