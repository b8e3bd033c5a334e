import { groupFriendships, normalizeHandleQuery } from '../../src/domain/friendships';
import { buildFriendship } from '../factories/friendships';
import { buildUserSummary } from '../factories/users';

test('a pending request is grouped by its direction', () => {
  const [incoming, sent] = [buildFriendship('incomingRequest'), buildFriendship('sentRequest')];

  expect(groupFriendships([sent, incoming])).toEqual({
    incomingRequests: [incoming],
    sentRequests: [sent],
    friends: [],
  });
});

test('friends are sorted by name, whatever the case and accents', () => {
  const friendships = ['Zoe', 'émile', 'Fran'].map(displayName =>
    buildFriendship('friend', buildUserSummary({ displayName })),
  );

  const { friends } = groupFriendships(friendships);

  expect(friends.map(friend => friend.otherUser.displayName)).toEqual(['émile', 'Fran', 'Zoe']);
});

test.each([
  [' @Nora_Lind ', 'nora_lind'],
  ['@', ''],
  ['Add me on Pinfolio. My handle is @nora', 'nora'],
  ['Curious Otter', 'curious_otter'],
])('the handle query %p normalizes to %p', (query, expectedHandle) => {
  expect(normalizeHandleQuery(query)).toBe(expectedHandle);
});
