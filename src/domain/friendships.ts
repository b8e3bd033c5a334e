import type { Friendship } from '../api/generated';

/** What the other user of a friendship is to the signed-in user. */
export type Relationship = 'friend' | 'incomingRequest' | 'sentRequest';

export interface FriendshipGroups {
  incomingRequests: Friendship[];
  sentRequests: Friendship[];
  friends: Friendship[];
}

const nameCollator = new Intl.Collator();

export function getRelationship({ status, fromId, otherUser }: Friendship): Relationship {
  if (status === 'accepted') {
    return 'friend';
  }
  return fromId === otherUser.id ? 'incomingRequest' : 'sentRequest';
}

/** Requests keep the order of `friendships`, and friends are sorted by display name. */
export function groupFriendships(friendships: readonly Friendship[]): FriendshipGroups {
  const filterByRelationship = (relationship: Relationship) =>
    friendships.filter(friendship => getRelationship(friendship) === relationship);

  return {
    incomingRequests: filterByRelationship('incomingRequest'),
    sentRequests: filterByRelationship('sentRequest'),
    friends: filterByRelationship('friend').sort((first, second) =>
      nameCollator.compare(first.otherUser.displayName, second.otherUser.displayName),
    ),
  };
}

export function findFriendship(
  friendships: readonly Friendship[],
  otherUserId: string,
): Friendship | undefined {
  return friendships.find(friendship => friendship.otherUser.id === otherUserId);
}

/** Also accepts a pasted invitation that ends in a handle, and a generated display name. */
export function normalizeHandleQuery(query: string): string {
  return query
    .replace(/^(.*\s)?@+/s, '')
    .trim()
    .replace(/\s+/g, '_')
    .toLowerCase();
}
