import { fireEvent, screen, within } from '@testing-library/react-native';
import Supercluster from 'supercluster';
import { buildPhoto } from '../../factories/tags';
import { FakeCachedImage } from '../../fakes/FakeCachedImage';
import { FakeMapMarker, FakeMapView, longPressMap, moveMap } from '../../fakes/FakeMap';
import { createFakeServices } from '../../fakes/createFakeServices';
import { CHICAGO_AREA } from '../../fakes/places';
import { pressControl } from '../../support/pressControl';
import { flushPromises } from '../../support/renderApp';
import { buildOffsetPosition, renderMap, typeQuery } from './mapTestSupport';

async function renderInstrumentedMap() {
  const services = createFakeServices({
    CachedImage: jest.fn(FakeCachedImage),
    MapMarker: jest.fn(FakeMapMarker),
    MapView: jest.fn(FakeMapView),
  });
  await renderMap([{ title: 'Riverwalk', photos: [buildPhoto()] }], services);
  return services;
}

/** Saves the tag "Bench", and returns the function that lets the server confirm it. */
async function savePendingTag(services) {
  const releaseCreation = services.api.holdRequests('POST /tags');
  longPressMap(buildOffsetPosition(600));
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Bench');
  await pressControl('Save');
  await screen.findByLabelText('Bench, pin, Pending, selected');
  return async function confirmCreation() {
    releaseCreation();
    await screen.findByLabelText('Bench, pin, selected');
    await flushPromises();
  };
}

afterEach(() => jest.restoreAllMocks());

test('typing a query does not render the map again', async () => {
  const { MapView, MapMarker } = await renderInstrumentedMap();
  typeQuery('');
  jest.clearAllMocks();

  typeQuery('mil');
  await screen.findByText('Lombardy, Italy');

  expect(MapView).not.toHaveBeenCalled();
  expect(MapMarker).not.toHaveBeenCalled();
});

test("a change of one tag's sync state renders no other pin or card again", async () => {
  const services = await renderInstrumentedMap();
  const confirmCreation = await savePendingTag(services);
  jest.clearAllMocks();

  await confirmCreation();

  const markerTitles = services.MapMarker.mock.calls.map(
    ([props]) => props.accessibilityLabel.split(',')[0],
  );
  expect(new Set(markerTitles)).toEqual(new Set(['Bench']));
  expect(services.MapView).not.toHaveBeenCalled();
  // Only the other tag has a photo, on its pin and on its card.
  expect(services.CachedImage).not.toHaveBeenCalled();
});

test('saving and syncing a tag builds no cluster index', async () => {
  const services = await renderInstrumentedMap();
  const loadIndex = jest.spyOn(Supercluster.prototype, 'load');

  const confirmCreation = await savePendingTag(services);
  await confirmCreation();

  expect(loadIndex).not.toHaveBeenCalled();
});

test('a camera move builds no cluster index', async () => {
  await renderInstrumentedMap();
  const loadIndex = jest.spyOn(Supercluster.prototype, 'load');

  moveMap(CHICAGO_AREA.bbox);
  await flushPromises();

  expect(loadIndex).not.toHaveBeenCalled();
});

test('at most 40 pins show a photo', async () => {
  const tags = Array.from({ length: 49 }, (_, index) => ({
    lat: 0.1 * Math.floor(index / 7),
    lng: 0.1 * (index % 7),
    photos: [buildPhoto()],
  }));
  await renderMap(tags);

  moveMap([0.04, 0.04, 0.56, 0.56]);
  await flushPromises();

  const map = within(screen.getByTestId('map'));
  expect(map.getAllByLabelText(/, pin/)).toHaveLength(49);
  expect(map.getAllByTestId('cached-image').length).toBeLessThanOrEqual(40);
});
