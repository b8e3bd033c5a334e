import {
  buildClusterIndex,
  listMarkerPoints,
  listMarkers,
  MAX_MARKER_COUNT,
} from '../../src/domain/clustering';

const CITY_REGION = { bbox: [9, 45, 9.5, 45.5], zoom: 14 } as const;

function buildPointGrid(idPrefix, sideCount) {
  return Array.from({ length: sideCount ** 2 }, (_, index) => ({
    id: `${idPrefix}-${index}`,
    lat: 45.01 + (0.48 * Math.floor(index / sideCount)) / sideCount,
    lng: 9.01 + (0.48 * (index % sideCount)) / sideCount,
  }));
}

function listMarkerTagIds(ownPoints, otherPoints, region) {
  const index = buildClusterIndex(ownPoints);
  return listMarkers(index, otherPoints, region).map(marker =>
    listMarkerPoints(index, marker).map(point => point.id),
  );
}

test('two tags at the same coordinates form a cluster at the maximum zoom', () => {
  const points = [
    { id: 'first', lat: 45.2, lng: 9.2 },
    { id: 'second', lat: 45.2, lng: 9.2 },
  ];

  expect(listMarkerTagIds(points, [], { ...CITY_REGION, zoom: 22 })).toEqual([['first', 'second']]);
});

test('tags on both sides of the antimeridian get markers', () => {
  const points = [
    { id: 'west', lat: -17, lng: 179.9 },
    { id: 'east', lat: -17, lng: -179.9 },
  ];

  expect(listMarkerTagIds(points, [], { bbox: [179, -18, -179, -16], zoom: 9 })).toEqual([
    ['west'],
    ['east'],
  ]);
});

describe("another user's tag", () => {
  const ownPoint = { id: 'own', lat: 45.2, lng: 9.2 };

  test('joins a marker that its pin would overlap', () => {
    const otherPoint = { id: 'other', lat: 45.2, lng: 9.201 };

    expect(listMarkerTagIds([ownPoint], [otherPoint], CITY_REGION)).toEqual([['own', 'other']]);
  });

  test('gets a marker of its own where there is room', () => {
    const otherPoint = { id: 'other', lat: 45.2, lng: 9.21 };

    expect(listMarkerTagIds([ownPoint], [otherPoint], CITY_REGION)).toEqual([['own'], ['other']]);
  });

  test('gets no marker outside the region', () => {
    const otherPoint = { id: 'other', lat: 45.2, lng: 12 };

    expect(listMarkerTagIds([ownPoint], [otherPoint], CITY_REGION)).toEqual([['own']]);
  });
});

describe('a region with 10,000 own tags and 900 others', () => {
  const markerTagIds = listMarkerTagIds(
    buildPointGrid('own', 100),
    buildPointGrid('other', 30),
    CITY_REGION,
  );

  test('has at most 150 markers', () => {
    expect(markerTagIds.length).toBeLessThanOrEqual(MAX_MARKER_COUNT);
  });

  test('has every tag in a marker', () => {
    expect(new Set(markerTagIds.flat()).size).toBe(10_900);
  });
});
