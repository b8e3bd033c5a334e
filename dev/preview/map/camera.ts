import type { Map as MapLibreMap } from 'maplibre-gl';
import type { Bbox, Coordinates, Viewport } from '../../../src/domain/geometry';
import type { MapPadding } from '../../../src/services/map';

const MAX_MERCATOR_LATITUDE = 85;
// MapLibre's tiles are 512 points wide, and Viewport.zoom assumes 256.
const ZOOM_OFFSET = 1;

export function fitBbox(
  map: MapLibreMap,
  [minLng, minLat, maxLng, maxLat]: Bbox,
  padding: MapPadding,
  durationMs: number,
): void {
  const east = maxLng < minLng ? maxLng + 360 : maxLng;
  const south = Math.max(minLat, -MAX_MERCATOR_LATITUDE);
  const north = Math.min(maxLat, MAX_MERCATOR_LATITUDE);
  map.fitBounds([minLng, south, east, north], { padding, duration: durationMs, linear: true });
}

export function moveCenter(
  map: MapLibreMap,
  center: Coordinates,
  { top, right, bottom, left }: MapPadding,
  durationMs: number,
): void {
  map.easeTo({ center, offset: [(left - right) / 2, (top - bottom) / 2], duration: durationMs });
}

export function getViewport(map: MapLibreMap, padding: MapPadding): Viewport {
  const { top, left } = padding;
  const right = map.transform.width - padding.right;
  const bottom = map.transform.height - padding.bottom;
  const southWest = map.unproject([left, bottom]);
  const northEast = map.unproject([right, top]);
  const { lat, lng } = map.unproject([(left + right) / 2, (top + bottom) / 2]).wrap();
  const hasAllLongitudes = northEast.lng - southWest.lng > 359.99;
  return {
    bbox: hasAllLongitudes
      ? [-180, southWest.lat, 180, northEast.lat]
      : [southWest.wrap().lng, southWest.lat, northEast.wrap().lng, northEast.lat],
    center: { lat, lng },
    zoom: map.getZoom() + ZOOM_OFFSET,
  };
}
