import type { Coordinates } from '../domain/geometry';
import type { SearchArea } from '../domain/searchArea';

export interface Geocoder {
  /** Returns the best match first. `bias` raises the rank of nearby places. */
  searchPlaces(query: string, bias?: Coordinates): Promise<SearchArea[]>;
  getAddress(position: Coordinates): Promise<string>;
}
