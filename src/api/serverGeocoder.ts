import type { Geocoder } from '../services/geocoder';
import { getAddress, searchPlaces } from './generated';
import type { Client } from './generated/client';

export function createServerGeocoder(client: Client): Geocoder {
  return {
    async searchPlaces(query, bias) {
      const response = await searchPlaces({
        client,
        query: { q: query, lat: bias?.lat, lng: bias?.lng },
      });
      return response.data.results;
    },
    async getAddress({ lat, lng }) {
      const response = await getAddress({ client, query: { lat, lng } });
      return response.data.address;
    },
  };
}
