import { describeListProgress, describeSaveChange } from '../../src/domain/listDescriptions';
import { buildDisplayTag } from '../factories/tags';

const NOW = new Date(2025, 5, 10, 9);

test('progress counts the places and those that were visited', () => {
  const tags = [
    buildDisplayTag({ visitStatus: 'visited' }),
    buildDisplayTag({ visitStatus: 'planned' }),
  ];

  expect(describeListProgress(tags, NOW.toISOString(), NOW)).toBe(
    '2 places · 1 been · Updated today',
  );
});

test.each([
  ['yesterday', new Date(2025, 5, 9, 23)],
  ['12 Apr', new Date(2025, 3, 12)],
])('an earlier update reads "%s"', (expectedDay, updatedAt) => {
  expect(describeListProgress([], updatedAt.toISOString(), NOW)).toBe(
    `0 places · Updated ${expectedDay}`,
  );
});

test.each([
  [[], ['a'], 'Saved to Athens'],
  [[], ['a', 'b'], 'Saved to 2 lists'],
  [['a'], ['b'], 'Saved to Berlin'],
  [['a', 'b'], ['b'], 'Removed from Athens'],
  [['a'], ['a'], null],
])('a change from the lists %p to %p reads %p', (previousListIds, listIds, expectedMessage) => {
  const lists = [
    { id: 'a', name: 'Athens' },
    { id: 'b', name: 'Berlin' },
  ];

  expect(describeSaveChange(lists, previousListIds, listIds)).toBe(expectedMessage);
});
