import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useRefreshControl } from '../../../components/common/useRefreshControl';
import { TagFeedCard } from '../../../components/tags/TagFeedCard';
import type { DisplayTag } from '../../../domain/tag';

interface FeedListProps {
  tags: DisplayTag[];
  /** Shown instead of the list while `tags` is empty. */
  placeholder: ReactElement;
  footer?: ReactElement | null;
  onRefresh: () => Promise<{ error?: unknown } | void>;
  onEndReached?: () => void;
}

function renderCard({ item }: { item: DisplayTag }) {
  return <TagFeedCard tag={item} />;
}

export function FeedList({ tags, placeholder, footer, onRefresh, onEndReached }: FeedListProps) {
  const listRef = useRef<FlatList<DisplayTag>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  useScrollToTop(listRef);

  return (
    <FlatList
      contentContainerStyle={styles.content}
      data={tags}
      initialNumToRender={3}
      ListEmptyComponent={placeholder}
      ListFooterComponent={footer}
      maxToRenderPerBatch={3}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ref={listRef}
      refreshControl={refreshControl}
      renderItem={renderCard}
      windowSize={7}
    />
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
