import { StatusBar } from 'react-native';
import type { Services } from '../services/ServicesContext';
import { CachedImage, imageCache } from './CachedImage';
import { createConnectivity } from './connectivity';
import { documentPicker } from './documentPicker';
import { fileStorage } from './fileStorage';
import { createGeolocation } from './geolocation';
import { MapMarker } from './map/MapMarker';
import { MapPolygon } from './map/MapPolygon';
import { MapView } from './map/MapView';
import { photoPicker } from './photoPicker';
import { photoResizer } from './photoResizer';
import { shareSheet } from './shareSheet';
import { keyValueStorage, tokenStorage } from './storage';
import { appLifecycle, links, systemAppearance } from './system';

export function createDeviceServices(): Omit<Services, 'apiClient' | 'config' | 'geocoder'> {
  return {
    CachedImage,
    MapMarker,
    MapPolygon,
    MapView,
    StatusBar,
    appLifecycle,
    connectivity: createConnectivity(),
    createWebSocket: url => new WebSocket(url),
    documentPicker,
    fileStorage,
    geolocation: createGeolocation(),
    imageCache,
    keyValueStorage,
    links,
    photoPicker,
    photoResizer,
    shareSheet,
    systemAppearance,
    tokenStorage,
  };
}
