import { screen } from '@testing-library/react-native';
import { getBboxCenter } from '../../../src/domain/geometry';
import { longPressMap, moveMap } from '../../fakes/FakeMap';
import { CHICAGO_AREA, CHICAGO_CENTER, MILAN_AREA } from '../../fakes/places';
import { pressControl } from '../../support/pressControl';
import { buildOffsetPosition, renderMap, saveNewTag, toggleChip } from './mapTestSupport';

const RIVERWALK = { title: 'Riverwalk', ...CHICAGO_CENTER };

test('a long press tags that point', async () => {
  const { services } = await renderMap();

  longPressMap(buildOffsetPosition(400));
  await saveNewTag('Bench');

  expect(services.api.getRequests('POST /tags')[0].body).toMatchObject(buildOffsetPosition(400));
});

test.each([
  ["the device's position when it is in view", CHICAGO_AREA.bbox, CHICAGO_CENTER],
  ['the center of the map otherwise', MILAN_AREA.bbox, getBboxCenter(MILAN_AREA.bbox)],
])('"+" tags %s', async (_description, bbox, expectedPosition) => {
  const { services } = await renderMap();
  moveMap(bbox);

  await pressControl('Tag a place');
  await saveNewTag('Bench');

  expect(services.api.getRequests('POST /tags')[0].body).toMatchObject(expectedPosition);
});

test('a saved tag gets a selected pin, even inside a cluster', async () => {
  await renderMap([RIVERWALK]);

  longPressMap(buildOffsetPosition(30));
  await saveNewTag('Bench');

  expect(await screen.findByLabelText('Bench, pin, selected')).toBeOnTheScreen();
});

test('a filter that would hide the saved tag is cleared', async () => {
  await renderMap([RIVERWALK]);
  await toggleChip('Historical Sites');

  longPressMap(buildOffsetPosition(600));
  await saveNewTag('Bench');

  expect(await screen.findByLabelText('Bench, pin, selected')).toBeOnTheScreen();
});
