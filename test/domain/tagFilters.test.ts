import { filterTags, hasFilters, toggleFilter } from '../../src/domain/tagFilters';

const VIEWER = { userId: 'viewer', friendIds: new Set(['friend']) };
const TAGS = [
  {
    id: 'trattoria',
    ownerId: 'viewer',
    category: 'restaurant',
    subcategory: 'italian',
    visitStatus: 'visited',
  },
  {
    id: 'cafe',
    ownerId: 'friend',
    category: 'restaurant',
    subcategory: 'cafe',
    visitStatus: 'planned',
  },
  { id: 'park', ownerId: 'stranger', category: 'place', subcategory: null, visitStatus: 'planned' },
] as const;

test.each([
  [{}, ['trattoria', 'cafe', 'park']],
  [{ category: 'restaurant' }, ['trattoria', 'cafe']],
  [{ category: 'restaurant', subcategory: 'italian' }, ['trattoria']],
  [{ visitStatus: 'planned' }, ['cafe', 'park']],
  [{ ownerScope: 'mine' }, ['trattoria']],
  [{ ownerScope: 'friends' }, ['cafe']],
] as const)('the filters %j keep %j', (filters, expectedIds) => {
  expect(filterTags(TAGS, filters, VIEWER).map(tag => tag.id)).toEqual(expectedIds);
});

test('toggling the current value clears the filter', () => {
  expect(hasFilters(toggleFilter({ ownerScope: 'mine' }, 'ownerScope', 'mine'))).toBe(false);
});

test('changing the category clears the subcategory', () => {
  const filters = { category: 'restaurant', subcategory: 'italian' } as const;

  expect(toggleFilter(filters, 'category', 'place')).toEqual({ category: 'place' });
});
