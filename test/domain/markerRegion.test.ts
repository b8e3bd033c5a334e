import { getBboxCenter, isInsideBbox } from '../../src/domain/geometry';
import { buildMarkerRegion } from '../../src/domain/markerRegion';

function buildRegion(bbox, zoom) {
  return buildMarkerRegion({ bbox, center: getBboxCenter(bbox), zoom });
}

test('the region covers the map behind the controls', () => {
  const region = buildRegion([9.16, 45.44, 9.22, 45.49], 13.2);

  expect(isInsideBbox({ lat: 45.5, lng: 9.19 }, region.bbox)).toBe(true);
});

test('a small camera move gives an equal region', () => {
  expect(buildRegion([9.1601, 45.4401, 9.2201, 45.4901], 13.21)).toEqual(
    buildRegion([9.16, 45.44, 9.22, 45.49], 13.2),
  );
});

test('the region of a viewport across the antimeridian crosses it too', () => {
  const [minLng, , maxLng] = buildRegion([179, -18, -179, -16], 8).bbox;

  expect(minLng).toBeGreaterThan(178);
  expect(maxLng).toBeLessThan(-178);
});

test('the region of the whole world includes the poles', () => {
  expect(buildRegion([-180, -80, 180, 80], 0.6).bbox).toEqual([-180, -90, 180, 90]);
});
