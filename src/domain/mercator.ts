import {
  type Bbox,
  type Coordinates,
  getLongitudeSpan,
  normalizeBbox,
  toDegrees,
  toRadians,
} from './geometry';

/** A Web Mercator position. The world spans 0 to 1 on both axes, from its north-west corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** `right` exceeds 1 when the rectangle crosses the antimeridian. */
export interface WorldRectangle {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const TILE_SIZE_POINTS = 256;

/** Returns the width of the world in screen points at `zoom`. */
export function getWorldSizePoints(zoom: number): number {
  return TILE_SIZE_POINTS * 2 ** zoom;
}

export function projectPosition({ lat, lng }: Coordinates): WorldPoint {
  const y = 0.5 - Math.atanh(Math.sin(toRadians(lat))) / (2 * Math.PI);
  return { x: lng / 360 + 0.5, y: Math.min(1, Math.max(0, y)) };
}

/** The longitude of the result is not wrapped. */
export function unprojectPoint({ x, y }: WorldPoint): Coordinates {
  return { lat: toDegrees(Math.atan(Math.sinh(Math.PI * (1 - 2 * y)))), lng: (x - 0.5) * 360 };
}

export function projectBbox(bbox: Bbox): WorldRectangle {
  const [minLng, minLat, , maxLat] = bbox;
  const northWest = projectPosition({ lat: maxLat, lng: minLng });
  const southEast = projectPosition({ lat: minLat, lng: minLng + getLongitudeSpan(bbox) });
  return { left: northWest.x, top: northWest.y, right: southEast.x, bottom: southEast.y };
}

/** The projection ends at 85°, and a map draws positions that are nearer to a pole on that edge. */
export function unprojectRectangle({ left, top, right, bottom }: WorldRectangle): Bbox {
  const northWest = unprojectPoint({ x: left, y: top });
  const southEast = unprojectPoint({ x: right, y: bottom });
  const north = top <= 0 ? 90 : northWest.lat;
  const south = bottom >= 1 ? -90 : southEast.lat;
  return normalizeBbox(northWest.lng, south, southEast.lng, north);
}
