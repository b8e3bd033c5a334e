import { screen } from '@testing-library/react-native';
import { buildImport, buildUnlocatedPlace } from '../../factories/imports';
import { getMapViewport } from '../../fakes/FakeMap';
import { createFakeServices } from '../../fakes/createFakeServices';
import { MILAN_AREA } from '../../fakes/places';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';
import { listServerTags } from './editorHelpers';

async function openImportedPlaceEditor() {
  const services = createFakeServices();
  const user = services.api.addUser();
  const list = services.api.addList(user);
  const place = buildUnlocatedPlace({ address: 'Via Vigevano 12, Milan', listIds: [list.id] });
  const completedImport = buildImport({
    status: 'completed',
    visibility: 'friends',
    unlocatedPlaces: [place],
  });
  services.api.setResponse('GET /imports', { results: [completedImport], nextCursor: null });
  services.api.setResponse('GET /imports/:id', completedImport);
  const app = await renderApp({ services, user });
  await pressControl('Import places');
  await pressControl(/^places.csv/);
  await pressControl(/^Café Uno/);
  return { ...app, list, place };
}

async function saveAtDevicePosition() {
  await pressControl('Use my location');
  await pressControl('Save');
}

test("an imported place does not take the device's position unasked", async () => {
  await openImportedPlaceEditor();

  await pressControl('Save');

  expect(screen.getByText('Place the pin on the map')).toBeOnTheScreen();
});

test("an imported place is saved with its import's visibility", async () => {
  const { services } = await openImportedPlaceEditor();

  await saveAtDevicePosition();

  expect(listServerTags(services)).toMatchObject([{ visibility: 'friends' }]);
});

test('an imported place joins its lists after a restart', async () => {
  const { list, place, restartApp, services } = await openImportedPlaceEditor();
  await restartApp();

  await saveAtDevicePosition();

  expect(services.api.lists.get(list.id)?.tagIds).toEqual([place.id]);
});

test('"Place pin" opens on the town of the imported address', async () => {
  await openImportedPlaceEditor();

  await pressControl('Place pin');

  expect(getMapViewport().bbox).toEqual(MILAN_AREA.bbox);
});
