import { randomUUID } from 'node:crypto';
import { expect, test } from '../support/screenshotFixtures';

test("a friend's tag", async ({ logInSeedUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await logInSeedUser('alex') });
  const { page } = device;
  await device.openTab('Feed');
  await page.getByRole('radio', { name: 'Friends' }).click();

  await page.getByRole('button', { name: 'Blue Hour Terrace' }).click();
  await expect(page.getByRole('heading', { name: 'Blue Hour Terrace' })).toBeVisible();
  await saveScreenshot(page, 'tag-detail');

  await page.getByRole('button', { name: 'Photo 2 of 2' }).click();
  await saveScreenshot(page, 'tag-detail-photo-viewer');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'More options' }).click();
  await saveScreenshot(page, 'tag-detail-menu');
});

test('an own tag with long text and no photo', async ({ createUser, openApp, saveScreenshot }) => {
  const user = await createUser({ displayName: 'Robin Vale' });
  const tag = await user.createTag({
    title: 'The very old reading room above the second-hand bookshop by the river',
    category: 'historical',
    visitStatus: 'planned',
    labels: ['books', 'rainy day', 'quiet', 'architecture', 'free entry', 'hidden staircase'],
    note: 'Ask at the till for the key, then take the narrow stairs behind the poetry. '.repeat(6),
  });
  const { page } = await openApp({ user, link: `pinfolio://share/tags/${tag.id}` });

  await expect(page.getByRole('button', { name: 'Add photos' })).toBeVisible();
  await saveScreenshot(page, 'tag-detail-without-photo');

  await page.getByRole('button', { name: 'Read more' }).click();
  await page.mouse.wheel(0, 1000);
  await saveScreenshot(page, 'tag-detail-scrolled');

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await saveScreenshot(page, 'tag-detail-delete');
});

test('a tag that does not load', async ({ createUser, openApp, saveScreenshot }) => {
  const device = await openApp({
    user: await createUser(),
    link: `pinfolio://share/tags/${randomUUID()}`,
  });
  const { page } = device;

  await expect(page.getByText("This tag isn't available")).toBeVisible();
  await saveScreenshot(page, 'tag-detail-unavailable');

  await page.route('**/tags/*-*', () => {});
  await device.openLink(`pinfolio://share/tags/${randomUUID()}`);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshot(page, 'tag-detail-loading');

  await device.updateSettings({ isOnline: false });
  await device.openLink(`pinfolio://share/tags/${randomUUID()}`);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await saveScreenshot(page, 'tag-detail-offline');
});
