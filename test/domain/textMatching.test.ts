import { findMatchRange } from '../../src/domain/textMatching';

test.each([
  ['Pizzeria Rossa', 'ros', 'Ros'],
  ['Le Bœuf Doré', 'boeuf dore', 'Bœuf Doré'],
  ['Mia’s Diner', 'mias', 'Mia’s'],
  ['🍕 Pizza', 'piz', 'Piz'],
  ['築地寿司本店', '寿司', '寿司'],
])('in "%s", the query "%s" matches "%s"', (text, query, expectedMatch) => {
  const range = findMatchRange(text, query);

  expect(text.slice(range?.start, range?.end)).toBe(expectedMatch);
});

test.each(['sushi', 'zzeria', ''])('the query "%s" has no range in "Pizzeria"', query => {
  expect(findMatchRange('Pizzeria', query)).toBeNull();
});
