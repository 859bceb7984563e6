// Brings what version 1 of the phone's storage holds up to date. Each new field gets the value that the server gave it.

const withNewSettings = (settings) => ({
  ...settings,
  friday: { dhuhr: null, autoPlay: true },
  schedule: settings.schedule.map((row) => ({ ...row, volume: 100, waitMin: 0 })),
});

// `onTop` agreed to overwrite any later change. Without it, the user is shown that change and asked again.
function upgradeDraft({ base, onTop, ...draft }) {
  const upgrade = draft.kind === 'settings' ? withNewSettings : (values) => values;
  return { ...draft, values: upgrade(draft.values), bases: [upgrade(base)] };
}

const upgradeMosque = (mosque) => ({
  ...withNewSettings(mosque),
  timetable: null,
  sound: { levelling: true, speakersInRadioMode: false },
  centre: null,
  followerCount: 0,
  followCodeExpiresAt: null,
  mailAlerts: null,
});

export function upgradeValue(name, value) {
  if (name !== 'drafts') return value;
  const drafts = Object.values(value.byId).map((draft) => [draft.id, upgradeDraft(draft)]);
  return { ...value, byId: Object.fromEntries(drafts) };
}

export function upgradeCache({ clientState, ...cache }) {
  const queries = clientState.queries.map(({ state, ...query }) => ({
    ...query,
    state: query.queryKey[0] === 'mosques' ? { ...state, data: state.data.map(upgradeMosque) } : state,
  }));
  return { ...cache, buster: '2', clientState: { ...clientState, queries } };
}
