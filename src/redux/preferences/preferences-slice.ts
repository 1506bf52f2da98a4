import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Profile } from '../../services/api/generated/types.gen';
import type { ThemePreference } from '../../themes/theme';
import {
  magicLinkConsumed,
  profileReceived,
  sessionEnded,
  sessionStarted,
} from '../session/session-slice';

const PROFILE_SETTING_NAMES = ['large_ui', 'app_lock'] as const;

export type ProfileSettings = Pick<Profile, (typeof PROFILE_SETTING_NAMES)[number]>;

interface PreferencesState extends ProfileSettings {
  theme: ThemePreference;
  hasAnsweredNotificationRationale: boolean;
  /** Changes made on this device that the profile does not have yet. They override the profile. */
  unsavedSettings: Partial<ProfileSettings>;
  /** Lower-case address of a requested password reset. Persisted, as its link can launch the app. */
  passwordResetEmail: string | null;
}

const initialState: PreferencesState = {
  theme: 'system',
  large_ui: false,
  app_lock: false,
  hasAnsweredNotificationRationale: false,
  unsavedSettings: {},
  passwordResetEmail: null,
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
    notificationRationaleAnswered(state) {
      state.hasAnsweredNotificationRationale = true;
    },
    profileSettingsChanged(state, action: PayloadAction<Partial<ProfileSettings>>) {
      Object.assign(state, action.payload);
      Object.assign(state.unsavedSettings, action.payload);
    },
    passwordResetRequested(state, action: PayloadAction<string>) {
      state.passwordResetEmail = action.payload.toLowerCase();
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (state, action) => applyProfile(state, action.payload.profile))
      .addCase(profileReceived, (state, action) => applyProfile(state, action.payload))
      .addCase(magicLinkConsumed, state => {
        state.passwordResetEmail = null;
      })
      // The theme and large controls also apply to the sign-in screen.
      .addCase(sessionEnded, ({ theme, large_ui }) => ({ ...initialState, theme, large_ui })),
});

export const {
  themeChanged,
  notificationRationaleAnswered,
  profileSettingsChanged,
  passwordResetRequested,
} = preferencesSlice.actions;
