import { buildClusterIndex, listMarkers } from '../../src/domain/clustering';
import { buildMarkerRegion } from '../../src/domain/markerRegion';
import { listVisiblePoints } from '../../src/domain/visiblePoints';

// One degree is about 91 points at this zoom level.
const VIEWPORT = { bbox: [-2, -2, 2, 2], center: { lat: 0, lng: 0 }, zoom: 7 } as const;

function listVisibleIds(points) {
  const markers = listMarkers(buildClusterIndex(points), [], buildMarkerRegion(VIEWPORT));
  return listVisiblePoints(points, markers, VIEWPORT).map(point => point.id);
}

test('a pin behind the controls has no card', () => {
  expect(listVisibleIds([{ id: 'covered', lat: 2.5, lng: 0 }])).toEqual([]);
});

test('pins come before clustered points', () => {
  const points = [
    { id: 'first', lat: 0, lng: 0 },
    { id: 'second', lat: 0, lng: 0 },
    { id: 'pin', lat: 0, lng: 1 },
  ];

  expect(listVisibleIds(points)).toEqual(['pin', 'first', 'second']);
});

test('a pin with a photo comes before a more central pin without one', () => {
  const points = [
    { id: 'glyph', lat: 0, lng: 0 },
    { id: 'photo', lat: 0, lng: 1, thumbnail: { url: '/photo' } },
  ];

  expect(listVisibleIds(points)).toEqual(['photo', 'glyph']);
});

test('a pin whose title would cover a marker is not first', () => {
  const points = [
    { id: 'lower', lat: 0, lng: 0 },
    { id: 'upper', lat: 1, lng: 0 },
  ];

  expect(listVisibleIds(points)).toEqual(['upper', 'lower']);
});
