const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'react-redux',
  'immer',
  'supercluster',
  'kdbush',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['<rootDir>/test/integration/'],
  // The first render in a test file includes the Babel transform of lazily required modules.
  testTimeout: 120_000,
  // StatusBar keeps an immediate from one test to the next. Node's event loop hangs when the real
  // clearImmediate receives a fake one.
  fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')}))`],
};
