import type { Bbox } from '../domain/geometry';
import { commitChanges } from './commitChanges';
import { logBackgroundError } from './logBackgroundError';
import type { AppThunk, RootState } from './storeTypes';
import type { UserData, UserDataChanges } from './userData';

const MAX_RECENT_QUERY_COUNT = 8;

export function selectLastViewedBbox(state: RootState): Bbox | null {
  return state.userData.lastViewedBbox;
}

export function selectRecentQueries(state: RootState): string[] {
  return state.userData.recentQueries;
}

export function saveLastViewedBbox(lastViewedBbox: Bbox): AppThunk {
  return commitInBackground(() => ({ lastViewedBbox }));
}

export function addRecentQuery(query: string): AppThunk {
  return commitInBackground(({ recentQueries }) => {
    const otherQueries = recentQueries.filter(other => other.toLowerCase() !== query.toLowerCase());
    return { recentQueries: [query, ...otherQueries].slice(0, MAX_RECENT_QUERY_COUNT) };
  });
}

export function clearRecentQueries(): AppThunk {
  return commitInBackground(() => ({ recentQueries: [] }));
}

function commitInBackground(buildChanges: (userData: UserData) => UserDataChanges): AppThunk {
  return dispatch => {
    dispatch(commitChanges(buildChanges)).catch(logBackgroundError);
  };
}
