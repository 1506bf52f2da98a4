import { zProfile } from '../../services/api/generated/zod.gen';
import type { AppThunk } from '../app-thunk';
import { type ProfileSettings, profileSettingsChanged } from '../preferences/preferences-slice';
import { runFullFetch } from '../sync/fetch-thunks';
import { profileReceived } from './session-slice';

/** Saves the settings that were changed on this device, and refetches the profile. */
export function syncProfile(): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      runFullFetch('profile', async api => {
        const { unsavedSettings } = getState().preferences;
        const request = { path: '/me', schema: zProfile };
        const profile = await api.sendRequest(
          Object.keys(unsavedSettings).length > 0
            ? { ...request, method: 'PATCH', body: unsavedSettings }
            : request,
        );
        dispatch(profileReceived(profile));
      }),
    );
}

/** Applies `settings` at once. They reach the profile when the user is signed in and online. */
export function changeProfileSettings(settings: Partial<ProfileSettings>): AppThunk {
  return dispatch => {
    dispatch(profileSettingsChanged(settings));
    dispatch(syncProfile());
  };
}
