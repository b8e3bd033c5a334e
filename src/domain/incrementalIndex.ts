import { buildClusterIndex, type ClusterIndex, type ClusterPoint } from './clustering';

const MAX_UNINDEXED_POINT_COUNT = 100;

export interface IncrementalIndex<Point extends ClusterPoint> {
  /** Newest first. */
  points: readonly Point[];
  index: ClusterIndex<Point>;
  /** The first of `points`, which were added after `index` was built. */
  unindexedPoints: readonly Point[];
}

export function buildIncrementalIndex<Point extends ClusterPoint>(
  points: readonly Point[],
): IncrementalIndex<Point> {
  return { points, index: buildClusterIndex(points), unindexedPoints: [] };
}

/**
 * Keeps the index of `previous` while no indexed point has moved or been removed and few have been
 * added, because a rebuild of 10,000 points would delay the pin of a tag that was just saved.
 */
export function updateIncrementalIndex<Point extends ClusterPoint>(
  previous: IncrementalIndex<Point>,
  points: readonly Point[],
): IncrementalIndex<Point> {
  const indexedPoints = previous.points.slice(previous.unindexedPoints.length);
  const addedCount = points.length - indexedPoints.length;
  const canKeepIndex =
    indexedPoints.length > 0 &&
    addedCount <= MAX_UNINDEXED_POINT_COUNT &&
    indexedPoints.every(({ id, lat, lng }, pointIndex) => {
      const point = points[addedCount + pointIndex];
      return point?.id === id && point.lat === lat && point.lng === lng;
    });
  return canKeepIndex
    ? { points, index: previous.index, unindexedPoints: points.slice(0, addedCount) }
    : buildIncrementalIndex(points);
}
