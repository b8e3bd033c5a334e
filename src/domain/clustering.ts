import Supercluster, { type ClusterFeature, type PointFeature } from 'supercluster';
import { computeDistanceMeters, type Coordinates, isInsideBbox } from './geometry';
import type { MarkerRegion } from './markerRegion';
import { getWorldSizePoints, projectPosition, TILE_SIZE_POINTS } from './mercator';

export const MAX_MARKER_COUNT = 150;
/** The selected pin and the device position are mounted in addition to the listed markers. */
const RESERVED_MARKER_COUNT = 2;

/**
 * `radius` applies at integer zoom levels, so on screen it is between once and twice that value.
 * No map zooms beyond `maxZoom`, so tags at the same coordinates always form a cluster.
 */
const CLUSTER_OPTIONS = { radius: 42, extent: TILE_SIZE_POINTS, maxZoom: 22 };
/** A pin is drawn above its position, so it needs more vertical than horizontal room. */
const MERGE_DISTANCE_POINTS = { x: 40, y: 54 };

export interface ClusterPoint extends Coordinates {
  id: string;
}

export type ClusterIndex<Point extends ClusterPoint> = Supercluster<Point, object>;

/** A single pin when `tagCount` is 1, and a cluster otherwise. */
export interface Marker<Point extends ClusterPoint> {
  position: Coordinates;
  tagCount: number;
  /** The cluster of the index that the marker contains. */
  clusterId: number | null;
  /** The points that the marker contains in addition to those of `clusterId`. */
  points: Point[];
}

export function buildClusterIndex<Point extends ClusterPoint>(
  points: readonly Point[],
): ClusterIndex<Point> {
  return new Supercluster<Point, object>(CLUSTER_OPTIONS).load(
    points.map(point => ({
      type: 'Feature',
      properties: point,
      geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
    })),
  );
}

function buildPinMarker<Point extends ClusterPoint>(point: Point): Marker<Point> {
  return { position: point, tagCount: 1, clusterId: null, points: [point] };
}

function buildFeatureMarker<Point extends ClusterPoint>({
  geometry: { coordinates },
  properties,
}: ClusterFeature<object> | PointFeature<Point>): Marker<Point> {
  if (!('cluster_id' in properties)) {
    return buildPinMarker(properties);
  }
  return {
    position: { lat: coordinates[1] ?? 0, lng: coordinates[0] ?? 0 },
    tagCount: properties.point_count,
    clusterId: properties.cluster_id,
    points: [],
  };
}

/** Adds each of `points` to a marker that its pin would overlap, or appends a marker for it. */
function mergePoints<Point extends ClusterPoint>(
  markers: Marker<Point>[],
  points: readonly Point[],
  zoom: number,
): void {
  const maxDeltaX = MERGE_DISTANCE_POINTS.x / getWorldSizePoints(zoom);
  const maxDeltaY = MERGE_DISTANCE_POINTS.y / getWorldSizePoints(zoom);
  const anchors = markers.map(marker => ({ marker, center: projectPosition(marker.position) }));
  for (const point of points) {
    const { x, y } = projectPosition(point);
    const anchor = anchors.find(
      ({ center }) => Math.abs(center.x - x) < maxDeltaX && Math.abs(center.y - y) < maxDeltaY,
    );
    if (anchor) {
      anchor.marker.points.push(point);
      anchor.marker.tagCount += 1;
    } else {
      const marker = buildPinMarker(point);
      markers.push(marker);
      anchors.push({ marker, center: { x, y } });
    }
  }
}

/**
 * Returns the markers of `region`. `index` holds the points that rarely change: the user's own
 * tags. `otherPoints` are replaced after every camera move, so they are merged into the markers in
 * view instead of being indexed. No point is omitted: an excess of markers is clustered further.
 */
export function listMarkers<Point extends ClusterPoint>(
  index: ClusterIndex<Point>,
  otherPoints: readonly Point[],
  { bbox, zoom }: MarkerRegion,
): Marker<Point>[] {
  const markers = index.getClusters([...bbox], zoom).map(buildFeatureMarker);
  const otherPointsInRegion = otherPoints.filter(point => isInsideBbox(point, bbox));
  if (otherPointsInRegion.length > 0) {
    mergePoints(markers, otherPointsInRegion, zoom);
  }
  return markers.length <= MAX_MARKER_COUNT - RESERVED_MARKER_COUNT
    ? markers
    : listMarkers(index, otherPointsInRegion, { bbox, zoom: zoom - 1 });
}

export function listMarkerPoints<Point extends ClusterPoint>(
  index: ClusterIndex<Point>,
  { clusterId, points }: Marker<Point>,
): Point[] {
  const leaves = clusterId === null ? [] : index.getLeaves(clusterId, Infinity);
  return [...leaves.map(leaf => leaf.properties), ...points];
}

/** For an indexed point this is the nearest indexed cluster, which avoids listing any leaves. */
export function findPointMarker<Point extends ClusterPoint>(
  markers: readonly Marker<Point>[],
  point: Point,
): Marker<Point> | undefined {
  const getDistanceMeters = (marker: Marker<Point>) =>
    computeDistanceMeters(marker.position, point);
  return (
    markers.find(marker => marker.points.some(({ id }) => id === point.id)) ??
    markers
      .filter(marker => marker.clusterId !== null)
      .sort((first, second) => getDistanceMeters(first) - getDistanceMeters(second))[0]
  );
}
