import type { Category, VisitStatus } from '../api/generated';

/** An absent property does not filter. The names are those of the API's query parameters. */
export interface TagFilters {
  category?: Category;
  subcategory?: string;
  visitStatus?: VisitStatus;
  ownerScope?: 'mine' | 'friends';
}

interface FilterableTag {
  ownerId: string;
  category: Category;
  subcategory: string | null;
  visitStatus: VisitStatus;
}

export interface Viewer {
  userId: string | null;
  friendIds: ReadonlySet<string>;
}

export const NO_FILTERS: TagFilters = {};

export function hasFilters(filters: TagFilters): boolean {
  return Object.values(filters).some(value => value !== undefined);
}

/** Sets the filter `name` to `value`, or clears it if it already has that value. */
export function toggleFilter<Name extends keyof TagFilters>(
  filters: TagFilters,
  name: Name,
  value: TagFilters[Name],
): TagFilters {
  const toggledFilters = { ...filters, [name]: filters[name] === value ? undefined : value };
  return name === 'category' ? { ...toggledFilters, subcategory: undefined } : toggledFilters;
}

/** Applies `filters` to tags on the device, as the server does to the tags that it returns. */
export function filterTags<Tag extends FilterableTag>(
  tags: readonly Tag[],
  { category, subcategory, visitStatus, ownerScope }: TagFilters,
  viewer: Viewer,
): Tag[] {
  return tags.filter(
    tag =>
      (category === undefined || tag.category === category) &&
      (subcategory === undefined || tag.subcategory === subcategory) &&
      (visitStatus === undefined || tag.visitStatus === visitStatus) &&
      (ownerScope !== 'mine' || tag.ownerId === viewer.userId) &&
      (ownerScope !== 'friends' || viewer.friendIds.has(tag.ownerId)),
  );
}
