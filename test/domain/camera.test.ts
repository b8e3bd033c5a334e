import {
  buildExpansionBbox,
  buildNeighborhoodBbox,
  hasViewportMoved,
} from '../../src/domain/camera';
import { getLongitudeSpan, isInsideBbox } from '../../src/domain/geometry';
import { CHICAGO_CENTER, MILAN_CENTER } from '../fakes/places';

const VIEWPORT = { bbox: [9.12, 45.4, 9.26, 45.52], center: MILAN_CENTER, zoom: 12 } as const;

describe('buildExpansionBbox', () => {
  test('contains the tags of a small cluster', () => {
    const positions = [MILAN_CENTER, { lat: 45.465, lng: 9.2 }];

    const bbox = buildExpansionBbox(positions, VIEWPORT);

    expect(positions.filter(position => isInsideBbox(position, bbox))).toEqual(positions);
  });

  test('zooms in by one level on a cluster that is nearly as wide as the viewport', () => {
    const bbox = buildExpansionBbox(
      [
        { lat: 45.46, lng: 9.13 },
        { lat: 45.46, lng: 9.25 },
      ],
      VIEWPORT,
    );

    expect(getLongitudeSpan(bbox)).toBeCloseTo(getLongitudeSpan(VIEWPORT.bbox) / 2);
  });

  test('is null for tags that are a few meters apart', () => {
    const neighbor = { ...MILAN_CENTER, lat: MILAN_CENTER.lat + 0.00003 };

    expect(buildExpansionBbox([MILAN_CENTER, neighbor], VIEWPORT)).toBeNull();
  });
});

test('a neighborhood includes nearby tags and excludes those on another continent', () => {
  const nearbyPosition = { lat: 45.5, lng: 9.25 };

  const bbox = buildNeighborhoodBbox(MILAN_CENTER, [nearbyPosition, CHICAGO_CENTER]);

  expect(isInsideBbox(nearbyPosition, bbox)).toBe(true);
  expect(isInsideBbox(CHICAGO_CENTER, bbox)).toBe(false);
});

test.each([
  ['a pan of a few points', { center: { ...MILAN_CENTER, lng: 9.191 } }, false],
  ['a pan of half the screen', { center: { ...MILAN_CENTER, lng: 9.26 } }, true],
  ['a zoom by one level', { zoom: 11 }, true],
])('%s counts as a move: %j, %s', (_description, changes, isExpectedToCount) => {
  expect(hasViewportMoved(VIEWPORT, { ...VIEWPORT, ...changes })).toBe(isExpectedToCount);
});
