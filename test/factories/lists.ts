import { randomUUID } from 'node:crypto';
import type { TagList } from '../../src/api/generated';
import type { ListFields } from '../../src/domain/list';
import { buildUserSummary } from './users';

export function buildListFields(overrides: Partial<ListFields> = {}): ListFields {
  return { name: 'Weekend in Chicago', description: null, visibility: 'private', ...overrides };
}

export function buildTagList(overrides: Partial<TagList> = {}): TagList {
  const owner = overrides.owner ?? buildUserSummary({ id: overrides.ownerId ?? randomUUID() });
  return {
    id: randomUUID(),
    ownerId: owner.id,
    owner,
    ...buildListFields(),
    tagIds: [],
    tagCount: overrides.tagIds?.length ?? 0,
    unavailableTagCount: 0,
    coverPhotoUrl: null,
    createdAt: '2025-06-01T12:00:00Z',
    updatedAt: '2025-06-01T12:00:00Z',
    ...overrides,
  };
}
