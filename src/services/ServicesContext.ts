import { type ComponentType, createContext, useContext } from 'react';
import type { Client } from '../api/generated/client';
import type { DocumentPicker, FileStorage } from './files';
import type { Geocoder } from './geocoder';
import type { Geolocation } from './location';
import type { MapComponents } from './map';
import type { Connectivity, WebSocketFactory } from './network';
import type { CachedImageProps, ImageCache, PhotoPicker, PhotoResizer } from './photos';
import type { KeyValueStorage, TokenStorage } from './storage';
import type {
  AppConfig,
  AppLifecycle,
  Links,
  ShareSheet,
  StatusBarProps,
  SystemAppearance,
} from './system';

/** Everything that touches the device or the network. The entry point passes it to App. */
export interface Services extends MapComponents {
  CachedImage: ComponentType<CachedImageProps>;
  StatusBar: ComponentType<StatusBarProps>;
  apiClient: Client;
  appLifecycle: AppLifecycle;
  config: AppConfig;
  connectivity: Connectivity;
  createWebSocket: WebSocketFactory;
  documentPicker: DocumentPicker;
  fileStorage: FileStorage;
  geocoder: Geocoder;
  geolocation: Geolocation;
  imageCache: ImageCache;
  keyValueStorage: KeyValueStorage;
  links: Links;
  photoPicker: PhotoPicker;
  photoResizer: PhotoResizer;
  shareSheet: ShareSheet;
  systemAppearance: SystemAppearance;
  tokenStorage: TokenStorage;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside a ServicesContext provider');
  }
  return services;
}
