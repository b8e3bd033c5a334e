import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../styles/ThemeProvider';
import type { ColorToken } from '../../styles/colors';

interface SpinnerProps {
  color?: ColorToken;
  size?: 'small' | 'large';
  /** Without a label, the spinner is hidden from screen readers. */
  label?: string;
}

export function Spinner({ color = 'accentFg', size = 'small', label }: SpinnerProps) {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      aria-hidden={label === undefined}
      aria-label={label}
      color={colors[color]}
      role="progressbar"
      size={size}
    />
  );
}
