const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@sentry/react-native',
  '@rnmapbox',
  '@shopify/flash-list',
  'toastify-react-native',
  'rbush',
  'quickselect',
];

function projectFor(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
    resolver: '<rootDir>/tests/support/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    // Reading a global is slow in Jest's sandbox, and React reads these for every element.
    sandboxInjectedGlobals: ['Object', 'Array', 'Error', 'Math'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      '/node_modules/(react-native-(reanimated|svg|screens|gesture-handler)|@shopify/flash-list)/.+\\.[jt]sx?$':
        '<rootDir>/tests/support/quickTransform.js',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  };
}

module.exports = {
  projects: [projectFor('ios'), projectFor('android')],
  globalSetup: '<rootDir>/tests/support/startServers.ts',
  globalTeardown: '<rootDir>/tests/support/stopServers.ts',
  testTimeout: 120_000,
  // A worker often waits for its server, and more than four would use up PostgreSQL's connections.
  maxWorkers: Math.min(4, require('node:os').availableParallelism() + 1),
  workerIdleMemoryLimit: '2GB',
};
