import type { Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../styles/ThemeProvider';
import type { Theme } from '../../styles/theme';
import { useThemedStyles } from '../../styles/useThemedStyles';

export interface ThemedTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

export function ThemedTextInput({ style, ...inputProps }: ThemedTextInputProps) {
  const { colors, name: themeName } = useTheme();
  const styles = useThemedStyles(buildStyles);
  return (
    <TextInput
      keyboardAppearance={themeName}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.fgTertiary}
      // Android would draw an opaque highlight. It takes its colors from the native theme instead.
      selectionColor={Platform.OS === 'android' ? undefined : colors.accentFill}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const buildStyles = ({ colors, typography }: Theme) =>
  StyleSheet.create({
    // minHeight replaces lineHeight, which shifts the text of a single-line input on iOS.
    input: {
      color: colors.fgDefault,
      fontSize: typography.paragraphLarge.fontSize,
      minHeight: typography.paragraphLarge.lineHeight,
      minWidth: 0,
      padding: 0,
    },
  });
