import { v4 as generateUuid } from 'uuid';
import type { ImportDetail, UnlocatedPlace } from '../../src/api/generated';

export function buildImport(overrides: Partial<ImportDetail> = {}): ImportDetail {
  return {
    id: generateUuid(),
    fileName: 'places.csv',
    status: 'previewed',
    visibility: 'private',
    placeCount: 39,
    newCount: 39,
    duplicateCount: 0,
    unlocatedCount: overrides.unlocatedPlaces?.length ?? 0,
    listCount: 1,
    importedCount: 0,
    createdAt: new Date().toISOString(),
    unlocatedPlaces: [],
    notices: [],
    ...overrides,
  };
}

export function buildUnlocatedPlace(overrides: Partial<UnlocatedPlace> = {}): UnlocatedPlace {
  return {
    id: generateUuid(),
    title: 'Café Uno',
    address: '',
    note: 'Try the bun',
    labels: [],
    rating: null,
    category: 'place',
    subcategory: null,
    visitStatus: 'planned',
    listIds: [],
    ...overrides,
  };
}
