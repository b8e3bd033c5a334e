import type { Map as MapLibreMap } from 'maplibre-gl';
import { createContext, useContext } from 'react';

export const MapContext = createContext<MapLibreMap | null>(null);

export function useParentMap(): MapLibreMap {
  const map = useContext(MapContext);
  if (map === null) {
    throw new Error('MapMarker and MapPolygon must be children of MapView');
  }
  return map;
}
