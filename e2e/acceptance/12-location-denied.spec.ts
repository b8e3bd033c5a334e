import { expect, test } from '../support/fixtures';
import { toggleChip } from '../support/mapScreen';

test('Near me without the location permission explains it and offers Settings', async ({
  createUser,
  openApp,
}) => {
  const device = await openApp({ user: await createUser(), locationPermission: 'denied' });
  const { page } = device;

  await toggleChip(page, 'Near me');

  await expect(page.getByText('Pinfolio uses your location to find tags near you')).toBeVisible();

  await page.getByRole('button', { name: 'Open Settings' }).click();

  await expect.poll(() => device.listSystemRequests()).toMatchObject([{ type: 'openSettings' }]);
});
