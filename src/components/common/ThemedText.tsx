import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../styles/ThemeProvider';
import type { ColorToken } from '../../styles/colors';
import type { TypographyToken } from '../../styles/tokens';

interface ThemedTextProps extends TextProps {
  variant?: TypographyToken;
  color?: ColorToken;
}

export function ThemedText({
  variant = 'paragraphMedium',
  color = 'fgDefault',
  style,
  ...textProps
}: ThemedTextProps) {
  const { colors, typography } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
