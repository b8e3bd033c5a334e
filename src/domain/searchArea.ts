import type { Bbox, Coordinates } from './geometry';

export interface SearchArea {
  /** The name with its region or country, such as "Milan, Lombardy, Italy". */
  label: string;
  bbox: Bbox;
  center: Coordinates;
  placeType: 'country' | 'region' | 'town' | 'neighbourhood';
}
