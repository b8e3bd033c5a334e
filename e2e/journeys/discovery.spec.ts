import { expect, test } from '../support/fixtures';
import { locatePin, locateResult, toggleChip } from '../support/mapScreen';
import { CHICAGO_CENTER, MILAN_CENTER } from '../support/places';

const KILOMETERS_PER_DEGREE = 111.195;

test.use({ locale: 'en-IE' });

test('Near me widens to 25 km and sorts by distance', async ({ createUser, openApp }) => {
  const owner = await createUser();
  for (const distanceKm of [12, 30, 1, 4]) {
    const lat = CHICAGO_CENTER.lat + distanceKm / KILOMETERS_PER_DEGREE;
    await owner.createTag({ title: `Stop ${distanceKm}.`, visibility: 'public', lat });
  }
  const { page } = await openApp({ user: await createUser() });

  await toggleChip(page, 'Near me');
  await page.getByRole('button', { name: 'Show list' }).click();

  await expect(page.getByText('Widened to 25 km')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Stop/ })).toContainText([
    'Stop 1.',
    'Stop 4.',
    'Stop 12.',
  ]);
});

test('Popular here ranks the Public tags in view by saves and rating', async ({
  createUser,
  openApp,
}) => {
  const owner = await createUser();
  const savedTag = await owner.createTag({ title: 'Spot saved', rating: 4, visibility: 'public' });
  await owner.createTag({ title: 'Spot rated', rating: 5, visibility: 'public' });
  await owner.createTag({ title: 'Spot private', rating: 5, visibility: 'private' });
  await owner.createTag({ title: 'Spot abroad', rating: 5, visibility: 'public', ...MILAN_CENTER });
  const user = await createUser();
  await user.createList({ name: 'Weekend' }, [savedTag]);
  const { page } = await openApp({ user });

  await toggleChip(page, 'Popular here');

  await expect(page.getByRole('button', { name: /^Spot \w+$/ })).toHaveText([
    /#1Spot saved/,
    /#2Spot rated/,
  ]);
});

test("Tag detail's mini map shows the tag on Map", async ({ createUser, openApp }) => {
  const user = await createUser();
  await user.createTag({ title: 'Duomo', ...MILAN_CENTER });
  await user.createTag({ title: 'Riverwalk' });
  const device = await openApp({ user });
  const { page } = device;
  await expect(locatePin(page, 'Riverwalk')).toBeVisible();
  await device.openTab('Feed');
  await locateResult(page, 'Duomo').click();

  await page.getByRole('button', { name: 'Show on map' }).click();

  await expect(page.getByRole('button', { name: 'Duomo, pin, selected' })).toBeInViewport();
});
