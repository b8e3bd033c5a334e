import { Platform } from 'react-native';
import type { Coordinates } from '../../domain/geometry';

/**
 * Returns a URL for the phone's maps app. It holds only coordinates: an address can name a whole
 * town, and a title can be private.
 */
export function buildDirectionsUrl({ lat, lng }: Coordinates): string {
  const destination = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `geo:${destination}?q=${destination}`;
}
