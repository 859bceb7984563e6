import { createSlice } from '@reduxjs/toolkit';
import { mosqueLeft, signedIn, signedOut } from './sessionSlice';

const initialState = { ownerId: null, byId: {} };

/**
 * Edits that the server has not accepted yet, as { id, kind, mosqueId, values, bases, revision, refusal }.
 * `id` is that of the mosque or device, and `revision` the one that was edited. `bases` is what the form showed
 * before the edit, then each earlier version of the draft: any of these may have reached the server unanswered.
 */
const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftKept(state, { payload: draft }) {
      state.byId[draft.id] = { refusal: null, ...draft };
    },
    draftDropped(state, { payload: id }) {
      delete state.byId[id];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(mosqueLeft, (state, { payload: mosqueId }) => {
        for (const draft of Object.values(state.byId))
          if (draft.mosqueId === mosqueId) delete state.byId[draft.id];
      })
      .addCase(signedIn, (state, { payload: { user } }) =>
        user.id === state.ownerId ? state : { ...initialState, ownerId: user.id },
      ),
});

export const { draftKept, draftDropped } = draftsSlice.actions;
export default draftsSlice.reducer;
