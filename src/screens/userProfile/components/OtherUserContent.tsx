import { type ReactElement, useMemo } from 'react';
import type { UserSummary } from '../../../api/generated';
import { useListListsInfiniteQuery } from '../../../api/listsApi';
import { loadNextPage } from '../../../api/pagination';
import { useListFeedTagsInfiniteQuery } from '../../../api/tagsApi';
import { QueryErrorPlaceholder } from '../../../components/common/QueryErrorPlaceholder';
import { StatePlaceholder } from '../../../components/common/StatePlaceholder';
import { useRefreshControl } from '../../../components/common/useRefreshControl';
import { TagListItemSkeleton } from '../../../components/tags/TagListItemSkeleton';
import { toDisplayTag } from '../../../domain/tag';
import { ContentList } from './ContentList';

interface OtherUserContentProps {
  header: ReactElement;
  user: UserSummary;
}

export function OtherUserContent({ header, user }: OtherUserContentProps) {
  const listsQuery = useListListsInfiniteQuery({ ownerId: user.id });
  const tagsQuery = useListFeedTagsInfiniteQuery({ ownerId: user.id });
  const refreshControl = useRefreshControl(async () => {
    const [listsResult, tagsResult] = await Promise.all([
      listsQuery.refetch(),
      tagsQuery.refetch(),
    ]);
    return { error: listsResult.error ?? tagsResult.error };
  });
  const tagPages = tagsQuery.currentData?.pages;
  const tags = useMemo(
    () => tagPages?.flatMap(page => page.results.map(toDisplayTag)) ?? [],
    [tagPages],
  );

  function renderPlaceholder() {
    if (tagPages) {
      return (
        <StatePlaceholder
          hue="neutral"
          icon="map-marker-outline"
          message={`Places that ${user.displayName} shares with you will show up here.`}
          title="No places to show"
        />
      );
    }
    return tagsQuery.isError ? (
      <QueryErrorPlaceholder query={tagsQuery} />
    ) : (
      <TagListItemSkeleton />
    );
  }

  return (
    <ContentList
      header={header}
      lists={listsQuery.currentData?.pages.flatMap(page => page.results) ?? []}
      onListsEndReached={() => loadNextPage(listsQuery)}
      onTagsEndReached={() => loadNextPage(tagsQuery)}
      placeholder={renderPlaceholder()}
      refreshControl={refreshControl}
      tags={tags}
    />
  );
}
