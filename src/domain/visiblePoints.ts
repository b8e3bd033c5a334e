import type { ClusterPoint, Marker } from './clustering';
import { computeDistanceMeters, type Coordinates, isInsideBbox, type Viewport } from './geometry';

/** Returns the points that have a pin of their own, nearest to `center` first. */
export function listPinPoints<Point extends ClusterPoint>(
  markers: readonly Marker<Point>[],
  center: Coordinates,
): Point[] {
  return markers
    .flatMap(marker => (marker.tagCount === 1 ? marker.points : []))
    .map(point => ({ point, distanceMeters: computeDistanceMeters(center, point) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ point }) => point);
}

/** Returns the `points` in `viewport` in the order of their cards: pins, then clustered points. */
export function listVisiblePoints<Point extends ClusterPoint>(
  points: readonly Point[],
  markers: readonly Marker<Point>[],
  { bbox, center }: Viewport,
): Point[] {
  const pinPoints = listPinPoints(markers, center).filter(point => isInsideBbox(point, bbox));
  const pinIds = new Set(pinPoints.map(point => point.id));
  return pinPoints.concat(
    points.filter(point => isInsideBbox(point, bbox) && !pinIds.has(point.id)),
  );
}
