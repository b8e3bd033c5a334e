import { deleteFriendship, updateTag } from '../../src/api/generated';
import { expect, test } from '../support/fixtures';
import { locateListRows, openList } from '../support/lists';
import { readSharedLink } from '../support/sharing';

test('a share link from a cold start resumes after sign-in', async ({ createUser, openApp }) => {
  const [owner, viewer] = [await createUser(), await createUser()];
  const tag = await owner.createTag({ title: 'Harbour steps', visibility: 'public' });
  const { page } = await openApp({ link: `pinfolio://share/tags/${tag.id}` });

  await page.getByRole('textbox', { name: 'E-mail' }).fill(viewer.email);
  await page.getByLabel('Password', { exact: true }).fill(viewer.password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Harbour steps' })).toBeVisible();
});

for (const { choice, expectedRows } of [
  { choice: 'Change 1 tag to Public', expectedRows: [/Harbour steps/, /Our flat/] },
  { choice: 'Share as is', expectedRows: [/Harbour steps/] },
]) {
  test(`a stranger opens a list that was shared with "${choice}"`, async ({
    createUser,
    openApp,
  }) => {
    const owner = await createUser();
    await owner.createList({ name: 'Porto' }, [
      await owner.createTag({ title: 'Harbour steps', visibility: 'public' }),
      await owner.createTag({ title: 'Our flat', visibility: 'private' }),
    ]);
    const ownerDevice = await openApp({ user: owner });
    await openList(ownerDevice, 'Porto');

    await ownerDevice.page.getByRole('button', { name: 'Share' }).click();
    await ownerDevice.page.getByRole('radio', { name: 'Public' }).click();
    await ownerDevice.page.getByRole('button', { name: choice }).click();
    const link = await readSharedLink(ownerDevice);
    const { page } = await openApp({ user: await createUser(), link });

    await expect(locateListRows(page)).toHaveText(expectedRows);
  });
}

test("another user's saved tag is readable offline after a restart", async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const tag = await owner.createTag({
    title: 'Harbour steps',
    note: 'Best at low tide.',
    visibility: 'public',
  });
  const device = await openApp({
    user: await createUser(),
    link: `pinfolio://share/tags/${tag.id}`,
  });
  const { page } = device;
  await page.getByRole('button', { name: 'Save to list' }).click();
  await page.getByRole('textbox', { name: 'List name' }).fill('Porto');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Saved to Porto')).toBeVisible();

  await device.updateSettings({ isOnline: false });
  await device.restartApp();
  await openList(device, 'Porto');
  await locateListRows(page).click();

  await expect(page.getByText('Best at low tide.').first()).toBeVisible();
});

test("a friend's opened list is readable offline after a restart", async ({
  createUser,
  openApp,
}) => {
  const [owner, viewer] = [await createUser(), await createUser()];
  await owner.addFriend(viewer);
  const tag = await owner.createTag({ title: 'Harbour steps', visibility: 'friends' });
  await owner.createList({ name: 'Porto', visibility: 'friends' }, [tag]);
  const device = await openApp({ user: viewer });
  await openList(device, 'Porto');
  await expect(locateListRows(device.page)).toHaveCount(1);

  await device.updateSettings({ isOnline: false });
  await device.restartApp();
  await openList(device, 'Porto');

  await expect(locateListRows(device.page)).toHaveText([/Harbour steps/]);
});

test("a removed friend's list leaves the offline copies", async ({ createUser, openApp }) => {
  const [owner, viewer] = [await createUser(), await createUser()];
  const friendship = await owner.addFriend(viewer);
  const list = await owner.createList({ name: 'Porto', visibility: 'friends' });
  const device = await openApp({ user: viewer });
  const { page } = device;
  await openList(device, 'Porto');
  await expect(page.getByRole('heading', { name: 'Porto' })).toBeVisible();

  await deleteFriendship({ client: owner.client, path: { friendshipId: friendship.id } });
  await expect(page.getByText("This list isn't available")).toBeVisible();
  await device.updateSettings({ isOnline: false });
  await device.launchApp({ link: `pinfolio://share/lists/${list.id}` });

  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
});

test('a saved tag that turns Private is replaced by a notice', async ({ createUser, openApp }) => {
  const [owner, viewer] = [await createUser(), await createUser()];
  await owner.addFriend(viewer);
  const tag = await owner.createTag({ title: 'Harbour steps', visibility: 'friends' });
  await viewer.createList({ name: 'Porto' }, [tag]);
  const device = await openApp({ user: viewer });
  await openList(device, 'Porto');
  await expect(locateListRows(device.page)).toHaveCount(1);

  await updateTag({
    client: owner.client,
    path: { tagId: tag.id },
    body: { visibility: 'private' },
  });

  await expect(device.page.getByText('1 place is no longer available')).toBeVisible();
  await expect(locateListRows(device.page)).toHaveCount(0);
});
