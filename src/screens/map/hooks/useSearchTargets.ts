import { useMemo } from 'react';
import { getGeocoderBias } from '../../../domain/camera';
import type { SearchArea } from '../../../domain/searchArea';
import { getGeocoderText } from '../../../domain/searchQuery';
import { listSearchTargets, type SearchTarget } from '../../../domain/searchTargets';
import { isTaxonomyTerm } from '../../../domain/taxonomy';
import { type PlaceSearch, usePlaceSearch } from '../../../hooks/usePlaceSearch';
import type { SearchMode } from './useMapMode';

interface SearchTargets {
  targets: SearchTarget[];
  /** Present while `targets` is empty because the geocoder has not resolved the place part. */
  pendingPlaceSearch?: PlaceSearch;
  unknownPlaceName?: string;
  namedArea?: SearchArea;
}

/** Geocodes the query of `search`, and returns its interpretations. */
export function useSearchTargets(search: SearchMode | null): SearchTargets {
  const geocoderText = search && !search.chosenArea ? getGeocoderText(search.query) : '';
  const placeSearch = usePlaceSearch(geocoderText, search && getGeocoderBias(search.viewport));
  const area = placeSearch.status === 'ready' ? placeSearch.places[0] : search?.chosenArea;
  const hasPlacePart = search?.query.scope === 'place' && !search.isWorldwide;
  const isAreaPending = hasPlacePart && !area && placeSearch.status !== 'ready';

  const targets = useMemo(() => {
    if (search === null || isAreaPending) {
      return [];
    }
    const { query, viewport, devicePosition, isWorldwide } = search;
    return listSearchTargets(query, {
      viewportBbox: viewport.bbox,
      area,
      devicePosition,
      isWorldwide,
    });
  }, [search, isAreaPending, area]);

  if (isAreaPending) {
    return { targets, pendingPlaceSearch: placeSearch };
  }
  if (hasPlacePart) {
    return { targets, unknownPlaceName: area ? undefined : geocoderText };
  }
  // "bar" and "sandwich" are also the names of towns.
  const isPlaceName =
    search?.query.scope === 'viewport' && area?.isExactMatch && !isTaxonomyTerm(geocoderText);
  return { targets, namedArea: isPlaceName ? area : undefined };
}
