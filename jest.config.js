const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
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
  // A real timer of a list or a query would render between two steps of a test, outside `act`.
  // Immediates stay real, because `flushPromises` waits for them.
  fakeTimers: { enableGlobally: true, doNotFake: ['setImmediate', 'clearImmediate'] },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')}))`],
};
