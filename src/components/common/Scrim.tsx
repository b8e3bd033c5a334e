import { Pressable, StyleSheet } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useTheme } from '../../styles/ThemeProvider';

interface ScrimProps {
  onPress: () => void;
}

export function Scrim({ onPress }: ScrimProps) {
  const { colors, durations } = useTheme();
  return (
    <Animated.View
      entering={FadeIn.duration(durations.durationMedium)}
      exiting={FadeOut.duration(durations.durationMedium)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.bgScrim }]}
    >
      <Pressable
        aria-label="Dismiss"
        onPress={() => onPress()}
        role="button"
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
