import { readStored, writeStored } from '../utils/storage';
import { readToken, writeToken } from '../utils/tokenStore';
import { createStore } from './store';

const SLICES = ['preferences', 'session', 'drafts'];

/** The store as the last run left it. It writes its changes back, the token apart from the rest. */
export async function restoreStore(onWriteError) {
  const defaults = createStore().getState();
  const [token, ...stored] = await Promise.all([readToken(), ...SLICES.map(readStored)]);
  const state = Object.fromEntries(
    SLICES.map((name, index) => [name, { ...defaults[name], ...stored[index] }]),
  );
  // The iOS keychain outlives an uninstall, so a token alone is not a sign-in.
  state.session.token = state.session.user ? token : null;

  const store = createStore(state);
  let written = store.getState();
  store.subscribe(() => {
    const current = store.getState();
    if (current.session.token !== written.session.token)
      writeToken(current.session.token).catch(onWriteError);
    for (const name of SLICES.filter((slice) => current[slice] !== written[slice])) {
      writeStored(name, { ...current[name], token: undefined }).catch(onWriteError);
    }
    written = current;
  });
  return store;
}
