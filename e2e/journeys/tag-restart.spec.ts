import { listFeedTags } from '../../src/api/generated';
import type { Device } from '../support/Device';
import type { TestUser } from '../support/TestUser';
import { expect, test } from '../support/fixtures';

const UPLOADED_TAG = { title: 'Corner slice', photos: [expect.anything()] };

async function enterTagWithPhoto(device: Device) {
  const { page } = device;
  await page.getByRole('button', { name: 'Tag a place' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Corner slice');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await device.pickPhotos(page.getByRole('button', { name: 'Take photo' }), ['pizza.jpg']);
  await expect(page.getByRole('img', { name: 'Photo 1' })).toBeAttached();
}

async function listServerTags({ client }: TestUser) {
  return (await listFeedTags({ client, query: { segment: 'mine' } })).data.results;
}

test('a draft with a photo can be saved after a restart', async ({ createUser, openApp }) => {
  const user = await createUser();
  const device = await openApp({ user });
  await enterTagWithPhoto(device);

  await device.restartApp();
  await device.page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(() => listServerTags(user)).toMatchObject([UPLOADED_TAG]);
});

test('a photo that is saved offline shows and uploads after a restart', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const device = await openApp({ user });
  const { page } = device;
  await device.updateSettings({ isOnline: false });
  await enterTagWithPhoto(device);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Tag saved')).toBeVisible();

  await device.restartApp();
  await device.openTab('Feed');
  await expect(page.getByRole('button', { name: 'Corner slice' }).locator('img')).toBeAttached();

  await device.updateSettings({ isOnline: true });
  await expect.poll(() => listServerTags(user)).toMatchObject([UPLOADED_TAG]);
});
