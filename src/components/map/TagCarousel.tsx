import { useEffect, useRef, useState } from 'react';
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import type { DisplayTagSummary } from '../../domain/tag';
import { spacing } from '../../styles/tokens';
import { TagPreviewCard } from '../tags/TagPreviewCard';
import type { TagSummaryAppearance } from '../tags/TagSummaryRow';

/** The screen margin, the gap and the visible edge of the next card. */
const WIDTH_BESIDE_CARD = 44;

interface TagCarouselProps {
  tags: readonly DisplayTagSummary[];
  selectedTagId: string | null;
  onSelect: (tag: DisplayTagSummary) => void;
  onTagPress: (tag: DisplayTagSummary) => void;
  getAppearance?: (index: number) => TagSummaryAppearance;
  onEndReached?: () => void;
}

export function TagCarousel({
  tags,
  selectedTagId,
  onSelect,
  onTagPress,
  getAppearance,
  onEndReached,
}: TagCarouselProps) {
  const cardWidth = useWindowDimensions().width - WIDTH_BESIDE_CARD;
  const itemWidth = cardWidth + spacing.space8;
  const selectedIndex = Math.max(
    0,
    tags.findIndex(tag => tag.id === selectedTagId),
  );
  const [initialIndex] = useState(selectedIndex);
  const listRef = useRef<FlatList<DisplayTagSummary>>(null);
  const scrolledIndexRef = useRef(selectedIndex);

  useEffect(() => {
    if (scrolledIndexRef.current !== selectedIndex) {
      scrolledIndexRef.current = selectedIndex;
      // An animated scroll would select every card that it passes.
      listRef.current?.scrollToOffset({ offset: selectedIndex * itemWidth, animated: false });
    }
  }, [selectedIndex, itemWidth]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const index = Math.round(nativeEvent.contentOffset.x / itemWidth);
    const tag = tags[index];
    if (tag && index !== scrolledIndexRef.current) {
      scrolledIndexRef.current = index;
      onSelect(tag);
    }
  }

  return (
    <FlatList
      ref={listRef}
      aria-label="Tags on the map"
      data={tags}
      keyExtractor={tag => tag.id}
      renderItem={({ item, index }) => (
        <View style={[styles.item, { width: itemWidth }]}>
          <TagPreviewCard
            {...getAppearance?.(index)}
            tag={item}
            width={cardWidth}
            onPress={onTagPress}
          />
        </View>
      )}
      getItemLayout={(_, index) => ({ index, length: itemWidth, offset: index * itemWidth })}
      initialScrollIndex={Math.min(initialIndex, tags.length - 1)}
      initialNumToRender={3}
      windowSize={5}
      horizontal
      showsHorizontalScrollIndicator={false}
      snapToInterval={itemWidth}
      decelerationRate="fast"
      disableIntervalMomentum
      scrollEventThrottle={32}
      onScroll={handleScroll}
      onEndReached={onEndReached}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // A list clips the shadows of its cards, so it extends past its layout box.
  list: { flexGrow: 0, marginVertical: -spacing.space12 },
  content: { paddingLeft: spacing.space16, paddingRight: 20, paddingVertical: spacing.space12 },
  item: { justifyContent: 'flex-end' },
});
