import { version } from '../../../package.json';
import { createApiClient } from '../../../src/api/apiClient';
import { createServerGeocoder } from '../../../src/api/serverGeocoder';
import type { Services } from '../../../src/services/ServicesContext';
import { MapMarker } from '../map/MapMarker';
import { MapPolygon } from '../map/MapPolygon';
import { MapView } from '../map/MapView';
import { CachedImage, imageCache } from './CachedImage';
import { StatusBar } from './StatusBar';
import { documentPicker, fileStorage } from './files';
import { geolocation } from './location';
import { connectivity, createWebSocket, failRequestsWhileOffline } from './network';
import { photoPicker, photoResizer } from './photos';
import { keyValueStorage, tokenStorage } from './storage';
import { appLifecycle, links, shareSheet, systemAppearance } from './system';

export function createPreviewServices(): Services {
  const config = { serverUrl: location.origin, appVersion: version };
  const apiClient = createApiClient({ serverUrl: config.serverUrl });
  failRequestsWhileOffline(apiClient);
  return {
    CachedImage,
    MapMarker,
    MapPolygon,
    MapView,
    StatusBar,
    apiClient,
    appLifecycle,
    config,
    connectivity,
    createWebSocket,
    documentPicker,
    fileStorage,
    geocoder: createServerGeocoder(apiClient),
    geolocation,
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
