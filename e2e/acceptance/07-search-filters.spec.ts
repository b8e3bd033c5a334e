import { expect, test } from '../support/fixtures';
import { locatePin, locateResult, submitSearch, toggleChip } from '../support/mapScreen';
import { MILAN_CENTER } from '../support/places';

const TAGS = [
  { title: 'Pizza Rossa', category: 'restaurant', subcategory: 'italian' },
  { title: 'Pizza al Volo', category: 'restaurant', subcategory: 'street_food' },
  { title: 'Pizza Terrace', category: 'place', subcategory: 'viewpoint' },
] as const;

test('Restaurant then Italian leaves the same results in the list and on the map', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  for (const tag of TAGS) {
    await owner.createTag({ ...tag, visibility: 'public', ...MILAN_CENTER });
  }
  const { page } = await openApp({ user: await createUser() });
  await submitSearch(page, 'pizza in Milan');
  await page.getByRole('button', { name: 'Show list' }).click();
  await expect(page.getByText('3 results in Milan')).toBeVisible();

  await toggleChip(page, 'Restaurant');
  await toggleChip(page, 'Italian');

  await expect(page.getByText('1 result in Milan')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Pizza/ })).toHaveText([/Pizza Rossa/]);

  await page.getByRole('button', { name: 'Show map' }).click();

  await expect(page.getByText('1 result in Milan')).toBeVisible();
  await expect(locatePin(page, 'Pizza Rossa')).toBeVisible();
  await expect(locateResult(page, 'Pizza Rossa')).toBeVisible();
});
