import { createContext, type ReactNode, useContext } from 'react';
import { type Theme, type ThemeName, themes } from './theme';

const ThemeContext = createContext<Theme>(themes.light);

interface ThemeProviderProps {
  themeName: ThemeName;
  children: ReactNode;
}

export function ThemeProvider({ themeName, children }: ThemeProviderProps) {
  return <ThemeContext value={themes[themeName]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
