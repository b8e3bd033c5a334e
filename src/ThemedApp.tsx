import { useEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ToastProvider } from './components/common/ToastProvider';
import { DevicePositionProvider } from './hooks/DevicePositionProvider';
import { RootNavigation } from './navigation/RootNavigation';
import { useServices } from './services/ServicesContext';
import { selectThemeName } from './store/deviceSlice';
import { useAppSelector } from './store/hooks';
import { selectSessionStatus } from './store/sessionSlice';
import { ThemeProvider } from './styles/ThemeProvider';

/** Renders nothing until the stored session and theme are read, so no other theme flashes first. */
export function ThemedApp() {
  const { systemAppearance } = useServices();
  const sessionStatus = useAppSelector(selectSessionStatus);
  const chosenThemeName = useAppSelector(selectThemeName);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = chosenThemeName ?? systemThemeName;

  useEffect(() => {
    if (chosenThemeName !== null) {
      systemAppearance.setColorScheme(chosenThemeName);
    }
  }, [chosenThemeName, systemAppearance]);

  if (sessionStatus === 'restoring') {
    return null;
  }
  return (
    <ThemeProvider themeName={themeName}>
      <StatusBar barStyle={themeName === 'dark' ? 'light-content' : 'dark-content'} />
      <ToastProvider>
        <DevicePositionProvider>
          <RootNavigation />
        </DevicePositionProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}
