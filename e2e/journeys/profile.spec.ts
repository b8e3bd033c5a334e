import { locateButton, locateField } from '../support/accountActions';
import { expect, test } from '../support/fixtures';

test('a friend sees the edited name, handle and photo', async ({ createUser, openApp }) => {
  const [ana, ben] = [await createUser(), await createUser()];
  await ana.addFriend(ben);
  const anaDevice = await openApp({ user: ana });
  const { page } = anaDevice;

  await anaDevice.openTab('Profile');
  await locateButton(page, 'Edit profile').click();
  await locateButton(page, 'Change photo').click();
  await anaDevice.pickPhotos(page.getByRole('menuitem', { name: 'Choose from library' }), [
    'pizza.jpg',
  ]);
  await expect(page.getByText('Photo updated')).toBeVisible();
  await locateField(page, 'Display name').fill('Ana Bell');
  await locateField(page, 'Handle').fill('@Ana_Bell');
  await locateButton(page, 'Save').click();
  await expect(page.getByText('Profile saved')).toBeVisible();

  const benDevice = await openApp({ user: ben });
  const avatarResponse = benDevice.page.waitForResponse(`**/users/${ana.id}/avatar/*`);
  await benDevice.openTab('Friends');
  await expect(benDevice.page.getByText('Ana Bell')).toBeVisible();
  await expect(benDevice.page.getByText('@ana_bell')).toBeVisible();
  expect((await avatarResponse).status()).toBe(200);
});
