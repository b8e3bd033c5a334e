import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/createFakeServices';
import { pressControl } from '../../support/pressControl';
import { flushPromises, renderApp } from '../../support/renderApp';

async function openExportSheet({ hasTags = true } = {}) {
  const services = createFakeServices();
  const user = services.api.addUser();
  if (hasTags) {
    services.api.addTag(user);
  }
  await renderApp({ services, user });
  await pressControl('Profile', 'tab');
  await pressControl('Export my data');
  return services;
}

test.each([
  ['Everything, with photos (ZIP)', 'zip'],
  ['GeoJSON', 'geojson'],
  ['KML', 'kml'],
  ['CSV', 'csv'],
])('%s is shared as a .%s file', async (formatName, extension) => {
  const services = await openExportSheet();
  await pressControl(formatName, 'radio');

  await pressControl('Export');

  const [file] = services.shareSheet.sharedFiles;
  expect(file.name).toMatch(new RegExp(`^pinfolio-[\\d-]+\\.${extension}$`));
});

test('the download carries the session token', async () => {
  const services = await openExportSheet();

  await pressControl('Export');

  expect(services.fileStorage.downloadRequests).toMatchObject([
    {
      url: `${services.config.serverUrl}/exports/zip`,
      headers: { Authorization: `Bearer ${services.tokenStorage.token}` },
    },
  ]);
});

test('a failed download offers another attempt', async () => {
  const services = await openExportSheet();
  services.fileStorage.downloadError = new Error('The connection was reset');

  await pressControl('Export');

  expect(screen.getByText("Couldn't export your data")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('closing the sheet during an export opens no share sheet', async () => {
  const services = await openExportSheet();
  const releaseSync = services.api.holdRequests('GET /sync');
  await pressControl('Export');

  await pressControl('Dismiss');
  releaseSync();
  await flushPromises();

  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test('export is disabled offline', async () => {
  const services = await openExportSheet();

  await act(async () => services.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('an account without tags has nothing to export', async () => {
  await openExportSheet({ hasTags: false });

  expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
});
