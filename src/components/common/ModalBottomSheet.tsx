import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Theme } from '../../styles/theme';
import { durations } from '../../styles/tokens';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { ThemedText } from './ThemedText';

const MAX_HEIGHT_RATIO = 0.85;
const SHEET_ANIMATION = { duration: durations.durationMedium, easing: Easing.out(Easing.cubic) };

interface ModalBottomSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  children: ReactNode;
}

export function ModalBottomSheet({ isVisible, onClose, title, children }: ModalBottomSheetProps) {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();

  if (!isVisible) {
    return null;
  }
  return (
    <Overlay onClose={onClose}>
      <Scrim onPress={onClose} />
      {/* The keyboard shrinks the sheet's container, so any TextInput works inside the sheet. */}
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View
          exiting={SlideOutDown.duration(durations.durationMedium)}
          pointerEvents="box-none"
          style={styles.container}
        >
          <BottomSheet
            accessibilityLabel={null}
            accessibilityRole={null}
            accessible={false}
            animationConfigs={SHEET_ANIMATION}
            backgroundComponent={null}
            enablePanDownToClose
            handleComponent={SheetHandle}
            maxDynamicContentSize={windowHeight * MAX_HEIGHT_RATIO}
            onClose={onClose}
            style={styles.sheet}
            topInset={insets.top}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View
                aria-label={title}
                role="dialog"
                style={[styles.content, { marginBottom: insets.bottom }]}
              >
                {title !== undefined && (
                  <ThemedText role="heading" variant="headingLarge">
                    {title}
                  </ThemedText>
                )}
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

function SheetHandle() {
  const styles = useThemedStyles(buildStyles);
  return <View style={styles.handle} />;
}

const buildStyles = ({ colors, elevations, radii, spacing }: Theme) =>
  StyleSheet.create({
    container: { flex: 1, pointerEvents: 'box-none' },
    sheet: {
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
    content: {
      gap: spacing.space12,
      paddingBottom: spacing.space16,
      paddingHorizontal: spacing.space24,
      paddingTop: spacing.space8,
    },
  });
