import { configureStore } from '@reduxjs/toolkit';
import drafts from './draftsSlice';
import interruptedEdit, { editInterrupted } from './interruptedEditSlice';
import live from './liveSlice';
import preferences from './preferencesSlice';
import session from './sessionSlice';

// In a browser, an interrupted edit holds a Blob.
const serializableCheck = { ignoredPaths: ['interruptedEdit'], ignoredActions: [editInterrupted.type] };

export const createStore = (preloadedState) =>
  configureStore({
    reducer: { preferences, session, drafts, interruptedEdit, live },
    middleware: (getDefaults) => getDefaults({ serializableCheck }),
    preloadedState,
  });
