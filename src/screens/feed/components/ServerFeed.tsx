import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { loadNextPage } from '../../../api/pagination';
import { type FeedQuery, useListFeedTagsInfiniteQuery } from '../../../api/tagsApi';
import { QueryErrorPlaceholder } from '../../../components/common/QueryErrorPlaceholder';
import { Spinner } from '../../../components/common/Spinner';
import { TextButton } from '../../../components/common/TextButton';
import { TagFeedCardSkeleton } from '../../../components/tags/TagFeedCardSkeleton';
import { type DisplayTag, toDisplayTag } from '../../../domain/tag';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentUserId } from '../../../store/profileSelectors';
import type { RootState } from '../../../store/storeTypes';
import { selectOwnTag } from '../../../store/tagSelectors';
import { FeedList } from './FeedList';

interface ServerFeedProps {
  query: FeedQuery;
  emptyPlaceholder: ReactElement;
}

/** Public nearby includes the user's own tags, whose newest state is the one on the device. */
function applyLocalChanges(state: RootState, serverTags: DisplayTag[]): DisplayTag[] {
  return serverTags.flatMap(tag => {
    if (tag.ownerId !== selectCurrentUserId(state)) {
      return tag;
    }
    const ownTag = selectOwnTag(state, tag.id);
    return ownTag?.visibility === 'public' ? ownTag : [];
  });
}

export function ServerFeed({ query, emptyPlaceholder }: ServerFeedProps) {
  const feed = useListFeedTagsInfiniteQuery(query);
  const serverTags = useMemo(
    () => feed.data?.pages.flatMap(page => page.results.map(toDisplayTag)) ?? [],
    [feed.data],
  );

  const tags = useAppSelector(state => applyLocalChanges(state, serverTags), shallowEqual);

  function renderPlaceholder() {
    if (feed.isError) {
      return <QueryErrorPlaceholder query={feed} />;
    }
    return feed.data ? emptyPlaceholder : <TagFeedCardSkeleton />;
  }

  // The button is the retry for a page that failed to load.
  const footer = (
    <View style={styles.footer}>
      {feed.isFetching ? (
        <Spinner label="Loading more" />
      ) : (
        <TextButton
          isCompact
          label="Load more"
          onPress={() => loadNextPage(feed)}
          variant="secondary"
        />
      )}
    </View>
  );

  return (
    <FeedList
      footer={feed.hasNextPage ? footer : null}
      onEndReached={() => loadNextPage(feed)}
      onRefresh={() => feed.refetch({ refetchCachedPages: false })}
      placeholder={renderPlaceholder()}
      tags={tags}
    />
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', justifyContent: 'center', minHeight: 64 },
});
