import { useMemo } from 'react';
import { getGeocoderBias } from '../../../domain/camera';
import type { SearchArea } from '../../../domain/searchArea';
import { getGeocoderText, guessPlacePart } from '../../../domain/searchQuery';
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

function getBestPlace({ status, places }: PlaceSearch): SearchArea | undefined {
  return status === 'ready' ? places[0] : undefined;
}

function getPlaceName({ query, chosenArea, isWorldwide }: SearchMode): string {
  if (chosenArea || isWorldwide) {
    return '';
  }
  return query.scope === 'place' ? query.placeName : (guessPlacePart(query)?.placeName ?? '');
}

/** Returns the whole query if it can name a place. "bar" does not, although a town has that name. */
function getWholeName({ query }: SearchMode): string {
  return query.scope === 'viewport' && !isTaxonomyTerm(query.text) ? getGeocoderText(query) : '';
}

/** Geocodes the query of `search`, and returns its interpretations. */
export function useSearchTargets(search: SearchMode | null): SearchTargets {
  const bias = search && getGeocoderBias(search.viewport);
  const placeName = search ? getPlaceName(search) : '';
  const placeSearch = usePlaceSearch(placeName, bias);
  const wholeNameSearch = usePlaceSearch(search ? getWholeName(search) : '', bias);
  const wholeNameArea = getBestPlace(wholeNameSearch);
  const namedArea = wholeNameArea?.isExactMatch ? wholeNameArea : undefined;

  // "New York" is a place, not a search for "New" in York.
  const area = namedArea ? undefined : (search?.chosenArea ?? getBestPlace(placeSearch));
  const isPlaceMissing = search?.query.scope === 'place' && placeName !== '' && !area;
  const isGeocoding = placeSearch.status === 'loading' || wholeNameSearch.status === 'loading';
  const isPending =
    (placeName !== '' && isGeocoding) || (isPlaceMissing && placeSearch.status === 'offline');

  const targets = useMemo(() => {
    if (search === null || isPending) {
      return [];
    }
    const { query, viewport, devicePosition, isWorldwide } = search;
    return listSearchTargets(query, {
      viewportBbox: viewport.bbox,
      area,
      devicePosition,
      isWorldwide,
    });
  }, [search, isPending, area]);

  return {
    targets,
    pendingPlaceSearch: isPending ? placeSearch : undefined,
    unknownPlaceName: isPlaceMissing ? placeName : undefined,
    namedArea,
  };
}
