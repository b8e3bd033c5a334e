import { buildIncrementalIndex, updateIncrementalIndex } from '../../src/domain/incrementalIndex';

const OLDER_POINT = { id: 'older', lat: 45, lng: 9 };
const NEWER_POINT = { id: 'newer', lat: 46, lng: 10 };
const ADDED_POINT = { id: 'added', lat: 47, lng: 11 };
const INITIAL_INDEX = buildIncrementalIndex([NEWER_POINT, OLDER_POINT]);

test('an added point is kept beside the existing index', () => {
  const { index, unindexedPoints } = updateIncrementalIndex(INITIAL_INDEX, [
    ADDED_POINT,
    NEWER_POINT,
    OLDER_POINT,
  ]);

  expect(index).toBe(INITIAL_INDEX.index);
  expect(unindexedPoints).toEqual([ADDED_POINT]);
});

test.each([
  ['moved', [NEWER_POINT, { ...OLDER_POINT, lat: 44 }]],
  ['removed', [OLDER_POINT]],
  ['replaced', [ADDED_POINT, OLDER_POINT]],
  ['added in bulk', [...Array(101).fill(ADDED_POINT), NEWER_POINT, OLDER_POINT]],
])('the index is rebuilt when points are %s', (_change, points) => {
  const { index, unindexedPoints } = updateIncrementalIndex(INITIAL_INDEX, points);

  expect(index).not.toBe(INITIAL_INDEX.index);
  expect(unindexedPoints).toEqual([]);
});
