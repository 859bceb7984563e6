import fc from 'fast-check';
import { Refusal } from '../../../core/refusal.js';
import { applyChanges, DRAFT_KINDS, sendDraft } from '../../utils/drafts';

const { valuesOf } = DRAFT_KINDS.settings;
const NO_OFFSETS = { fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0 };
const base = valuesOf({
  lat: 30,
  lng: 31,
  timezone: 'Africa/Cairo',
  calcMethod: 'Egypt',
  offsets: NO_OFFSETS,
});
const withOffsets = (offsets) => ({ ...base, offsets: { ...NO_OFFSETS, ...offsets } });
const draft = { kind: 'settings', mosqueId: 'm', revision: 1, base, values: withOffsets({ isha: 5 }) };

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

test('applied on top, a draft keeps what it did not touch', async () => {
  const saved = await sendDraft(serverHolding(withOffsets({ fajr: 2 }), 2), { ...draft, onTop: true });
  expect(saved.offsets).toMatchObject({ fajr: 2, isha: 5 });
});

test('a draft whose reply was lost is no conflict, and is not saved twice', async () => {
  expect(await sendDraft(serverHolding(draft.values, 2), draft)).toMatchObject({ revision: 2 });
});

test('a newer revision that holds just what the user saw is no conflict', async () => {
  expect(await sendDraft(serverHolding(base, 4), draft)).toMatchObject({ revision: 5, offsets: { isha: 5 } });
});

test('each field ends as mine if I changed it, and as theirs if not', () => {
  const offsets = fc.record(Object.fromEntries(Object.keys(NO_OFFSETS).map((prayer) => [prayer, fc.nat(2)])));
  const property = fc.property(offsets, offsets, offsets, (before, mine, theirs) => {
    const merged = applyChanges(...[before, mine, theirs].map(withOffsets)).offsets;
    return Object.keys(merged).every(
      (key) => merged[key] === (mine[key] === before[key] ? theirs : mine)[key],
    );
  });
  fc.assert(property, { seed: 1 });
});
