import type { Coordinates } from '../../src/domain/geometry';
import type { SearchArea } from '../../src/domain/searchArea';
import type { Geocoder } from '../../src/services/geocoder';
import { CHICAGO_AREA, MILAN_AREA } from './places';

export class FakeGeocoder implements Geocoder {
  areas: SearchArea[];
  error: Error | null = null;
  readonly queries: string[] = [];

  constructor(areas = [CHICAGO_AREA, MILAN_AREA]) {
    this.areas = areas;
  }

  async searchPlaces(query: string) {
    this.queries.push(query);
    if (this.error) {
      throw this.error;
    }
    return this.areas.filter(area => area.label.toLowerCase().startsWith(query.toLowerCase()));
  }

  async getAddress({ lat, lng }: Coordinates) {
    if (this.error) {
      throw this.error;
    }
    const containingArea = this.areas.find(
      ({ bbox: [minLng, minLat, maxLng, maxLat] }) =>
        lng >= minLng && lng <= maxLng && lat >= minLat && lat <= maxLat,
    );
    return containingArea?.label ?? `${lat}, ${lng}`;
  }
}
