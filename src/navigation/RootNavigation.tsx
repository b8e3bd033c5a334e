import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { OverlayProvider } from '../components/common/OverlayProvider';
import { SaveToListProvider } from '../components/lists/SaveToListProvider';
import { ModerationProvider } from '../components/moderation/ModerationProvider';
import { useAppSelector } from '../store/hooks';
import { selectSessionStatus } from '../store/sessionSlice';
import { useTheme } from '../styles/ThemeProvider';
import type { Theme } from '../styles/theme';
import { RootStack } from './RootStack';
import type { RootStackParamList } from './routes';
import { useDeepLinks } from './useDeepLinks';

/** Renders nothing until the stored session and theme are read, but already receives links. */
export function RootNavigation() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const openPendingLink = useDeepLinks(navigationRef);
  const sessionStatus = useAppSelector(selectSessionStatus);

  if (sessionStatus === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer
      onReady={openPendingLink}
      onStateChange={openPendingLink}
      ref={navigationRef}
      theme={navigationTheme}
    >
      <OverlayProvider>
        <SaveToListProvider>
          <ModerationProvider>
            <RootStack />
          </ModerationProvider>
        </SaveToListProvider>
      </OverlayProvider>
    </NavigationContainer>
  );
}

function buildNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.bgScreen },
  };
}
