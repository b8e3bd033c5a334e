import { expect, test } from '../support/fixtures';
import { CHICAGO_CENTER } from '../support/places';

test('a friend sees a Private tag only after it changes to Friends', async ({
  createUser,
  openApp,
}) => {
  const [owner, friend] = [await createUser(), await createUser()];
  await owner.addFriend(friend);
  await owner.createTag({ title: 'Secret garden', visibility: 'private' });
  // This pin shows that the map has loaded, so that the absence of the other one is meaningful.
  await owner.createTag({
    title: 'Town hall',
    visibility: 'friends',
    lat: CHICAGO_CENTER.lat + 0.01,
  });
  const friendDevice = await openApp({ user: friend });
  const secretPin = friendDevice.page.getByRole('button', { name: 'Secret garden, pin' });
  await expect(friendDevice.page.getByRole('button', { name: 'Town hall, pin' })).toBeVisible();
  await expect(secretPin).toHaveCount(0);

  const ownerDevice = await openApp({ user: owner });
  await ownerDevice.openTab('Feed');
  await ownerDevice.page.getByRole('button', { name: 'Secret garden', exact: true }).click();
  await ownerDevice.page.getByRole('button', { name: 'Edit' }).click();
  await ownerDevice.page.getByRole('button', { name: 'Visibility' }).click();
  await ownerDevice.page.getByRole('radio', { name: 'Friends' }).click();
  await ownerDevice.page.getByRole('button', { name: 'Save', exact: true }).click();
  await friendDevice.returnToForeground();

  await expect(secretPin).toBeVisible();
});
