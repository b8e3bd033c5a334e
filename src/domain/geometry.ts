export interface Coordinates {
  lat: number;
  lng: number;
}

/** A box in degrees. `minLng > maxLng` means that it crosses the antimeridian. */
export type Bbox = readonly [minLng: number, minLat: number, maxLng: number, maxLat: number];

export interface Viewport {
  bbox: Bbox;
  center: Coordinates;
  /** The Web Mercator zoom level for 256-point tiles: the world is 256 × 2^zoom points wide. */
  zoom: number;
}

export const WORLD_BBOX: Bbox = [-180, -60, 180, 75];

const EARTH_RADIUS_METERS = 6_371_008.8;

/** The fraction of its size that `buildEnclosingBbox` adds on each side, so that pins fit. */
const ENCLOSING_MARGIN_RATIO = 0.2;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

/** Returns the equivalent of `lng` from -180 to 180. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** Returns the haversine distance from `origin` to `destination`. */
export function computeDistanceMeters(origin: Coordinates, destination: Coordinates): number {
  const latTerm = Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2;
  const lngTerm = Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  const lngScale = Math.cos(toRadians(origin.lat)) * Math.cos(toRadians(destination.lat));
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, latTerm + lngScale * lngTerm)));
}

export function isInsideBbox({ lat, lng }: Coordinates, bbox: Bbox): boolean {
  const [minLng, minLat, maxLng, maxLat] = bbox;
  if (lat < minLat || lat > maxLat) {
    return false;
  }
  return minLng <= maxLng ? lng >= minLng && lng <= maxLng : lng >= minLng || lng <= maxLng;
}

export function getLongitudeSpan([minLng, , maxLng]: Bbox): number {
  return minLng <= maxLng ? maxLng - minLng : maxLng - minLng + 360;
}

export function getBboxCenter(bbox: Bbox): Coordinates {
  const [minLng, minLat, , maxLat] = bbox;
  return { lat: (minLat + maxLat) / 2, lng: wrapLongitude(minLng + getLongitudeSpan(bbox) / 2) };
}

/** Converts edges that may lie beyond a pole or the antimeridian, with `west <= east`. */
export function normalizeBbox(west: number, south: number, east: number, north: number): Bbox {
  const minLat = Math.max(south, -90);
  const maxLat = Math.min(north, 90);
  return east - west >= 360
    ? [-180, minLat, 180, maxLat]
    : [wrapLongitude(west), minLat, wrapLongitude(east), maxLat];
}

/** Returns the smallest box that contains every point within `radiusMeters` of `center`. */
export function buildCircleBbox({ lat, lng }: Coordinates, radiusMeters: number): Bbox {
  const angularRadius = radiusMeters / EARTH_RADIUS_METERS;
  const latRadius = toDegrees(angularRadius);
  const hasPole = Math.abs(lat) + latRadius >= 90;
  const lngRadius = hasPole
    ? 360
    : toDegrees(Math.asin(Math.sin(angularRadius) / Math.cos(toRadians(lat))));
  return normalizeBbox(lng - lngRadius, lat - latRadius, lng + lngRadius, lat + latRadius);
}

/** Returns the narrowest range that holds `longitudes`: the complement of their widest gap. */
function findLongitudeRange(longitudes: number[]): { west: number; span: number } {
  const sortedLongitudes = [...longitudes].sort((first, second) => first - second);
  let range = { west: -180, span: 360 };
  let previousLng = (sortedLongitudes.at(-1) ?? 0) - 360;
  for (const lng of sortedLongitudes) {
    const span = 360 - (lng - previousLng);
    if (span < range.span) {
      range = { west: lng, span };
    }
    previousLng = lng;
  }
  return range;
}

/** Returns a box around `positions`, with a margin, that is at least `minRadiusMeters` in radius. */
export function buildEnclosingBbox(positions: readonly Coordinates[], minRadiusMeters = 300): Bbox {
  if (positions.length === 0) {
    return WORLD_BBOX;
  }
  const { west, span } = findLongitudeRange(positions.map(position => position.lng));
  const south = positions.reduce((minLat, position) => Math.min(minLat, position.lat), 90);
  const north = positions.reduce((maxLat, position) => Math.max(maxLat, position.lat), -90);
  const lat = (south + north) / 2;
  const lng = west + span / 2;

  const minLatRadius = toDegrees(minRadiusMeters / EARTH_RADIUS_METERS);
  const minLngRadius = minLatRadius / Math.cos(toRadians(lat));
  const latRadius = Math.max((north - south) * (0.5 + ENCLOSING_MARGIN_RATIO), minLatRadius);
  const lngRadius = Math.max(span * (0.5 + ENCLOSING_MARGIN_RATIO), minLngRadius);
  return normalizeBbox(lng - lngRadius, lat - latRadius, lng + lngRadius, lat + latRadius);
}

/** Returns the value of the API's `bbox` parameter. */
export function formatBbox(bbox: Bbox): string {
  return bbox.map(degrees => Number(degrees.toFixed(6))).join(',');
}
