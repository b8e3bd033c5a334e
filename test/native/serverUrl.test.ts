import { Config } from 'react-native-config';
import { readServerUrl } from '../../src/native/serverUrl';

jest.mock('react-native-config', () => ({ Config: {} }));

test('a trailing slash is removed', () => {
  Config.SERVER_URL = 'https://pinfolio.example/';

  expect(readServerUrl()).toBe('https://pinfolio.example');
});

test('a missing value is named in the error', () => {
  delete Config.SERVER_URL;

  expect(readServerUrl).toThrow('SERVER_URL is not set');
});
