import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Theme } from '../../styles/theme';
import { durations } from '../../styles/tokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { ThemedText } from './ThemedText';
import { FADE_IN, FADE_OUT } from './fadeTransitions';

// Clears both the tab bar and the taller action bar of Tag detail.
const BOTTOM_CONTROLS_HEIGHT = 84;

interface ToastMessageProps {
  message: string | undefined;
  offset: number;
}

/** Stays mounted without a message, so that it knows of a keyboard that is already open. */
export function ToastMessage({ message, offset }: ToastMessageProps) {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  useAnnouncement(message);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      {message !== undefined && (
        <Animated.View
          entering={isMotionReduced ? FADE_IN : FadeInDown.duration(durations.durationMedium)}
          exiting={FADE_OUT}
          style={[styles.toast, { marginBottom: insets.bottom + BOTTOM_CONTROLS_HEIGHT + offset }]}
        >
          <ThemedText
            color="fgInverse"
            role="status"
            style={styles.message}
            variant="controlMedium"
          >
            {message}
          </ThemedText>
        </Animated.View>
      )}
    </KeyboardAvoidingView>
  );
}

const buildStyles = ({ colors, elevations, radii, spacing }: Theme) =>
  StyleSheet.create({
    container: {
      ...StyleSheet.absoluteFill,
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingHorizontal: spacing.space16,
      pointerEvents: 'none',
    },
    toast: {
      ...elevations.elevation3,
      backgroundColor: colors.bgInverse,
      borderRadius: radii.radius24,
      justifyContent: 'center',
      minHeight: 48,
      paddingHorizontal: spacing.space24,
      paddingVertical: spacing.space12,
    },
    message: { textAlign: 'center' },
  });
