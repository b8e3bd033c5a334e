import { isTaxonomyTerm } from './taxonomy';

export const MAX_QUERY_LENGTH = 200;

export type SearchQuery = {
  /** The whole query with its whitespace collapsed. */
  text: string;
  keyword: string;
} & ({ scope: 'viewport' | 'device' } | { scope: 'place'; placeName: string });

interface PlaceGuess {
  keyword: string;
  placeName: string;
}

// The first group is greedy, so the query splits at the last separator.
const PLACE_QUERY_PATTERN = /^(.+) (in|near) (.+)$/i;

/** Splits "pizza in Milan" into the keyword and the scope in which to search for it. */
export function parseSearchQuery(input: string): SearchQuery {
  const text = input.replace(/\s+/g, ' ').trim();
  const [, keyword, separator, placeName] = PLACE_QUERY_PATTERN.exec(text) ?? [];
  if (keyword === undefined || placeName === undefined) {
    return { text, keyword: text, scope: 'viewport' };
  }
  return `${separator} ${placeName}`.toLowerCase() === 'near me'
    ? { text, keyword, scope: 'device' }
    : { text, keyword, scope: 'place', placeName };
}

/** Returns the text that may name a place: the place part, or a query that has no separator. */
export function getGeocoderText(query: SearchQuery): string {
  if (query.scope === 'place') {
    return query.placeName;
  }
  return query.scope === 'viewport' ? query.text.replace(/^(in|near) /i, '') : '';
}

/**
 * Splits a query without a separator, such as "pizza New York", after a leading taxonomy term, or
 * else before its last word. Returns null when the remainder is unlikely to be a place.
 */
export function guessPlacePart({ scope, text }: SearchQuery): PlaceGuess | null {
  const words = text.split(/[ ,]+/).filter(Boolean);
  const splitIndex = isTaxonomyTerm(words[0] ?? '') ? 1 : words.length - 1;
  const placeName = words.slice(splitIndex).join(' ');
  if (scope !== 'viewport' || words.length < 2 || isTaxonomyTerm(placeName)) {
    return null;
  }
  return { keyword: words.slice(0, splitIndex).join(' '), placeName };
}
