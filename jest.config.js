/** Packages that are published as untranspiled ES modules or Flow. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
  'marked',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
  'supercluster',
  'kdbush',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(server|dist)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Tests of code with no platform branch. The iOS project runs them, and the Android project does not repeat them. */
const PLATFORM_INDEPENDENT_TESTS = [
  '<rootDir>/utils/',
  '<rootDir>/services/database/(?!openDatabase)',
  '<rootDir>/store/(?!listeners/appLock)',
  '<rootDir>/components/features/(?!appLock|onboarding|paywall|widgets)',
];

const createPlatformProject = (platform, ignoredPatterns = []) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
  testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/integration/', ...ignoredPatterns],
});

module.exports = {
  testTimeout: 180_000,
  maxWorkers: '100%',
  // Each test file that renders the app leaves its modules in the worker's memory.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android', PLATFORM_INDEPENDENT_TESTS),
    {
      // These tests use real sockets and processes, which the phone presets replace with mocks.
      ...sharedConfig,
      displayName: 'integration',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/integration/**/*.test.ts'],
    },
  ],
};
