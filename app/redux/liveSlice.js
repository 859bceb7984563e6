import { createSlice } from '@reduxjs/toolkit';
import { FIRST_SNAPSHOT } from '../../client/live/snapshot.js';

// The sender's latest snapshot. The phase is `off` with no broadcast, and stays `ended` until the user has seen the
// problem. The meters are not here: they move too often to draw the app for. See utils/live/meters.js.
const initialState = { ...FIRST_SNAPSHOT, phase: 'off' };

const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    liveChanged: (state, { payload: changes }) => ({ ...state, ...changes }),
    liveCleared: () => initialState,
  },
});

export const { liveChanged, liveCleared } = liveSlice.actions;

/** True while this device is starting, sending or stopping a broadcast. */
export const selectIsLiveHere = (state) => !['off', 'ended'].includes(state.live.phase);

export default liveSlice.reducer;
