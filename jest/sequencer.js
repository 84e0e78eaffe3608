const {default: DefaultSequencer} = require('@jest/test-sequencer');

function getStageIndex({path, context}) {
  if (path.endsWith('routes.test.js')) {
    return 0;
  }
  return ['node', 'rules'].includes(context.config.displayName.name) ? 1 : 2;
}

/**
 * Starts each platform's routes test, which compiles every page into the cache,
 * and runs the tests without pages meanwhile. In the default order, several
 * workers compile the same modules at the same time.
 */
module.exports = class Sequencer extends DefaultSequencer {
  sort(tests) {
    return super
      .sort(tests)
      .sort((first, second) => getStageIndex(first) - getStageIndex(second));
  }
};
