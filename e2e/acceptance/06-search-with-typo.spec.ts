import { isInsideBbox } from '../../src/domain/geometry';
import { expect, test } from '../support/fixtures';
import { locateResult, submitSearch } from '../support/mapScreen';
import { MILAN_CENTER } from '../support/places';

test('"piza in Milan" shades Milan and lists Pizzeria Rossa', async ({ createUser, openApp }) => {
  const owner = await createUser();
  await owner.createTag({ title: 'Pizzeria Rossa', visibility: 'public', ...MILAN_CENTER });
  const device = await openApp({ user: await createUser() });
  const { page } = device;

  await submitSearch(page, 'piza in Milan');

  await expect(page.getByTestId('map-polygon')).toBeVisible();
  await expect
    .poll(async () => isInsideBbox(MILAN_CENTER, (await device.getMapViewport()).bbox))
    .toBe(true);

  await page.getByRole('button', { name: 'Show list' }).click();

  await expect(page.getByRole('heading', { name: '1 result in Milan' })).toBeVisible();
  await expect(locateResult(page, 'Pizzeria Rossa')).toBeVisible();
});
