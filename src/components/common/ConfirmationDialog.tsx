import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';
import { TextButton } from './TextButton';
import { ThemedText } from './ThemedText';
import { SHORT_FADE_IN } from './fadeTransitions';

interface ConfirmationDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Further buttons, shown between the confirm and cancel buttons. */
  children?: ReactNode;
}

export function ConfirmationDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isBusy = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmationDialogProps) {
  const styles = useThemedStyles(buildStyles);
  useAnnouncement(isVisible ? title : undefined);

  if (!isVisible) {
    return null;
  }
  return (
    <Overlay onClose={onCancel}>
      <View style={styles.container}>
        <Scrim onPress={onCancel} />
        <Animated.View
          aria-label={title}
          entering={SHORT_FADE_IN}
          role="alertdialog"
          style={styles.dialog}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <ThemedText role="heading" style={styles.text} variant="headingMedium">
              {title}
            </ThemedText>
            {message !== undefined && (
              <ThemedText color="fgSecondary" style={styles.text}>
                {message}
              </ThemedText>
            )}
            <View style={styles.buttons}>
              <TextButton
                isBusy={isBusy}
                label={confirmLabel}
                onPress={onConfirm}
                variant={isDestructive ? 'destructive' : 'primary'}
              />
              {children}
              <TextButton label={cancelLabel} onPress={onCancel} variant="secondary" />
            </View>
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const buildStyles = ({ colors, elevations, radii, spacing }: Theme) =>
  StyleSheet.create({
    container: { alignItems: 'center', flex: 1, justifyContent: 'center' },
    dialog: {
      ...elevations.elevation3,
      backgroundColor: colors.bgElevated,
      borderRadius: radii.radius28,
      maxHeight: '85%',
      maxWidth: '90%',
      width: 320,
    },
    content: { gap: spacing.space8, padding: spacing.space24 },
    text: { textAlign: 'center' },
    buttons: { gap: spacing.space8, marginTop: spacing.space12 },
  });
