import { z } from 'zod';

import type { Profile, TokenPair } from '../../services/api/generated/types.gen';
import { zProfile, zTokenPair } from '../../services/api/generated/zod.gen';
import type { AccessLossReason } from '../../services/api/session-client';
import { baseApi } from '../api/base-api';
import type { AppThunk } from '../app-thunk';
import { passwordResetRequested } from '../preferences/preferences-slice';
import { synchronizeData } from '../sync/sync-thunks';
import { syncProfile } from './profile-thunks';
import { selectProfile } from './session-selectors';
import { magicLinkConsumed, sessionEnded, sessionStarted } from './session-slice';

function activateSession(profile: Profile): AppThunk {
  return (dispatch, _getState, { device, sessions, flushPersistedState }) => {
    const { outbox, stores } = sessions.getSession();
    device.crashReporter.setIdentity({ userId: profile.id, organisationId: profile.org_id });
    dispatch(
      sessionStarted({
        profile,
        outboxItems: outbox.getItems(),
        hasUnreadableOutboxData: outbox.hasUnreadableData(),
        drafts: Object.fromEntries(
          stores.drafts.getKeys().map(key => [key, stores.drafts.getItem(key)]),
        ),
      }),
    );
    flushPersistedState();
    dispatch(synchronizeData());
  };
}

export function resumeSession(): AppThunk {
  return (dispatch, getState) => {
    const profile = selectProfile(getState());
    // On iOS, tokens outlive an uninstall. They have no cached profile, and are discarded.
    dispatch(profile ? activateSession(profile) : signOut());
  };
}

/** Takes effect at once, offline too. The outbox and the drafts stay for the user's return. */
export function signOut(reason: AccessLossReason | null = null): AppThunk {
  return (dispatch, _getState, { device, sessions, flushPersistedState }) => {
    if (sessions.findSession() === null) {
      return;
    }
    sessions.endSession();
    device.crashReporter.setIdentity(null);
    dispatch(sessionEnded(reason));
    dispatch(baseApi.util.resetApiState());
    flushPersistedState();
  };
}

/** If `tokens` belong to another user than the one signed in, that user is signed out first. */
export function signInWithTokens(tokens: TokenPair): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient, sessions }) => {
    const profile = await httpClient.sendRequest(
      { path: '/me', schema: zProfile },
      { accessToken: tokens.access },
    );
    if (sessions.findSession()?.userId === profile.id) {
      await sessions.replaceTokens(tokens);
      return;
    }
    dispatch(signOut());
    await sessions.startSession({ userId: profile.id, tokens });
    dispatch(activateSession(profile));
  };
}

export function signInWithPassword(body: {
  email: string;
  password: string;
}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    const tokens = await httpClient.sendRequest({
      method: 'POST',
      path: '/auth/login',
      body,
      schema: zTokenPair,
    });
    await dispatch(signInWithTokens(tokens));
  };
}

/** A password reset uses an ordinary link: only this device remembers its purpose. */
export function requestMagicLink(email: string, isPasswordReset: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { httpClient }) => {
    await httpClient.sendRequest({
      method: 'POST',
      path: '/auth/magic-link',
      body: { email },
      schema: z.unknown(),
    });
    if (isPasswordReset) {
      dispatch(passwordResetRequested(email));
    }
  };
}

export function signInWithMagicLink(code: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient }) => {
    const tokens = await httpClient.sendRequest({
      method: 'POST',
      path: '/auth/magic-link/verify',
      body: { code },
      schema: zTokenPair,
    });
    await dispatch(signInWithTokens(tokens));
    const profile = selectProfile(getState());
    const isPasswordOfferDue =
      !profile?.has_password || profile.email === getState().preferences.passwordResetEmail;
    dispatch(magicLinkConsumed({ code, signedInAt: new Date().toISOString(), isPasswordOfferDue }));
  };
}

export function changePassword(body: {
  new_password: string;
  current_password?: string;
}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { sessions }) => {
    const { api } = sessions.getSession();
    // The change revokes every earlier token, so the new pair must be in use before any request.
    api.setTokens(
      await api.sendRequest({ method: 'POST', path: '/me/password', body, schema: zTokenPair }),
    );
    dispatch(syncProfile());
  };
}
