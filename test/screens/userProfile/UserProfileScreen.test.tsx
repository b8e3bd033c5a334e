import { screen } from '@testing-library/react-native';
import { buildFriendship } from '../../factories/friendships';
import { buildTagList } from '../../factories/lists';
import { buildTag } from '../../factories/tags';
import { buildUserSummary } from '../../factories/users';
import type { FakeRequest } from '../../fakes/FakeApi';
import { pressControl } from '../../support/pressControl';
import { openFriends } from '../friends/openFriends';

const nora = buildUserSummary({ handle: 'nora', displayName: 'Nora' });

test.each([
  ['GET /tags/feed', buildTag({ title: 'Porto' })],
  ['GET /lists', buildTagList({ name: 'Porto' })],
])('the profile shows the results of %s for its user', async (route, record) => {
  const { services } = await openFriends([buildFriendship('friend', nora)]);
  services.api.setResponse(route, ({ query }: FakeRequest) => ({
    results: query.ownerId === nora.id ? [record] : [],
    nextCursor: null,
  }));

  await pressControl('Nora, @nora');

  expect(await screen.findByRole('button', { name: 'Porto' })).toBeOnTheScreen();
});

test('a profile without readable tags says so', async () => {
  await openFriends([buildFriendship('friend', nora)]);

  await pressControl('Nora, @nora');

  expect(await screen.findByText('No places to show')).toBeOnTheScreen();
});

test('blocking the user closes their profile', async () => {
  await openFriends([buildFriendship('friend', nora)]);
  await pressControl('Nora, @nora');
  await pressControl('More options, Nora');
  await pressControl('Block @nora', 'menuitem');

  await pressControl('Block');

  expect(await screen.findByLabelText('Search by handle')).toBeOnTheScreen();
});
