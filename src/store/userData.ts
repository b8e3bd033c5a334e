import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { Bbox } from '../domain/geometry';
import { displayPhotoSchema } from '../domain/photo';
import type { ListRecord, ProfileRecord, SavedTag, TagRecord } from './records';
import { sessionEnded, sessionStarted } from './sessionSlice';

export const editorDraftSchema = z.object({
  /** The form's values, which only Tag editor interprets. */
  content: z.unknown(),
  photos: z.array(displayPhotoSchema),
});

export type EditorDraft = z.infer<typeof editorDraftSchema>;

interface SingleValues {
  profile: ProfileRecord | null;
  pullCursor: string | null;
  /** The server's time minus the device's, as of the last pull. */
  clockOffsetMs: number;
  editorDraft: EditorDraft | null;
  lastViewedBbox: Bbox | null;
  recentQueries: string[];
}

/** The signed-in user's persisted state. Only `commitChanges` changes it. */
export interface UserData extends SingleValues {
  tags: Record<string, TagRecord>;
  lists: Record<string, ListRecord>;
  savedTags: Record<string, SavedTag>;
}

/** New values by id. Null removes the entry. */
export type CollectionChanges<Value> = Record<string, Value | null>;

export interface UserDataChanges extends Partial<SingleValues> {
  tags?: CollectionChanges<TagRecord>;
  lists?: CollectionChanges<ListRecord>;
  savedTags?: CollectionChanges<SavedTag>;
}

const EMPTY_USER_DATA: UserData = {
  tags: {},
  lists: {},
  savedTags: {},
  profile: null,
  pullCursor: null,
  clockOffsetMs: 0,
  editorDraft: null,
  lastViewedBbox: null,
  recentQueries: [],
};

export const userDataChanged = createAction<UserDataChanges>('userData/changed');

/** A plain reducer, because Immer would traverse and freeze every record at launch. */
export function reduceUserData(state = EMPTY_USER_DATA, action: UnknownAction): UserData {
  if (sessionStarted.match(action)) {
    return action.payload.userData;
  }
  if (sessionEnded.match(action)) {
    return EMPTY_USER_DATA;
  }
  if (userDataChanged.match(action)) {
    const changes = action.payload;
    return {
      ...state,
      ...changes,
      tags: applyCollectionChanges(state.tags, changes.tags),
      lists: applyCollectionChanges(state.lists, changes.lists),
      savedTags: applyCollectionChanges(state.savedTags, changes.savedTags),
    };
  }
  return state;
}

function applyCollectionChanges<Value>(
  collection: Record<string, Value>,
  changes: CollectionChanges<Value> = {},
): Record<string, Value> {
  const changedEntries = Object.entries(changes);
  if (changedEntries.length === 0) {
    return collection;
  }
  const updatedCollection = { ...collection };
  for (const [id, value] of changedEntries) {
    if (value === null) {
      delete updatedCollection[id];
    } else {
      updatedCollection[id] = value;
    }
  }
  return updatedCollection;
}

export function buildRemovals<Value>(
  collection: Record<string, Value>,
  isRemoved: (value: Value) => boolean,
): CollectionChanges<Value> {
  const removedEntries = Object.entries(collection).filter(([, value]) => isRemoved(value));
  return Object.fromEntries(removedEntries.map(([id]) => [id, null]));
}
