import { buildCircleBbox } from '../../src/domain/geometry';
import { parseSearchQuery } from '../../src/domain/searchQuery';
import { listSearchTargets } from '../../src/domain/searchTargets';
import { CHICAGO_AREA, MILAN_AREA, MILAN_CENTER } from '../fakes/places';

function listTargets(text, context) {
  const targets = listSearchTargets(parseSearchQuery(text), {
    viewportBbox: CHICAGO_AREA.bbox,
    ...context,
  });
  return targets.map(({ keyword, bbox }) => [keyword, bbox]);
}

test('an exact place is tried before the whole text in the viewport', () => {
  expect(listTargets('pizza in Milan', { area: { ...MILAN_AREA, isExactMatch: true } })).toEqual([
    ['pizza', MILAN_AREA.bbox],
    ['pizza in Milan', CHICAGO_AREA.bbox],
  ]);
});

test('a completed place is tried after the whole text in the viewport', () => {
  expect(listTargets('pizza in Mil', { area: { ...MILAN_AREA, isExactMatch: false } })).toEqual([
    ['pizza in Mil', CHICAGO_AREA.bbox],
    ['pizza', MILAN_AREA.bbox],
  ]);
});

test('"near me" widens from 5 km to 25 km', () => {
  expect(listTargets('pizza near me', { devicePosition: MILAN_CENTER })).toEqual([
    ['pizza', buildCircleBbox(MILAN_CENTER, 5_000)],
    ['pizza', buildCircleBbox(MILAN_CENTER, 25_000)],
    ['pizza near me', CHICAGO_AREA.bbox],
  ]);
});
