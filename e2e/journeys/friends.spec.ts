import { deleteFriendship, updateTag } from '../../src/api/generated';
import { expect, test } from '../support/fixtures';

test('a request found by handle raises the badge of its recipient', async ({
  createUser,
  openApp,
}) => {
  const recipientDevice = await openApp({
    user: await createUser({ handle: 'ben', displayName: 'Ben' }),
  });
  const senderDevice = await openApp({ user: await createUser() });

  await senderDevice.openTab('Friends');
  await senderDevice.page.getByLabel('Search by handle').fill('@Ben');
  await senderDevice.page.getByRole('button', { name: 'Add friend, Ben' }).click();

  await expect(senderDevice.page.getByText('Requested')).toBeVisible();
  await expect(recipientDevice.page.getByRole('tab', { name: 'Friends, 1 new' })).toBeVisible();
});

test('the sender sees an accepted request without a refresh', async ({ createUser, openApp }) => {
  const [sender, recipient] = [await createUser({ displayName: 'Ana' }), await createUser()];
  await sender.requestFriendship(recipient);
  const senderDevice = await openApp({ user: sender });
  await senderDevice.openTab('Friends');
  await expect(senderDevice.page.getByRole('heading', { name: 'Sent 1' })).toBeVisible();

  const recipientDevice = await openApp({ user: recipient });
  await recipientDevice.openTab('Friends');
  await recipientDevice.page.getByRole('button', { name: 'Accept, Ana' }).click();

  await expect(senderDevice.page.getByRole('heading', { name: 'Your friends 1' })).toBeVisible();
});

test("a friend's new tag appears on the open map", async ({ createUser, openApp }) => {
  const [viewer, friend] = [await createUser(), await createUser()];
  await viewer.addFriend(friend);
  const { page } = await openApp({ user: viewer });
  await expect(page.getByText('Long-press anywhere')).toBeVisible();

  await friend.createTag({ title: 'Night market', visibility: 'friends' });

  await expect(page.getByRole('button', { name: 'Night market, pin' })).toBeVisible();
});

test("a friend's new tag appears in the open feed", async ({ createUser, openApp }) => {
  const [viewer, friend] = [await createUser(), await createUser()];
  await viewer.addFriend(friend);
  const device = await openApp({ user: viewer });
  await device.openTab('Feed');
  await device.page.getByRole('radio', { name: 'Friends' }).click();
  await expect(device.page.getByText('Nothing from friends yet')).toBeVisible();

  await friend.createTag({ title: 'Night market', visibility: 'friends' });

  await expect(
    device.page.getByRole('button', { name: 'Night market', exact: true }),
  ).toBeVisible();
});

test('a tag that turns Private leaves the open map', async ({ createUser, openApp }) => {
  const [viewer, friend] = [await createUser(), await createUser()];
  await viewer.addFriend(friend);
  const tag = await friend.createTag({ title: 'Night market', visibility: 'friends' });
  const { page } = await openApp({ user: viewer });
  await expect(page.getByRole('button', { name: 'Night market, pin' })).toBeVisible();

  await updateTag({
    client: friend.client,
    path: { tagId: tag.id },
    body: { visibility: 'private' },
  });

  await expect(page.getByRole('button', { name: 'Night market' })).toHaveCount(0);
});

test('an open Friends list closes when its owner ends the friendship', async ({
  createUser,
  openApp,
}) => {
  const [viewer, owner] = [await createUser(), await createUser()];
  const friendship = await viewer.addFriend(owner);
  const list = await owner.createList({ name: 'Our places', visibility: 'friends' });
  const { page } = await openApp({ user: viewer, link: `pinfolio://share/lists/${list.id}` });
  await expect(page.getByRole('heading', { name: 'Our places' })).toBeVisible();

  await deleteFriendship({ client: owner.client, path: { friendshipId: friendship.id } });

  await expect(page.getByText("This list isn't available")).toBeVisible();
});
