const config = require('./jest.config');

// Jest loads the whole app anew for each file, which takes as long as the tests do. So a full run
// takes the files in a few batches. The adapters' tests mock native modules, and stay apart.
const testMatch = ['<rootDir>/tests/batches/*.ts', '<rootDir>/tests/device/*.test.{ts,tsx}'];

module.exports = {
  ...config,
  testSequencer: '<rootDir>/tests/support/sequencer.js',
  projects: config.projects.map((project) => ({ ...project, testMatch })),
};
