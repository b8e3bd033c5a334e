require('@shopify/flash-list/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// axios reads the global FormData when it loads, and a phone has React Native's implementation.
global.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;

// RTK Query evicts unused results after 60 seconds. Such a timer would keep Jest running, and then
// fire in an environment that is already torn down.
const timers = [];
const setUntrackedTimeout = global.setTimeout;
global.setTimeout = (...args) => {
  const timer = setUntrackedTimeout(...args);
  timers.push(timer);
  return timer;
};
afterAll(() => timers.forEach(timer => timer.close()));
