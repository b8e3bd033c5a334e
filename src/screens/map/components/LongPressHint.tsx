import { StyleSheet, View } from 'react-native';
import Animated, { type CSSAnimationProperties, useReducedMotion } from 'react-native-reanimated';
import { Icon } from '../../../components/common/Icon';
import type { Theme } from '../../../styles/theme';
import { useThemedStyles } from '../../../styles/useThemedStyles';

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationDirection: 'alternate',
  animationDuration: 1200,
  animationIterationCount: 'infinite',
  animationName: { from: { transform: [{ scale: 1 }] }, to: { transform: [{ scale: 0.78 }] } },
  animationTimingFunction: 'ease-in-out',
};

/** A decorative marker over the map. Touches pass through it. */
export function LongPressHint() {
  const styles = useThemedStyles(buildStyles);
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.container} aria-hidden>
      <Animated.View style={[styles.outerHalo, !isMotionReduced && PULSE_ANIMATION]}>
        <View style={styles.innerHalo} />
      </Animated.View>
      <View style={styles.marker}>
        <Icon name="gesture-tap-hold" size={26} color="fgOnAccent" />
      </View>
    </View>
  );
}

const buildStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    container: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      // The device's position is often at the center of the map.
      bottom: '30%',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    outerHalo: {
      backgroundColor: colors.accentHalo,
      borderRadius: radii.radiusFull,
      height: 132,
      padding: 22,
      position: 'absolute',
      width: 132,
    },
    innerHalo: { backgroundColor: colors.accentHalo, borderRadius: radii.radiusFull, flex: 1 },
    marker: {
      alignItems: 'center',
      backgroundColor: colors.accentFill,
      borderColor: colors.strokeMarker,
      borderRadius: radii.radiusFull,
      borderWidth: 3,
      height: 52,
      justifyContent: 'center',
      width: 52,
    },
  });
