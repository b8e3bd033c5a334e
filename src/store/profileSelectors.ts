import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { CurrentUser, UserSummary, Visibility } from '../api/generated';
import { applyEdits, type ProfileRecord } from './records';
import type { RootState } from './storeTypes';
import type { UserData } from './userData';

export function requireProfile({ profile }: UserData): ProfileRecord {
  if (profile === null) {
    throw new Error('userData.profile is null: no user is signed in');
  }
  return profile;
}

export function toUserSummary({ id, handle, displayName, avatarUrl }: CurrentUser): UserSummary {
  return { id, handle, displayName, avatarUrl };
}

export const selectCurrentUser = createSelector(
  (state: RootState) => state.userData.profile,
  (profile): CurrentUser | null => profile && applyEdits(profile),
);

/** Keeps its identity when only a setting changes, because every own tag and list embeds it. */
export const selectCurrentUserSummary = createSelector(
  selectCurrentUser,
  user => user && toUserSummary(user),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function selectCurrentUserId(state: RootState): string | null {
  return state.userData.profile?.base.id ?? null;
}

export function selectDefaultVisibility(state: RootState): Visibility {
  return selectCurrentUser(state)?.defaultVisibility ?? 'private';
}
