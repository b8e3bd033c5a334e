import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ThemedApp } from './ThemedApp';
import { type Services, ServicesContext } from './services/ServicesContext';
import { createAppStore } from './store/createAppStore';
import { startSync } from './sync/startSync';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  const [store] = useState(() => createAppStore(services));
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
