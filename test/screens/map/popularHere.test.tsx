import { screen, within } from '@testing-library/react-native';
import { buildTag } from '../../factories/tags';
import { moveMap } from '../../fakes/FakeMap';
import { MILAN_AREA, MILAN_CENTER } from '../../fakes/places';
import { pressControl } from '../../support/pressControl';
import { buildTagPage, renderMap, setOnline, toggleChip } from './mapTestSupport';

const POPULAR_PAGE = buildTagPage([
  buildTag({ title: 'The Bean' }),
  buildTag({ title: 'Navy Pier' }),
]);

test("cards carry their rank in the server's order", async () => {
  const { services } = await renderMap();
  services.api.setResponse('GET /tags/popular', POPULAR_PAGE);

  await toggleChip('Popular here');

  expect(
    within(await screen.findByRole('button', { name: 'Navy Pier' })).getByText('#2'),
  ).toBeOnTheScreen();
});

test('the ranking is reread for the area where the camera stops', async () => {
  const { services } = await renderMap();
  const milanTag = buildTag({ title: 'Duomo', ...MILAN_CENTER });
  services.api.setResponse('GET /tags/popular', ({ query }) =>
    buildTagPage(query.bbox === MILAN_AREA.bbox.join() ? [milanTag] : []),
  );
  await toggleChip('Popular here');
  await screen.findByText('Nothing popular here yet');

  moveMap(MILAN_AREA.bbox);

  expect(await screen.findByLabelText('Duomo')).toBeOnTheScreen();
});

test('Popular here turns Near me off', async () => {
  await renderMap();
  await toggleChip('Near me');

  await toggleChip('Popular here');

  expect(screen.getByRole('checkbox', { name: 'Near me' })).not.toBeChecked();
});

test('going offline replaces the results', async () => {
  const { services } = await renderMap();
  services.api.setResponse('GET /tags/popular', POPULAR_PAGE);
  await toggleChip('Popular here');
  await screen.findByLabelText('The Bean');

  await setOnline(services, false);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByLabelText('The Bean')).not.toBeOnTheScreen();
});

test('"Try again" repeats a failed request', async () => {
  const { services } = await renderMap();
  services.api.setError('GET /tags/popular', { status: 500 });
  await toggleChip('Popular here');
  await screen.findByText('Something went wrong');
  services.api.setResponse('GET /tags/popular', POPULAR_PAGE);

  await pressControl('Try again');

  expect(await screen.findByLabelText('The Bean')).toBeOnTheScreen();
});
