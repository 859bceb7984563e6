import { createSlice } from '@reduxjs/toolkit';

/** What belongs to the phone rather than to an account. Null means the device's language, or the built-in server. */
const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { language: null, theme: 'green', serverUrl: null },
  reducers: { preferencesChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { preferencesChanged } = preferencesSlice.actions;
export default preferencesSlice.reducer;
