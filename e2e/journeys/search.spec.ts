import { expect, test } from '../support/fixtures';
import { locatePin, locateResult, submitSearch } from '../support/mapScreen';
import { MILAN_CENTER } from '../support/places';

const LONDON_CENTER = { lat: 51.5074, lng: -0.1278 };
const MADRID_CENTER = { lat: 40.4168, lng: -3.7038 };

for (const [query, expectedHeading] of [
  ['Hole in the Wall', '1 result in this area'],
  ['Hole in the Wall in London', '1 result in London'],
]) {
  test(`"${query}" finds a title that contains "in"`, async ({ createUser, openApp }) => {
    const owner = await createUser();
    await owner.createTag({ title: 'Hole in the Wall', visibility: 'public', ...LONDON_CENTER });
    const { page } = await openApp({ user: await createUser(), position: LONDON_CENTER });
    await expect(locatePin(page, 'Hole in the Wall')).toBeVisible();

    await submitSearch(page, query);

    await expect(page.getByText(expectedHeading)).toBeVisible();
    await expect(locateResult(page, 'Hole in the Wall')).toBeVisible();
  });
}

test('"museum in United States" finds Chicago and not Madrid', async ({ createUser, openApp }) => {
  const owner = await createUser();
  await owner.createTag({ title: 'Field Museum', visibility: 'public' });
  await owner.createTag({ title: 'Prado Museum', visibility: 'public', ...MADRID_CENTER });
  const { page } = await openApp({ user: await createUser() });

  await submitSearch(page, 'museum in United States');

  await expect(page.getByText('1 result in United States')).toBeVisible();
  await expect(locateResult(page, 'Field Museum')).toBeVisible();
});

test('a query without a separator searches the place that ends it', async ({
  createUser,
  openApp,
}) => {
  const user = await createUser();
  await user.createTag({ title: 'Pizzeria Rossa', ...MILAN_CENTER });
  await user.createTag({ title: 'Riverwalk' });
  const { page } = await openApp({ user });
  await expect(locateResult(page, 'Riverwalk')).toBeVisible();

  await submitSearch(page, 'pizza milan');

  await expect(page.getByText('1 result in Milan')).toBeVisible();
});
