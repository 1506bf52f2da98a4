import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { OutboxItem } from '../../domain/outbox-item';
import type { Profile } from '../../services/api/generated/types.gen';
import type { AccessLossReason } from '../../services/api/session-client';
import { reuseUnchangedParts } from '../structural-sharing';

interface MagicLinkSignIn {
  /** Already consumed. Android passes a launch link to the app again on later launches. */
  code: string;
  signedInAt: string;
  /** The user has no password or asked to reset it, and has not yet seen the Password screen. */
  isPasswordOfferDue: boolean;
}

interface SessionState {
  /** Null when signed out. */
  profile: Profile | null;
  magicLinkSignIn: MagicLinkSignIn | null;
  lastSyncedAt: string | null;
  /** Why the server ended the previous session. */
  accessLossReason: AccessLossReason | null;
}

interface SessionStart {
  profile: Profile;
  outboxItems: OutboxItem[];
  hasUnreadableOutboxData: boolean;
  drafts: Record<string, string | null>;
}

const initialState: SessionState = {
  profile: null,
  magicLinkSignIn: null,
  lastSyncedAt: null,
  accessLossReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state, action: PayloadAction<SessionStart>) {
      state.profile = action.payload.profile;
      state.accessLossReason = null;
    },
    sessionEnded: (_state, action: PayloadAction<AccessLossReason | null>) => ({
      ...initialState,
      accessLossReason: action.payload,
    }),
    magicLinkConsumed(state, action: PayloadAction<MagicLinkSignIn>) {
      state.magicLinkSignIn = action.payload;
    },
    passwordOfferShown(state) {
      if (state.magicLinkSignIn) {
        state.magicLinkSignIn.isPasswordOfferDue = false;
      }
    },
    profileReceived(state, action: PayloadAction<Profile>) {
      state.profile = reuseUnchangedParts(state.profile, action.payload);
    },
    syncCompleted(state, action: PayloadAction<string>) {
      state.lastSyncedAt = action.payload;
    },
  },
});

export const {
  sessionStarted,
  sessionEnded,
  magicLinkConsumed,
  passwordOfferShown,
  profileReceived,
  syncCompleted,
} = sessionSlice.actions;
