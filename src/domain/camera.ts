import {
  type Bbox,
  buildCircleBbox,
  buildEnclosingBbox,
  type Coordinates,
  isInsideBbox,
  type Viewport,
} from './geometry';
import { getWorldSizePoints, projectBbox, projectPosition, unprojectRectangle } from './mercator';
import { findNearTags } from './nearMe';

/** Pins that are nearer to each other than this overlap at any usable zoom level. */
const CO_LOCATION_RADIUS_METERS = 10;
const MAX_EXPANSION_ZOOM = 19;
const NEIGHBORHOOD_RADIUS_METERS = 1000;
/** Few enough tags for most of them to be pins instead of clusters. */
const NEIGHBORHOOD_TAG_COUNT = 5;
const MIN_LOCALITY_ZOOM = 7;
const MIN_PAN_POINTS = 64;
const MIN_ZOOM_CHANGE = 0.5;

/** Returns the box that splits a cluster of `positions`, or null if zooming cannot split it. */
export function buildExpansionBbox(
  positions: readonly Coordinates[],
  viewport: Viewport,
): Bbox | null {
  const [firstPosition] = positions;
  if (firstPosition === undefined || viewport.zoom >= MAX_EXPANSION_ZOOM) {
    return null;
  }
  const coLocationBbox = buildCircleBbox(firstPosition, CO_LOCATION_RADIUS_METERS);
  if (positions.every(position => isInsideBbox(position, coLocationBbox))) {
    return null;
  }

  // A cluster can be nearly as wide as the viewport. Limiting the box to half of the viewport
  // zooms in by at least one level.
  const cluster = projectBbox(buildEnclosingBbox(positions, CO_LOCATION_RADIUS_METERS));
  const view = projectBbox(viewport.bbox);
  const insetX = Math.max(0, cluster.right - cluster.left - (view.right - view.left) / 2) / 2;
  const insetY = Math.max(0, cluster.bottom - cluster.top - (view.bottom - view.top) / 2) / 2;
  return unprojectRectangle({
    left: cluster.left + insetX,
    top: cluster.top + insetY,
    right: cluster.right - insetX,
    bottom: cluster.bottom - insetY,
  });
}

/** Returns a box around `origin` and the nearest few of `positions` in its vicinity. */
export function buildNeighborhoodBbox(
  origin: Coordinates,
  positions: readonly Coordinates[] = [],
): Bbox {
  return buildEnclosingBbox(
    [origin, ...findNearTags(positions, origin).tags.slice(0, NEIGHBORHOOD_TAG_COUNT)],
    NEIGHBORHOOD_RADIUS_METERS,
  );
}

/** Ignores the small changes that a layout change causes. */
export function hasViewportMoved(previous: Viewport, current: Viewport): boolean {
  const previousCenter = projectPosition(previous.center);
  const currentCenter = projectPosition(current.center);
  const panDistance = Math.hypot(
    currentCenter.x - previousCenter.x,
    currentCenter.y - previousCenter.y,
  );
  return (
    panDistance * getWorldSizePoints(previous.zoom) >= MIN_PAN_POINTS ||
    Math.abs(current.zoom - previous.zoom) >= MIN_ZOOM_CHANGE
  );
}

/** Returns the position whose nearby places the geocoder favors, if the map shows one locality. */
export function getGeocoderBias({ center, zoom }: Viewport): Coordinates | null {
  return zoom >= MIN_LOCALITY_ZOOM ? center : null;
}
