import { type DisplayList, toDisplayList } from '../domain/list';
import { type DisplayTagSummary, toDisplayTag } from '../domain/tag';
import { baseApi } from './baseApi';
import { getList, listLists, type TagListDetail, type TagListPage } from './generated';
import type { Client } from './generated/client';
import { zTagListDetail, zTagListPage } from './generated/zod.gen';

export interface ListWithTags {
  list: DisplayList;
  tags: DisplayTagSummary[];
}

interface DisplayListPage {
  results: DisplayList[];
  nextCursor: string | null;
}

type ListOwnerFilter = { ownerScope: 'friends' } | { ownerId: string };

/** Reads other users' lists. The user's own lists are in the store. */
const listsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listLists: build.infiniteQuery<DisplayListPage, ListOwnerFilter, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg: filter, pageParam: cursor }) => {
        const request = (client: Client) =>
          listLists({ client, query: { ...filter, cursor: cursor ?? undefined } });
        return cursor === null && 'ownerScope' in filter
          ? { request, offlineKey: 'lists/friends', schema: zTagListPage }
          : request;
      },
      transformResponse: (page: TagListPage) => ({
        ...page,
        results: page.results.map(toDisplayList),
      }),
      providesTags: ['Lists'],
    }),
    // An unreadable list yields null, because an error would leave its content in the cache.
    getList: build.query<ListWithTags | null, string>({
      async queryFn(listId, _api, _options, runRequest) {
        const result = await runRequest({
          request: client => getList({ client, path: { listId } }),
          offlineKey: `list/${listId}`,
          schema: zTagListDetail,
        });
        if ('error' in result) {
          return result.error.kind === 'notFound' ? { data: null } : result;
        }
        const { tags, ...list } = result.data as TagListDetail;
        return { data: { list: toDisplayList(list), tags: tags.map(toDisplayTag) } };
      },
      providesTags: ['Lists'],
    }),
  }),
});

export const { useGetListQuery, useListListsInfiniteQuery } = listsApi;
