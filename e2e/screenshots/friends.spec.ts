import { createBlock } from '../../src/api/generated';
import { expect, test } from '../support/screenshotFixtures';

test('friends and requests', async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await logInSeedUser('alex') });
  const { page } = device;
  const openMenu = () => page.getByRole('button', { name: 'More options, Giulia Conti' }).click();

  await device.openTab('Friends');
  await expect(page.getByText('@noah')).toBeVisible();
  await saveScreenshot(page, 'friends');

  await device.updateSettings({ isOnline: false });
  await saveScreenshot(page, 'friends-offline');
  await device.updateSettings({ isOnline: true });

  await openMenu();
  await saveScreenshot(page, 'friends-menu');

  await page.getByRole('menuitem', { name: 'Block @giulia' }).click();
  await saveScreenshot(page, 'friends-block');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await openMenu();
  await page.getByRole('menuitem', { name: 'Report user' }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await saveScreenshot(page, 'friends-report');
});

test('no friends, and search', async ({ createUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  const searchField = page.getByLabel('Search by handle');

  await device.openTab('Friends');
  await expect(page.getByText('No friends yet')).toBeVisible();
  await saveScreenshot(page, 'friends-empty');

  await searchField.fill('kenji');
  await expect(page.getByText('Kenji Mori')).toBeVisible();
  await saveScreenshot(page, 'friends-search');

  await searchField.fill('kenjy');
  await expect(page.getByText('No one found')).toBeVisible();
  await saveScreenshot(page, 'friends-search-empty');

  await page.route('**/users?*', () => {});
  await searchField.fill('giulia');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot(page, 'friends-search-loading');
});

test('profiles', async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await logInSeedUser('alex') });
  const { page } = device;
  await device.openTab('Friends');

  await page.getByRole('button', { name: 'Giulia Conti, @giulia' }).click();
  await expect(page.getByRole('heading', { name: 'Places' })).toBeVisible();
  await saveScreenshot(page, 'user-profile-friend');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Noah Lindqvist, @noah' }).click();
  await expect(page.getByRole('heading', { name: 'Places' })).toBeVisible();
  await saveScreenshot(page, 'user-profile-request');
  await page.getByRole('button', { name: 'Back' }).click();

  await device.updateSettings({ isOnline: false });
  await page.getByRole('button', { name: 'Sofía Herrera, @sofia' }).click();
  await saveScreenshot(page, 'user-profile-offline');
});

test('blocked users', async ({ createUser, openApp, saveScreenshot }) => {
  const user = await createUser();
  const blockedUser = await createUser({ displayName: 'Best Deals Daily' });
  await createBlock({ client: user.client, body: { userId: blockedUser.id } });
  const device = await openApp({ user });
  const { page } = device;

  await device.openTab('Profile');
  await page.getByRole('button', { name: 'Blocked users' }).click();
  await expect(page.getByText('Best Deals Daily')).toBeVisible();
  await saveScreenshot(page, 'blocked-users');

  await page.getByRole('button', { name: 'Unblock' }).click();
  await saveScreenshot(page, 'blocked-users-empty');
});
