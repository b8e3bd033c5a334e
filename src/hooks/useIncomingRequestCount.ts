import { useListFriendshipsQuery } from '../api/friendshipsApi';
import { getRelationship } from '../domain/friendships';

export function useIncomingRequestCount(): number {
  const { requestCount } = useListFriendshipsQuery(undefined, {
    // The caller is the tab navigator, which must not render again on every refetch.
    selectFromResult: ({ data = [] }) => ({
      requestCount: data.filter(friendship => getRelationship(friendship) === 'incomingRequest')
        .length,
    }),
  });
  return requestCount;
}
