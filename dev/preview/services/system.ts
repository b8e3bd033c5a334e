import type {
  AppLifecycle,
  Links,
  ShareSheet,
  SystemAppearance,
} from '../../../src/services/system';
import {
  getDeviceState,
  LINK_CHANNEL_NAME,
  recordSystemRequest,
  watchDeviceFlag,
} from '../deviceState';
import { getLaunchOptions } from '../launchOptions';

export const appLifecycle: AppLifecycle = {
  addForegroundListener: listener =>
    watchDeviceFlag(() => getDeviceState().isInForeground, listener),
};

export const shareSheet: ShareSheet = {
  shareText: text => Promise.resolve(recordSystemRequest({ type: 'shareText', value: text })),
  shareFile(file) {
    Object.assign(document.createElement('a'), { href: file.uri, download: file.name }).click();
    return Promise.resolve(recordSystemRequest({ type: 'shareFile', value: file.name }));
  },
};

export const links: Links = {
  getInitialUrl: () => Promise.resolve(getLaunchOptions().link ?? null),
  addUrlListener(listener) {
    const channel = new BroadcastChannel(LINK_CHANNEL_NAME);
    channel.addEventListener('message', (event: MessageEvent<string>) => listener(event.data));
    return () => channel.close();
  },
  openUrl: url => Promise.resolve(recordSystemRequest({ type: 'openUrl', value: url })),
  openSystemSettings: () =>
    Promise.resolve(recordSystemRequest({ type: 'openSettings', value: '' })),
};

export const systemAppearance: SystemAppearance = {
  setColorScheme(colorScheme) {
    document.documentElement.style.colorScheme = colorScheme;
  },
};
