import { act, screen } from '@testing-library/react-native';
import type { ImportDetail } from '../../../src/api/generated';
import { buildImport, buildUnlocatedPlace } from '../../factories/imports';
import { createFakeServices } from '../../fakes/createFakeServices';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';

const POLLING_TIMEOUT_MS = 5000;

/** The fake API responds with the current values of `storedImport`, so a test can change them. */
async function openImport(storedImport = buildImport()) {
  const services = createFakeServices();
  services.api.setResponse('POST /imports', () => ({ ...storedImport }));
  services.api.setResponse('GET /imports/:id', () => ({ ...storedImport }));
  services.api.setResponse('GET /imports', () => ({
    results: storedImport.status === 'previewed' ? [] : [{ ...storedImport }],
    nextCursor: null,
  }));
  services.api.setResponse('POST /imports/:id/confirm', () => {
    completeImport(storedImport);
    return { ...storedImport };
  });
  const app = await renderApp({ services });
  await pressControl('Profile', 'tab');
  await pressControl('Import places');
  return app;
}

function completeImport(storedImport: ImportDetail) {
  storedImport.status = 'completed';
  storedImport.importedCount = storedImport.newCount;
}

describe('choosing a file', () => {
  test('cancelling the picker uploads nothing', async () => {
    const { services } = await openImport();
    services.documentPicker.document = null;

    await pressControl('Choose file');

    expect(services.api.getRequests('POST /imports')).toEqual([]);
  });

  test('a file over 50 MB is refused without an upload', async () => {
    const { services } = await openImport();
    Object.assign(services.documentPicker.document ?? {}, { sizeInBytes: 51 * 1024 * 1024 });

    await pressControl('Choose file');

    expect(screen.getByText(/over the 50 MB limit/)).toBeOnTheScreen();
    expect(services.api.getRequests('POST /imports')).toEqual([]);
  });

  test('an unreadable file shows the cause', async () => {
    const { services } = await openImport();
    services.api.setError('POST /imports', { status: 400, code: 'missing_columns' });

    await pressControl('Choose file');

    expect(await screen.findByText("We couldn't read that file")).toBeOnTheScreen();
    expect(screen.getByText(/needs columns called name/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose another file' })).toBeEnabled();
  });

  test('a file cannot be chosen offline', async () => {
    const { services } = await openImport();

    await act(async () => services.connectivity.setOnline(false));

    expect(screen.getByText('Reconnect to import places.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose file' })).toBeDisabled();
  });
});

describe('the preview', () => {
  test('names each duplicate', async () => {
    await openImport(buildImport({ notices: [{ code: 'duplicate', subject: 'Duomo' }] }));
    await pressControl('Choose file');

    await pressControl('1 duplicate will be skipped');

    expect(screen.getByText('Duomo')).toBeOnTheScreen();
  });

  test('imports as Private by default', async () => {
    const { services } = await openImport();
    await pressControl('Choose file');

    await pressControl('Import 39 places');

    const [request] = services.api.getRequests('POST /imports/:id/confirm');
    expect(request.body).toEqual({ visibility: 'private' });
  });

  test('imports with the chosen visibility', async () => {
    const { services } = await openImport();
    await pressControl('Choose file');
    await pressControl('Visibility, Private');
    await pressControl('Friends', 'radio');

    await pressControl('Import 39 places');

    const [request] = services.api.getRequests('POST /imports/:id/confirm');
    expect(request.body).toEqual({ visibility: 'friends' });
  });

  test('stays open when the confirmation fails', async () => {
    const { services } = await openImport();
    services.api.setError('POST /imports/:id/confirm', { status: 500 });
    await pressControl('Choose file');

    await pressControl('Import 39 places');

    expect(await screen.findByText("Couldn't start the import")).toBeOnTheScreen();
    expect(screen.getByText('39 places found')).toBeOnTheScreen();
  });

  test('offers another file when it has no places', async () => {
    await openImport(buildImport({ placeCount: 0, newCount: 0, listCount: 0 }));

    await pressControl('Choose file');

    expect(await screen.findByText('No places found')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
  });
});

describe('a confirmed import', () => {
  test('shows its progress when the user returns to it', async () => {
    await openImport(buildImport({ status: 'running', newCount: 2000, importedCount: 500 }));

    await pressControl('places.csv, Importing…');

    expect(screen.getByRole('progressbar', { name: 'Import progress' })).toHaveAccessibilityValue({
      now: 25,
    });
  });

  test('shows its result when it completes', async () => {
    const storedImport = buildImport({ status: 'running' });
    await openImport(storedImport);
    await pressControl('places.csv, Importing…');

    completeImport(storedImport);

    expect(
      await screen.findByText('39 places imported', {}, { timeout: POLLING_TIMEOUT_MS }),
    ).toBeOnTheScreen();
  });

  test('resumes after a failure', async () => {
    await openImport(buildImport({ status: 'failed' }));
    await pressControl("places.csv, Didn't finish");

    await pressControl('Try again');

    expect(await screen.findByText('39 places imported')).toBeOnTheScreen();
  });
});

describe('a place that needs a location', () => {
  const place = buildUnlocatedPlace({ labels: ['brunch'], rating: 4 });

  async function openPlaceInEditor() {
    const app = await openImport(buildImport({ status: 'completed', unlocatedPlaces: [place] }));
    await pressControl('places.csv, 1 place needs a location');
    await pressControl('Café Uno, Try the bun');
    return app;
  }

  async function saveAtCurrentPosition() {
    await pressControl('Use my location');
    await pressControl('Save');
  }

  test('opens Tag editor with its title and note', async () => {
    await openPlaceInEditor();

    expect(screen.getByDisplayValue('Café Uno')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Try the bun')).toBeOnTheScreen();
  });

  test('is saved under its id, with its other values', async () => {
    const { services } = await openPlaceInEditor();

    await saveAtCurrentPosition();

    expect(services.api.tags.get(place.id)).toMatchObject({
      labels: ['brunch'],
      rating: 4,
      visitStatus: 'planned',
    });
  });

  test('leaves the result once it is saved', async () => {
    await openPlaceInEditor();

    await saveAtCurrentPosition();

    expect(await screen.findByText('1 place imported')).toBeOnTheScreen();
    expect(screen.queryByText('1 place needs a location')).not.toBeOnTheScreen();
  });
});
