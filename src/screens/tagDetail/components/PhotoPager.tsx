import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ThemedText } from '../../../components/common/ThemedText';
import type { DisplayPhoto } from '../../../domain/photo';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';

interface PhotoPagerProps {
  photos: DisplayPhoto[];
  height: number;
  initialIndex?: number;
  /** The distance from the bottom edge to the page counter. */
  counterOffset: number;
  renderPhoto: (photo: DisplayPhoto, index: number) => ReactElement;
}

export function PhotoPager({
  photos,
  height,
  initialIndex = 0,
  counterOffset,
  renderPhoto,
}: PhotoPagerProps) {
  const styles = useThemedStyles(buildStyles);
  const { width } = useSafeAreaFrame();
  const [pageIndex, setPageIndex] = useState(initialIndex);

  return (
    <View style={{ height }}>
      <FlatList
        data={photos}
        getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
        horizontal
        onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
        pagingEnabled
        renderItem={({ item, index }) => (
          <View style={{ height, width }}>{renderPhoto(item, index)}</View>
        )}
        initialScrollIndex={initialIndex}
        scrollEventThrottle={32}
        showsHorizontalScrollIndicator={false}
      />
      {photos.length > 1 && (
        <View style={[styles.counter, { bottom: counterOffset }]}>
          <ThemedText color="fgOnPhoto" variant="captionMedium">
            {`${Math.min(pageIndex + 1, photos.length)} / ${photos.length}`}
          </ThemedText>
        </View>
      )}
    </View>
  );
}

const buildStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    counter: {
      backgroundColor: colors.bgPhotoOverlay,
      borderRadius: radii.radiusFull,
      paddingHorizontal: 9,
      paddingVertical: spacing.space4,
      pointerEvents: 'none',
      position: 'absolute',
      right: spacing.space16,
    },
  });
