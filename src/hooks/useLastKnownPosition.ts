import type { Coordinates } from '../domain/geometry';
import { useDevicePosition } from './DevicePositionProvider';

/** Never shows the permission prompt. Returns null without the permission. */
export function useLastKnownPosition(): Coordinates | null {
  return useDevicePosition().lastKnownPosition;
}
