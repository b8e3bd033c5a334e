import {
  buildCircleBbox,
  buildEnclosingBbox,
  computeDistanceMeters,
  formatBbox,
  getBboxCenter,
  getLongitudeSpan,
  isInsideBbox,
  WORLD_BBOX,
  wrapLongitude,
} from '../../src/domain/geometry';

const PARIS = { lat: 48.8566, lng: 2.3522 };
const LONDON = { lat: 51.5074, lng: -0.1278 };
const FIJI_WEST = { lat: -17, lng: 179.9 };
const FIJI_EAST = { lat: -17, lng: -179.9 };

test.each([
  [181, -179],
  [-190, 170],
  [725, 5],
  [180, 180],
  [-180, -180],
])('longitude %d wraps to %d', (lng, expectedLng) => {
  expect(wrapLongitude(lng)).toBe(expectedLng);
});

describe('computeDistanceMeters', () => {
  test('returns the great-circle distance', () => {
    expect(computeDistanceMeters(PARIS, LONDON) / 1000).toBeCloseTo(343.6, 0);
  });

  test('takes the shorter route across the antimeridian', () => {
    expect(computeDistanceMeters(FIJI_WEST, FIJI_EAST) / 1000).toBeCloseTo(21.3, 0);
  });
});

describe('a bbox that crosses the antimeridian', () => {
  const bbox = [179, -18, -177, -16] as const;

  test.each([
    [179.9, true],
    [-179.9, true],
    [0, false],
  ])('contains longitude %d: %s', (lng, isExpectedInside) => {
    expect(isInsideBbox({ lat: -17, lng }, bbox)).toBe(isExpectedInside);
  });

  test('has its center between its edges', () => {
    expect(getBboxCenter(bbox)).toEqual({ lat: -17, lng: -179 });
  });
});

describe('buildCircleBbox', () => {
  test('puts each edge at the radius', () => {
    const [minLng, , , maxLat] = buildCircleBbox(PARIS, 5000);

    expect(computeDistanceMeters(PARIS, { ...PARIS, lat: maxLat })).toBeCloseTo(5000, 0);
    expect(computeDistanceMeters(PARIS, { ...PARIS, lng: minLng })).toBeCloseTo(5000, 0);
  });

  test('crosses the antimeridian', () => {
    expect(isInsideBbox(FIJI_EAST, buildCircleBbox(FIJI_WEST, 25_000))).toBe(true);
  });

  test('covers every longitude when the circle contains a pole', () => {
    expect(buildCircleBbox({ lat: 89.99, lng: 10 }, 5000)).toEqual([
      -180,
      expect.any(Number),
      180,
      90,
    ]);
  });
});

describe('buildEnclosingBbox', () => {
  test('contains every position', () => {
    const bbox = buildEnclosingBbox([PARIS, LONDON]);

    expect([PARIS, LONDON].filter(position => isInsideBbox(position, bbox))).toHaveLength(2);
  });

  test('crosses the antimeridian when that is narrower', () => {
    expect(getLongitudeSpan(buildEnclosingBbox([FIJI_WEST, FIJI_EAST]))).toBeLessThan(1);
  });

  test('gives a single position the minimum radius', () => {
    const [minLng] = buildEnclosingBbox([PARIS], 300);

    expect(computeDistanceMeters(PARIS, { ...PARIS, lng: minLng })).toBeCloseTo(300, 0);
  });

  test('is a valid bbox at a pole', () => {
    expect(buildEnclosingBbox([{ lat: 90, lng: 0 }])).toEqual([-180, expect.any(Number), 180, 90]);
  });

  test('is the world when there is no position', () => {
    expect(buildEnclosingBbox([])).toBe(WORLD_BBOX);
  });
});

test('formatBbox rounds to six decimals', () => {
  expect(formatBbox([9.12345678, 1e-12, 10, 45.5])).toBe('9.123457,0,10,45.5');
});
