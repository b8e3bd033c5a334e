import { Appearance, AppState, Linking } from 'react-native';
import type { AppLifecycle, Links, SystemAppearance } from '../services/system';

export const appLifecycle: AppLifecycle = {
  addForegroundListener(listener) {
    let isInForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', state => {
      // iOS also reports `inactive`, while a system prompt covers the app.
      if (state === (isInForeground ? 'background' : 'active')) {
        isInForeground = !isInForeground;
        listener(isInForeground);
      }
    });
    return () => subscription.remove();
  },
};

export const links: Links = {
  async getInitialUrl() {
    return (await Linking.getInitialURL()) ?? null;
  },
  addUrlListener(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};

export const systemAppearance: SystemAppearance = {
  setColorScheme: colorScheme => Appearance.setColorScheme(colorScheme),
};
