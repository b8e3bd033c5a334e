import { getGeocoderText, guessPlacePart, parseSearchQuery } from '../../src/domain/searchQuery';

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

describe('guessPlacePart', () => {
  test.each([
    ['pizza New York', 'pizza', 'New York'],
    ['Café, Paris', 'Café', 'Paris'],
    ['pastel de nata Lisbon', 'pastel de nata', 'Lisbon'],
  ])('splits "%s" into "%s" and "%s"', (input, keyword, placeName) => {
    expect(guessPlacePart(parseSearchQuery(input))).toEqual({ keyword, placeName });
  });

  test.each(['pizza', 'wine bar', 'coffee near me', ','])('does not split "%s"', input => {
    expect(guessPlacePart(parseSearchQuery(input))).toBeNull();
  });
});

test('a leading separator is not part of the geocoder text', () => {
  expect(getGeocoderText(parseSearchQuery('in Milan'))).toBe('Milan');
});
