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

test('a query without a separator finds its keyword in the place that ends it', async () => {
  await renderMapWithMatch('pizza', MILAN_AREA.bbox, buildTag(MILAN_CENTER));

  await submitQuery('pizza milan');

  expect(await screen.findByText('1 result in Milan')).toBeOnTheScreen();
});

test('a place name of two words is not split', async () => {
  const services = await renderMapWithMatch('New', MILAN_AREA.bbox, buildTag(MILAN_CENTER));
  services.geocoder.areas.push({ ...CHICAGO_AREA, label: 'New Milan, United States' });

  await submitQuery('New Milan');

  expect(await screen.findByText('No results for “New Milan”')).toBeOnTheScreen();
});

test('"near me" without a keyword turns Near me on', async () => {
  await renderMap();

  await submitQuery('near me');

  expect(await screen.findByRole('checkbox', { name: 'Near me' })).toBeChecked();
});

test("a place without results offers all of that place's tags", async () => {
  await renderMap([{ title: 'Duomo', ...MILAN_CENTER }]);
  await submitQuery('things to do in Milan');

  await pressControl('Explore Milan');

  expect(await screen.findByLabelText(/Duomo, pin/)).toBeOnTheScreen();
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
