import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ThemedApp } from './ThemedApp';
import { type Services, ServicesContext } from './services/ServicesContext';
import type { AppStore } from './store/storeTypes';
import { startSync } from './sync/startSync';

interface AppProps {
  services: Services;
  /**
   * One for each process. Android mounts App again when it recreates the activity, and two stores
   * would overwrite each other's records in storage.
   */
  store: AppStore;
}

export function App({ services, store }: AppProps) {
  useEffect(() => startSync(store, services), [services, store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <ThemedApp />
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
