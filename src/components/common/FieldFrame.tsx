import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';
import { FieldError } from './FieldError';
import { ThemedText } from './ThemedText';

export interface FieldDecorationProps {
  label: string;
  errorMessage?: string;
  hint?: string;
  counter?: string;
  trailing?: ReactNode;
}

interface FieldFrameProps extends FieldDecorationProps {
  isFocused: boolean;
  /** Must focus the input, so that the whole frame is its touch target. */
  onPress: () => void;
  children: ReactNode;
}

/** The outline, label, counter and message around a form input. */
export function FieldFrame({
  label,
  errorMessage,
  hint,
  counter,
  trailing,
  isFocused,
  onPress,
  children,
}: FieldFrameProps) {
  const styles = useThemedStyles(buildStyles);
  const isInvalid = Boolean(errorMessage);
  const captionColor = isInvalid ? 'dangerFg' : 'fgTertiary';

  return (
    <View style={styles.field}>
      <Pressable accessible={false} onPress={onPress} style={styles.frame} tabIndex={-1}>
        <View
          style={[
            styles.outline,
            isFocused && styles.focusedOutline,
            isInvalid && styles.invalidOutline,
          ]}
        />
        <View style={styles.content}>
          <ThemedText aria-hidden color={captionColor} variant="captionMedium">
            {label}
          </ThemedText>
          {children}
        </View>
        {counter !== undefined && (
          <ThemedText color={captionColor} style={styles.counter} variant="captionLarge">
            {counter}
          </ThemedText>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </Pressable>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {!isInvalid && hint !== undefined && (
        <ThemedText color="fgSecondary" style={styles.hint} variant="captionLarge">
          {hint}
        </ThemedText>
      )}
    </View>
  );
}

const buildStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    field: { gap: 6 },
    frame: {
      alignItems: 'center',
      backgroundColor: colors.bgElevated,
      borderRadius: radii.radius16,
      flexDirection: 'row',
      gap: spacing.space8,
      minHeight: 56,
      paddingHorizontal: 14,
    },
    // A separate layer, so that a change of borderWidth does not move the text.
    outline: {
      ...StyleSheet.absoluteFill,
      borderColor: colors.strokeControl,
      borderRadius: radii.radius16,
      borderWidth: 1,
    },
    focusedOutline: { borderColor: colors.fgDefault, borderWidth: 2 },
    invalidOutline: { borderColor: colors.dangerFg, borderWidth: 2 },
    content: { flex: 1, paddingVertical: spacing.space8 },
    counter: { fontVariant: ['tabular-nums'] },
    trailing: { alignItems: 'center', marginRight: -spacing.space8, minWidth: 44 },
    hint: { paddingHorizontal: spacing.space4 },
  });
