import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { buildCircleBbox, isInsideBbox } from '../../../src/domain/geometry';
import { buildAreaOutline } from '../../../src/domain/searchArea';
import { buildTag } from '../../factories/tags';
import { getMapPolygons, getMapViewport, moveMap } from '../../fakes/FakeMap';
import { CHICAGO_AREA, CHICAGO_CENTER, MILAN_AREA, MILAN_CENTER } from '../../fakes/places';
import { pressControl } from '../../support/pressControl';
import { flushPromises } from '../../support/renderApp';
import {
  buildTagPage,
  getSearchField,
  renderMap,
  renderMapWithMatch,
  setOnline,
  submitQuery,
  toggleChip,
} from './mapTestSupport';

const PIZZERIA = buildTag({ title: 'Pizzeria Rossa', ...MILAN_CENTER });
const PUB = buildTag({ title: 'Hole in the Wall', ...CHICAGO_CENTER });

afterEach(() => jest.restoreAllMocks());

describe('a query with a place part', () => {
  test('shades the place and counts the results in it', async () => {
    await renderMapWithMatch('piza', MILAN_AREA.bbox, PIZZERIA);

    await submitQuery('piza in Milan');

    expect(await screen.findByText('1 result in Milan')).toBeOnTheScreen();
    expect(getMapPolygons()).toEqual([buildAreaOutline(MILAN_AREA)]);
  });

  test('moves the camera to the place', async () => {
    await renderMapWithMatch('piza', MILAN_AREA.bbox, PIZZERIA);

    await submitQuery('piza in Milan');

    expect(await screen.findByLabelText(/Pizzeria Rossa, pin/)).toBeOnTheScreen();
    expect(isInsideBbox(getMapViewport().center, MILAN_AREA.bbox)).toBe(true);
  });

  test.each([
    ['is unknown', []],
    ['has no results', [{ ...MILAN_AREA, label: 'The Wall, Italy' }]],
  ])('finds the whole text in the viewport when the place %s', async (_condition, areas) => {
    const services = await renderMapWithMatch('Hole in the Wall', CHICAGO_AREA.bbox, PUB);
    services.geocoder.areas = areas;

    await submitQuery('Hole in the Wall');

    expect(await screen.findByText('1 result in this area')).toBeOnTheScreen();
    expect(getMapViewport().bbox).toEqual(CHICAGO_AREA.bbox);
  });

  test('offers the viewport in place of an unknown place', async () => {
    await renderMapWithMatch('pub', CHICAGO_AREA.bbox, PUB);
    await submitQuery('pub in Atlantis');
    await screen.findByText("We couldn't find “Atlantis”");

    await pressControl('Search this area');

    expect(await screen.findByText('1 result in this area')).toBeOnTheScreen();
  });

  test('keeps its shading while a filter change loads', async () => {
    const services = await renderMapWithMatch('piza', MILAN_AREA.bbox, PIZZERIA);
    await submitQuery('piza in Milan');
    await screen.findByText('1 result in Milan');
    services.api.holdRequests('GET /search');

    await toggleChip('Restaurant');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(getMapPolygons()).toHaveLength(1);
  });

  test('is repeated by "Try again" after a geocoder error', async () => {
    const services = await renderMapWithMatch('piza', MILAN_AREA.bbox, PIZZERIA);
    services.geocoder.error = new Error('timeout');
    await submitQuery('piza in Milan');
    await screen.findByText("You're offline");
    services.geocoder.error = null;

    await pressControl('Try again');

    expect(await screen.findByText('1 result in Milan')).toBeOnTheScreen();
  });
});

test('"near me" searches around the device', async () => {
  await renderMapWithMatch('pub', buildCircleBbox(CHICAGO_CENTER, 5000), PUB);
  moveMap(MILAN_AREA.bbox);

  await submitQuery('pub near me');

  expect(await screen.findByText('1 result near you')).toBeOnTheScreen();
});

test('"Search this area" repeats a query where the camera has moved', async () => {
  await renderMapWithMatch('pizza', MILAN_AREA.bbox, PIZZERIA);
  await submitQuery('pizza');
  await screen.findByText('No results for “pizza”');
  moveMap(MILAN_AREA.bbox);

  await pressControl('Search this area');

  expect(await screen.findByText('1 result in this area')).toBeOnTheScreen();
});

test('"Clear filters" restores the results that a filter removed', async () => {
  await renderMapWithMatch('piza', MILAN_AREA.bbox, PIZZERIA);
  await toggleChip('Historical Sites');
  await submitQuery('piza in Milan');
  await screen.findByText('No results for “piza”');

  await pressControl('Clear filters');

  expect(await screen.findByText('1 result in Milan')).toBeOnTheScreen();
});

test('a slow response does not replace the results of a newer query', async () => {
  const services = await renderMapWithMatch('pub', CHICAGO_AREA.bbox, PUB);
  let resolveSlowResponse;
  services.api.setResponse(
    'GET /search',
    () => new Promise(resolve => (resolveSlowResponse = resolve)),
  );
  await submitQuery('pizza');
  services.api.setResponse('GET /search', buildTagPage([PUB]));
  await submitQuery('pub');

  resolveSlowResponse(buildTagPage([PIZZERIA]));
  await flushPromises();

  expect(await screen.findByLabelText('Hole in the Wall')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Pizzeria Rossa')).not.toBeOnTheScreen();
});

test('the end of the carousel loads the next page', async () => {
  const { services } = await renderMap();
  services.api.setResponse('GET /search', ({ query }) =>
    query.cursor ? buildTagPage([PIZZERIA]) : buildTagPage([PUB], 'second-page'),
  );
  await submitQuery('food');
  await screen.findByText('1+ results in this area');

  fireEvent(screen.getByLabelText('Tags on the map'), 'endReached');

  expect(await screen.findByText('2 results in this area')).toBeOnTheScreen();
});

test('an offline search runs on reconnecting', async () => {
  const services = await renderMapWithMatch('piza', MILAN_AREA.bbox, PIZZERIA);
  await setOnline(services, false);
  await submitQuery('piza in Milan');
  await screen.findByText("You're offline");

  await setOnline(services, true);

  expect(await screen.findByText('1 result in Milan')).toBeOnTheScreen();
});

test('Android Back leaves the search', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await renderMapWithMatch('piza', MILAN_AREA.bbox, PIZZERIA);
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await submitQuery('piza in Milan');
  await screen.findByText('1 result in Milan');

  await act(async () => addBackListener.mock.lastCall?.[1]());

  expect(getSearchField()).toHaveDisplayValue('');
  expect(getMapPolygons()).toEqual([]);
});
