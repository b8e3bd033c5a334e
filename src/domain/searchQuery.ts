export const MAX_QUERY_LENGTH = 200;
const MAX_RECENT_QUERY_COUNT = 8;

export type SearchQuery = {
  /** The whole query with its whitespace collapsed. */
  text: string;
  keyword: string;
} & ({ scope: 'viewport' | 'device' } | { scope: 'place'; placeName: string });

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

/** Returns `recentQueries` with `query` first, without its earlier spelling in any letter case. */
export function addRecentQuery(recentQueries: readonly string[], query: string): string[] {
  const otherQueries = recentQueries.filter(other => other.toLowerCase() !== query.toLowerCase());
  return [query, ...otherQueries].slice(0, MAX_RECENT_QUERY_COUNT);
}
