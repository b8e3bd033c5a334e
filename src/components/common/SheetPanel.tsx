import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  SlideOutDown,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Theme } from '../../styles/theme';
import { durations } from '../../styles/tokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { ThemedText } from './ThemedText';
import { FADE_IN, FADE_OUT } from './fadeTransitions';

const MAX_HEIGHT_RATIO = 0.85;
const DRAG_ACTIVATION_DISTANCE = 10;
const CLOSING_DISTANCE = 80;
const CLOSING_VELOCITY = 800;
const SLIDE_IN_TIMING = { duration: durations.durationMedium, easing: Easing.bezier(0, 0, 0.2, 1) };

export interface SheetPanelProps {
  onClose: () => void;
  title?: string;
  /** Stays fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The surface of a ModalBottomSheet. A downward drag closes it. */
export function SheetPanel({ onClose, title, footer, children }: SheetPanelProps) {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [scrollFrame, setScrollFrame] = useState({ y: 0, height: 0 });
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight > scrollFrame.height + 1;
  useAnnouncement(title);

  const isMotionReduced = useReducedMotion();
  const offsetY = useSharedValue(isMotionReduced ? 0 : windowHeight);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  // SlideInDown would end at the position of the first layout, which is out of date once the
  // keyboard opens or the content loads.
  useEffect(() => offsetY.set(withTiming(0, SLIDE_IN_TIMING)), [offsetY]);

  const dragGesture = Gesture.Pan()
    // While the content scrolls, only the handle and the title above it start a drag.
    .hitSlop({ top: 0, height: isScrollable ? scrollFrame.y : windowHeight })
    .activeOffsetY(DRAG_ACTIVATION_DISTANCE)
    .onUpdate(event => offsetY.set(Math.max(0, event.translationY)))
    .onEnd(event => {
      if (event.translationY > CLOSING_DISTANCE || event.velocityY > CLOSING_VELOCITY) {
        scheduleOnRN(onClose);
      }
      // Also after onClose, which a busy sheet can ignore.
      offsetY.set(withTiming(0, { duration: durations.durationLong }));
    });

  return (
    <Animated.View
      entering={isMotionReduced ? FADE_IN : undefined}
      exiting={isMotionReduced ? FADE_OUT : SlideOutDown.duration(durations.durationMedium)}
      style={[styles.shrinkable, { maxHeight: windowHeight * MAX_HEIGHT_RATIO }]}
    >
      <GestureDetector gesture={dragGesture}>
        <Animated.View
          aria-label={title}
          role="dialog"
          style={[styles.shrinkable, styles.panel, { paddingBottom: insets.bottom }, offsetStyle]}
        >
          <View style={styles.handle} />
          {title !== undefined && (
            <ThemedText role="heading" style={styles.title} variant="headingLarge">
              {title}
            </ThemedText>
          )}
          <ScrollView
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            onLayout={event => setScrollFrame(event.nativeEvent.layout)}
            scrollEnabled={isScrollable}
            style={styles.shrinkable}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </GestureDetector>
    </Animated.View>
  );
}

const buildStyles = ({ colors, elevations, radii, spacing }: Theme) =>
  StyleSheet.create({
    shrinkable: { flexGrow: 0, flexShrink: 1 },
    panel: {
      ...elevations.elevation1,
      backgroundColor: colors.bgElevated,
      borderTopLeftRadius: radii.radius28,
      borderTopRightRadius: radii.radius28,
    },
    handle: {
      alignSelf: 'center',
      backgroundColor: colors.strokeControl,
      borderRadius: radii.radiusFull,
      height: 4,
      marginVertical: spacing.space8,
      width: 36,
    },
    title: {
      paddingBottom: spacing.space4,
      paddingHorizontal: spacing.space24,
      paddingTop: spacing.space8,
    },
    content: {
      gap: spacing.space12,
      paddingBottom: spacing.space16,
      paddingHorizontal: spacing.space24,
      paddingTop: spacing.space8,
    },
    footer: {
      paddingBottom: spacing.space16,
      paddingHorizontal: spacing.space24,
      paddingTop: spacing.space4,
    },
  });
