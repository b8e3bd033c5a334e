import { act, screen } from '@testing-library/react-native';
import { buildFriendship } from '../../factories/friendships';
import { buildUserSummary } from '../../factories/users';
import { fillField } from '../../support/accountActions';
import { pressControl } from '../../support/pressControl';
import { openFriends } from './openFriends';

const nora = buildUserSummary({ handle: 'nora', displayName: 'Nora' });

function searchHandle(query: string) {
  fillField('Search by handle', query);
}

test('an account without friends shows the prompt', async () => {
  await openFriends();

  expect(await screen.findByText('No friends yet — search by handle.')).toBeOnTheScreen();
});

test('an account without friends is told its display name', async () => {
  await openFriends();

  expect(await screen.findByText('People will see you as “Alex Rivera”.')).toBeOnTheScreen();
});

test('the tab badge counts only incoming requests', async () => {
  await openFriends([
    buildFriendship('incomingRequest'),
    buildFriendship('sentRequest'),
    buildFriendship('friend'),
  ]);

  expect(await screen.findByRole('tab', { name: 'Friends, 1 new' })).toBeOnTheScreen();
});

test('the user can share their own handle', async () => {
  const { services } = await openFriends();

  await pressControl('Share your handle');

  expect(services.shareSheet.sharedTexts).toEqual(['Add me on Pinfolio. My handle is @alex']);
});

test('an accepted request moves to the friends before the server answers', async () => {
  const { services } = await openFriends([buildFriendship('incomingRequest', nora)]);
  services.api.holdRequests('PATCH /friendships/:id');

  await pressControl('Accept, Nora');

  expect(await screen.findByRole('heading', { name: 'Your friends 1' })).toBeOnTheScreen();
});

test.each([
  ['Accept', 'incomingRequest', 'PATCH', "Couldn't accept the request"],
  ['Decline', 'incomingRequest', 'PATCH', "Couldn't decline the request"],
  ['Cancel request', 'sentRequest', 'DELETE', "Couldn't cancel the request"],
] as const)(
  'a failed "%s" restores its row',
  async (label, relationship, method, expectedToast) => {
    const { services } = await openFriends([buildFriendship(relationship, nora)]);
    services.api.setError(`${method} /friendships/:id`, { status: 500 });
    services.api.holdRequests('GET /friendships');

    await pressControl(`${label}, Nora`);

    expect(await screen.findByText(expectedToast)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: `${label}, Nora` })).toBeOnTheScreen();
  },
);

test.each([
  ['Remove friend', 1],
  ['Cancel', 0],
])('answering the removal dialog with "%s" sends %i requests', async (answer, expectedCount) => {
  const { services } = await openFriends([buildFriendship('friend', nora)]);
  await pressControl('More options, Nora');
  await pressControl('Remove friend', 'menuitem');

  await pressControl(answer);

  expect(services.api.getRequests('DELETE /friendships/:id')).toHaveLength(expectedCount);
});

test('an offline start shows the stored rows with disabled actions', async () => {
  const { services, restartApp } = await openFriends([buildFriendship('incomingRequest', nora)]);
  act(() => services.connectivity.setOnline(false));

  await restartApp();
  await pressControl(/^Friends/, 'tab');

  expect(await screen.findByRole('button', { name: 'Accept, Nora' })).toBeDisabled();
});

test('"Add friend" sends a request to the found user', async () => {
  const { services } = await openFriends();
  services.api.setResponse('GET /users', { results: [nora], nextCursor: null });
  services.api.setResponse('POST /friendships', buildFriendship('sentRequest', nora));
  searchHandle('nora');

  await pressControl('Add friend, Nora');

  expect(services.api.getRequests('POST /friendships')).toMatchObject([
    { body: { toId: nora.id } },
  ]);
});

test('a request to an account that has become hidden names the cause', async () => {
  const { services } = await openFriends();
  services.api.setResponse('GET /users', { results: [nora], nextCursor: null });
  services.api.setError('POST /friendships', { status: 404 });
  searchHandle('nora');

  await pressControl('Add friend, Nora');

  expect(await screen.findByText("This account isn't available")).toBeOnTheScreen();
});

test('accepting a cancelled request names the cause', async () => {
  const { services } = await openFriends([buildFriendship('incomingRequest', nora)]);
  services.api.setError('PATCH /friendships/:id', { status: 404 });

  await pressControl('Accept, Nora');

  expect(await screen.findByText('This request is no longer open')).toBeOnTheScreen();
});

test('a found user with a sent request reads "Requested"', async () => {
  const { services } = await openFriends([buildFriendship('sentRequest', nora)]);
  services.api.setResponse('GET /users', { results: [nora], nextCursor: null });

  searchHandle('nora');

  expect(await screen.findByText('Requested')).toBeOnTheScreen();
});

test('a search without a match names the handle', async () => {
  await openFriends();

  searchHandle('@Nobody');

  expect(await screen.findByText('No one found for “@nobody”')).toBeOnTheScreen();
});

test('an offline search asks to reconnect', async () => {
  const { services } = await openFriends();
  act(() => services.connectivity.setOnline(false));

  searchHandle('nora');

  expect(screen.getByText('Reconnect to search for people.')).toBeOnTheScreen();
});
