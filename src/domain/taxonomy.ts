import type { Category } from '../api/generated';
import taxonomy from '../api/generated/taxonomy.json';
import { zCategory } from '../api/generated/zod.gen';
import { foldText } from './textMatching';

interface Subcategory {
  id: string;
  label: string;
}

export const CATEGORIES: Category[] = zCategory.options;

const categoryById = new Map(taxonomy.categories.map(category => [category.id, category]));

const foldedTerms = new Set(
  [
    ...taxonomy.categories.flatMap(category => category.subcategories.map(({ label }) => label)),
    ...Object.entries(taxonomy.synonyms).flat(2),
  ].map(foldText),
);

export function getCategoryLabel(category: Category): string {
  return categoryById.get(category)?.label ?? category;
}

export function getSubcategories(category: Category): Subcategory[] {
  return categoryById.get(category)?.subcategories ?? [];
}

/** Returns the label of `category` when `subcategory` is null or unknown to this app version. */
export function getSubcategoryLabel(category: Category, subcategory: string | null): string {
  const match = getSubcategories(category).find(({ id }) => id === subcategory);
  return match?.label ?? getCategoryLabel(category);
}

/** True when `text` is a subcategory or a synonym, such as "bar" or "coffee". */
export function isTaxonomyTerm(text: string): boolean {
  return foldedTerms.has(foldText(text));
}
