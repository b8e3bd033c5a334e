import type { Bbox, Coordinates } from './geometry';
import {
  projectBbox,
  unprojectPoint,
  unprojectRectangle,
  type WorldPoint,
  type WorldRectangle,
} from './mercator';

export interface SearchArea {
  /** The name with its region or country, such as "Milan, Lombardy, Italy". */
  label: string;
  bbox: Bbox;
  center: Coordinates;
  placeType: 'country' | 'region' | 'town' | 'neighbourhood';
  /** False when the geocoder completed or corrected the query. */
  isExactMatch: boolean;
}

interface RoundedRectangle extends WorldRectangle {
  cornerRadius: number;
}

const CORNER_RADIUS_RATIO = 0.08;
const SEGMENTS_PER_CORNER = 18;
const CAMERA_MARGIN_RATIO = 0.05;

export function getAreaName({ label }: SearchArea): string {
  return label.split(',')[0] ?? label;
}

export function isRegionOrCountry({ placeType }: SearchArea): boolean {
  return placeType === 'region' || placeType === 'country';
}

/** Returns a circle around the bbox of a town, and the bbox with rounded corners otherwise. */
function buildAreaShape(area: SearchArea): RoundedRectangle {
  const { left, top, right, bottom } = projectBbox(area.bbox);
  if (isRegionOrCountry(area)) {
    const cornerRadius = Math.min(right - left, bottom - top) * CORNER_RADIUS_RATIO;
    return { left, top, right, bottom, cornerRadius };
  }
  const radius = Math.hypot(right - left, bottom - top) / 2;
  const centerX = (left + right) / 2;
  const centerY = (top + bottom) / 2;
  return {
    left: centerX - radius,
    top: centerY - radius,
    right: centerX + radius,
    bottom: centerY + radius,
    cornerRadius: radius,
  };
}

/** Returns a clockwise quarter circle. `quadrantIndex` 0 starts at the positive x axis. */
function buildCornerArc(center: WorldPoint, radius: number, quadrantIndex: number): WorldPoint[] {
  return Array.from({ length: SEGMENTS_PER_CORNER + 1 }, (_, vertexIndex) => {
    const angle = ((quadrantIndex + vertexIndex / SEGMENTS_PER_CORNER) * Math.PI) / 2;
    return { x: center.x + radius * Math.cos(angle), y: center.y + radius * Math.sin(angle) };
  });
}

/** Returns the shaded polygon of `area`. Longitudes continue past 180 at the antimeridian. */
export function buildAreaOutline(area: SearchArea): Coordinates[] {
  const { left, top, right, bottom, cornerRadius: radius } = buildAreaShape(area);
  // A map joins two vertices by the shorter route, so an edge wider than 180° needs its midpoint.
  const centerX = (left + right) / 2;
  return [
    ...buildCornerArc({ x: right - radius, y: bottom - radius }, radius, 0),
    { x: centerX, y: bottom },
    ...buildCornerArc({ x: left + radius, y: bottom - radius }, radius, 1),
    ...buildCornerArc({ x: left + radius, y: top + radius }, radius, 2),
    { x: centerX, y: top },
    ...buildCornerArc({ x: right - radius, y: top + radius }, radius, 3),
  ].map(unprojectPoint);
}

/** Returns the box that the camera fits to show the whole outline of `area`. */
export function buildOutlineBbox(area: SearchArea): Bbox {
  const { left, top, right, bottom } = buildAreaShape(area);
  const margin = (right - left) * CAMERA_MARGIN_RATIO;
  return unprojectRectangle({
    left: left - margin,
    top: top - margin,
    right: right + margin,
    bottom: bottom + margin,
  });
}
