import BottomSheet, {
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useContext } from 'react';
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

// BottomSheet takes a footer component, not an element. An inline one would remount on each render.
const FooterContext = createContext<ReactNode>(null);

interface ModalBottomSheetProps {
  isVisible: boolean;
  onClose: () => void;
  title?: string;
  /** Stays fixed below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ModalBottomSheet({
  isVisible,
  onClose,
  title,
  footer,
  children,
}: ModalBottomSheetProps) {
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

          style={styles.container}
        >
          <FooterContext value={footer}>
            <BottomSheet
              accessibilityLabel={null}
              accessibilityRole={null}
              accessible={false}
              animationConfigs={SHEET_ANIMATION}
              backgroundComponent={null}
              enablePanDownToClose
              footerComponent={footer ? SheetFooter : undefined}
              handleComponent={SheetHandle}
              maxDynamicContentSize={windowHeight * MAX_HEIGHT_RATIO}
              onClose={onClose}
              style={styles.sheet}
              topInset={insets.top}
            >
              <BottomSheetScrollView
                enableFooterMarginAdjustment={Boolean(footer)}
                keyboardShouldPersistTaps="handled"
              >
                <View
                  aria-label={title}
                  role="dialog"
                  style={[styles.content, !footer && { marginBottom: insets.bottom }]}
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
          </FooterContext>
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

function SheetHandle() {
  const styles = useThemedStyles(buildStyles);
  return <View style={styles.handle} />;
}

function SheetFooter({ animatedFooterPosition }: BottomSheetFooterProps) {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const footer = useContext(FooterContext);
  return (
    <BottomSheetFooter animatedFooterPosition={animatedFooterPosition} style={styles.footer}>
      <View style={{ marginBottom: insets.bottom }}>{footer}</View>
    </BottomSheetFooter>
  );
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
    footer: {
      backgroundColor: colors.bgElevated,
      paddingBottom: spacing.space16,
      paddingHorizontal: spacing.space24,
      paddingTop: spacing.space8,
    },
    content: {
      gap: spacing.space12,
      paddingBottom: spacing.space16,
      paddingHorizontal: spacing.space24,
      paddingTop: spacing.space8,
    },
  });
