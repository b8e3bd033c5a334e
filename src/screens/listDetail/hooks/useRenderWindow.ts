import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { type SharedValue, useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

// Every mounted row runs a worklet on each frame of a drag, so few are mounted outside the screen.
const MIN_SCREEN_COUNT = 5;

interface RenderWindowProps {
  windowSize: number;
  onDragStart: () => void;
  onDragEnd: () => void;
}

/**
 * Returns props for a ReorderableList. A dragged row keeps its original index until the drop, so
 * `windowSize` grows with the scrolled distance. Otherwise a long drag would unmount that row.
 */
export function useRenderWindow(scrollOffset: SharedValue<number>): RenderWindowProps {
  const { height: screenHeight } = useWindowDimensions();
  const dragStartOffset = useSharedValue<number | null>(null);
  const [draggedScreenCount, setDraggedScreenCount] = useState(0);

  useAnimatedReaction(
    () => {
      const offset = scrollOffset.get();
      return Math.round(Math.abs(offset - (dragStartOffset.get() ?? offset)) / screenHeight);
    },
    (screenCount, previousScreenCount) => {
      if (screenCount !== (previousScreenCount ?? 0)) {
        scheduleOnRN(setDraggedScreenCount, screenCount);
      }
    },
  );

  const onDragStart = useCallback(() => {
    'worklet';
    dragStartOffset.set(scrollOffset.get());
  }, [dragStartOffset, scrollOffset]);

  const onDragEnd = useCallback(() => {
    'worklet';
    dragStartOffset.set(null);
  }, [dragStartOffset]);

  // The window extends equally above and below the screen.
  return { windowSize: MIN_SCREEN_COUNT + 2 * draggedScreenCount, onDragStart, onDragEnd };
}
