import type { TagList } from '../api/generated';
import type { PhotoSource } from './photo';
import type { SyncState } from './tag';

export const MAX_LIST_TAG_COUNT = 500;

/** The fields that the owner edits in the list form. */
export type ListFields = Pick<TagList, 'name' | 'description' | 'visibility'>;

/** What the screens show, for the user's own list or another user's. */
export interface DisplayList extends Omit<TagList, 'coverPhotoUrl'> {
  cover: PhotoSource | null;
  syncState: SyncState;
}

export function toDisplayList({ coverPhotoUrl, ...list }: TagList): DisplayList {
  const cover = coverPhotoUrl === null ? null : { url: coverPhotoUrl };
  return { ...list, cover, syncState: 'synced' };
}
