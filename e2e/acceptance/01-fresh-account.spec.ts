import { expect, test } from '../support/fixtures';

test('a fresh account sees the prompt on Map', async ({ createUser, openApp }) => {
  const { page } = await openApp({ user: await createUser() });

  await expect(page.getByText('Long-press anywhere to tag your first place')).toBeVisible();
  await expect(page.getByRole('button', { name: ', pin' })).toHaveCount(0);
});

test('a fresh account sees the prompt on Feed', async ({ createUser, openApp }) => {
  const device = await openApp({ user: await createUser() });

  await device.openTab('Feed');

  await expect(device.page.getByText('Your places will show up here')).toBeVisible();
  await expect(device.page.getByText('Tag a place')).toBeVisible();
});

test('a fresh account sees the prompt on Lists', async ({ createUser, openApp }) => {
  const device = await openApp({ user: await createUser() });

  await device.openTab('Lists');

  await expect(device.page.getByText('No lists yet')).toBeVisible();
  await expect(device.page.getByRole('button', { name: 'Create a list' })).toBeVisible();
});
