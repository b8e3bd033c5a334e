import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { ToastProvider } from './components/common/ToastProvider';
import { DevicePositionProvider } from './hooks/DevicePositionProvider';
import { RootNavigation } from './navigation/RootNavigation';
import { useServices } from './services/ServicesContext';
import { selectThemeName } from './store/deviceSlice';
import { useAppSelector } from './store/hooks';
import { ThemeProvider } from './styles/ThemeProvider';

export function ThemedApp() {
  const { StatusBar, systemAppearance } = useServices();
  const chosenThemeName = useAppSelector(selectThemeName);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = chosenThemeName ?? systemThemeName;

  useEffect(() => {
    if (chosenThemeName !== null) {
      systemAppearance.setColorScheme(chosenThemeName);
    }
  }, [chosenThemeName, systemAppearance]);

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
