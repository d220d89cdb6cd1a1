const { TestEnvironment } = require('jest-environment-node');
const { createLoopbackFetch, LoopbackXmlHttpRequest } = require('./loopbackRequests');

/** React Native's Jest environment, plus the network globals that the Firebase SDK's React Native build needs. */
module.exports = class AppEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];
  timers = new Set();

  async setup() {
    await super.setup();
    this.global.XMLHttpRequest = LoopbackXmlHttpRequest;
    this.global.fetch = createLoopbackFetch(this.global.fetch);
    // React's development build captures a stack trace for every element, and Jest raises the limit to 100 frames.
    this.global.Error.stackTraceLimit = 10;

    // The SDK and react-query leave timers that would fire after the module registry is gone.
    for (const functionName of ['setTimeout', 'setInterval']) {
      const startTimer = this.global[functionName];
      this.global[functionName] = (...timerArguments) => {
        const timer = startTimer(...timerArguments);
        if (this.timers) this.timers.add(timer);
        else timer.close();
        return timer;
      };
    }
  }

  async teardown() {
    for (const timer of this.timers) timer.close();
    this.timers = null;
    await super.teardown();
  }
};
