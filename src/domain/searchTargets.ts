import { type Bbox, buildCircleBbox, type Coordinates } from './geometry';
import { NEAR_RADIUS_METERS, WIDENED_RADIUS_METERS } from './nearMe';
import type { SearchArea } from './searchArea';
import type { SearchQuery } from './searchQuery';

/** One interpretation of a query: a keyword, and the box in which to search for it. */
export type SearchTarget = { keyword: string; bbox: Bbox } & (
  { scope: 'viewport' | 'device' } | { scope: 'place'; area: SearchArea }
);

interface SearchContext {
  viewportBbox: Bbox;
  /** The geocoder's best match for the place part of the query. */
  area?: SearchArea;
  devicePosition?: Coordinates;
}

/**
 * Returns the interpretations of `query` in the order in which to try them. The whole text in the
 * viewport is always one of them, because a title can contain a separator: "Hole in the Wall".
 */
export function listSearchTargets(
  { text, keyword, scope }: SearchQuery,
  { viewportBbox, area, devicePosition }: SearchContext,
): SearchTarget[] {
  const viewportTarget: SearchTarget = { scope: 'viewport', keyword: text, bbox: viewportBbox };
  if (scope === 'device' && devicePosition) {
    return [
      { scope, keyword, bbox: buildCircleBbox(devicePosition, NEAR_RADIUS_METERS) },
      { scope, keyword, bbox: buildCircleBbox(devicePosition, WIDENED_RADIUS_METERS) },
      viewportTarget,
    ];
  }
  if (scope === 'place' && area) {
    const placeTarget: SearchTarget = { scope, keyword, bbox: area.bbox, area };
    // The geocoder completes "breakfast in bed" to Bedford, which the user may not have meant.
    return area.isExactMatch ? [placeTarget, viewportTarget] : [viewportTarget, placeTarget];
  }
  return [viewportTarget];
}

/** Returns the target that the empty state describes when none of `targets` has results. */
export function findEmptyStateTarget(targets: readonly SearchTarget[]): SearchTarget | undefined {
  return targets.find(target => target.scope !== 'viewport') ?? targets[0];
}
