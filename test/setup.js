jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// axios reads the global FormData when it loads, and a phone has React Native's implementation.
global.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
