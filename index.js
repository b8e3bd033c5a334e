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

const serverUrl = readServerUrl();
const apiClient = createApiClient({ serverUrl });
const services = {
  ...createDeviceServices(),
  apiClient,
  config: { serverUrl, appVersion },
  geocoder: createServerGeocoder(apiClient),
};

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
