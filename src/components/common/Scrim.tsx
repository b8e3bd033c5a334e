import { Pressable, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useTheme } from '../../styles/ThemeProvider';
import { FADE_IN, FADE_OUT } from './fadeTransitions';

interface ScrimProps {
  onPress: () => void;
}

export function Scrim({ onPress }: ScrimProps) {
  const { colors } = useTheme();
  return (
    <Animated.View
      entering={FADE_IN}
      exiting={FADE_OUT}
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
