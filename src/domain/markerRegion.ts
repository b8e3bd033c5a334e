import { type Bbox, normalizeBbox, type Viewport } from './geometry';
import { getWorldSizePoints, projectBbox, unprojectPoint } from './mercator';

/** The area and the integer zoom level for which tags are requested and markers are mounted. */
export interface MarkerRegion {
  bbox: Bbox;
  zoom: number;
}

const HORIZONTAL_MARGIN_POINTS = 32;
// The viewport excludes the parts of the map that show behind the top and bottom controls.
const VERTICAL_MARGIN_POINTS = 180;
const GRID_CELL_POINTS = 64;

/**
 * Extends `viewport` to the edges of the screen and aligns it to a grid, so that a small camera
 * move gives an equal region and needs neither a request nor new markers.
 */
export function buildMarkerRegion(viewport: Viewport): MarkerRegion {
  const zoom = Math.max(0, Math.floor(viewport.zoom));
  const cellCount = getWorldSizePoints(zoom) / GRID_CELL_POINTS;
  const marginX = HORIZONTAL_MARGIN_POINTS / getWorldSizePoints(viewport.zoom);
  const marginY = VERTICAL_MARGIN_POINTS / getWorldSizePoints(viewport.zoom);
  const { left, top, right, bottom } = projectBbox(viewport.bbox);

  const topY = Math.floor((top - marginY) * cellCount) / cellCount;
  const bottomY = Math.ceil((bottom + marginY) * cellCount) / cellCount;
  const leftX = Math.floor((left - marginX) * cellCount) / cellCount;
  const rightX = Math.ceil((right + marginX) * cellCount) / cellCount;
  const northWest = unprojectPoint({ x: leftX, y: topY });
  const southEast = unprojectPoint({ x: rightX, y: bottomY });
  // The projection ends at 85°, and the map draws tags that are nearer to a pole on that edge.
  const north = topY <= 0 ? 90 : northWest.lat;
  const south = bottomY >= 1 ? -90 : southEast.lat;
  return { bbox: normalizeBbox(northWest.lng, south, southEast.lng, north), zoom };
}
