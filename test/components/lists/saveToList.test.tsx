import { screen } from '@testing-library/react-native';
import type { TagList } from '../../../src/api/generated';
import { createFakeServices } from '../../fakes/createFakeServices';
import { fillField } from '../../support/accountActions';
import { pressControl } from '../../support/pressControl';
import { renderApp } from '../../support/renderApp';
import { returnToForeground } from '../../support/returnToForeground';

async function openSheet(lists: Partial<TagList>[], { isSaved = false } = {}) {
  const services = createFakeServices();
  const { api } = services;
  const user = api.addUser();
  const tag = api.addTag(api.addUser({ handle: 'tom' }), { visibility: 'friends' });
  lists.forEach(list => api.addList(user, { tagIds: isSaved ? [tag.id] : [], ...list }));
  services.links.initialUrl = `pinfolio://share/tags/${tag.id}`;
  await renderApp({ services, user });
  await pressControl(isSaved ? 'Saved' : 'Save to list');
  return { services, tag };
}

test('"Done" saves the tag to the checked list only', async () => {
  const { services, tag } = await openSheet([{ name: 'Porto' }, { name: 'Rome' }]);
  await pressControl('Rome', 'checkbox');

  await pressControl('Done');

  expect([...services.api.lists.values()].map(list => list.tagIds)).toEqual([[], [tag.id]]);
});

test('"Done" creates the list whose name is typed', async () => {
  const { services, tag } = await openSheet([]);
  fillField('List name', 'Rome');

  await pressControl('Done');

  expect([...services.api.lists.values()]).toMatchObject([
    { name: 'Rome', visibility: 'private', tagIds: [tag.id] },
  ]);
});

test('"Create" adds a checked row', async () => {
  await openSheet([{ name: 'Porto' }]);
  await pressControl('New list');
  fillField('List name', 'Rome');

  await pressControl('Create');

  expect(await screen.findByRole('checkbox', { name: 'Rome' })).toBeChecked();
});

test('dismissing the sheet with a typed name asks first', async () => {
  await openSheet([]);
  fillField('List name', 'Rome');

  await pressControl('Dismiss');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a full list cannot be checked', async () => {
  await openSheet([{ name: 'Rome', unavailableTagCount: 500 }]);

  expect(screen.getByRole('checkbox', { name: 'Rome' })).toBeDisabled();
});

test('a tag can be removed from a full list', async () => {
  await openSheet([{ name: 'Rome', unavailableTagCount: 499 }], { isSaved: true });
  await pressControl('Rome', 'checkbox');

  await pressControl('Done');

  expect(await screen.findByText('Removed from Rome')).toBeOnTheScreen();
});

test.each([
  ['public', 1],
  ['friends', 0],
] as const)('a Friends tag in a %s list shows %i notices', async (visibility, expectedCount) => {
  await openSheet([{ name: 'Rome', visibility }]);

  await pressControl('Rome', 'checkbox');

  expect(screen.queryAllByText(/^Only people who can see this tag/)).toHaveLength(expectedCount);
});

test('a sheet with a typed name closes when the session expires', async () => {
  const { services } = await openSheet([]);
  fillField('List name', 'Rome');
  services.api.revokeSessions();

  await returnToForeground(services);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
