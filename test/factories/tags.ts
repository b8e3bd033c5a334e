import { randomUUID } from 'node:crypto';
import type { Photo, Tag } from '../../src/api/generated';
import { type DisplayTag, type TagFields, type TagInput, toDisplayTag } from '../../src/domain/tag';
import { CHICAGO_CENTER } from '../fakes/places';
import { buildUserSummary } from './users';

export function buildTagFields(overrides: Partial<TagFields> = {}): TagFields {
  return {
    title: 'Riverwalk',
    ...CHICAGO_CENTER,
    address: 'Loop, Chicago, United States',
    category: 'place',
    subcategory: null,
    labels: [],
    rating: null,
    note: '',
    visibility: 'private',
    visitStatus: 'visited',
    ...overrides,
  };
}

export function buildTagInput(fieldOverrides: Partial<TagFields> = {}): TagInput {
  return { fields: buildTagFields(fieldOverrides), photos: [], listIds: [] };
}

export function buildTag(overrides: Partial<Tag> = {}): Tag {
  const owner = overrides.owner ?? buildUserSummary({ id: overrides.ownerId ?? randomUUID() });
  return {
    id: randomUUID(),
    ownerId: owner.id,
    owner,
    ...buildTagFields(),
    city: 'Chicago',
    country: 'United States',
    photos: [],
    saveCount: 0,
    createdAt: '2025-06-01T12:00:00Z',
    updatedAt: '2025-06-01T12:00:00Z',
    ...overrides,
  };
}

export function buildDisplayTag(overrides: Partial<DisplayTag> = {}): DisplayTag {
  const owner = overrides.owner ?? buildUserSummary({ id: overrides.ownerId ?? randomUUID() });
  return { ...toDisplayTag(buildTag({ owner })), ...overrides };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = overrides.id ?? randomUUID();
  return {
    id,
    url: `/photos/${id}/full`,
    feedUrl: `/photos/${id}/feed`,
    thumbnailUrl: `/photos/${id}/thumbnail`,
    width: 2048,
    height: 1536,
    ...overrides,
  };
}
