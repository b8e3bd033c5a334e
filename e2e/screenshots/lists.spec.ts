import { expect, test } from '../support/screenshotFixtures';

test('own and shared lists', async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await logInSeedUser('alex') });
  const { page } = device;

  await device.openTab('Lists');
  await expect(page.getByRole('button', { name: 'Italy by train' })).toBeVisible();
  await saveScreenshot(page, 'lists');

  await page.getByRole('button', { name: 'Italy by train' }).hover();
  await page.mouse.wheel(0, 1000);
  await saveScreenshot(page, 'lists-shared');
});

test('no lists, then a new one offline', async ({ createUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await createUser() });
  const { page } = device;

  await device.openTab('Lists');
  await expect(page.getByText('No lists yet')).toBeVisible();
  await saveScreenshot(page, 'lists-empty');

  await device.updateSettings({ isOnline: false });
  await page.getByRole('button', { name: 'Create a list' }).click();
  await saveScreenshot(page, 'lists-new');

  await page.getByRole('button', { name: 'Create list' }).click();
  await saveScreenshot(page, 'lists-new-invalid');

  await page
    .getByRole('textbox', { name: 'Name' })
    .fill('Bakeries to try before the end of the summer');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 10, y: 10 } });
  await saveScreenshot(page, 'lists-new-discard');

  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Create list' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await saveScreenshot(page, 'lists-offline');
});

test('loading', async ({ createUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await createUser(), isOnline: false });
  await device.page.route('**/sync*', () => {});
  await device.updateSettings({ isOnline: true });

  await device.openTab('Lists');
  await saveScreenshot(device.page, 'lists-loading');
});

test('save to list', async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await logInSeedUser('alex') });
  const { page } = device;
  await device.openTab('Lists');
  await page.getByRole('button', { name: 'Italy by train' }).click();
  await page.getByRole('button', { name: /^\d+\. Duomo rooftop/ }).click();

  await page.getByRole('button', { name: 'Saved', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Coffee worth the walk' }).click();
  await saveScreenshot(page, 'save-to-list');

  await page.getByRole('button', { name: 'New list' }).click();
  await saveScreenshot(page, 'save-to-list-new');
});
