import { randomUUID } from 'node:crypto';
import type { Friendship, UserSummary } from '../../src/api/generated';
import type { Relationship } from '../../src/domain/friendships';
import { buildUserSummary } from './users';

export function buildFriendship(
  relationship: Relationship,
  otherUser: UserSummary = buildUserSummary(),
): Friendship {
  const ownId = randomUUID();
  const isSent = relationship === 'sentRequest';
  return {
    id: randomUUID(),
    fromId: isSent ? ownId : otherUser.id,
    toId: isSent ? otherUser.id : ownId,
    status: relationship === 'friend' ? 'accepted' : 'pending',
    otherUser,
    createdAt: '2025-06-01T12:00:00Z',
  };
}
