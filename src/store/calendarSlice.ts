import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit';

/** The app launched or returned to the foreground. The payload is today's calendar date. */
export const appActivated = createAction<string>('calendar/appActivated');
/** Midnight passed while the app was open. The payload is the new calendar date. */
export const dateChanged = createAction<string>('calendar/dateChanged');

export const calendarSlice = createSlice({
  name: 'calendar',
  initialState: { today: '' },
  reducers: {},
  extraReducers: (builder) => {
    builder.addMatcher(isAnyOf(appActivated, dateChanged), (state, action) => {
      state.today = action.payload;
    });
  },
});
