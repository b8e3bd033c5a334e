import type { Coordinates } from '../domain/geometry';
import { toApiError } from './apiErrors';
import { baseApi } from './baseApi';
import { getTag, listFeedTags, type ListFeedTagsResponse, type Tag } from './generated';
import type { Client } from './generated/client';
import { zListFeedTagsResponse } from './generated/zod.gen';

export type FeedQuery =
  { segment: 'friends' } | ({ segment: 'nearby' } & Coordinates) | { ownerId: string };

const tagsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    // An unreadable tag yields null, because an error would leave its content in the cache.
    getTag: build.query<Tag | null, string>({
      query: tagId => client =>
        getTag({ client, path: { tagId } }).catch((error: unknown) => {
          if (toApiError(error).kind === 'notFound') {
            return { data: null };
          }
          throw error;
        }),
      providesTags: ['Tags'],
    }),
    listFeedTags: build.infiniteQuery<ListFeedTagsResponse, FeedQuery, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg, pageParam }) => {
        const request = (client: Client) =>
          listFeedTags({ client, query: { ...queryArg, cursor: pageParam ?? undefined } });
        return pageParam === null && 'segment' in queryArg
          ? { request, offlineKey: `feed/${queryArg.segment}`, schema: zListFeedTagsResponse }
          : request;
      },
      providesTags: ['Tags'],
    }),
  }),
});

export const { useGetTagQuery, useListFeedTagsInfiniteQuery } = tagsApi;

type ApiState = Parameters<typeof tagsApi.util.selectCachedArgsForQuery>[0];

/** Returns the tag `tagId` from any cached feed page. */
export function selectFeedTag(state: ApiState, tagId: string): Tag | undefined {
  return tagsApi.util
    .selectCachedArgsForQuery(state, 'listFeedTags')
    .flatMap(query => tagsApi.endpoints.listFeedTags.select(query)(state).data?.pages ?? [])
    .flatMap(page => page.results)
    .find(tag => tag.id === tagId);
}
