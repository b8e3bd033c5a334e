import { type RefObject, useLayoutEffect, useState } from 'react';
import { type LayoutRectangle, Pressable, StyleSheet, type View } from 'react-native';
import Animated from 'react-native-reanimated';
import { type Rect, useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Icon, type IconName } from './Icon';
import { Overlay } from './Overlay';
import { ScalePressable } from './ScalePressable';
import { ThemedText } from './ThemedText';
import { SHORT_FADE_IN } from './fadeTransitions';

const ANCHOR_GAP = 6;
const SCREEN_MARGIN = 16;

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDestructive?: boolean;
}

interface PopupMenuProps {
  anchorRef: RefObject<View | null>;
  isVisible: boolean;
  items: MenuItem[];
  onClose: () => void;
}

/** Aligns the right edges. The menu opens upward from an anchor in the lower part of `frame`. */
function getMenuPosition(anchor: LayoutRectangle, frame: Rect) {
  const right = Math.max(SCREEN_MARGIN, frame.width - anchor.x - anchor.width);
  return anchor.y > frame.height * 0.55
    ? { right, bottom: frame.height - anchor.y + ANCHOR_GAP }
    : { right, top: anchor.y + anchor.height + ANCHOR_GAP };
}

export function PopupMenu({ anchorRef, isVisible, items, onClose }: PopupMenuProps) {
  const styles = useThemedStyles(buildStyles);
  const frame = useSafeAreaFrame();
  const [anchor, setAnchor] = useState<LayoutRectangle>({ x: 0, y: 0, width: 0, height: 0 });

  useLayoutEffect(() => {
    if (isVisible) {
      anchorRef.current?.measure((_x, _y, width, height, pageX, pageY) =>
        setAnchor({ x: pageX, y: pageY, width, height }),
      );
    }
  }, [anchorRef, isVisible]);

  if (!isVisible) {
    return null;
  }
  return (
    <Overlay onClose={onClose}>
      <Pressable
        aria-label="Dismiss"
        onPress={onClose}
        role="button"
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        entering={SHORT_FADE_IN}
        role="menu"
        style={[styles.menu, getMenuPosition(anchor, frame)]}
      >
        {items.map(({ label, icon, onPress, isDestructive }, index) => {
          const color = isDestructive ? 'dangerFg' : 'fgDefault';
          return (
            <ScalePressable
              aria-label={label}
              key={label}
              onPress={() => {
                onClose();
                onPress();
              }}
              role="menuitem"
              style={[styles.item, index > 0 && styles.separatedItem]}
            >
              <Icon color={color} name={icon} size={20} />
              <ThemedText color={color} style={styles.label} variant="controlMedium">
                {label}
              </ThemedText>
            </ScalePressable>
          );
        })}
      </Animated.View>
    </Overlay>
  );
}

const buildStyles = ({ colors, elevations, radii, spacing }: Theme) =>
  StyleSheet.create({
    menu: {
      ...elevations.elevation3,
      backgroundColor: colors.bgElevated,
      borderRadius: radii.radius16,
      maxWidth: '85%',
      minWidth: 210,
      position: 'absolute',
    },
    item: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.space12,
      minHeight: 48,
      paddingHorizontal: spacing.space16,
      paddingVertical: spacing.space8,
    },
    separatedItem: { borderTopColor: colors.strokeSubtle, borderTopWidth: 1 },
    label: { flexShrink: 1 },
  });
