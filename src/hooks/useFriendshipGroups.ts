import { useMemo } from 'react';
import { useListFriendshipsQuery } from '../api/friendshipsApi';
import { type FriendshipGroups, groupFriendships } from '../domain/friendships';

/** The groups are empty until the friendships have loaded. */
export function useFriendshipGroups(): FriendshipGroups {
  const { data: friendships } = useListFriendshipsQuery();
  return useMemo(() => groupFriendships(friendships ?? []), [friendships]);
}
