import { type Bbox, type Coordinates, formatBbox } from '../domain/geometry';
import type { SearchTarget } from '../domain/searchTargets';
import { type DisplayTag, type DisplayTagSummary, toDisplayTag } from '../domain/tag';
import type { TagFilters } from '../domain/tagFilters';
import { baseApi } from './baseApi';
import {
  listMapTags,
  listNearTags,
  listPopularTags,
  searchTags,
  type TagPage,
  type TagPin,
} from './generated';
import type { Client } from './generated/client';

interface AreaQuery {
  bbox: Bbox;
  filters?: TagFilters;
}

interface NearQuery {
  origin: Coordinates;
  filters: TagFilters;
}

interface TargetsQuery {
  targets: SearchTarget[];
  filters: TagFilters;
}

interface DisplayTagPage {
  tags: DisplayTag[];
  nextCursor: string | null;
}

interface TargetPage extends DisplayTagPage {
  /** The target that `tags` belong to, or null when no target has results. */
  targetIndex: number | null;
}

interface TargetCursor {
  targetIndex: number;
  cursor: string;
}

function toTagSummary({ thumbnailUrl, ...fields }: TagPin): DisplayTagSummary {
  const thumbnail = thumbnailUrl === null ? null : { url: thumbnailUrl };
  return { ...fields, thumbnail, syncState: 'synced' };
}

function toDisplayTagPage({ results, nextCursor }: TagPage): DisplayTagPage {
  return { tags: results.map(toDisplayTag), nextCursor };
}

/** Returns the page at `targetCursor`, or the first page of the first target that has results. */
async function fetchTargetPage(
  client: Client,
  { targets, filters }: TargetsQuery,
  targetCursor: TargetCursor | null,
): Promise<TargetPage> {
  for (const [targetIndex, { keyword, bbox }] of targets.entries()) {
    if (targetCursor !== null && targetCursor.targetIndex !== targetIndex) {
      continue;
    }
    const query = { ...filters, q: keyword, bbox: formatBbox(bbox), cursor: targetCursor?.cursor };
    const { data: page } = await searchTags({ client, query });
    if (page.results.length > 0) {
      return { ...toDisplayTagPage(page), targetIndex };
    }
  }
  return { tags: [], nextCursor: null, targetIndex: null };
}

const mapApi = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Excludes the user's own tags, which the map reads from the store. */
    listMapTags: build.query<DisplayTagSummary[], AreaQuery>({
      query: ({ bbox, filters }) => {
        const ownerScope = filters?.ownerScope ?? 'others';
        return client =>
          listMapTags({ client, query: { ...filters, ownerScope, bbox: formatBbox(bbox) } });
      },
      transformResponse: (page: { results: TagPin[] }) => page.results.map(toTagSummary),
      providesTags: ['Tags'],
    }),
    listNearTags: build.infiniteQuery<DisplayTagPage, NearQuery, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query: ({ queryArg: { origin, filters }, pageParam }) => {
        const query = {
          ...filters,
          lat: origin.lat,
          lng: origin.lng,
          cursor: pageParam ?? undefined,
        };
        return client => listNearTags({ client, query });
      },
      transformResponse: toDisplayTagPage,
      providesTags: ['Tags'],
    }),
    listPopularTags: build.query<DisplayTag[], AreaQuery>({
      query: ({ bbox, filters }) => {
        const query = { ...filters, bbox: formatBbox(bbox) };
        return client => listPopularTags({ client, query });
      },
      transformResponse: (page: TagPage) => page.results.map(toDisplayTag),
      providesTags: ['Tags'],
    }),
    searchTags: build.query<DisplayTag[], AreaQuery & { q: string }>({
      query: ({ q, bbox, filters }) => {
        const query = { ...filters, q, bbox: formatBbox(bbox) };
        return client => searchTags({ client, query });
      },
      transformResponse: (page: TagPage) => page.results.map(toDisplayTag),
      providesTags: ['Tags'],
    }),
    searchTargets: build.infiniteQuery<TargetPage, TargetsQuery, TargetCursor | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: ({ targetIndex, nextCursor }) =>
          targetIndex === null || nextCursor === null ? null : { targetIndex, cursor: nextCursor },
      },
      query:
        ({ queryArg, pageParam }) =>
        async client => ({ data: await fetchTargetPage(client, queryArg, pageParam) }),
      providesTags: ['Tags'],
    }),
  }),
});

export const {
  useListMapTagsQuery,
  useListNearTagsInfiniteQuery,
  useListPopularTagsQuery,
  useSearchTagsQuery,
  useSearchTargetsInfiniteQuery,
} = mapApi;
