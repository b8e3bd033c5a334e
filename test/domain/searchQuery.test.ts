import { parseSearchQuery } from '../../src/domain/searchQuery';

describe('parseSearchQuery', () => {
  test.each([
    ['pizza in Milan', 'pizza', 'Milan'],
    ['ramen NEAR Shibuya', 'ramen', 'Shibuya'],
    ['  wine   bar In  Paris, TX ', 'wine bar', 'Paris, TX'],
    ['Hole in the Wall in London', 'Hole in the Wall', 'London'],
    ['lobster in ME', 'lobster', 'ME'],
  ])('splits "%s" into "%s" and "%s"', (input, keyword, placeName) => {
    expect(parseSearchQuery(input)).toMatchObject({ scope: 'place', keyword, placeName });
  });

  test.each(['pizza', 'Berlin inn', 'in Milan', 'drive in', 'check-in desk'])(
    '"%s" has no place part',
    input => {
      expect(parseSearchQuery(input)).toEqual({ scope: 'viewport', text: input, keyword: input });
    },
  );

  test('"near me" refers to the device', () => {
    expect(parseSearchQuery('coffee Near Me')).toMatchObject({
      scope: 'device',
      keyword: 'coffee',
    });
  });
});
