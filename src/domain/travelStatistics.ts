import type { DisplayTag } from './tag';

export interface TravelStatistics {
  placeCount: number;
  visitedCount: number;
  plannedCount: number;
  cityCount: number;
  countryCount: number;
}

/** Cities and countries count only visited tags. */
export function computeTravelStatistics(tags: DisplayTag[]): TravelStatistics {
  const visitedTags = tags.filter(tag => tag.visitStatus === 'visited');
  // The country distinguishes cities of the same name.
  const cities = visitedTags.flatMap(({ city, country }) => (city ? `${city}, ${country}` : []));
  const countries = visitedTags.flatMap(tag => tag.country ?? []);
  return {
    placeCount: tags.length,
    visitedCount: visitedTags.length,
    plannedCount: tags.length - visitedTags.length,
    cityCount: new Set(cities).size,
    countryCount: new Set(countries).size,
  };
}
