// Sends a kept edit to the server without ever overwriting someone else's newer change unasked.
import isEqual from 'react-fast-compare';
import { PRAYERS } from '../../core/records.js';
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
      schedule: rowPerPrayer(mosque.schedule, { autoPlay: false, recordingId: null }),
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

/** `theirs`, with only those fields replaced that `mine` changed from `base`. */
export function applyChanges(base, mine, theirs) {
  if (isEqual(base, mine)) return theirs;
  if (mine === null || typeof mine !== 'object') return mine;
  const merge = (key) => applyChanges(base[key], mine[key], theirs[key]);
  return Array.isArray(mine)
    ? mine.map((_, index) => merge(index))
    : Object.fromEntries(Object.keys(mine).map((key) => [key, merge(key)]));
}

/** Resolves to the saved record. `draft.onTop` is the user's answer to a conflict: apply my changes to theirs. */
export async function sendDraft(api, draft) {
  const { save, load, valuesOf } = DRAFT_KINDS[draft.kind];
  try {
    return await save(api, draft);
  } catch (refusal) {
    const current = refusal.code === 'stale_revision' && (await load(api, draft));
    if (!current) throw refusal;
    const theirs = valuesOf(current);
    // An earlier attempt arrived, and only its reply was lost.
    if (isEqual(theirs, draft.values)) return current;
    if (!draft.onTop && !isEqual(theirs, draft.base)) throw refusal;
    return save(api, {
      ...draft,
      revision: current.revision,
      values: applyChanges(draft.base, draft.values, theirs),
    });
  }
}
