import type { Page } from '@playwright/test';
import type { ImportDetail } from '../../src/api/generated';
import { chooseImportFile, openImportScreen } from '../support/importScreen';
import { expect, test } from '../support/screenshotFixtures';

const SPREADSHEET = `name,latitude,longitude,address,note,rating,list
Pizzeria Rossa,45.4642,9.19,,Book ahead,4.5,Food
Pasticceria Aurora,45.4701,9.1835,,,5,Food
Bar del Naviglio,45.4516,9.1721,,,4,Food
Pinacoteca di Brera,45.472,9.188,,,,Sights
Castello Sforzesco,45.4705,9.1793,,,,Sights
Pizzeria Rossa,45.4642,9.19,,,,Favourites
Castello Sforzesco,45.4705,9.1793,,,,Favourites
Trattoria del Ponte,,,"Via Vigevano 12, Milan",,,Food
Gelateria Luna,,,,Pistachio and fig,,Food
Cloister garden,,,,,,Sights`;

function overrideImportResponse(page: Page, overrides: Partial<ImportDetail>) {
  return page.route(/\/imports\/[\w-]+$/, async route => {
    const response = await route.fetch();
    await route.fulfill({ json: { ...(await response.json()), ...overrides } });
  });
}

test('import', async ({ createUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await createUser(), hasBaseMap: false });
  const { page } = device;
  await openImportScreen(device);
  await saveScreenshot(page, 'import-start');

  await chooseImportFile(device, 'Contacts.csv', 'name,phone\nAna,123');
  await expect(page.getByText("We couldn't read that file")).toBeVisible();
  await saveScreenshot(page, 'import-invalid-file');

  await chooseImportFile(device, 'Milan weekend.csv', SPREADSHEET);
  await expect(page.getByText('10 places found')).toBeVisible();
  await saveScreenshot(page, 'import-preview');

  await page.getByRole('button', { name: 'Import 5 places' }).click();
  await expect(page.getByRole('heading', { name: '5 places imported' })).toBeVisible();
  await saveScreenshot(page, 'import-result');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: '3 places need a location' })).toBeVisible();
  await saveScreenshot(page, 'import-recent');

  await page.getByRole('button', { name: '3 places need a location' }).click();
  await page.getByRole('button', { name: '2 duplicates skipped' }).click();
  await saveScreenshot(page, 'import-notices');
});

test('import progress', async ({ createUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await createUser(), hasBaseMap: false });
  const { page } = device;
  const counts = { newCount: 2340, importedCount: 1500 };
  await openImportScreen(device);
  await chooseImportFile(device, 'Saved places.csv', SPREADSHEET);
  await expect(page.getByText('10 places found')).toBeVisible();

  await overrideImportResponse(page, { status: 'running', ...counts });
  await page.getByRole('button', { name: 'Import 5 places' }).click();
  await expect(page.getByText('Importing your places')).toBeVisible();
  await saveScreenshot(page, 'import-running');

  await overrideImportResponse(page, { status: 'failed', ...counts });
  await expect(page.getByText("The import didn't finish")).toBeVisible();
  await saveScreenshot(page, 'import-failed');
});

test('import without a result', async ({ createUser, openApp, saveScreenshot }) => {
  const device = await openApp({ user: await createUser(), hasBaseMap: false });
  const { page } = device;
  await openImportScreen(device);

  await chooseImportFile(device, 'Hike.gpx', '<gpx><trk><name>Ridge walk</name></trk></gpx>');
  await expect(page.getByText('No places found')).toBeVisible();
  await saveScreenshot(page, 'import-no-places');

  await page.getByRole('button', { name: 'Back' }).click();
  await device.updateSettings({ isOnline: false });
  await saveScreenshot(page, 'import-offline');

  await device.updateSettings({ isOnline: true });
  await page.route('**/imports', () => {});
  await chooseImportFile(device, 'Milan weekend.csv', SPREADSHEET);
  await saveScreenshot(page, 'import-uploading');
});

test('export', async ({ createUser, openApp, saveScreenshot }) => {
  const user = await createUser({ displayName: 'Robin Vale' });
  const device = await openApp({ user, hasBaseMap: false });
  const { page } = device;
  await device.openTab('Profile');
  await page.getByRole('button', { name: 'Export my data' }).click();
  await expect(page.getByText('Nothing to export yet')).toBeVisible();
  await saveScreenshot(page, 'export-empty');

  await user.createTag({ title: 'Corner bakery' });
  await device.returnToForeground();
  await expect(page.getByRole('radio', { name: 'GeoJSON' })).toBeVisible();
  await saveScreenshot(page, 'export-formats');

  await page.route('**/exports/*', route => route.abort());
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  await expect(page.getByText("Couldn't export your data")).toBeVisible();
  await saveScreenshot(page, 'export-failed');

  await device.updateSettings({ isOnline: false });
  await saveScreenshot(page, 'export-offline');
});
