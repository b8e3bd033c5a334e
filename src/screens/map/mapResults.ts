import { toApiError } from '../../api/apiErrors';
import type { TagSummaryAppearance } from '../../components/tags/TagSummaryRow';
import type { Bbox } from '../../domain/geometry';
import { isRegionOrCountry, type SearchArea } from '../../domain/searchArea';
import type { SearchTarget } from '../../domain/searchTargets';
import type { DisplayTagSummary } from '../../domain/tag';

type ResultsStatus = 'loading' | 'ready' | 'offline' | 'error';

export interface BaseResults {
  status: ResultsStatus;
  /** The cards and rows, in order. Tags from the device can be present in any status. */
  tags: readonly DisplayTagSummary[];
  retry: () => void;
  /** Present while the server has more pages. */
  loadMore?: () => void;
  /** The camera fits this box whenever its identity changes. */
  cameraBbox?: Bbox;
}

interface BrowseResults extends BaseResults {
  mode: 'browse';
}

export interface NearResults extends BaseResults {
  mode: 'near';
  radiusMeters: number;
}

export interface PopularResults extends BaseResults {
  mode: 'popular';
}

export interface SearchResults extends BaseResults {
  mode: 'search';
  keyword: string;
  /** Undefined until the first response shows how the query is to be interpreted. */
  target?: SearchTarget;
  /** The place part of the query, when the geocoder has no match for it. */
  unknownPlaceName?: string;
  /** The place whose name is the whole query. */
  namedArea?: SearchArea;
}

export type MapResults = BrowseResults | NearResults | PopularResults | SearchResults;

export const NO_TAGS: readonly DisplayTagSummary[] = [];

interface QueryState {
  currentData?: unknown;
  error?: unknown;
  isFetching: boolean;
}

export function getResultsStatus(query: QueryState, isOnline: boolean): ResultsStatus {
  if (!isOnline) {
    return 'offline';
  }
  if (query.error !== undefined && !query.isFetching) {
    return toApiError(query.error).kind === 'unreachable' ? 'offline' : 'error';
  }
  return query.currentData === undefined ? 'loading' : 'ready';
}

/** Browsing and Near me fall back to the tags on the device; the other modes need the server. */
export function isBlockedByOffline({ mode, status }: MapResults): boolean {
  return status === 'offline' && (mode === 'popular' || mode === 'search');
}

export function getShadedArea(results: MapResults): SearchArea | null {
  return results.mode === 'search' && results.target?.scope === 'place'
    ? results.target.area
    : null;
}

/** True when the request failed, but the map still shows the tags on the device. */
export function hasPartialFailure({ mode, status, tags }: MapResults): boolean {
  return (status === 'offline' || status === 'error') && (mode === 'browse' || tags.length > 0);
}

/** True when the results can be in different towns, so that a street alone would not locate one. */
function isWiderThanTown(target: SearchTarget | undefined): boolean {
  return target?.scope === 'place' ? isRegionOrCountry(target.area) : target?.scope === 'world';
}

export function getResultAppearance(results: MapResults, index: number): TagSummaryAppearance {
  return {
    rank: results.mode === 'popular' && results.status !== 'loading' ? index + 1 : undefined,
    variant: results.mode === 'search' && !isWiderThanTown(results.target) ? 'search' : 'browse',
  };
}
