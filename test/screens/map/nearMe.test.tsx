import { act, screen } from '@testing-library/react-native';
import { formatDistance } from '../../../src/domain/distance';
import { buildCircleBbox } from '../../../src/domain/geometry';
import { buildTag } from '../../factories/tags';
import { getMapViewport } from '../../fakes/FakeMap';
import { CHICAGO_CENTER } from '../../fakes/places';
import { pressControl } from '../../support/pressControl';
import {
  buildOffsetPosition,
  buildTagPage,
  listResultTitles,
  renderMap,
  setOnline,
  toggleChip,
} from './mapTestSupport';

const NEAR_RADIUS = formatDistance(5_000);
const WIDENED_RADIUS = formatDistance(25_000);

function buildTagsAtDistances(distancesKm) {
  return distancesKm.map(distanceKm => ({
    title: `At ${distanceKm}`,
    ...buildOffsetPosition(distanceKm * 1000),
  }));
}

test("the user's tags and the server's results are sorted together by distance", async () => {
  const { services } = await renderMap(buildTagsAtDistances([3, 1, 8]));
  services.api.setResponse(
    'GET /tags/near',
    buildTagPage(buildTagsAtDistances([0.5, 2, 4]).map(buildTag)),
  );

  await toggleChip('Near me');
  await screen.findByText(`5 tags within ${NEAR_RADIUS}`);
  await pressControl('Show list');

  expect(listResultTitles(/^At [\d.]+$/)).toEqual(['At 0.5', 'At 1', 'At 2', 'At 3', 'At 4']);
});

test('the camera fits the widened radius when few tags are near', async () => {
  await renderMap(buildTagsAtDistances([1, 20]));

  await toggleChip('Near me');

  expect(await screen.findByText(`Widened to ${WIDENED_RADIUS}`)).toBeOnTheScreen();
  expect(getMapViewport().bbox).toEqual(buildCircleBbox(CHICAGO_CENTER, 25_000));
});

test('filters apply before the radius widens', async () => {
  const distantRestaurant = { category: 'restaurant', ...buildOffsetPosition(20_000) } as const;
  await renderMap([...buildTagsAtDistances([1, 2, 3, 4, 4.5]), distantRestaurant]);
  await toggleChip('Restaurant');

  await toggleChip('Near me');

  expect(await screen.findByText(`1 tag within ${WIDENED_RADIUS}`)).toBeOnTheScreen();
});

test('offline, the tags on the device are found', async () => {
  const { services } = await renderMap(buildTagsAtDistances([1, 2, 3, 4, 4.5, 9]));
  await setOnline(services, false);

  await toggleChip('Near me');

  expect(await screen.findByText(`5 tags within ${NEAR_RADIUS}`)).toBeOnTheScreen();
});

test('the empty state names the widened radius', async () => {
  await renderMap(buildTagsAtDistances([30]));

  await toggleChip('Near me');

  expect(await screen.findByText(`No tags within ${WIDENED_RADIUS}`)).toBeOnTheScreen();
});

test('a position timeout shows a toast and leaves Near me off', async () => {
  const { services } = await renderMap();
  services.geolocation.position = null;

  await toggleChip('Near me');

  expect(await screen.findByText("Couldn't find your location")).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Near me' })).not.toBeChecked();
});

describe('with the location permission denied', () => {
  async function openLocationSheet() {
    const { services } = await renderMap();
    services.geolocation.permission = 'denied';
    await toggleChip('Near me');
    await screen.findByText('Location is turned off');
    return services;
  }

  test('the sheet opens system Settings', async () => {
    const services = await openLocationSheet();

    await pressControl('Open Settings');

    expect(services.links.settingsOpenCount).toBe(1);
  });

  test('Near me starts on the return from Settings with the permission', async () => {
    const services = await openLocationSheet();
    act(() => services.appLifecycle.setInForeground(false));

    services.geolocation.permission = 'granted';
    act(() => services.appLifecycle.setInForeground(true));

    expect(
      await screen.findByRole('checkbox', { name: 'Near me', checked: true }),
    ).toBeOnTheScreen();
  });
});
