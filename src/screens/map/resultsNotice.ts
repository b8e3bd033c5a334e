import type { IconName } from '../../components/common/Icon';
import { formatDistance } from '../../domain/distance';
import { getAreaName, type SearchArea } from '../../domain/searchArea';
import type { Hue } from '../../styles/colors';
import { isBlockedByOffline, type MapResults, type SearchResults } from './mapResults';
import { describeSearchScope } from './resultsHeading';

interface NoticeAction {
  label: string;
  onPress: () => void;
}

/** Replaces the carousel as a card, or the list as a placeholder. */
export interface Notice {
  icon: IconName;
  hue?: Hue;
  title: string;
  message?: string;
  action?: NoticeAction;
  secondaryAction?: NoticeAction;
}

interface NoticeHandlers {
  /** Undefined when no filter is set. */
  clearFilters?: () => void;
  createTag: () => void;
  submitSearch: (text: string) => void;
  searchEverywhere: () => void;
  showArea: (area: SearchArea) => void;
}

const TRY_ANOTHER_AREA_MESSAGE = 'Zoom out or try another area.';

function buildEmptySearchNotice(
  { target, unknownPlaceName, namedArea, keyword }: SearchResults,
  { submitSearch, searchEverywhere, showArea }: NoticeHandlers,
): Notice {
  if (unknownPlaceName !== undefined) {
    return {
      icon: 'map-marker-question-outline',
      title: `We couldn't find “${unknownPlaceName}”`,
      action: { label: 'Search this area', onPress: () => submitSearch(keyword) },
    };
  }
  const title = `No results for “${target?.keyword ?? keyword}”`;
  if (target?.scope === 'place') {
    const { area } = target;
    return {
      icon: 'magnify-close',
      title,
      // The full label shows which of several places with that name the map has moved to.
      message: `Nothing matches in ${area.label}.`,
      action: { label: `Explore ${getAreaName(area)}`, onPress: () => showArea(area) },
    };
  }
  const actions: NoticeAction[] = [];
  if (namedArea) {
    actions.push({ label: `Go to ${getAreaName(namedArea)}`, onPress: () => showArea(namedArea) });
  }
  if (target?.scope === 'viewport') {
    actions.push({ label: 'Search everywhere', onPress: searchEverywhere });
  }
  return {
    icon: 'magnify-close',
    title,
    message: `Nothing matches ${describeSearchScope(target)}.`,
    action: actions[0],
    secondaryAction: actions[1],
  };
}

function buildEmptyNotice(results: MapResults, handlers: NoticeHandlers): Notice {
  switch (results.mode) {
    case 'browse':
      return {
        icon: 'map-search-outline',
        title: 'No tags in this area',
        message: TRY_ANOTHER_AREA_MESSAGE,
      };
    case 'near':
      return {
        icon: 'near-me',
        hue: 'info',
        title: `No tags within ${formatDistance(results.radiusMeters)}`,
        action: { label: 'Tag a place', onPress: handlers.createTag },
      };
    case 'popular':
      return { icon: 'fire', title: 'Nothing popular here yet', message: TRY_ANOTHER_AREA_MESSAGE };
    case 'search':
      return buildEmptySearchNotice(results, handlers);
  }
}

/** Explains why `results` has no tags. Returns null while it has some, or is loading. */
export function buildResultsNotice(results: MapResults, handlers: NoticeHandlers): Notice | null {
  if (results.tags.length > 0 || results.status === 'loading') {
    return null;
  }
  const retryAction = { label: 'Try again', onPress: results.retry };
  if (results.status === 'error') {
    return {
      icon: 'alert-circle-outline',
      hue: 'danger',
      title: 'Something went wrong',
      action: retryAction,
    };
  }
  if (isBlockedByOffline(results)) {
    return {
      icon: 'cloud-off-outline',
      hue: 'neutral',
      title: "You're offline",
      message: 'Reconnect to see results.',
      action: retryAction,
    };
  }
  const notice = buildEmptyNotice(results, handlers);
  const isPlaceUnknown = results.mode === 'search' && results.unknownPlaceName !== undefined;
  return handlers.clearFilters && !isPlaceUnknown
    ? {
        ...notice,
        action: { label: 'Clear filters', onPress: handlers.clearFilters },
        secondaryAction: notice.action,
      }
    : notice;
}
