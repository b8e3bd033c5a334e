import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/ThemeProvider';
import type { ColorToken } from '../../styles/colors';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';

/** A marker's bitmap clips its children, so the shadow and the badges need room inside it. */
const PIN_MARGIN = 8;
const TAIL_HEIGHT = 6;
const TAIL_SIDE = 12;

export function getPinSize(diameter: number): { width: number; height: number } {
  return { width: diameter + 2 * PIN_MARGIN, height: PIN_MARGIN + diameter + TAIL_HEIGHT };
}

interface PinShapeProps {
  diameter: number;
  fillColor: ColorToken;
  isSelected?: boolean;
  children: ReactNode;
}

/** A ringed circle with a tail, whose tip is the bottom center of the view. */
export function PinShape({ diameter, fillColor, isSelected = false, children }: PinShapeProps) {
  const { colors } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const ringColor = isSelected ? colors.accentFill : colors.strokeMarker;
  const ringWidth = isSelected ? 4 : 3;

  return (
    <View style={getPinSize(diameter)}>
      <View
        style={[styles.ring, { width: diameter, height: diameter, backgroundColor: ringColor }]}
      >
        <View style={[styles.tail, { backgroundColor: ringColor }]} />
        <View style={[styles.content, { margin: ringWidth, backgroundColor: colors[fillColor] }]}>
          {children}
        </View>
      </View>
    </View>
  );
}

const buildStyles = ({ elevations, radii }: Theme) =>
  StyleSheet.create({
    ring: {
      borderRadius: radii.radiusFull,
      boxShadow: elevations.elevation1.boxShadow,
      left: PIN_MARGIN,
      position: 'absolute',
      top: PIN_MARGIN,
    },
    tail: {
      alignSelf: 'center',
      borderRadius: 2,
      bottom: 2 - TAIL_HEIGHT,
      height: TAIL_SIDE,
      position: 'absolute',
      transform: [{ rotate: '45deg' }],
      width: TAIL_SIDE,
    },
    content: {
      alignItems: 'center',
      borderRadius: radii.radiusFull,
      flex: 1,
      justifyContent: 'center',
      overflow: 'hidden',
    },
  });
