import { listFormSchema, NEW_LIST_VALUES } from '../../src/domain/listForm';

test.each([
  ['only spaces', '  ', 'Add a name'],
  ['60 emoji', '🍕'.repeat(60), undefined],
  ['61 letters', 'a'.repeat(61), 'Name must be 60 characters or fewer'],
])('a name of %s has the expected error', (_description, name, expectedMessage) => {
  const result = listFormSchema.safeParse({ ...NEW_LIST_VALUES, name });

  expect(result.error?.issues[0]?.message).toBe(expectedMessage);
});

test('a blank description becomes null', () => {
  const fields = listFormSchema.parse({ ...NEW_LIST_VALUES, name: 'Rome', description: ' ' });

  expect(fields.description).toBeNull();
});
