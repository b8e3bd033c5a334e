import {
  buildEmptyFields,
  buildFormValues,
  tagFormSchema,
  type TagFormValues,
} from '../../src/domain/tagForm';
import { CHICAGO_CENTER } from '../fakes/places';

function parseForm(overrides: Partial<TagFormValues>) {
  const values = buildFormValues(buildEmptyFields('private'), {
    listIds: [],
    photos: [],
    position: CHICAGO_CENTER,
  });
  return tagFormSchema.safeParse({ ...values, title: 'Riverwalk', ...overrides });
}

function buildLabels(count: number) {
  return Array.from({ length: count }, (_, index) => `label ${index}`);
}

test.each<[string, Partial<TagFormValues>]>([
  ['a title and a position alone', {}],
  ['a title of 80 emoji', { title: '🍕'.repeat(80) }],
  ['a title of 80 decomposed letters', { title: 'e\u0301'.repeat(80) }],
  ['a title of 80 characters between spaces', { title: ` ${'a'.repeat(80)} ` }],
  ['a note of 1,000 characters', { note: 'a'.repeat(1000) }],
  ['10 labels', { labels: { addedLabels: buildLabels(10), inputText: '' } }],
  ['a label of 24 characters', { labels: { addedLabels: [], inputText: 'a'.repeat(24) } }],
])('the form accepts %s', (_description, overrides) => {
  expect(parseForm(overrides).error).toBeUndefined();
});

test.each<[string, Partial<TagFormValues>]>([
  ['Add a title', { title: '  ' }],
  ['Title must be 80 characters or fewer', { title: 'a'.repeat(81) }],
  ['Address must be 300 characters or fewer', { address: 'a'.repeat(301) }],
  ['Note must be 1,000 characters or fewer', { note: 'a'.repeat(1001) }],
  ['You can add up to 10 labels', { labels: { addedLabels: buildLabels(10), inputText: 'extra' } }],
  [
    'Labels must be 24 characters or fewer',
    { labels: { addedLabels: [], inputText: 'a'.repeat(25) } },
  ],
  ['Place the pin on the map', { position: null }],
])('the form reports "%s"', (expectedMessage, overrides) => {
  expect(parseForm(overrides).error?.issues.map(issue => issue.message)).toEqual([expectedMessage]);
});

test('labels are lowercased, trimmed and de-duplicated', () => {
  const { data } = parseForm({
    labels: { addedLabels: ['pizza'], inputText: ' PIZZA,, Date Night ' },
  });

  expect(data?.fields.labels).toEqual(['pizza', 'date night']);
});

test('a full-width comma separates labels', () => {
  const { data } = parseForm({ labels: { addedLabels: [], inputText: '寿司，朝食' } });

  expect(data?.fields.labels).toEqual(['寿司', '朝食']);
});
