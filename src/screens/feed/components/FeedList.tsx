import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { TagFeedCard } from '../../../components/tags/TagFeedCard';
import type { DisplayTag } from '../../../domain/tag';
import { useTheme } from '../../../styles/ThemeProvider';

// FlashList's default would keep a newly added tag above the top edge of the screen.
const SCROLL_ANCHORING = { disabled: true };

interface FeedListProps {
  tags: DisplayTag[];
  /** Shown instead of the list while `tags` is empty. */
  placeholder: ReactElement;
  footer?: ReactElement | null;
  onRefresh: () => Promise<void>;
  onEndReached?: () => void;
}

function renderCard({ item }: { item: DisplayTag }) {
  return <TagFeedCard tag={item} />;
}

export function FeedList({ tags, placeholder, footer, onRefresh, onEndReached }: FeedListProps) {
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<DisplayTag>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  useScrollToTop(listRef);

  async function refreshFeed() {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  const refreshControl = (
    <RefreshControl
      colors={[colors.accentFg]}
      onRefresh={() => void refreshFeed()}
      progressBackgroundColor={colors.bgElevated}
      refreshing={isRefreshing}
      tintColor={colors.accentFg}
    />
  );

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
