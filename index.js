// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { version as appVersion } from './package.json';
import { App } from './src/App';
import { createApiClient } from './src/api/apiClient';
import { createServerGeocoder } from './src/api/serverGeocoder';
import { createDeviceServices } from './src/native/createDeviceServices';
import { readServerUrl } from './src/native/serverUrl';
import { createAppStore } from './src/store/createAppStore';

const serverUrl = readServerUrl();
const apiClient = createApiClient({ serverUrl });
const services = {
  ...createDeviceServices(),
  apiClient,
  config: { serverUrl, appVersion },
  geocoder: createServerGeocoder(apiClient),
};
const store = createAppStore(services);

function PhoneApp() {
  return <App services={services} store={store} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
