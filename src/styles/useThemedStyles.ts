import { useMemo } from 'react';
import { useTheme } from './ThemeProvider';
import type { Theme } from './theme';

/** `buildStyles` must be declared at module level, since its identity is a memoization key. */
export function useThemedStyles<Styles>(buildStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => buildStyles(theme), [buildStyles, theme]);
}
