const { default: Sequencer } = require('@jest/test-sequencer');

/** Runs both platforms side by side. Workers on one platform would all compile the same files. */
module.exports = class extends Sequencer {
  sort(tests) {
    return [...tests].sort((a, b) => a.path.localeCompare(b.path));
  }
};
