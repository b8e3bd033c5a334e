import type { Page } from '@playwright/test';
import { locateButton, locateField } from '../support/accountActions';
import { expect, test } from '../support/fixtures';
import { submitSearch } from '../support/mapScreen';
import { MILAN_CENTER } from '../support/places';

async function showPizzaResults(page: Page) {
  await submitSearch(page, 'pizza in Milan');
  await locateButton(page, 'Show list').click();
  await expect(locateButton(page, 'Pizza al Volo')).toBeVisible();
}

test("deleting an account signs out and removes its Public tags from other users' search", async ({
  createUser,
  openApp,
}) => {
  const [ana, ben] = [await createUser(), await createUser()];
  const tag = await ana.createTag({
    title: 'Pizzeria Rossa',
    visibility: 'public',
    ...MILAN_CENTER,
  });
  await ana.createList({ name: 'Milan' }, [tag]);
  await ben.createTag({ title: 'Pizza al Volo', ...MILAN_CENTER });
  const benDevice = await openApp({ user: ben });
  await showPizzaResults(benDevice.page);
  await expect(locateButton(benDevice.page, 'Pizzeria Rossa')).toBeVisible();
  const anaDevice = await openApp({ user: ana });

  await anaDevice.openTab('Profile');
  await locateButton(anaDevice.page, 'Delete account').click();
  await locateField(anaDevice.page, 'Type DELETE to confirm').fill('DELETE');
  await locateButton(anaDevice.page, 'Delete account').click();

  await expect(anaDevice.page.getByText('Your account has been deleted')).toBeVisible();
  await expect(locateButton(anaDevice.page, 'Sign in')).toBeVisible();
  await benDevice.restartApp();
  await showPizzaResults(benDevice.page);
  await expect(locateButton(benDevice.page, 'Pizzeria Rossa')).toBeHidden();
});
