import { defineConfig } from 'vitest/config';

// These need pgRouting and MediaMTX, which only a deployment has.
const DEPLOYMENT_TESTS = 'server/tests/deployment/**/*.test.ts';

// Beside the workers' shared servers, theirs would use up PostgreSQL's connections. So they run last.
const TESTS_WITH_OWN_SERVERS = [
  'server/tests/{faults,access}/*.test.ts',
  'server/tests/alerts/gateway.test.ts',
  'server/tests/calls/access.test.ts',
];

export default defineConfig({
  test: {
    // Each test server holds up to 19 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    // No test mocks a module, so each worker loads the server's code once for all of its files.
    isolate: false,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'shared-server',
          include: ['{domain,server}/tests/**/*.test.ts'],
          exclude: [DEPLOYMENT_TESTS, ...TESTS_WITH_OWN_SERVERS],
        },
      },
      {
        extends: true,
        test: {
          name: 'own-servers',
          include: TESTS_WITH_OWN_SERVERS,
          sequence: { groupOrder: 1 },
          globalSetup: 'server/tests/faults/support/build.ts',
        },
      },
      { extends: true, test: { name: 'deployment', include: [DEPLOYMENT_TESTS] } },
    ],
  },
});
