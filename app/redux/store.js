import { configureStore } from '@reduxjs/toolkit';
import drafts from './draftsSlice';
import live from './liveSlice';
import preferences from './preferencesSlice';
import session from './sessionSlice';

export const createStore = (preloadedState) =>
  configureStore({ reducer: { preferences, session, drafts, live }, preloadedState });
