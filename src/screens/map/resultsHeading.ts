import type { IconName } from '../../components/common/Icon';
import { formatDistance } from '../../domain/distance';
import { formatQuantity } from '../../domain/formatting';
import { WIDENED_RADIUS_METERS } from '../../domain/nearMe';
import { getAreaName } from '../../domain/searchArea';
import type { SearchTarget } from '../../domain/searchTargets';
import type { MapResults } from './mapResults';

interface ResultsHeading {
  icon: IconName;
  title: string;
  detail?: string;
}

export function describeSearchScope(target: SearchTarget | undefined): string {
  switch (target?.scope) {
    case 'place':
      return `in ${getAreaName(target.area)}`;
    case 'device':
      return 'near you';
    case 'world':
      return 'worldwide';
    default:
      return 'in this area';
  }
}

function describeCount({ tags, loadMore }: MapResults, noun: string): string {
  return loadMore ? `${tags.length}+ ${noun}s` : formatQuantity(tags.length, noun);
}

export function buildResultsHeading(results: MapResults): ResultsHeading {
  switch (results.mode) {
    case 'browse':
      return { icon: 'map-marker', title: `${describeCount(results, 'tag')} in this area` };
    case 'near': {
      const radius = formatDistance(results.radiusMeters);
      return {
        icon: 'near-me',
        title: `${describeCount(results, 'tag')} within ${radius}`,
        detail: results.radiusMeters === WIDENED_RADIUS_METERS ? `Widened to ${radius}` : undefined,
      };
    }
    case 'popular':
      return { icon: 'fire', title: 'Popular here' };
    case 'search':
      return {
        icon: 'map-marker-radius',
        title: `${describeCount(results, 'result')} ${describeSearchScope(results.target)}`,
      };
  }
}
