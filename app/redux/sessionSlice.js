import { createSlice } from '@reduxjs/toolkit';

const initialState = { token: null, user: null, mosqueId: null, hasExpired: false };

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (state, { payload: { token, user } }) => ({
      ...initialState,
      token,
      user,
      mosqueId: user.id === state.user?.id ? state.mosqueId : null,
    }),
    /** The user stays known, so that their drafts are still there when they sign in again. */
    sessionExpired(state, { payload: refusedToken }) {
      if (refusedToken === state.token) Object.assign(state, { token: null, hasExpired: true });
    },
    signedOut: () => initialState,
    mosqueChosen(state, { payload: mosqueId }) {
      state.mosqueId = mosqueId;
    },
    /** The user knows that they are no longer a member. The payload is the mosque's id. */
    mosqueLeft(state) {
      state.mosqueId = null;
    },
    userChanged(state, { payload: user }) {
      state.user = user;
    },
  },
});

export const { signedIn, sessionExpired, signedOut, mosqueChosen, mosqueLeft, userChanged } =
  sessionSlice.actions;
export default sessionSlice.reducer;
