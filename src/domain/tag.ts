import type { Category, UserSummary, Visibility, VisitStatus } from '../api/generated';
import type { Coordinates } from './geometry';
import type { DisplayPhoto, PhotoSource } from './photo';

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
