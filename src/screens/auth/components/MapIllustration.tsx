import { Image, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import darkMapImage from '../../../assets/sign-in-map-dark.png';
import lightMapImage from '../../../assets/sign-in-map-light.png';
import { useTheme } from '../../../styles/ThemeProvider';
import { durations, radii } from '../../../styles/tokens';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { IllustrationPins } from './IllustrationPins';

/** The form's rounded corners cover this much of the map. */
export const FORM_OVERLAP = radii.radius28;

const MIN_VISIBLE_HEIGHT = 16;

/** Takes the height that the form leaves free, and collapses while the keyboard is open. */
export function MapIllustration() {
  const { isDark } = useTheme();
  const { top: topInset } = useSafeAreaInsets();
  const isCollapsed = useIsKeyboardVisible();
  const minHeight = topInset + FORM_OVERLAP + (isCollapsed ? 0 : MIN_VISIBLE_HEIGHT);

  const animatedStyle = useAnimatedStyle(() => {
    const timing = { duration: durations.durationMedium };
    return {
      minHeight: withTiming(minHeight, timing),
      opacity: withTiming(isCollapsed ? 0 : 1, timing),
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.frame, animatedStyle]}>
      <Image source={isDark ? darkMapImage : lightMapImage} style={styles.map} />
      <View style={[styles.pinArea, { top: topInset }]}>
        <IllustrationPins />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden' },
  map: { height: '100%', position: 'absolute', width: '100%' },
  pinArea: { ...StyleSheet.absoluteFill, bottom: FORM_OVERLAP },
});
