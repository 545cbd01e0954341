import {createSlice} from '@reduxjs/toolkit';

/** Device settings, which outlive sessions. Each feature selects its own keys with their defaults. */
const settingsSlice = createSlice({
  name: 'settings',
  initialState: {},
  reducers: {
    updateSettings(state, {payload}) {
      Object.assign(state, payload);
    },
  },
});

export const {updateSettings} = settingsSlice.actions;

export default settingsSlice.reducer;
