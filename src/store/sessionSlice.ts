import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UserData } from './userData';

type SessionStatus = 'restoring' | 'signedOut' | 'signedIn';
export type SignOutReason = 'sessionExpired' | 'accountDeleted';

interface SessionState {
  status: SessionStatus;
  token: string | null;
  /** The user of the current session or, once it has ended, of the last one since launch. */
  lastUserId: string | null;
  /** Null on the first launch, and after the user chose to sign out. */
  signOutReason: SignOutReason | null;
}

const initialState: SessionState = {
  status: 'restoring',
  token: null,
  lastUserId: null,
  signOutReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(_state, action: PayloadAction<{ token: string; userData: UserData }>) {
      const { token, userData } = action.payload;
      const lastUserId = userData.profile?.base.id ?? null;
      return { status: 'signedIn', token, lastUserId, signOutReason: null };
    },
    sessionEnded(state, action: PayloadAction<SignOutReason | null>) {
      return { ...state, status: 'signedOut', token: null, signOutReason: action.payload };
    },
  },
  selectors: {
    selectSessionStatus: session => session.status,
    selectSignOutReason: session => session.signOutReason,
    selectToken: session => session.token,
  },
});

export const { sessionEnded, sessionStarted } = sessionSlice.actions;
export const { selectSessionStatus, selectSignOutReason, selectToken } = sessionSlice.selectors;
