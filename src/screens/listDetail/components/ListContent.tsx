import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import ReorderableList, { type ReorderableListCellAnimations } from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';
import type { LoadedList } from '../hooks/useListDetail';
import { useRenderWindow } from '../hooks/useRenderWindow';
import { useTagOrder } from '../hooks/useTagOrder';
import { ListMapPreview } from './ListMapPreview';
import { ListSummary } from './ListSummary';
import { ListToolbar } from './ListToolbar';
import { ReorderableTagRow } from './ReorderableTagRow';
import { RoundedPanel } from './RoundedPanel';
import { SharedTagRow } from './SharedTagRow';
import { TOOLBAR_HEIGHT } from './listLayout';

const DRAGGED_CELL_STYLE: ReorderableListCellAnimations = {
  opacity: 1,
  transform: [{ scale: 1.02 }],
};
const PAN_ACTIVATION_DISTANCE = 8;
const BOTTOM_PADDING = 16;

export function ListContent({ list, tags, isOwn }: LoadedList) {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { orderedTags, moveTag } = useTagOrder(list.id, tags);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.y));
  const renderWindowProps = useRenderWindow(scrollOffset);
  // The default gesture also activates on horizontal movement, which cancels a swipe back.
  const panGesture = useMemo(
    () => Gesture.Pan().activeOffsetY([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE]),
    [],
  );

  return (
    <View style={styles.screen}>
      <ReorderableList
        {...renderWindowProps}
        ListHeaderComponent={
          <>
            <ListMapPreview listId={list.id} tags={orderedTags} />
            <RoundedPanel>
              <ListSummary isOwn={isOwn} list={list} tags={tags} />
            </RoundedPanel>
          </>
        }
        autoscrollThresholdOffset={{ start: insets.top + TOOLBAR_HEIGHT, end: insets.bottom }}
        cellAnimations={DRAGGED_CELL_STYLE}
        contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
        data={orderedTags}
        dragEnabled={isOwn}
        keyExtractor={tag => tag.id}
        onReorder={({ from, to }) => moveTag(from, to)}
        onScroll={handleScroll}
        panGesture={panGesture}
        renderItem={({ item: tag, index }) =>
          isOwn ? (
            <ReorderableTagRow index={index} list={list} onMove={moveTag} tag={tag} />
          ) : (
            <SharedTagRow index={index} tag={tag} />
          )
        }
        shouldUpdateActiveItem
      />
      <ListToolbar isOwn={isOwn} list={list} scrollOffset={scrollOffset} />
    </View>
  );
}

const buildStyles = ({ colors }: Theme) =>
  StyleSheet.create({ screen: { backgroundColor: colors.bgScreen, flex: 1 } });
