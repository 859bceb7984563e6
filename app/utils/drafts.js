// Sends a kept edit to the server without ever overwriting someone else's newer change unasked.
import { getIn, isObject, setIn } from 'formik';
import isEqual from 'react-fast-compare';
import { PRAYERS } from '../../core/records.js';
import { Refusal } from '../../core/refusal.js';
import { QUERY_KEYS } from './queryClient';

const pick = (record, keys) => Object.fromEntries(keys.map((key) => [key, record[key]]));

/** Five rows in the prayers' order, so that two versions of a list can be compared row by row. */
const rowPerPrayer = (rows, blank) =>
  PRAYERS.map((prayer) => {
    const row = rows?.find((candidate) => candidate.prayer === prayer) ?? blank;
    return { prayer, ...pick(row, Object.keys(blank)) };
  });

/** For each kind of draft: the editable part of its record, and how to read and write that record. */
export const DRAFT_KINDS = {
  settings: {
    valuesOf: (mosque) => ({
      ...pick(mosque, ['lat', 'lng', 'timezone', 'calcMethod', 'asrMethod', 'highLatitudeRule', 'offsets']),
      friday: mosque.friday,
      schedule: rowPerPrayer(mosque.schedule, {
        autoPlay: false,
        recordingId: null,
        volume: 100,
        waitMin: 0,
      }),
    }),
    load: (api, { mosqueId }) => api.getMosque(mosqueId),
    save: (api, { mosqueId, values, revision }) => api.saveSettings(mosqueId, { ...values, revision }),
    queryKey: () => QUERY_KEYS.mosques,
  },
  device: {
    valuesOf: (device) => ({
      ...pick(device, ['name', 'relayChannel', 'isAmplifier', 'warmUpSec']),
      rules: rowPerPrayer(device.rules, { enabled: false, onBeforeMin: 10, offAfterMin: 30 }),
    }),
    load: async (api, { mosqueId, id }) =>
      (await api.listDevices(mosqueId)).find((device) => device.id === id),
    save: (api, { mosqueId, id, values, revision }) => api.saveDevice(mosqueId, { ...values, id, revision }),
    queryKey: (mosqueId) => QUERY_KEYS.devices(mosqueId),
  },
};

/** The path of each single value, as Formik names its fields: `offsets.fajr`, `rules.0.enabled`. */
const fieldsOf = (values) =>
  Object.entries(values).flatMap(([key, value]) =>
    isObject(value) ? fieldsOf(value).map((field) => `${key}.${field}`) : key,
  );

const isEdited = ({ bases, values }, field) =>
  bases.some((base) => getIn(base, field) !== getIn(values, field));

/** What someone else changed since the draft began, as `{ field, theirs }`, with `mine` where the draft would undo it. */
export function theirChanges(draft, record) {
  const current = DRAFT_KINDS[draft.kind].valuesOf(record);
  return fieldsOf(current)
    .filter((field) =>
      [...draft.bases, draft.values].every((own) => getIn(own, field) !== getIn(current, field)),
    )
    .map((field) => ({
      field,
      theirs: getIn(current, field),
      ...(isEdited(draft, field) && { mine: getIn(draft.values, field) }),
    }));
}

/** The same edits, made to the `record` that the user has reviewed. A still newer change is a new conflict. */
export function onTopOf(draft, record) {
  const current = DRAFT_KINDS[draft.kind].valuesOf(record);
  const values = fieldsOf(current)
    .filter((field) => isEdited(draft, field))
    .reduce((merged, field) => setIn(merged, field, getIn(draft.values, field)), current);
  return { ...draft, values, bases: [current], revision: record.revision };
}

/** Resolves to the saved record. */
export async function sendDraft(api, draft) {
  const { save, load, valuesOf } = DRAFT_KINDS[draft.kind];
  try {
    return await save(api, draft);
  } catch (refusal) {
    if (refusal.code !== 'stale_revision') throw refusal;
    const record = await load(api, draft);
    if (!record) throw new Refusal('device_deleted');
    // The newer revision may be an earlier attempt of this draft, whose reply was lost.
    const current = valuesOf(record);
    if (isEqual(current, draft.values)) return record;
    if (!draft.bases.some((base) => isEqual(current, base))) throw refusal;
    return save(api, { ...draft, revision: record.revision });
  }
}
