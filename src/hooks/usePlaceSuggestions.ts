import type { Coordinates } from '../domain/geometry';
import { MAX_QUERY_LENGTH } from '../domain/searchQuery';
import { useDebouncedValue } from './useDebouncedValue';
import { type PlaceSearch, usePlaceSearch } from './usePlaceSearch';

const MIN_QUERY_LENGTH = 2;

/** Suggests places for the text that the user is typing. `bias` favors nearby places. */
export function usePlaceSuggestions(
  text: string,
  bias?: Coordinates | null,
): Omit<PlaceSearch, 'retry'> {
  const trimmedText = text.trim();
  const hasValidLength =
    trimmedText.length >= MIN_QUERY_LENGTH && trimmedText.length <= MAX_QUERY_LENGTH;
  const query = hasValidLength ? trimmedText : '';
  const debouncedQuery = useDebouncedValue(query);
  const { status, places } = usePlaceSearch(debouncedQuery, bias);

  if (!hasValidLength) {
    return { status: 'idle', places: [] };
  }
  return { status: query === debouncedQuery || status === 'offline' ? status : 'loading', places };
}
