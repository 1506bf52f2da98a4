import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Profile } from '../../services/api/generated/types.gen';
import type { ThemePreference } from '../../themes/theme';
import { profileReceived, sessionEnded, sessionStarted } from '../session/session-slice';

const PROFILE_SETTING_NAMES = ['large_ui', 'app_lock'] as const;

export type ProfileSettings = Pick<Profile, (typeof PROFILE_SETTING_NAMES)[number]>;

interface PreferencesState extends ProfileSettings {
  theme: ThemePreference;
  /** Changes made on this device that the profile does not have yet. They override the profile. */
  unsavedSettings: Partial<ProfileSettings>;
}

const initialState: PreferencesState = {
  theme: 'system',
  large_ui: false,
  app_lock: false,
  unsavedSettings: {},
};

function applyProfile(state: PreferencesState, profile: Profile): void {
  for (const name of PROFILE_SETTING_NAMES) {
    state[name] = state.unsavedSettings[name] ?? profile[name];
    if (state[name] === profile[name]) {
      delete state.unsavedSettings[name];
    }
  }
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChanged(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
    profileSettingsChanged(state, action: PayloadAction<Partial<ProfileSettings>>) {
      Object.assign(state, action.payload);
      Object.assign(state.unsavedSettings, action.payload);
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, action) => applyProfile(state, action.payload.profile))
      .addCase(profileReceived, (state, action) => applyProfile(state, action.payload))
      // The theme and large controls also apply to the sign-in screen.
      .addCase(sessionEnded, ({ theme, large_ui }) => ({ ...initialState, theme, large_ui })),
});

export const { themeChanged, profileSettingsChanged } = preferencesSlice.actions;
