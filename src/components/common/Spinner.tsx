import { ActivityIndicator, View } from 'react-native';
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
  // ActivityIndicator does not translate aria-* props for the native view.
  return (
    <View accessible aria-hidden={label === undefined} aria-label={label} role="progressbar">
      <ActivityIndicator color={colors[color]} size={size} />
    </View>
  );
}
