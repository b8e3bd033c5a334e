module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
  // The first run creates the database and loads the place table.
  testTimeout: 600_000,
  transformIgnorePatterns: ['node_modules/(?!uuid)'],
};
