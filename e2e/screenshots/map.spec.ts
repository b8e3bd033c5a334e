import { locateResult, toggleChip } from '../support/mapScreen';
import { expect, test } from '../support/screenshotFixtures';
import { SERVER_ERROR_RESPONSE } from '../support/serverError';

const MAP_TAGS_URL = /\/tags\?/;
const SAHARA_POSITION = { lat: 23.4, lng: 12.1 };

test('browsing', async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await logInSeedUser('alex') });
  const { page } = device;
  await expect(page.getByLabel('Tags on the map')).toBeVisible();
  await saveScreenshot(page, 'map-pins');

  await page.getByRole('button', { name: 'Show list' }).click();
  await saveScreenshot(page, 'map-list');

  await toggleChip(page, 'Popular here');
  await expect(page.getByText('#1', { exact: true })).toBeVisible();
  await saveScreenshot(page, 'map-popular-list');

  await page.getByRole('button', { name: 'Show map' }).click();
  await saveScreenshot(page, 'map-popular');

  await device.updateSettings({ isOnline: false });
  await saveScreenshot(page, 'map-popular-offline');

  await toggleChip(page, 'Popular here');
  await saveScreenshot(page, 'map-offline');

  await device.updateSettings({ isOnline: true });
  await toggleChip(page, 'Near me');
  await expect(page.getByText(/tags within/)).toBeVisible();
  await saveScreenshot(page, 'map-near');
});

test('loading, error and empty area', async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const { page } = await openApp({ user: await logInSeedUser('alex') });
  await expect(page.getByLabel('Tags on the map')).toBeVisible();

  await page.route(MAP_TAGS_URL, route => route.fulfill(SERVER_ERROR_RESPONSE));
  await toggleChip(page, 'Place');
  await expect(page.getByText("Couldn't load tags")).toBeVisible();
  await saveScreenshot(page, 'map-error');

  await page.unroute(MAP_TAGS_URL);
  await toggleChip(page, 'Restaurant');
  await toggleChip(page, 'African');
  await expect(page.getByText('No tags in this area')).toBeVisible();
  await saveScreenshot(page, 'map-empty-area');

  await page.route(MAP_TAGS_URL, () => {});
  await toggleChip(page, 'Historical Sites');
  await expect(page.getByText('Loading tags')).toBeVisible();
  await saveScreenshot(page, 'map-loading');
});

test('new account', async ({ createUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  await expect(page.getByText('Long-press anywhere')).toBeVisible();
  await saveScreenshot(page, 'map-first-tag');

  await device.updateSettings({ position: SAHARA_POSITION });
  await toggleChip(page, 'Near me');
  await expect(page.getByText('No tags within')).toBeVisible();
  await saveScreenshot(page, 'map-near-empty');

  await toggleChip(page, 'Popular here');
  await expect(page.getByText('Nothing popular here yet')).toBeVisible();
  await saveScreenshot(page, 'map-popular-empty');
});

test('location denied', async ({ createUser, openApp, saveScreenshot }) => {
  const { page } = await openApp({ user: await createUser(), locationPermission: 'denied' });
  await expect(page.getByText('Long-press anywhere')).toBeVisible();
  await saveScreenshot(page, 'map-world');

  await toggleChip(page, 'Near me');
  await expect(page.getByText('Location is turned off')).toBeVisible();
  await saveScreenshot(page, 'map-location-denied');
});

test('tags at one position', async ({ createUser, openApp, saveScreenshot }) => {
  const user = await createUser();
  const photo = await user.uploadPhoto('rooftop-view.jpg');
  await user.createTag({ title: 'Rooftop terrace', rating: 5, photoIds: [photo.id] });
  await user.createTag({ title: 'Lobby café', category: 'restaurant', visitStatus: 'planned' });
  const { page } = await openApp({ user });

  await toggleChip(page, 'Mine');
  await page.getByRole('button', { name: 'Group of 2 tags' }).click();
  await expect(locateResult(page, 'Lobby café')).toBeVisible();
  await saveScreenshot(page, 'map-cluster-sheet');
});
