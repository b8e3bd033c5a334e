import { expect, test } from '../support/fixtures';
import { MILAN_CENTER } from '../support/places';

test('the location button fills in the address within 3 seconds', async ({
  createUser,
  openApp,
}) => {
  const { page } = await openApp({ user: await createUser(), position: MILAN_CENTER });
  await page.getByRole('button', { name: 'Tag a place' }).click();

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue(/Milan, Italy$/, {
    timeout: 3000,
  });
});
