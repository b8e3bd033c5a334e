import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRefreshControl } from '../../../components/common/useRefreshControl';
import { TagFeedCard } from '../../../components/tags/TagFeedCard';
import type { DisplayTag } from '../../../domain/tag';

// FlashList's default would keep a newly added tag above the top edge of the screen.
const SCROLL_ANCHORING = { disabled: true };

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
  const listRef = useRef<FlashListRef<DisplayTag>>(null);
  const refreshControl = useRefreshControl(onRefresh);
  useScrollToTop(listRef);

  if (tags.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder} refreshControl={refreshControl}>
        {placeholder}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={tags}
      getItemType={tag => Math.min(tag.photos.length, 3)}
      keyExtractor={tag => tag.id}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ref={listRef}
      refreshControl={refreshControl}
      renderItem={renderCard}
    />
  );
}

const styles = StyleSheet.create({ placeholder: { flexGrow: 1 } });
