import type { StatusBarProps as NativeStatusBarProps } from 'react-native';
import type { LocalFile } from './files';

export type Unsubscribe = () => void;

export interface AppConfig {
  /** The origin of the API and of share links, without a trailing slash. */
  serverUrl: string;
  appVersion: string;
}

export interface AppLifecycle {
  /** Calls `listener` whenever the app enters or leaves the foreground. */
  addForegroundListener(listener: (isInForeground: boolean) => void): Unsubscribe;
}

/** Both methods resolve when the user cancels, too. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
}

export interface Links {
  /** Returns the URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  addUrlListener(listener: (url: string) => void): Unsubscribe;
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
}

export interface SystemAppearance {
  /** Sets the color scheme of native UI, such as the keyboard and the pickers. */
  setColorScheme(colorScheme: 'dark' | 'light'): void;
}

/** Of several mounted status bars, the one that was mounted last sets the style. */
export type StatusBarProps = Pick<NativeStatusBarProps, 'barStyle'>;
