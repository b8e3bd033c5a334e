import { CHICAGO_CENTER, MILAN_CENTER } from '../support/places';
import { expect, test } from '../support/screenshotFixtures';
import { SERVER_ERROR_RESPONSE } from '../support/serverError';

const MID_ATLANTIC = { lat: 30, lng: -40 };

test('feed segments', async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await logInSeedUser('alex') });
  const { page } = device;

  await device.openTab('Feed');
  await expect(page.getByRole('button', { name: 'More options' }).first()).toBeVisible();
  await saveScreenshot(page, 'feed-mine');

  await page.getByRole('button', { name: 'More options' }).first().click();
  await saveScreenshot(page, 'feed-menu');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 20, y: 400 } });

  await page.mouse.wheel(0, 720);
  await saveScreenshot(page, 'feed-without-photo');

  await device.updateSettings({ position: MILAN_CENTER });
  await device.returnToForeground();
  await page.getByRole('radio', { name: 'Friends' }).click();
  await expect(page.getByRole('button', { name: 'Pizzeria Rossa' })).toBeVisible();
  await saveScreenshot(page, 'feed-friends');

  await device.updateSettings({ position: CHICAGO_CENTER });
  await device.returnToForeground();
  await page.getByRole('radio', { name: 'Public nearby' }).click();
  await expect(page.getByRole('button', { name: 'More options' }).first()).toBeVisible();
  await saveScreenshot(page, 'feed-nearby');

  await device.updateSettings({ isOnline: false });
  await saveScreenshot(page, 'feed-offline');
});

test('empty feed segments', async ({ createUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await createUser(), locationPermission: 'denied' });
  const { page } = device;

  await device.openTab('Feed');
  await expect(page.getByText('Your places will show up here')).toBeVisible();
  await saveScreenshot(page, 'feed-mine-empty');

  await page.getByRole('radio', { name: 'Friends' }).click();
  await expect(page.getByText('Nothing from friends yet')).toBeVisible();
  await saveScreenshot(page, 'feed-friends-empty');

  await page.getByRole('radio', { name: 'Public nearby' }).click();
  await expect(page.getByText('Location is turned off')).toBeVisible();
  await saveScreenshot(page, 'feed-location-denied');

  await device.updateSettings({ locationPermission: 'granted', position: MID_ATLANTIC });
  await device.returnToForeground();
  await expect(page.getByText('No public tags nearby')).toBeVisible();
  await saveScreenshot(page, 'feed-nearby-empty');
});

test('feed loading and error', async ({ createUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  await page.route('**/tags/feed?segment=friends*', () => {});
  await page.route('**/tags/feed?segment=nearby*', route => route.fulfill(SERVER_ERROR_RESPONSE));
  await device.openTab('Feed');

  await page.getByRole('radio', { name: 'Friends' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshot(page, 'feed-loading');

  await page.getByRole('radio', { name: 'Public nearby' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await saveScreenshot(page, 'feed-error');
});

test('failed and pending tags', async ({ createUser, openApp, saveScreenshot }) => {
  const user = await createUser({ displayName: 'Robin Vale' });
  await user.createTag({ title: 'Maison Aubert', category: 'restaurant', rating: 4 });
  await user.createTag({
    title: 'Musée Rodin',
    category: 'historical',
    subcategory: 'museum',
    labels: ['garden', 'sculpture'],
    note: 'Tom says the sculpture garden is best right at opening time.',
  });
  const device = await openApp({ user });
  const { page } = device;
  await page.route('**/tags/*-*', route => route.fulfill(SERVER_ERROR_RESPONSE));
  await device.openTab('Feed');

  await page.getByRole('button', { name: 'More options' }).first().click();
  await page.getByRole('menuitem', { name: 'Mark as Want to go' }).click();
  await expect(page.getByRole('button', { name: "1 tag couldn't sync" })).toBeVisible();
  await page.route('**/tags/*-*', route => route.abort());
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('menuitem', { name: 'Mark as Want to go' }).click();
  await saveScreenshot(page, 'feed-sync-failed');

  await page.getByRole('button', { name: "1 tag couldn't sync" }).click();
  await saveScreenshot(page, 'tag-detail-sync-failed');
});
