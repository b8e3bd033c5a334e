import { randomUUID } from 'node:crypto';
import { updateTag } from '../../src/api/generated';
import { dragRowWithoutDrop, locateListRows, openList } from '../support/lists';
import { expect, test } from '../support/screenshotFixtures';

test('own list', async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await logInSeedUser('alex') });
  const { page } = device;

  await openList(device, 'Chicago for visitors');
  await saveScreenshot(page, 'list-detail');

  await page.getByRole('button', { name: 'Expand map' }).click();
  await page.getByRole('button', { name: /, pin 2$/ }).dispatchEvent('click');
  await saveScreenshot(page, 'list-detail-map');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Add places' }).click();
  await page.getByRole('checkbox').nth(1).click();
  await saveScreenshot(page, 'list-detail-add-places');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard' }).click();

  await page.getByRole('button', { name: 'Delete' }).click();
  await saveScreenshot(page, 'list-detail-delete');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Rename' }).click();
  await saveScreenshot(page, 'list-detail-rename');
});

test('dragged row', async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await logInSeedUser('alex') });
  await openList(device, 'Italy by train');

  await dragRowWithoutDrop(device.page, 2, 1);
  await saveScreenshot(device.page, 'list-detail-dragging');
});

test('row menu after scrolling', async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await logInSeedUser('alex') });
  await openList(device, 'Chicago for visitors');

  await locateListRows(device.page).last().hover();
  await saveScreenshot(device.page, 'list-detail-scrolled');

  await device.page.mouse.down();
  await expect(device.page.getByRole('menu')).toBeVisible();
  await saveScreenshot(device.page, 'list-detail-row-menu');
});

test('sharing a list with hidden places', async ({ createUser, openApp, saveScreenshot }) => {
  const [user, friend] = [await createUser(), await createUser()];
  await user.addFriend(friend);
  const friendTag = await friend.createTag({ visibility: 'friends' });
  await user.createList({ name: 'Anniversary weekend' }, [
    await user.createTag({ title: 'Corner table at Lula', category: 'restaurant', rating: 5 }),
    await user.createTag({ title: 'Lily pool', visitStatus: 'planned', lat: 41.925, lng: -87.634 }),
    friendTag,
  ]);
  await updateTag({
    client: friend.client,
    path: { tagId: friendTag.id },
    body: { visibility: 'private' },
  });
  const device = await openApp({ user });
  const { page } = device;

  await openList(device, 'Anniversary weekend');
  await saveScreenshot(page, 'list-detail-unavailable-place');

  await page.getByRole('button', { name: 'Share' }).click();
  await saveScreenshot(page, 'list-detail-share-private');

  await page.getByRole('radio', { name: 'Friends' }).click();
  await saveScreenshot(page, 'list-detail-less-visible-tags');
});

test('empty list', async ({ createUser, openApp, saveScreenshot }) => {
  const user = await createUser();
  await user.createList({ name: 'Lisbon in May', description: 'Five days, no fixed plans.' });
  const device = await openApp({ user });

  await openList(device, 'Lisbon in May');
  await saveScreenshot(device.page, 'list-detail-empty');

  await device.page.getByRole('button', { name: 'Add places' }).click();
  await saveScreenshot(device.page, 'list-detail-add-places-empty');
});

test("a friend's list", async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await logInSeedUser('alex') });
  const { page } = device;
  await device.openTab('Friends');
  await page.getByRole('button', { name: 'Giulia Conti, @giulia' }).click();

  await page.getByRole('button', { name: 'Milan like a local' }).click();
  await expect(locateListRows(page).first()).toBeVisible();
  await saveScreenshot(page, 'list-detail-shared');

  await device.updateSettings({ isOnline: false });
  await page.getByRole('button', { name: 'More options' }).click();
  await saveScreenshot(page, 'list-detail-shared-offline');
});

test('unavailable and loading', async ({ createUser, openApp, saveScreenshot }) => {
  const buildLink = () => `pinfolio://share/lists/${randomUUID()}`;
  const device = await openApp({ user: await createUser(), link: buildLink() });
  const { page } = device;

  await expect(page.getByText("This list isn't available")).toBeVisible();
  await saveScreenshot(page, 'list-detail-unavailable');

  await page.route('**/lists/*', () => {});
  await device.openLink(buildLink());
  await saveScreenshot(page, 'list-detail-loading');
});
