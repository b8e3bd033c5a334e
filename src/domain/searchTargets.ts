import { type Bbox, buildCircleBbox, type Coordinates, isInsideBbox } from './geometry';
import { NEAR_RADIUS_METERS, WIDENED_RADIUS_METERS } from './nearMe';
import type { SearchArea } from './searchArea';
import { guessPlacePart, type SearchQuery } from './searchQuery';
import type { DisplayTagSummary } from './tag';
import { buildTagTextIndex, findMatchingTags } from './tagMatching';

/** One interpretation of a query: a keyword, and the box in which to search for it. */
export type SearchTarget = { keyword: string; bbox: Bbox } & (
  { scope: 'viewport' | 'device' | 'world' } | { scope: 'place'; area: SearchArea }
);

interface SearchContext {
  viewportBbox: Bbox;
  /** The geocoder's best match for the explicit or guessed place part of the query. */
  area?: SearchArea;
  devicePosition?: Coordinates;
  isWorldwide?: boolean;
}

/**
 * Returns the interpretations of `query` in the order in which to try them. The whole text is
 * always one of them, because a title can contain a separator: "Hole in the Wall".
 */
export function listSearchTargets(
  query: SearchQuery,
  { viewportBbox, area, devicePosition, isWorldwide }: SearchContext,
): SearchTarget[] {
  const { text, keyword, scope } = query;
  if (isWorldwide) {
    return [{ scope: 'world', keyword: text, bbox: [-180, -90, 180, 90] }];
  }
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
  const guess = guessPlacePart(query);
  if (guess && area?.isExactMatch) {
    return [viewportTarget, { scope: 'place', keyword: guess.keyword, bbox: area.bbox, area }];
  }
  return [viewportTarget];
}

/** Matches `tags` on the device, without the server's synonyms and typo correction. */
export function findTargetMatches(
  tags: readonly DisplayTagSummary[],
  { keyword, bbox }: SearchTarget,
): DisplayTagSummary[] {
  return findMatchingTags(buildTagTextIndex(tags.filter(tag => isInsideBbox(tag, bbox))), keyword);
}
