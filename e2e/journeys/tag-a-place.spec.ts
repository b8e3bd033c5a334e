import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

async function submitCredentials(page: Page, buttonName: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill('robin@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('lantern-orchard-42');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
}

test('a new user tags, edits and deletes a place, on two phones', async ({ openApp }) => {
  const device = await openApp();
  const { page } = device;

  await test.step('sign up', async () => {
    await page.getByRole('button', { name: 'Create an account' }).click();
    await expect(page.getByText('Create your account')).toBeVisible();
    await submitCredentials(page, 'Create account');

    await expect(page.getByText('Long-press anywhere to tag your first place')).toBeVisible();
  });

  await test.step('tag a place', async () => {
    await device.longPressMap();
    await page.getByRole('button', { name: 'Add photos' }).click();
    await device.pickPhotos(page.getByRole('button', { name: 'Choose from library' }), [
      'pizza.jpg',
    ]);
    await page.getByRole('textbox', { name: 'Title' }).fill('Corner slice');
    await page.getByRole('radio', { name: '4 stars' }).click();
    await page.getByRole('textbox', { name: 'Labels' }).pressSequentially('Pizza,late night\n');
    await page.getByRole('textbox', { name: 'Note' }).fill('Ask for the crisp end.');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByRole('button', { name: 'Corner slice, pin' })).toBeVisible();
  });

  await test.step('open it from Feed', async () => {
    await device.openTab('Feed');
    await page.getByRole('button', { name: 'Corner slice', exact: true }).click();

    await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
    await expect(page.getByRole('img', { name: '4 of 5 stars' })).toBeVisible();
    await expect(page.getByText('late night').last()).toBeVisible();
    await expect(page.getByText('Ask for the crisp end.').last()).toBeVisible();
  });

  await test.step('edit it', async () => {
    await page.getByRole('button', { name: 'Edit' }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill('Best corner slice');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByRole('heading', { name: 'Best corner slice' })).toBeVisible();
  });

  const otherDevice = await openApp();

  await test.step('find it after signing in on another phone', async () => {
    await submitCredentials(otherDevice.page, 'Sign in');
    await otherDevice.openTab('Feed');

    await expect(
      otherDevice.page.getByRole('button', { name: 'Best corner slice' }).locator('img'),
    ).toBeAttached();
  });

  await test.step('delete it from both phones', async () => {
    await page.getByRole('button', { name: 'More options' }).click();
    await page.getByRole('menuitem', { name: 'Delete' }).click();
    await page.getByRole('button', { name: 'Delete' }).click();

    await expect(page.getByText('Your places will show up here')).toBeVisible();
    await expect(otherDevice.page.getByText('Your places will show up here')).toBeVisible();
  });
});
