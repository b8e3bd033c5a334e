import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { UserSummary } from '../api/generated';
import type { DisplayList } from '../domain/list';
import type { DisplayTagSummary } from '../domain/tag';
import { createNewestFirstSorter } from './newestFirstSorter';
import { selectCurrentUserSummary } from './profileSelectors';
import { applyEdits, getListTagIds, getSyncState, type ListRecord } from './records';
import type { RootState } from './storeTypes';
import { selectOwnTag } from './tagSelectors';

const NO_LIST_IDS: string[] = [];
const NO_TAGS: DisplayTagSummary[] = [];

/** Memoizes `select`, and keeps its previous result while the items are the same. */
function memoizeArraySelector<Item>(select: (state: RootState) => Item[]) {
  return lruMemoize(select, {
    equalityCheck: (first: RootState, second: RootState) =>
      first.userData === second.userData && first.syncStatus === second.syncStatus,
    resultEqualityCheck: shallowEqual,
  });
}

/** Each record has its own selectors, so that a list keeps its identity until it changes. */
const getListSelectors = weakMapMemoize((record: ListRecord) => {
  const tagIds = getListTagIds(record);
  const selectTags = memoizeArraySelector<DisplayTagSummary>(state =>
    tagIds.flatMap(tagId => selectOwnTag(state, tagId) ?? state.userData.savedTags[tagId] ?? []),
  );
  const selectList = createSelector([selectTags, selectCurrentUserSummary], (tags, owner) =>
    toOwnDisplayList(record, tags, owner),
  );
  return { selectList, selectTags };
});

function toOwnDisplayList(
  record: ListRecord,
  tags: DisplayTagSummary[],
  owner: UserSummary | null,
): DisplayList {
  const list = applyEdits(record);
  return {
    ...list,
    owner: owner ?? list.owner,
    tagIds: tags.map(tag => tag.id),
    tagCount: tags.length,
    cover: tags.find(tag => tag.thumbnail)?.thumbnail ?? null,
    syncState: getSyncState(record),
  };
}

const selectSortedListRecords = createSelector(
  (state: RootState) => state.userData.lists,
  createNewestFirstSorter<ListRecord>(),
);

export const selectOwnLists = memoizeArraySelector(state =>
  selectSortedListRecords(state).map(record => getListSelectors(record).selectList(state)),
);

function selectListRecord(state: RootState, listId: string): ListRecord | undefined {
  const record = state.userData.lists[listId];
  return record?.kind === 'list' && !record.isDeleted ? record : undefined;
}

export function selectOwnList(state: RootState, listId: string): DisplayList | undefined {
  const record = selectListRecord(state, listId);
  return record && getListSelectors(record).selectList(state);
}

/** Returns the tags of an own list in order: the user's own, and other users' saved ones. */
export function selectOwnListTags(state: RootState, listId: string): DisplayTagSummary[] {
  const record = selectListRecord(state, listId);
  return record ? getListSelectors(record).selectTags(state) : NO_TAGS;
}

const selectListIdsByTagId = createSelector(selectSortedListRecords, records => {
  const listIdsByTagId = new Map<string, string[]>();
  for (const record of records) {
    for (const tagId of getListTagIds(record)) {
      listIdsByTagId.set(tagId, [...(listIdsByTagId.get(tagId) ?? []), record.base.id]);
    }
  }
  return listIdsByTagId;
});

export function selectListIdsWithTag(state: RootState, tagId: string): string[] {
  return selectListIdsByTagId(state).get(tagId) ?? NO_LIST_IDS;
}

export function selectIsTagSaved(state: RootState, tagId: string): boolean {
  return selectListIdsByTagId(state).has(tagId);
}

/** Returns the other users' tags that are in one of the user's lists. */
export const selectSavedTags = createSelector(
  [(state: RootState) => state.userData.savedTags, selectListIdsByTagId],
  (savedTags, listIdsByTagId): DisplayTagSummary[] =>
    Object.values(savedTags).filter(tag => listIdsByTagId.has(tag.id)),
);

/** False only for an own list whose creation is unsent. */
export function selectIsListOnServer(state: RootState, listId: string): boolean {
  return state.userData.lists[listId]?.isOnServer ?? true;
}
