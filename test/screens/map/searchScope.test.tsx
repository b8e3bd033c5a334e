import { screen } from '@testing-library/react-native';
import { isInsideBbox } from '../../../src/domain/geometry';
import { buildTag } from '../../factories/tags';
import { getMapViewport } from '../../fakes/FakeMap';
import { CHICAGO_AREA, MILAN_AREA, MILAN_CENTER } from '../../fakes/places';
import { pressControl } from '../../support/pressControl';
import { renderMap, renderMapWithMatch, submitQuery, toggleChip } from './mapTestSupport';

describe('a query that is a place name', () => {
  test('offers that place when no tag matches', async () => {
    await renderMap();
    await submitQuery('Milan');
    await screen.findByText('No results for “Milan”');

    await pressControl('Go to Milan');

    expect(getMapViewport().bbox).toEqual(MILAN_AREA.bbox);
  });

  test('offers that place beside matching tags', async () => {
    await renderMapWithMatch('Milan', CHICAGO_AREA.bbox, buildTag({ title: 'Milano Deli' }));
    await submitQuery('Milan');
    await screen.findByText('1 result in this area');

    await pressControl('Go to Milan');

    expect(getMapViewport().bbox).toEqual(MILAN_AREA.bbox);
  });

  test('offers that place while a filter is set', async () => {
    await renderMap();
    await toggleChip('Restaurant');

    await submitQuery('Milan');

    expect(await screen.findByRole('button', { name: 'Go to Milan' })).toBeOnTheScreen();
  });

  test('does not offer a town that is named like a kind of place', async () => {
    const { services } = await renderMap();
    services.geocoder.areas = [{ ...MILAN_AREA, label: 'Bar, Montenegro' }];

    await submitQuery('bar');

    expect(await screen.findByText('No results for “bar”')).toBeOnTheScreen();
    expect(screen.queryByText('Go to Bar')).not.toBeOnTheScreen();
  });
});

test('a completed place without results does not move the camera', async () => {
  const { services } = await renderMap();
  services.geocoder.areas = [{ ...MILAN_AREA, label: 'Bedford, England', isExactMatch: false }];
  const initialViewport = getMapViewport();

  await submitQuery('breakfast in bed');

  expect(await screen.findByText('No results for “breakfast in bed”')).toBeOnTheScreen();
  expect(getMapViewport()).toEqual(initialViewport);
});

describe('"Search everywhere"', () => {
  async function searchEverywhere() {
    const pizzeria = buildTag({ ...MILAN_CENTER, address: 'Via Solferino 12', city: 'Milan' });
    await renderMapWithMatch('pizza', [-180, -90, 180, 90], pizzeria);
    await submitQuery('pizza');
    await pressControl('Search everywhere');
    await screen.findByText('1 result worldwide');
  }

  test('moves the camera to the first result', async () => {
    await searchEverywhere();

    expect(isInsideBbox(getMapViewport().center, MILAN_AREA.bbox)).toBe(true);
  });

  test('locates a result by its city instead of its street', async () => {
    await searchEverywhere();

    expect(screen.getByText('Place · Milan')).toBeOnTheScreen();
  });
});
