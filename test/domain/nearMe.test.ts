import { findNearTags } from '../../src/domain/nearMe';

const ORIGIN = { lat: 0, lng: 0 };
const KILOMETERS_PER_DEGREE = 111.195;

function findNearDistances(distancesKm) {
  const candidates = distancesKm.map(distanceKm => ({
    distanceKm,
    lat: distanceKm / KILOMETERS_PER_DEGREE,
    lng: 0,
  }));
  const { tags, radiusMeters } = findNearTags(candidates, ORIGIN);
  return { distancesKm: tags.map(tag => tag.distanceKm), radiusMeters };
}

test('five tags within 5 km are returned nearest first, without those beyond', () => {
  expect(findNearDistances([4.9, 5.1, 1, 3, 2, 4])).toEqual({
    distancesKm: [1, 2, 3, 4, 4.9],
    radiusMeters: 5000,
  });
});

test('the radius widens to 25 km when fewer than five tags are within 5 km', () => {
  expect(findNearDistances([25.1, 24.9, 1, 2, 3, 4])).toEqual({
    distancesKm: [1, 2, 3, 4, 24.9],
    radiusMeters: 25_000,
  });
});

test.each([
  ['the antimeridian', { lat: -17, lng: 179.99 }, { lat: -17, lng: -179.99 }],
  ['a pole', { lat: 89.99, lng: 0 }, { lat: 89.99, lng: 180 }],
])('a tag across %s is found', (_boundary, origin, tag) => {
  expect(findNearTags([tag], origin).tags).toEqual([tag]);
});
