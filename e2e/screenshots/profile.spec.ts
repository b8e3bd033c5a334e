import { locateButton, locateField } from '../support/accountActions';
import { expect, test } from '../support/screenshotFixtures';

test('Profile and its forms', async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await logInSeedUser('alex'), hasBaseMap: false });
  const { page } = device;
  await device.openTab('Profile');
  await expect(page.getByLabel(/^Been: /)).toBeVisible();
  await saveScreenshot(page, 'profile');

  await page.getByRole('button', { name: 'Default visibility' }).click();
  await saveScreenshot(page, 'profile-default-visibility');
  await page.getByRole('radio', { checked: true }).click();

  await locateButton(page, 'Edit profile').click();
  await saveScreenshot(page, 'profile-edit');
  await locateField(page, 'Handle').fill('giulia');
  await locateButton(page, 'Save').click();
  await expect(page.getByText('That handle is taken')).toBeVisible();
  await saveScreenshot(page, 'profile-edit-handle-taken');

  await device.updateSettings({ isPhotoPermissionGranted: false });
  await locateButton(page, 'Change photo').click();
  await saveScreenshot(page, 'profile-edit-photo-menu');
  await page.getByRole('menuitem', { name: 'Take photo' }).click();
  await saveScreenshot(page, 'profile-edit-photo-denied');

  await locateButton(page, 'Back').click();
  await saveScreenshot(page, 'profile-edit-discard');
  await locateButton(page, 'Discard').click();

  await page.getByText('Place data').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'profile-footer');

  await locateButton(page, 'Password').click();
  await saveScreenshot(page, 'profile-password');
  await locateButton(page, 'Save password').click();
  await saveScreenshot(page, 'profile-password-invalid');
});

test('new account', async ({ createUser, openApp, saveScreenshot }) => {
  const user = await createUser({ displayName: 'Maximiliana Featherstone' });
  const device = await openApp({ user, hasBaseMap: false });
  const { page } = device;
  await device.openTab('Profile');
  await saveScreenshot(page, 'profile-new-account');

  await device.updateSettings({ isOnline: false });
  await saveScreenshot(page, 'profile-offline');

  await page.getByRole('button', { name: 'Default visibility' }).click();
  await page.getByRole('radio', { name: 'Friends' }).click();
  await locateButton(page, 'Sign out').click();
  await saveScreenshot(page, 'profile-sign-out');
});

test('Delete account', async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await logInSeedUser('alex'), hasBaseMap: false });
  const { page } = device;
  const json = { code: 'server_error', message: '', fieldErrors: {} };
  await page.route('**/me', route => route.fulfill({ status: 500, json }));
  await device.openTab('Profile');
  await locateButton(page, 'Delete account').click();
  await saveScreenshot(page, 'profile-delete');

  await locateField(page, 'Type DELETE to confirm').fill('DELETE');
  await saveScreenshot(page, 'profile-delete-confirmed');

  await locateButton(page, 'Delete account').click();
  await expect(page.getByText("Couldn't delete your account")).toBeVisible();
  await saveScreenshot(page, 'profile-delete-failed');

  await device.updateSettings({ isOnline: false });
  await saveScreenshot(page, 'profile-delete-offline');
});
