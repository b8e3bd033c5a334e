import { addRecentQuery, parseSearchQuery } from '../../src/domain/searchQuery';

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

describe('addRecentQuery', () => {
  test('moves a repeated query to the front', () => {
    expect(addRecentQuery(['sushi', 'pizza'], 'Pizza')).toEqual(['Pizza', 'sushi']);
  });

  test('keeps the eight newest queries', () => {
    expect(addRecentQuery([...'abcdefgh'], 'z')).toEqual([...'zabcdefg']);
  });
});
