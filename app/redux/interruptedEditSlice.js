import { createSlice } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './sessionSlice';

/**
 * The recording editor as it was when its sign-in ended, as { userId, mosqueId, recording, file, values }, or null.
 * It is not stored, since its file may not outlive the app.
 */
const interruptedEditSlice = createSlice({
  name: 'interruptedEdit',
  initialState: null,
  reducers: { editInterrupted: (state, { payload }) => payload, editResumed: () => null },
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => null)
      .addCase(signedIn, (state, { payload: { user } }) => (state?.userId === user.id ? state : null)),
});

export const selectInterruptedEdit = ({ interruptedEdit, session }) =>
  interruptedEdit?.mosqueId === session.mosqueId ? interruptedEdit : null;

export const { editInterrupted, editResumed } = interruptedEditSlice.actions;
export default interruptedEditSlice.reducer;
