import { createSlice } from '@reduxjs/toolkit';
import { toLocalDate } from '../utils/dates';

const getToday = () => toLocalDate(Date.now());

// The state holds only the day, so a refresh within one day changes nothing.
const clockSlice = createSlice({
  name: 'clock',
  initialState: () => ({ today: getToday() }),
  reducers: {
    refreshClock: {
      prepare: () => ({ payload: getToday() }),
      reducer(state, action) {
        state.today = action.payload;
      },
    },
  },
});

export const { refreshClock } = clockSlice.actions;
export const clockReducer = clockSlice.reducer;
