import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { Theme } from '../../../styles/theme';
import { durations } from '../../../styles/tokens';
import { useThemedStyles } from '../../../styles/useThemedStyles';

interface ProgressBarProps {
  label: string;
  percent: number;
}

export function ProgressBar({ label, percent }: ProgressBarProps) {
  const styles = useThemedStyles(buildStyles);
  const widthStyle = useAnimatedStyle(
    () => ({ width: withTiming(`${percent}%`, { duration: durations.durationLong }) }),
    [percent],
  );

  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      role="progressbar"
      style={styles.track}
    >
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const buildStyles = ({ colors, radii }: Theme) =>
  StyleSheet.create({
    track: { backgroundColor: colors.bgPlaceholder, borderRadius: radii.radiusFull },
    fill: {
      backgroundColor: colors.accentFill,
      borderRadius: radii.radiusFull,
      height: 8,
      minWidth: 8,
    },
  });
