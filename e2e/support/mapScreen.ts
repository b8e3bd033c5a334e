import type { Page } from '@playwright/test';

export function locateSearchField(page: Page) {
  return page.getByRole('searchbox', { name: 'Search tags and places' });
}

export async function submitSearch(page: Page, query: string) {
  await locateSearchField(page).fill(query);
  await locateSearchField(page).press('Enter');
}

export function toggleChip(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

/** Locates the card or the list row of a tag. */
export function locateResult(page: Page, title: string) {
  return page.getByRole('button', { name: title, exact: true });
}

export function locatePin(page: Page, title: string) {
  return page.getByRole('button', { name: `${title}, pin` });
}
