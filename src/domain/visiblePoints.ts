import type { ClusterPoint, Marker } from './clustering';
import { computeDistanceMeters, type Coordinates, isInsideBbox, type Viewport } from './geometry';
import { getWorldSizePoints, projectPosition, type WorldPoint } from './mercator';
import type { DisplayTagSummary } from './tag';

/** How far a selected pin with its title reaches over other markers, in screen points. */
const SELECTED_PIN_REACH = { x: 64, y: 112 };

type PinPoint = ClusterPoint & Pick<DisplayTagSummary, 'thumbnail'>;

/** Returns the points that have a pin of their own: photos first, then by distance from `center`. */
export function listPinPoints<Point extends PinPoint>(
  markers: readonly Marker<Point>[],
  center: Coordinates,
): Point[] {
  return markers
    .flatMap(marker => (marker.tagCount === 1 ? marker.points : []))
    .map(point => ({
      point,
      photoRank: point.thumbnail ? 0 : 1,
      distanceMeters: computeDistanceMeters(center, point),
    }))
    .sort(
      (first, second) =>
        first.photoRank - second.photoRank || first.distanceMeters - second.distanceMeters,
    )
    .map(({ point }) => point);
}

function isCoveringMarker(pin: WorldPoint, markerCenters: WorldPoint[], zoom: number): boolean {
  const worldSize = getWorldSizePoints(zoom);
  return markerCenters.some(
    ({ x, y }) =>
      y < pin.y &&
      (pin.y - y) * worldSize < SELECTED_PIN_REACH.y &&
      Math.abs(pin.x - x) * worldSize < SELECTED_PIN_REACH.x,
  );
}

/**
 * Returns the `points` in `viewport` in the order of their cards: pins, then clustered points. The
 * first card's pin is drawn selected, so a pin that then covers no other marker comes first.
 */
export function listVisiblePoints<Point extends PinPoint>(
  points: readonly Point[],
  markers: readonly Marker<Point>[],
  { bbox, center, zoom }: Viewport,
): Point[] {
  const markerCenters = markers.map(marker => projectPosition(marker.position));
  const pinPoints = listPinPoints(markers, center).filter(point => isInsideBbox(point, bbox));
  const firstPoint = pinPoints.find(
    point => !isCoveringMarker(projectPosition(point), markerCenters, zoom),
  );
  const orderedPinPoints = firstPoint
    ? [firstPoint, ...pinPoints.filter(point => point !== firstPoint)]
    : pinPoints;

  const pinIds = new Set(pinPoints.map(point => point.id));
  return orderedPinPoints.concat(
    points.filter(point => isInsideBbox(point, bbox) && !pinIds.has(point.id)),
  );
}
