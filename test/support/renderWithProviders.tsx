import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { OverlayProvider } from '../../src/components/common/OverlayProvider';
import { ToastProvider } from '../../src/components/common/ToastProvider';
import { DevicePositionProvider } from '../../src/hooks/DevicePositionProvider';
import { ServicesContext } from '../../src/services/ServicesContext';
import { createAppStore } from '../../src/store/createAppStore';
import { ThemeProvider } from '../../src/styles/ThemeProvider';
import type { ThemeName } from '../../src/styles/theme';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';

interface RenderOptions {
  services?: FakeServices;
  themeName?: ThemeName;
}

/** Renders one component with an empty store, and without navigation or sync. */
export function renderWithProviders(
  element: ReactElement,
  { services = createFakeServices(), themeName = 'light' }: RenderOptions = {},
) {
  const store = createAppStore(services);

  function Providers({ children }: PropsWithChildren) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <ThemeProvider themeName={themeName}>
                <ToastProvider>
                  <DevicePositionProvider>
                    <OverlayProvider>{children}</OverlayProvider>
                  </DevicePositionProvider>
                </ToastProvider>
              </ThemeProvider>
            </StoreProvider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  }

  render(element, { wrapper: Providers });
  return { services, store };
}
