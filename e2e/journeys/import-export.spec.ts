import type { Device } from '../support/Device';
import { expect, test } from '../support/fixtures';
import { chooseImportFile, openImportScreen } from '../support/importScreen';
import { locateResult, submitSearch } from '../support/mapScreen';

const SPREADSHEET = [
  'Name;Latitude;Longitude;Note',
  'Pizzeria Rossa;45,4642;9,19;Book ahead',
  'Pinacoteca;45,472;9,188;',
  'Café Uno;;;Try the bun',
].join('\r\n');

async function importSpreadsheet(device: Device) {
  await openImportScreen(device);
  await chooseImportFile(device, 'Milan weekend.csv', SPREADSHEET);
  await device.page.getByRole('button', { name: 'Import 2 places' }).click();
  await expect(device.page.getByRole('heading', { name: '2 places imported' })).toBeVisible();
}

async function exportFile(device: Device, formatName: string) {
  const { page } = device;
  await device.openTab('Profile');
  await page.getByRole('button', { name: 'Export my data' }).click();
  await page.getByRole('radio', { name: formatName }).click();
  return device.receiveSharedFile(page.getByRole('button', { name: 'Export', exact: true }));
}

test('an imported file becomes a list of tags', async ({ createUser, openApp }) => {
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  await importSpreadsheet(device);

  await page.getByRole('button', { name: 'See your lists' }).click();
  await page.getByRole('button', { name: 'Milan weekend' }).click();

  await expect(page.getByRole('button', { name: 'Pizzeria Rossa' }).first()).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pinacoteca' }).first()).toBeVisible();
});

test('an imported tag is found by search', async ({ createUser, openApp }) => {
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  await importSpreadsheet(device);
  await page.getByRole('button', { name: 'See your lists' }).click();
  await device.openTab('Map');

  await submitSearch(page, 'piza in Milan');

  await expect(locateResult(page, 'Pizzeria Rossa')).toBeVisible();
});

test('a row without coordinates can be located after a restart', async ({
  createUser,
  openApp,
}) => {
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  await importSpreadsheet(device);
  await device.restartApp();
  await openImportScreen(device);

  await page.getByRole('button', { name: '1 place needs a location' }).click();
  await page.getByRole('button', { name: 'Café Uno' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue(/Chicago/);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'See your lists' }).click();

  await expect(page.getByRole('button', { name: 'Milan weekend' })).toContainText('3 places');
});

test('a GeoJSON export imports into another account', async ({ createUser, openApp }) => {
  const owner = await createUser();
  await owner.createList({ name: 'Bars/Cafés: 2025' }, [
    await owner.createTag({ title: 'Fish & Chips <3' }),
  ]);
  const file = await exportFile(await openApp({ user: owner }), 'GeoJSON');
  const device = await openApp({ user: await createUser() });
  const { page } = device;

  await openImportScreen(device);
  await chooseImportFile(device, file.name, file.content);
  await page.getByRole('button', { name: 'Import 1 place' }).click();
  await page.getByRole('button', { name: 'See your lists' }).click();

  await expect(page.getByRole('button', { name: 'Bars/Cafés: 2025' })).toContainText('1 place');
});

test('the ZIP export holds the photos', async ({ createUser, openApp }) => {
  const user = await createUser();
  const photo = await user.uploadPhoto('pizza.jpg');
  await user.createTag({ title: 'Pizzeria Rossa', photoIds: [photo.id] });

  const file = await exportFile(await openApp({ user }), 'Everything, with photos (ZIP)');

  expect(file.content.includes(`photos/${photo.id}.jpg`)).toBe(true);
});
