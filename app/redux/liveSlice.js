import { createSlice } from '@reduxjs/toolkit';

const ACTIVE_PHASES = ['asking', 'connecting', 'onAir', 'stopping'];

// The meters are not here: they move too often to draw the app for. See utils/live/meters.js.
const initialState = {
  /** off, one of ACTIVE_PHASES, or failed until the user has seen `problem`. */
  phase: 'off',
  mode: null,
  onAirAtMs: null,
  status: { warning: null, link: 'good', minutesLeft: null, waitingAdhan: null },
  /** The prayer whose recorded adhan the speaker has chosen to skip. */
  skippedPrayer: null,
  /** A Refusal or a CaptureError, as JSON. */
  problem: null,
  /** Whether going live again also acknowledges the hub's error: only one that this user has been shown. */
  acknowledges: false,
};

const liveSlice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    liveStarted: (state, { payload: { acknowledge } }) => ({
      ...initialState,
      phase: 'connecting',
      acknowledges: acknowledge,
    }),
    livePhaseEntered(state, { payload: { phase, mode, atMs } }) {
      state.phase = phase;
      if (phase === 'onAir') Object.assign(state, { mode, onAirAtMs: atMs });
    },
    liveStatusChanged(state, { payload: status }) {
      state.status = status;
    },
    adhanSkipChosen(state, { payload: prayer }) {
      state.skippedPrayer = prayer;
    },
    liveFailed(state, { payload: problem }) {
      state.acknowledges ||= state.onAirAtMs !== null || !problem.isLocal;
      Object.assign(state, { phase: 'failed', problem });
    },
    liveCleared: () => initialState,
  },
});

export const { liveStarted, livePhaseEntered, liveStatusChanged, adhanSkipChosen, liveFailed, liveCleared } =
  liveSlice.actions;

/** True while this device is starting, sending or stopping a broadcast. */
export const selectIsLiveHere = (state) => ACTIVE_PHASES.includes(state.live.phase);

export default liveSlice.reducer;
