import { listFeedTags } from '../../src/api/generated';
import { expect, test } from '../support/fixtures';

test('a tag with a photo that is saved offline is pending, then syncs', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  const device = await openApp({ user });
  const { page } = device;
  await device.updateSettings({ isOnline: false });
  await device.longPressMap();
  await page.getByRole('textbox', { name: 'Title' }).fill('Corner slice');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await device.pickPhotos(page.getByRole('button', { name: 'Take photo' }), ['pizza.jpg']);
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Corner slice, pin, Pending' })).toBeVisible();

  await device.updateSettings({ isOnline: true });
  await expect(page.getByRole('button', { name: 'Corner slice, pin, selected' })).toBeVisible();
  const { data } = await listFeedTags({ client: user.client, query: { segment: 'mine' } });
  expect(data.results).toMatchObject([{ title: 'Corner slice', photos: [expect.anything()] }]);
});
