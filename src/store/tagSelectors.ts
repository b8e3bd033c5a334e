import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type { UserSummary } from '../api/generated';
import { toDisplayPhoto, type UploadState } from '../domain/photo';
import type { DisplayTag } from '../domain/tag';
import { createNewestFirstSorter } from './newestFirstSorter';
import { toLocalDisplayPhoto } from './photoFiles';
import { selectCurrentUserSummary } from './profileSelectors';
import { applyEdits, getSyncState, type TagRecord } from './records';
import type { RootState } from './storeTypes';

/** Memoized for each record, so that a change of one tag renders only that tag's views again. */
const toOwnDisplayTag = weakMapMemoize(
  (owner: UserSummary | null, isUploading: boolean, record: TagRecord): DisplayTag => {
    const tag = applyEdits(record);
    const photos = [
      ...tag.photos.filter(photo => !record.removedPhotoIds.includes(photo.id)).map(toDisplayPhoto),
      // A tag's photos are uploaded in order, so only the first can be uploading or failed.
      ...record.addedPhotos.map((photo, index) =>
        toLocalDisplayPhoto(
          tag.ownerId,
          photo,
          index === 0 ? getUploadState(record, isUploading) : 'local',
        ),
      ),
    ];
    return {
      ...tag,
      owner: owner ?? tag.owner,
      photos,
      thumbnail: photos[0]?.thumbnail ?? null,
      syncState: getSyncState(record),
    };
  },
);

function getUploadState(record: TagRecord, isUploading: boolean): UploadState {
  if (isUploading) {
    return 'uploading';
  }
  return record.failure ? 'failed' : 'local';
}

const selectSortedTagRecords = createSelector(
  (state: RootState) => state.userData.tags,
  createNewestFirstSorter<TagRecord>(),
);

export const selectOwnTags = createSelector(
  [
    selectSortedTagRecords,
    selectCurrentUserSummary,
    (state: RootState) => state.syncStatus.uploadingTagId,
  ],
  (records, owner, uploadingTagId) =>
    records.map(record => toOwnDisplayTag(owner, record.base.id === uploadingTagId, record)),
);

export function selectOwnTag(state: RootState, tagId: string): DisplayTag | undefined {
  const record = state.userData.tags[tagId];
  if (record?.kind !== 'tag' || record.isDeleted) {
    return undefined;
  }
  const isUploading = state.syncStatus.uploadingTagId === tagId;
  return toOwnDisplayTag(selectCurrentUserSummary(state), isUploading, record);
}

export function selectHasOwnTags(state: RootState): boolean {
  return selectSortedTagRecords(state).length > 0;
}

/** Returns another user's tag, if it is saved on the device with its details. */
export function selectSavedTag(state: RootState, tagId: string): DisplayTag | undefined {
  const tag = state.userData.savedTags[tagId];
  return tag && 'owner' in tag ? tag : undefined;
}

/** False only for an own tag whose creation is unsent. */
export function selectIsTagOnServer(state: RootState, tagId: string): boolean {
  return state.userData.tags[tagId]?.isOnServer ?? true;
}

export function selectLastSavedTag(state: RootState): { tagId: string } | null {
  return state.syncStatus.lastSavedTag;
}
