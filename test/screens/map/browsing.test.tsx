import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { isInsideBbox, WORLD_BBOX } from '../../../src/domain/geometry';
import { buildTag } from '../../factories/tags';
import { getMapViewport, moveMap, pressMap } from '../../fakes/FakeMap';
import { createFakeServices } from '../../fakes/createFakeServices';
import { CHICAGO_AREA, CHICAGO_CENTER, MILAN_AREA, MILAN_CENTER } from '../../fakes/places';
import { pressControl } from '../../support/pressControl';
import { flushPromises } from '../../support/renderApp';
import {
  buildOffsetPosition,
  buildTagPage,
  listPinTitles,
  renderMap,
  setOnline,
  toggleChip,
} from './mapTestSupport';

const FIRST_TAG_PROMPT = 'Long-press anywhere to tag your first place';
const RIVERWALK = { title: 'Riverwalk', ...CHICAGO_CENTER };
const TRATTORIA = {
  title: 'Trattoria',
  category: 'restaurant',
  subcategory: 'italian',
  visitStatus: 'planned',
  ...buildOffsetPosition(800),
} as const;
const STRANGER_TAG = buildTag({ title: 'Navy Pier', ...buildOffsetPosition(-500) });

function createServicesWithStrangerTag() {
  const services = createFakeServices();
  services.api.setResponse('GET /tags', buildTagPage([STRANGER_TAG]));
  return services;
}

describe('the map opens', () => {
  test('on the last viewed area', async () => {
    const { restartApp } = await renderMap([RIVERWALK]);
    moveMap(MILAN_AREA.bbox);
    await flushPromises();

    await restartApp();

    expect(getMapViewport().bbox).toEqual(MILAN_AREA.bbox);
  });

  test("on the user's tags after sign-in on a new device", async () => {
    await renderMap([{ title: 'Duomo', ...MILAN_CENTER }]);

    expect(listPinTitles()).toEqual(['Duomo']);
    expect(getMapViewport().zoom).toBeGreaterThan(12);
  });

  test("on the device's position for a user without tags", async () => {
    await renderMap();

    expect(isInsideBbox(getMapViewport().center, CHICAGO_AREA.bbox)).toBe(true);
  });

  test('on the whole world without asking for the location permission', async () => {
    const services = createFakeServices();
    services.geolocation.permission = 'undetermined';

    await renderMap([], services);

    expect(getMapViewport().bbox).toEqual(WORLD_BBOX);
    expect(services.geolocation.permission).toBe('undetermined');
  });
});

describe('the first-place prompt', () => {
  test("shows while the user owns no tags, even with other users' pins in view", async () => {
    await renderMap([], createServicesWithStrangerTag());

    expect(await screen.findByLabelText(/Navy Pier, pin/)).toBeOnTheScreen();
    expect(screen.getByText(FIRST_TAG_PROMPT)).toBeOnTheScreen();
  });

  test("is absent while the user's tags are downloading", async () => {
    const services = createFakeServices();
    services.api.holdRequests('GET /sync');

    await renderMap([RIVERWALK], services);

    expect(screen.queryByText(FIRST_TAG_PROMPT)).not.toBeOnTheScreen();
  });

  test('links to Import places', async () => {
    await renderMap();

    await pressControl('Import places');

    expect(await screen.findByRole('button', { name: 'Choose file' })).toBeOnTheScreen();
  });
});

describe('pins and cards', () => {
  test("the map shows the user's own pins beside other users'", async () => {
    await renderMap([RIVERWALK], createServicesWithStrangerTag());

    await waitFor(() => expect(listPinTitles()).toEqual(['Navy Pier', 'Riverwalk']));
  });

  test('tags on both sides of the antimeridian have pins', async () => {
    await renderMap([
      { title: 'West', lat: -17, lng: 179.9 },
      { title: 'East', lat: -17, lng: -179.9 },
    ]);

    moveMap([179, -18, -179, -16]);
    await flushPromises();

    expect(listPinTitles()).toEqual(['East', 'West']);
  });

  test('a pin opens Tag detail', async () => {
    await renderMap([{ ...RIVERWALK, note: 'Best at dusk' }]);

    await pressControl(/Riverwalk, pin/);

    expect(await screen.findByText('Best at dusk')).toBeOnTheScreen();
  });

  test("swiping the carousel selects the next card's pin", async () => {
    await renderMap([RIVERWALK], createServicesWithStrangerTag());
    await screen.findByLabelText('Navy Pier, pin');
    const { width } = Dimensions.get('window');

    fireEvent.scroll(screen.getByLabelText('Tags on the map'), {
      nativeEvent: {
        contentOffset: { x: width, y: 0 },
        contentSize: { width: 2 * width },
        layoutMeasurement: { width },
      },
    });

    expect(screen.getByLabelText('Navy Pier, pin, selected')).toBeOnTheScreen();
  });

  test('tapping the map hides the carousel', async () => {
    await renderMap([RIVERWALK]);

    pressMap();

    expect(screen.queryByLabelText('Tags on the map')).not.toBeOnTheScreen();
  });

  test('the list shows the tags in view', async () => {
    await renderMap([RIVERWALK, TRATTORIA, { title: 'Duomo', ...MILAN_CENTER }]);
    moveMap(CHICAGO_AREA.bbox);

    await pressControl('Show list');

    expect(await screen.findByText('2 tags in this area')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Trattoria' })).toBeOnTheScreen();
  });

  test('a cluster zooms to its tags', async () => {
    await renderMap([RIVERWALK, TRATTORIA]);
    moveMap(CHICAGO_AREA.bbox);

    await pressControl('Group of 2 tags');

    expect(listPinTitles()).toEqual(['Riverwalk', 'Trattoria']);
  });

  test('a cluster of two tags at the same coordinates opens a list', async () => {
    await renderMap([RIVERWALK, { title: 'Kiosk', ...CHICAGO_CENTER }]);

    await pressControl('Group of 2 tags');

    expect(screen.getByText('2 tags here')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Kiosk' })).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test.each([
    [['Restaurant'], ['Trattoria']],
    [['Restaurant', 'Italian'], ['Trattoria']],
    [['Restaurant', 'Café'], []],
    [['Been'], ['Riverwalk']],
    [['Want to go'], ['Trattoria']],
    [['Friends'], []],
  ])('the chips %j leave the own pins %j', async (chipNames, expectedTitles) => {
    await renderMap([RIVERWALK, TRATTORIA]);

    for (const chipName of chipNames) {
      await toggleChip(chipName);
    }

    expect(listPinTitles()).toEqual(expectedTitles);
  });

  test("Mine removes other users' pins", async () => {
    await renderMap([RIVERWALK], createServicesWithStrangerTag());
    await screen.findByLabelText('Navy Pier, pin');

    await toggleChip('Mine');

    expect(listPinTitles()).toEqual(['Riverwalk']);
  });

  test("the request for other users' tags carries the filters", async () => {
    const { services } = await renderMap([RIVERWALK]);

    await toggleChip('Restaurant');

    expect(services.api.getRequests('GET /tags').at(-1)?.query).toMatchObject({
      category: 'restaurant',
      ownerScope: 'others',
    });
  });
});

describe('status', () => {
  test('an area without tags says so', async () => {
    await renderMap([RIVERWALK]);

    moveMap(MILAN_AREA.bbox);

    expect(await screen.findByText('No tags in this area')).toBeOnTheScreen();
  });

  test('pins stay while the next area loads', async () => {
    const { services } = await renderMap([RIVERWALK], createServicesWithStrangerTag());
    await screen.findByLabelText('Navy Pier, pin');
    services.api.holdRequests('GET /tags');

    moveMap([-87.645, 41.875, -87.62, 41.89]);

    expect(await screen.findByText('Loading tags')).toBeOnTheScreen();
    expect(listPinTitles()).toEqual(['Navy Pier', 'Riverwalk']);
  });

  test('Retry repeats a failed request', async () => {
    const services = createFakeServices();
    services.api.setError('GET /tags', { status: 500 });
    await renderMap([RIVERWALK], services);
    await screen.findByText("Couldn't load tags");
    services.api.setResponse('GET /tags', buildTagPage([STRANGER_TAG]));

    await pressControl('Retry');

    expect(await screen.findByLabelText('Navy Pier, pin')).toBeOnTheScreen();
  });

  test("an offline start shows the user's pins under the offline banner", async () => {
    const { services, restartApp } = await renderMap([RIVERWALK]);
    await setOnline(services, false);

    await restartApp();

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(listPinTitles()).toEqual(['Riverwalk']);
  });
});
