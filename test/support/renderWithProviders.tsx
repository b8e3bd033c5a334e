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
import { createFakeServices } from '../fakes/createFakeServices';

/** Renders one component with an empty store, and without navigation or sync. */
export function renderWithProviders(element: ReactElement) {
  const services = createFakeServices();
  const store = createAppStore(services);

  function Providers({ children }: PropsWithChildren) {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <ThemeProvider themeName="light">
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
