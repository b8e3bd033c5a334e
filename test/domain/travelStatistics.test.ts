import { computeTravelStatistics } from '../../src/domain/travelStatistics';
import { buildDisplayTag } from '../factories/tags';

test('a planned tag counts as a place, but not as a city or a country', () => {
  const tags = [
    buildDisplayTag({ city: 'Milan', country: 'Italy', visitStatus: 'visited' }),
    buildDisplayTag({ city: 'Milan', country: 'Italy', visitStatus: 'visited' }),
    buildDisplayTag({ city: 'Kyoto', country: 'Japan', visitStatus: 'planned' }),
  ];

  expect(computeTravelStatistics(tags)).toEqual({
    placeCount: 3,
    visitedCount: 2,
    plannedCount: 1,
    cityCount: 1,
    countryCount: 1,
  });
});

test('cities of the same name in two countries count separately', () => {
  const tags = ['France', 'United States'].map(country =>
    buildDisplayTag({ city: 'Paris', country }),
  );

  expect(computeTravelStatistics(tags).cityCount).toBe(2);
});

test('a tag without a city or a country adds to neither count', () => {
  const tags = [buildDisplayTag({ city: null, country: null })];

  expect(computeTravelStatistics(tags)).toMatchObject({ cityCount: 0, countryCount: 0 });
});
