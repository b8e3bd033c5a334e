import { computeDistanceMeters, type Coordinates } from '../domain/geometry';
import { useLastKnownPosition } from './useLastKnownPosition';

/** Returns the distance from the device to `destination`, or null without a device position. */
export function useDistanceMeters(destination: Coordinates): number | null {
  const devicePosition = useLastKnownPosition();
  return devicePosition && computeDistanceMeters(devicePosition, destination);
}
