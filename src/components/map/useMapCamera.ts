import { type RefObject, useMemo, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import type { Bbox, Coordinates } from '../../domain/geometry';
import type { MapCamera } from '../../services/map';
import { durations } from '../../styles/tokens';

export interface MapCameraControls {
  cameraRef: RefObject<MapCamera | null>;
  fitBbox: (bbox: Bbox) => void;
  moveCenter: (center: Coordinates) => void;
}

/** Pass `cameraRef` to a map view. Moves are animated unless Reduce Motion is on. */
export function useMapCamera(): MapCameraControls {
  const cameraRef = useRef<MapCamera>(null);
  const durationMs = useReducedMotion() ? 0 : durations.durationLong;
  return useMemo(
    () => ({
      cameraRef,
      fitBbox: bbox => cameraRef.current?.fitBbox(bbox, durationMs),
      moveCenter: center => cameraRef.current?.moveCenter(center, durationMs),
    }),
    [durationMs],
  );
}
