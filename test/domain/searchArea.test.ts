import { computeDistanceMeters, getBboxCenter, isInsideBbox } from '../../src/domain/geometry';
import {
  buildAreaOutline,
  buildOutlineBbox,
  getAreaName,
  type SearchArea,
} from '../../src/domain/searchArea';
import { MILAN_AREA } from '../fakes/places';

const FIJI_AREA: SearchArea = {
  label: 'Fiji',
  bbox: [177, -19, -178, -16],
  center: { lat: -17.7, lng: 178 },
  placeType: 'country',
  isExactMatch: true,
};

test('the name of an area is the first part of its label', () => {
  expect(getAreaName({ ...MILAN_AREA, label: 'Milan, Lombardy, Italy' })).toBe('Milan');
});

test('the outline of a town is a circle through the corners of its bbox', () => {
  const center = getBboxCenter(MILAN_AREA.bbox);
  const [lng, lat] = MILAN_AREA.bbox;
  const expectedRadius = computeDistanceMeters(center, { lat, lng });

  const radii = buildAreaOutline(MILAN_AREA).map(vertex => computeDistanceMeters(center, vertex));

  expect(Math.min(...radii) / expectedRadius).toBeCloseTo(1, 2);
  expect(Math.max(...radii) / expectedRadius).toBeCloseTo(1, 2);
});

test('the outline of a country follows the edges of its bbox', () => {
  const latitudes = buildAreaOutline(FIJI_AREA).map(vertex => vertex.lat);

  expect(Math.min(...latitudes)).toBeCloseTo(-19);
  expect(Math.max(...latitudes)).toBeCloseTo(-16);
});

test('an outline is continuous across the antimeridian', () => {
  const longitudes = buildAreaOutline(FIJI_AREA).map(vertex => vertex.lng);

  expect(Math.max(...longitudes) - Math.min(...longitudes)).toBeCloseTo(5);
});

test('the outline bbox contains the whole outline', () => {
  const bbox = buildOutlineBbox(MILAN_AREA);

  expect(buildAreaOutline(MILAN_AREA).filter(vertex => !isInsideBbox(vertex, bbox))).toEqual([]);
});
