import type { Bbox, Viewport } from './geometry';
import { getWorldSizePoints, projectBbox, unprojectRectangle } from './mercator';

/** The area and the zoom level for which tags are requested and markers are mounted. */
export interface MarkerRegion {
  bbox: Bbox;
  zoom: number;
}

const HORIZONTAL_MARGIN_POINTS = 32;
// The viewport excludes the parts of the map that show behind the top and bottom controls.
const VERTICAL_MARGIN_POINTS = 180;
const GRID_CELL_POINTS = 64;
const ZOOM_STEP = 0.25;

/**
 * Extends `viewport` to the edges of the screen and aligns it to a grid, so that a small camera
 * move gives an equal region and needs neither a request nor new markers.
 */
export function buildMarkerRegion(viewport: Viewport): MarkerRegion {
  const zoom = Math.max(0, Math.floor(viewport.zoom / ZOOM_STEP) * ZOOM_STEP);
  const cellCount = getWorldSizePoints(Math.floor(zoom)) / GRID_CELL_POINTS;
  const marginX = HORIZONTAL_MARGIN_POINTS / getWorldSizePoints(viewport.zoom);
  const marginY = VERTICAL_MARGIN_POINTS / getWorldSizePoints(viewport.zoom);
  const { left, top, right, bottom } = projectBbox(viewport.bbox);

  const bbox = unprojectRectangle({
    left: Math.floor((left - marginX) * cellCount) / cellCount,
    top: Math.floor((top - marginY) * cellCount) / cellCount,
    right: Math.ceil((right + marginX) * cellCount) / cellCount,
    bottom: Math.ceil((bottom + marginY) * cellCount) / cellCount,
  });
  return { bbox, zoom };
}
