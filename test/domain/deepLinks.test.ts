import { parseDeepLink } from '../../src/domain/deepLinks';

test.each([
  ['https://pinfolio.example/share/tags/a-1', { type: 'tag', tagId: 'a-1' }],
  ['https://pinfolio.example/share/tags/a-1?utm_source=chat', { type: 'tag', tagId: 'a-1' }],
  ['pinfolio://share/lists/b-2', { type: 'list', listId: 'b-2' }],
  ['pinfolio://magic/c_3-D', { type: 'magicLink', token: 'c_3-D' }],
  ['pinfolio://share/tags/', null],
  ['https://pinfolio.example/admin', null],
])('parses %s', (url, expectedLink) => {
  expect(parseDeepLink(url)).toEqual(expectedLink);
});
