import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded, sessionStarted } from './sessionSlice';

export interface ScheduledRetry {
  attemptCount: number;
  retryAtMs: number;
}

interface SyncStatusState {
  /** Set while the last sync run is incomplete, usually because the server was unreachable. */
  scheduledRetry: ScheduledRetry | null;
  /** The tag whose first unsent photo is being uploaded. */
  uploadingTagId: string | null;
  /** A new object after each save in Tag editor. */
  lastSavedTag: { tagId: string } | null;
}

const initialState: SyncStatusState = {
  scheduledRetry: null,
  uploadingTagId: null,
  lastSavedTag: null,
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    tagSaved(state, action: PayloadAction<{ tagId: string }>) {
      state.lastSavedTag = action.payload;
    },
    syncCompleted(state) {
      state.scheduledRetry = null;
    },
    syncPostponed(state, action: PayloadAction<ScheduledRetry>) {
      state.scheduledRetry = action.payload;
    },
    uploadStarted(state, action: PayloadAction<{ tagId: string }>) {
      state.uploadingTagId = action.payload.tagId;
    },
    uploadEnded(state) {
      state.uploadingTagId = null;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), () => initialState),
});

export const { syncCompleted, syncPostponed, tagSaved, uploadEnded, uploadStarted } =
  syncStatusSlice.actions;

/** Dispatched after the user's change is in storage. */
export const changeQueued = createAction('syncStatus/changeQueued');
