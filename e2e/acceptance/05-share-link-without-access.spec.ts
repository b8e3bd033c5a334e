import type { TestUser } from '../support/TestUser';
import { expect, test as baseTest } from '../support/fixtures';
import { readSharedLink } from '../support/sharing';

const test = baseTest.extend<{ owner: TestUser; shareLink: string }>({
  owner: async ({ createUser }, provide) => provide(await createUser()),

  shareLink: async ({ owner, openApp }, provide) => {
    await owner.createTag({ title: 'Our corner café', visibility: 'friends' });
    const device = await openApp({ user: owner });
    await device.openTab('Feed');
    await device.page.getByRole('button', { name: 'Our corner café', exact: true }).click();
    await device.page.getByRole('button', { name: 'Share link' }).click();
    await provide(await readSharedLink(device));
  },
});

test('the link to a Friends tag is unavailable to a non-friend', async ({
  createUser,
  openApp,
  shareLink,
}) => {
  const { page } = await openApp({ user: await createUser(), link: shareLink });

  await expect(page.getByText("This tag isn't available")).toBeVisible();
  await expect(page.getByText('Our corner café')).toHaveCount(0);
});

test('the link to a Friends tag opens for a friend', async ({
  createUser,
  openApp,
  owner,
  shareLink,
}) => {
  const friend = await createUser();
  await owner.addFriend(friend);

  const { page } = await openApp({ user: friend, link: shareLink });

  await expect(page.getByRole('heading', { name: 'Our corner café' })).toBeVisible();
});
