import { baseApi } from './baseApi';
import {
  createFriendship,
  deleteFriendship,
  type Friendship,
  type FriendshipPage,
  listFriendships,
  searchUsers,
  updateFriendship,
  type UserSummary,
  type UserSummaryPage,
} from './generated';
import { zFriendshipPage } from './generated/zod.gen';

// A friendship decides which tags and lists are readable.
const AFFECTED_TAG_TYPES = ['Friendships', 'Tags', 'Lists'] as const;

const friendshipQueries = baseApi.injectEndpoints({
  endpoints: build => ({
    listFriendships: build.query<Friendship[], void>({
      query: () => ({
        request: client => listFriendships({ client }),
        offlineKey: 'friendships',
        schema: zFriendshipPage,
      }),
      transformResponse: (page: FriendshipPage) => page.results,
      providesTags: ['Friendships'],
    }),
    searchUsers: build.query<UserSummary[], string>({
      query: handle => client => searchUsers({ client, query: { handle } }),
      transformResponse: (page: UserSummaryPage) => page.results,
      providesTags: ['Friendships'],
    }),
  }),
});

function updateCachedFriendships(update: (friendships: Friendship[]) => Friendship[]) {
  return friendshipQueries.util.updateQueryData('listFriendships', undefined, update);
}

function removeCachedFriendship(friendshipId: string) {
  return updateCachedFriendships(friendships =>
    friendships.filter(({ id }) => id !== friendshipId),
  );
}

function upsertCachedFriendship(friendship: Friendship) {
  return updateCachedFriendships(friendships => [
    friendship,
    ...friendships.filter(({ id }) => id !== friendship.id),
  ]);
}

const friendshipMutations = baseApi.injectEndpoints({
  endpoints: build => ({
    sendFriendRequest: build.mutation<Friendship, string>({
      query: toId => client => createFriendship({ client, body: { toId } }),
      onQueryStarted(_toId, { dispatch, queryFulfilled }) {
        queryFulfilled.then(
          ({ data }) => dispatch(upsertCachedFriendship(data)),
          // The caller reports the failure, and there is no optimistic update to undo.
          () => undefined,
        );
      },
      invalidatesTags: AFFECTED_TAG_TYPES,
    }),
    acceptFriendRequest: build.mutation<Friendship, Friendship>({
      query: request => client =>
        updateFriendship({
          client,
          path: { friendshipId: request.id },
          body: { status: 'accepted' },
        }),
      onQueryStarted(request, { dispatch, queryFulfilled }) {
        const { undo } = dispatch(upsertCachedFriendship({ ...request, status: 'accepted' }));
        queryFulfilled.catch(undo);
      },
      invalidatesTags: AFFECTED_TAG_TYPES,
    }),
    declineFriendRequest: build.mutation<Friendship, string>({
      query: friendshipId => client =>
        updateFriendship({ client, path: { friendshipId }, body: { status: 'declined' } }),
      onQueryStarted(friendshipId, { dispatch, queryFulfilled }) {
        queryFulfilled.catch(dispatch(removeCachedFriendship(friendshipId)).undo);
      },
      invalidatesTags: ['Friendships'],
    }),
    deleteFriendship: build.mutation<void, string>({
      query: friendshipId => client => deleteFriendship({ client, path: { friendshipId } }),
      onQueryStarted(friendshipId, { dispatch, queryFulfilled }) {
        queryFulfilled.catch(dispatch(removeCachedFriendship(friendshipId)).undo);
      },
      invalidatesTags: AFFECTED_TAG_TYPES,
    }),
  }),
});

export const { useListFriendshipsQuery, useSearchUsersQuery } = friendshipQueries;

export const {
  useAcceptFriendRequestMutation,
  useDeclineFriendRequestMutation,
  useDeleteFriendshipMutation,
  useSendFriendRequestMutation,
} = friendshipMutations;
