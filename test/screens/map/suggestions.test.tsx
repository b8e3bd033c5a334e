import { screen, waitFor } from '@testing-library/react-native';
import { buildAreaOutline } from '../../../src/domain/searchArea';
import { getMapPolygons, getMapViewport, moveMap } from '../../fakes/FakeMap';
import { CHICAGO_AREA, MILAN_AREA } from '../../fakes/places';
import { pressControl } from '../../support/pressControl';
import { flushPromises } from '../../support/renderApp';
import { getSearchField, renderMap, setOnline, submitQuery, typeQuery } from './mapTestSupport';

test('an example query can be submitted before the first search', async () => {
  await renderMap();
  typeQuery('');

  await pressControl('pizza in Milan');

  expect(getSearchField()).toHaveDisplayValue('pizza in Milan');
});

test('a submitted query is listed under Recent after a restart', async () => {
  const { restartApp } = await renderMap();
  await submitQuery('ramen');
  await restartApp();

  typeQuery('');

  expect(screen.getByRole('button', { name: 'ramen' })).toBeOnTheScreen();
});

test('Clear removes the recent queries', async () => {
  await renderMap();
  await submitQuery('ramen');
  typeQuery('');

  await pressControl('Clear recent searches');

  expect(screen.queryByRole('button', { name: 'ramen' })).not.toBeOnTheScreen();
});

test('a suggested place moves the map', async () => {
  await renderMap();
  typeQuery('mil');
  await screen.findByText('Lombardy, Italy');

  await pressControl('Milan, Lombardy, Italy');

  expect(getMapViewport().bbox).toEqual(MILAN_AREA.bbox);
});

test('a suggestion for the place part searches in that place', async () => {
  const { services } = await renderMap();
  const namesakeArea = { ...CHICAGO_AREA, label: 'Milan, Michigan, United States' };
  services.geocoder.areas = [MILAN_AREA, namesakeArea];
  typeQuery('pizza in mil');
  await screen.findByText('Michigan, United States');

  await pressControl(namesakeArea.label);

  await waitFor(() => expect(getMapPolygons()).toEqual([buildAreaOutline(namesakeArea)]));
});

test('a slow geocoder reply does not replace a newer one', async () => {
  const { services } = await renderMap();
  let resolveSlowReply;
  const searchPlaces = jest
    .spyOn(services.geocoder, 'searchPlaces')
    .mockReturnValueOnce(new Promise(resolve => (resolveSlowReply = resolve)));
  typeQuery('chi');
  await waitFor(() => expect(searchPlaces).toHaveBeenCalled());
  typeQuery('mil');
  await screen.findByText('Lombardy, Italy');

  resolveSlowReply([CHICAGO_AREA]);
  await flushPromises();

  expect(screen.getByText('Lombardy, Italy')).toBeOnTheScreen();
});

test('a suggested tag is selected on the map', async () => {
  await renderMap([{ title: "Mia's Diner" }]);
  moveMap(MILAN_AREA.bbox);
  typeQuery('mias');

  await pressControl(/^Mia's Diner/);

  expect(screen.getByLabelText("Mia's Diner, pin, selected")).toBeOnTheScreen();
});

test('offline, "Your tags" still works while "Places" is replaced', async () => {
  const { services } = await renderMap([{ title: 'Milk Bar' }]);
  await setOnline(services, false);

  typeQuery('mil');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Milk Bar/ })).toBeOnTheScreen();
});
