import { locateSearchField, submitSearch, toggleChip } from '../support/mapScreen';
import { expect, test } from '../support/screenshotFixtures';

function isTagSearchUrl(url: URL) {
  return url.pathname === '/search';
}

test('suggestions and results', async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const { page } = await openApp({ user: await logInSeedUser('alex') });
  await expect(page.getByLabel('Tags on the map')).toBeVisible();

  await locateSearchField(page).click();
  await saveScreenshot(page, 'search-examples');

  await locateSearchField(page).fill('mil');
  await expect(page.getByRole('button', { name: /^Mil.*, United States/ }).first()).toBeVisible();
  await saveScreenshot(page, 'search-suggestions');

  await submitSearch(page, 'piza in Milan');
  await expect(page.getByText(/results? in Milan/)).toBeVisible();
  await toggleChip(page, 'Restaurant');
  await toggleChip(page, 'Italian');
  await expect(page.getByText(/results? in Milan/)).toBeVisible();
  await saveScreenshot(page, 'search-map');

  await page.getByRole('button', { name: 'Show list' }).click();
  await saveScreenshot(page, 'search-list');

  await toggleChip(page, 'Japanese');
  await expect(page.getByText('No results for')).toBeVisible();
  await saveScreenshot(page, 'search-no-results-list');

  await page.getByRole('button', { name: 'Show map' }).click();
  await saveScreenshot(page, 'search-no-results');

  await page.getByRole('button', { name: 'Clear filters' }).click();
  await submitSearch(page, 'castle in France');
  await expect(page.getByText(/results? in France/)).toBeVisible();
  await saveScreenshot(page, 'search-country');

  await locateSearchField(page).fill('');
  await saveScreenshot(page, 'search-recent');
});

test('other scopes, loading and offline', async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await logInSeedUser('alex') });
  const { page } = device;
  await expect(page.getByLabel('Tags on the map')).toBeVisible();

  await submitSearch(page, 'pizza in Qwzxvk');
  await expect(page.getByText("We couldn't find")).toBeVisible();
  await saveScreenshot(page, 'search-unknown-place');

  await submitSearch(page, 'Kyoto');
  await expect(page.getByRole('button', { name: 'Go to Kyoto' })).toBeVisible();
  await saveScreenshot(page, 'search-place-name');

  await submitSearch(page, 'archaeological');
  await page.getByRole('button', { name: 'Search everywhere' }).click();
  await expect(page.getByText(/results? worldwide/)).toBeVisible();
  await saveScreenshot(page, 'search-worldwide');

  await submitSearch(page, 'coffee near me');
  await expect(page.getByText(/results? near you/)).toBeVisible();
  await saveScreenshot(page, 'search-near-me');

  await page.route(isTagSearchUrl, () => {});
  await submitSearch(page, 'coffee');
  await saveScreenshot(page, 'search-loading');

  await page.getByRole('button', { name: 'Show list' }).click();
  await saveScreenshot(page, 'search-loading-list');

  await device.updateSettings({ isOnline: false });
  await saveScreenshot(page, 'search-offline-list');

  await locateSearchField(page).click();
  await saveScreenshot(page, 'search-suggestions-offline');
});
