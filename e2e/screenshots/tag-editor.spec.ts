import type { Device } from '../support/Device';
import { expect, test } from '../support/screenshotFixtures';
import { SERVER_ERROR_RESPONSE } from '../support/serverError';

async function saveAndOpenTagWithPhotos(device: Device) {
  const { page } = device;
  await device.openTab('Feed');
  await page.getByRole('button', { name: 'Tag a place' }).first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Corner slice');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await device.pickPhotos(page.getByRole('button', { name: 'Choose from library' }), [
    'pizza.jpg',
    'cafe-interior.jpg',
  ]);
  await expect(page.getByRole('button', { name: 'Remove photo 2' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Corner slice' }).click();
}

test('a new tag', async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await logInSeedUser('alex') });
  const { page } = device;
  await device.openTab('Feed');

  await page.getByRole('button', { name: 'Tag a place' }).click();
  await saveScreenshot(page, 'tag-editor-empty');

  await page.getByRole('button', { name: 'Add photos' }).click();
  await saveScreenshot(page, 'tag-editor-photo-sheet');
  await device.pickPhotos(page.getByRole('button', { name: 'Choose from library' }), [
    'cafe-interior.jpg',
    'croissant.jpg',
    'latte.jpg',
  ]);

  await page.getByRole('textbox', { name: 'Title' }).fill('Maison Aubert');
  await page.getByRole('textbox', { name: 'Address' }).fill('Michigan');
  await expect(page.getByRole('button', { name: 'Michigan, United States' }).first()).toBeVisible();
  await saveScreenshot(page, 'tag-editor-address-suggestions');
  await page.getByRole('button', { name: '111 S Michigan Ave' }).click();

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('checkbox', { name: 'Restaurant' }).click();
  await page.getByRole('checkbox', { name: 'Bakery' }).click();
  await page.getByRole('textbox', { name: 'Labels' }).fill('breakfast, pastry,');
  await page.getByRole('textbox', { name: 'Note' }).fill('Go before 9 for warm croissants.');
  await page.getByRole('textbox', { name: 'Title' }).click();
  await page.mouse.wheel(0, -1000);
  await saveScreenshot(page, 'tag-editor');

  await page.getByRole('button', { name: 'Adjust pin' }).click();
  await saveScreenshot(page, 'tag-editor-adjust-pin');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Visibility' }).click();
  await saveScreenshot(page, 'tag-editor-visibility');
  await page.getByRole('radio', { name: 'Private' }).click();

  await page.getByRole('button', { name: 'Add to lists' }).click();
  await saveScreenshot(page, 'tag-editor-lists');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Close' }).click();
  await saveScreenshot(page, 'tag-editor-discard');
});

test('an existing tag', async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await logInSeedUser('alex') });
  const { page } = device;
  await device.openTab('Feed');
  await page.getByRole('button', { name: 'More options' }).first().click();

  await page.getByRole('menuitem', { name: 'Edit' }).click();
  await expect(page.getByRole('heading', { name: 'Edit tag' })).toBeVisible();
  await page.getByRole('button', { name: 'Delete tag' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'tag-editor-existing');
});

test('denied permissions and invalid fields', async ({ createUser, openApp, saveScreenshot }) => {
  const device = await openApp({
    user: await createUser(),
    isPhotoPermissionGranted: false,
    locationPermission: 'denied',
  });
  const { page } = device;
  await device.openTab('Feed');
  await page.getByRole('button', { name: 'Tag a place' }).first().click();
  await device.updateSettings({ isOnline: false });

  await page.getByRole('button', { name: 'Add photos' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Add a title')).toBeVisible();
  await page.getByRole('textbox', { name: 'Address' }).fill('Old Mill');
  await saveScreenshot(page, 'tag-editor-errors');

  await page.getByRole('button', { name: 'Use my location' }).click();
  await saveScreenshot(page, 'tag-editor-location-denied');
});

test('a photo upload in progress', async ({ createUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  await page.route('**/photos', () => {});

  await saveAndOpenTagWithPhotos(device);
  await saveScreenshot(page, 'tag-detail-pending');

  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(page.getByRole('progressbar', { name: 'Uploading photo 1' })).toBeVisible();
  await saveScreenshot(page, 'tag-editor-uploading');
});

test('a failed photo upload', async ({ createUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  await page.route('**/photos', route => route.fulfill(SERVER_ERROR_RESPONSE));
  await saveAndOpenTagWithPhotos(device);

  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(page.getByRole('button', { name: 'Retry uploading photo 1' })).toBeVisible();
  await saveScreenshot(page, 'tag-editor-upload-failed');
});

test('a failed storage write', async ({ createUser, openApp, saveScreenshot }) => {
  const { page } = await openApp({ user: await createUser() });
  await page.getByRole('button', { name: 'Tag a place' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Maison Aubert');
  await page.evaluate(() => {
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
  });

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText("Couldn't save this tag")).toBeVisible();
  await saveScreenshot(page, 'tag-editor-storage-failed');
});
