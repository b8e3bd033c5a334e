import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CurrentUser } from '../api/generated';
import { applyEdits, type ProfileRecord } from './records';
import { sessionStarted } from './sessionSlice';
import { userDataChanged } from './userData';

type ThemeName = CurrentUser['theme'];

interface DeviceState {
  isOnline: boolean;
  isInForeground: boolean;
  /** The theme of the last signed-in user. Null before the first sign-in. */
  themeName: ThemeName | null;
}

const initialState: DeviceState = { isOnline: true, isInForeground: true, themeName: null };

/** The state that outlives a session. */
export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isInForeground = action.payload;
    },
    themeRestored(state, action: PayloadAction<ThemeName | null>) {
      state.themeName = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, { payload }) => copyTheme(state, payload.userData.profile))
      .addCase(userDataChanged, (state, { payload }) => copyTheme(state, payload.profile)),
  selectors: {
    selectIsOnline: device => device.isOnline,
    selectThemeName: device => device.themeName,
  },
});

function copyTheme(state: DeviceState, profile: ProfileRecord | null | undefined): void {
  if (profile) {
    state.themeName = applyEdits(profile).theme;
  }
}

export const { connectivityChanged, foregroundChanged, themeRestored } = deviceSlice.actions;
export const { selectIsOnline, selectThemeName } = deviceSlice.selectors;
