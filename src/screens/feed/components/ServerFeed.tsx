import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { toApiError } from '../../../api/apiErrors';
import { type FeedQuery, useListFeedTagsInfiniteQuery } from '../../../api/tagsApi';
import { ErrorPlaceholder } from '../../../components/common/ErrorPlaceholder';
import { OfflinePlaceholder } from '../../../components/common/OfflinePlaceholder';
import { Spinner } from '../../../components/common/Spinner';
import { TextButton } from '../../../components/common/TextButton';
import { useToast } from '../../../components/common/ToastProvider';
import { TagFeedCardSkeleton } from '../../../components/tags/TagFeedCardSkeleton';
import { toDisplayTag } from '../../../domain/tag';
import { FeedList } from './FeedList';

interface ServerFeedProps {
  query: FeedQuery;
  emptyPlaceholder: ReactElement;
}

export function ServerFeed({ query, emptyPlaceholder }: ServerFeedProps) {
  const showToast = useToast();
  const { data, error, isError, isFetching, hasNextPage, fetchNextPage, refetch } =
    useListFeedTagsInfiniteQuery(query);
  const tags = useMemo(
    () => data?.pages.flatMap(page => page.results.map(toDisplayTag)) ?? [],
    [data],
  );

  async function refreshFeed() {
    const result = await refetch({ refetchCachedPages: false });
    if (result.isError && tags.length > 0) {
      showToast("Couldn't refresh");
    }
  }

  function loadNextPage() {
    if (hasNextPage && !isFetching) {
      void fetchNextPage();
    }
  }

  function renderPlaceholder() {
    if (isError) {
      const Placeholder =
        toApiError(error).kind === 'unreachable' ? OfflinePlaceholder : ErrorPlaceholder;
      return <Placeholder onRetry={() => void refetch()} />;
    }
    return data ? emptyPlaceholder : <TagFeedCardSkeleton />;
  }

  const footer = (
    <View style={styles.footer}>
      {isFetching ? (
        <Spinner label="Loading more" />
      ) : (
        <TextButton isCompact label="Load more" onPress={loadNextPage} variant="secondary" />
      )}
    </View>
  );

  return (
    <FeedList
      footer={hasNextPage ? footer : null}
      onEndReached={loadNextPage}
      onRefresh={refreshFeed}
      placeholder={renderPlaceholder()}
      tags={tags}
    />
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', justifyContent: 'center', minHeight: 64 },
});
