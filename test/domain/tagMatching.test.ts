import { buildTagTextIndex, findMatchingTags } from '../../src/domain/tagMatching';

function findMatchingTitles(tags, query) {
  const index = buildTagTextIndex(tags.map(tag => ({ labels: [], city: null, ...tag })));
  return findMatchingTags(index, query).map(tag => tag.title);
}

test.each([
  ["Mia's Diner", "mia's"],
  ["Mia's Diner", 'mia’s'],
  ["Mia's Diner", 'mias'],
  ["Mia's Diner", 'din mia'],
  ['Bœuf Doré', 'boeuf dore'],
  ['İskender Evi', 'ISKENDER'],
  ['Weißes Bräuhaus', 'weisses'],
  ['築地寿司本店', '寿司'],
  ['Hole in the Wall', 'hole in the'],
])('"%s" matches the query "%s"', (title, query) => {
  expect(findMatchingTitles([{ title }], query)).toEqual([title]);
});

test.each(['Car Museum', 'City Park', 'Zanzibar'])('"%s" does not match the query "bar"', title => {
  expect(findMatchingTitles([{ title }], 'bar')).toEqual([]);
});

test('a blank query matches nothing', () => {
  expect(findMatchingTitles([{ title: 'City Park' }], '  ')).toEqual([]);
});

test('a match in the title ranks before a match in a label', () => {
  const tags = [{ title: 'Forno', labels: ['pizza'] }, { title: 'Pizza al Volo' }];

  expect(findMatchingTitles(tags, 'pizza')).toEqual(['Pizza al Volo', 'Forno']);
});

test('a word of the query can match the city', () => {
  const tags = [
    { title: 'Forno Magenta', city: 'Milan' },
    { title: 'Forno Monti', city: 'Rome' },
  ];

  expect(findMatchingTitles(tags, 'forno rome')).toEqual(['Forno Monti']);
});
