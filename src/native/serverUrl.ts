import { Config } from 'react-native-config';

/** Returns SERVER_URL, which the native build copies from the .env file. */
export function readServerUrl(): string {
  if (!Config.SERVER_URL) {
    throw new Error('SERVER_URL is not set. Copy .env.example to .env and rebuild the app.');
  }
  return Config.SERVER_URL.replace(/\/+$/, '');
}
