import { StatusBar } from 'react-native';
import { createApiClient } from '../../src/api/apiClient';
import type { Services } from '../../src/services/ServicesContext';
import { FakeApi } from './FakeApi';
import { FakeAppLifecycle } from './FakeAppLifecycle';
import { FakeCachedImage } from './FakeCachedImage';
import { FakeConnectivity } from './FakeConnectivity';
import { FakeDocumentPicker } from './FakeDocumentPicker';
import { FakeFileStorage } from './FakeFileStorage';
import { FakeGeocoder } from './FakeGeocoder';
import { FakeGeolocation } from './FakeGeolocation';
import { FakeImageCache } from './FakeImageCache';
import { FakeKeyValueStorage } from './FakeKeyValueStorage';
import { FakeLinks } from './FakeLinks';
import { FakeMapMarker, FakeMapPolygon, FakeMapView } from './FakeMap';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePhotoResizer } from './FakePhotoResizer';
import { FakeShareSheet } from './FakeShareSheet';
import { FakeSystemAppearance } from './FakeSystemAppearance';
import { FakeTokenStorage } from './FakeTokenStorage';
import { FakeWebSocket } from './FakeWebSocket';

const SERVER_URL = 'https://pinfolio.example';

function createDefaultFakes(api: FakeApi) {
  const webSockets: FakeWebSocket[] = [];
  const services = {
    CachedImage: FakeCachedImage,
    MapMarker: FakeMapMarker,
    MapPolygon: FakeMapPolygon,
    MapView: FakeMapView,
    StatusBar,
    apiClient: createApiClient({ serverUrl: SERVER_URL, adapter: api.adapter }),
    appLifecycle: new FakeAppLifecycle(),
    config: { serverUrl: SERVER_URL, appVersion: '1.0.0' },
    connectivity: new FakeConnectivity(),
    createWebSocket(url: string) {
      const socket = new FakeWebSocket(url);
      webSockets.push(socket);
      return socket as unknown as WebSocket;
    },
    documentPicker: new FakeDocumentPicker(),
    fileStorage: new FakeFileStorage(),
    geocoder: new FakeGeocoder(),
    geolocation: new FakeGeolocation(),
    imageCache: new FakeImageCache(),
    keyValueStorage: new FakeKeyValueStorage(),
    links: new FakeLinks(),
    photoPicker: new FakePhotoPicker(),
    photoResizer: new FakePhotoResizer(),
    shareSheet: new FakeShareSheet(),
    systemAppearance: new FakeSystemAppearance(),
    tokenStorage: new FakeTokenStorage(),
  } satisfies Services;
  return { ...services, api, webSockets };
}

export type FakeServices = ReturnType<typeof createDefaultFakes>;

/** Returns one phone. Pass the same `api` to two calls for two phones on one server. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  return { ...createDefaultFakes(overrides.api ?? new FakeApi()), ...overrides };
}

/** A store adds interceptors to its API client, so each launch on one phone needs a new client. */
export function renewApiClient(services: FakeServices): FakeServices {
  const { serverUrl } = services.config;
  return { ...services, apiClient: createApiClient({ serverUrl, adapter: services.api.adapter }) };
}
