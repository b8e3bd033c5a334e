import { API_TAG_TYPES, baseApi } from './baseApi';
import {
  type BlockPage,
  createBlock,
  createReport,
  deleteBlock,
  listBlocks,
  type ReportCreateRequest,
  type UserSummary,
} from './generated';
import { zBlockPage } from './generated/zod.gen';

const moderationApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listBlockedUsers: build.query<UserSummary[], void>({
      query: () => ({
        request: client => listBlocks({ client }),
        offlineKey: 'blocks',
        schema: zBlockPage,
      }),
      transformResponse: (page: BlockPage) => page.results.map(block => block.user),
      providesTags: ['Blocks'],
    }),
    blockUser: build.mutation<void, string>({
      query: userId => client => createBlock({ client, body: { userId } }),
      invalidatesTags: API_TAG_TYPES,
    }),
    unblockUser: build.mutation<void, string>({
      query: userId => client => deleteBlock({ client, path: { userId } }),
      onQueryStarted(userId, { dispatch, queryFulfilled }) {
        const { undo } = dispatch(
          moderationApi.util.updateQueryData('listBlockedUsers', undefined, users =>
            users.filter(user => user.id !== userId),
          ),
        );
        queryFulfilled.catch(undo);
      },
      invalidatesTags: API_TAG_TYPES,
    }),
    createReport: build.mutation<void, ReportCreateRequest>({
      query: body => client => createReport({ client, body }),
    }),
  }),
});

export const {
  useBlockUserMutation,
  useCreateReportMutation,
  useListBlockedUsersQuery,
  useUnblockUserMutation,
} = moderationApi;
