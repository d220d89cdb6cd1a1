const DefaultSequencer = require('@jest/test-sequencer').default;

/**
 * Runs the server tests before the app tests, because the emulator evaluates an app's listeners on every test's writes.
 * One rendered-app test runs first, so that a single worker fills the Babel cache for the others.
 */
module.exports = class ProjectSequencer extends DefaultSequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const firstTests = sortedTests.filter(({ path }) => path.includes('/__tests__/acceptance/')).slice(0, 1);
    const serverTests = sortedTests.filter(({ context }) => context.config.displayName.name === 'server');
    return [...new Set([...firstTests, ...serverTests, ...sortedTests])];
  }
};
