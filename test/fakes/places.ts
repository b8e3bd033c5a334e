import type { Coordinates } from '../../src/domain/geometry';
import type { SearchArea } from '../../src/domain/searchArea';

export const CHICAGO_CENTER: Coordinates = { lat: 41.8837, lng: -87.6289 };
export const MILAN_CENTER: Coordinates = { lat: 45.4642, lng: 9.19 };

export const CHICAGO_AREA: SearchArea = {
  label: 'Chicago, Illinois, United States',
  bbox: [-87.8, 41.75, -87.45, 42.02],
  center: CHICAGO_CENTER,
  placeType: 'town',
  isExactMatch: true,
};

export const MILAN_AREA: SearchArea = {
  label: 'Milan, Lombardy, Italy',
  bbox: [9.04, 45.36, 9.34, 45.57],
  center: MILAN_CENTER,
  placeType: 'town',
  isExactMatch: true,
};
