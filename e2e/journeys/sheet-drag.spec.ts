import { expect, test } from '../support/fixtures';

test('dragging a sheet down closes it', async ({ createUser, openApp }) => {
  const { page } = await openApp({ user: await createUser() });
  await page.getByRole('button', { name: 'Tag a place' }).click();
  await page.getByRole('button', { name: 'Visibility' }).click();

  await page.getByRole('heading', { name: 'Visibility' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 830, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Visibility, Private' })).toBeVisible();
});
