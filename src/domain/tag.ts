import type { Category, Tag, UserSummary, Visibility, VisitStatus } from '../api/generated';
import type { Coordinates } from './geometry';
import { type DisplayPhoto, type PhotoSource, toDisplayPhoto } from './photo';

export type SyncState = 'pending' | 'synced' | 'failed';

/** What a pin, a map card and a list row show, for the user's own tag or another user's. */
export interface DisplayTagSummary extends Coordinates {
  id: string;
  ownerId: string;
  title: string;
  address: string;
  city: string | null;
  category: Category;
  subcategory: string | null;
  labels: string[];
  rating: number | null;
  visibility: Visibility;
  visitStatus: VisitStatus;
  saveCount: number;
  thumbnail: PhotoSource | null;
  syncState: SyncState;
}

/** What a feed card and Tag detail show. */
export interface DisplayTag extends DisplayTagSummary {
  owner: UserSummary;
  country: string | null;
  note: string;
  photos: DisplayPhoto[];
  createdAt: string;
  updatedAt: string;
}

/** The fields that the owner edits. */
export type TagFields = Pick<
  Tag,
  | 'title'
  | 'lat'
  | 'lng'
  | 'address'
  | 'category'
  | 'subcategory'
  | 'labels'
  | 'rating'
  | 'note'
  | 'visibility'
  | 'visitStatus'
>;

/** Everything that Tag editor saves. */
export interface TagInput {
  fields: TagFields;
  photos: DisplayPhoto[];
  listIds: string[];
}

export function toDisplayTag(tag: Tag): DisplayTag {
  const photos = tag.photos.map(toDisplayPhoto);
  return { ...tag, photos, thumbnail: photos[0]?.thumbnail ?? null, syncState: 'synced' };
}

/** Returns `tags`, followed by those of `additionalTags` whose ids are not among them. */
export function mergeTags(
  tags: readonly DisplayTagSummary[],
  additionalTags: readonly DisplayTagSummary[],
): DisplayTagSummary[] {
  const tagIds = new Set(tags.map(tag => tag.id));
  return [...tags, ...additionalTags.filter(tag => !tagIds.has(tag.id))];
}

export function pickTagFields(tag: TagFields): TagFields {
  return {
    title: tag.title,
    lat: tag.lat,
    lng: tag.lng,
    address: tag.address,
    category: tag.category,
    subcategory: tag.subcategory,
    labels: tag.labels,
    rating: tag.rating,
    note: tag.note,
    visibility: tag.visibility,
    visitStatus: tag.visitStatus,
  };
}
