import { createBlock } from '../../src/api/generated';
import { expect, test } from '../support/fixtures';

test('a tag can be reported', async ({ createUser, openApp }) => {
  const owner = await createUser();
  const tag = await owner.createTag({ title: 'Cheap watches', visibility: 'public' });
  const { page } = await openApp({
    user: await createUser(),
    link: `pinfolio://share/tags/${tag.id}`,
  });

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('menuitem', { name: 'Report tag' }).click();
  await page.getByRole('radio', { name: 'Spam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Report sent')).toBeVisible();
});

test("blocking removes the user's tags from the map", async ({ createUser, openApp }) => {
  const owner = await createUser({ handle: 'deals' });
  await owner.createTag({ title: 'Cheap watches', visibility: 'public' });
  const { page } = await openApp({ user: await createUser() });
  await page.getByRole('button', { name: 'Cheap watches, pin' }).click();

  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('menuitem', { name: 'Block @deals' }).click();
  await page.getByRole('button', { name: 'Block' }).click();

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cheap watches' })).toHaveCount(0);
});

test("unblocking returns the user's Public tags to the map", async ({ createUser, openApp }) => {
  const [owner, viewer] = [await createUser({ displayName: 'Dee' }), await createUser()];
  await owner.createTag({ title: 'Cheap watches', visibility: 'public' });
  await createBlock({ client: viewer.client, body: { userId: owner.id } });
  const device = await openApp({ user: viewer });
  const { page } = device;

  await device.openTab('Profile');
  await page.getByRole('button', { name: 'Blocked users' }).click();
  await page.getByRole('button', { name: 'Unblock, Dee' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await device.openTab('Map');

  await expect(page.getByRole('button', { name: 'Cheap watches, pin' })).toBeVisible();
});
