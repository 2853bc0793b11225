const { testEnvironment } = require('jest-expo/jest-preset');
const { register } = require('tsx/cjs/api');

const typeScript = register({ namespace: 'host' });

/** React Native's test environment, with a way out to the machine that the phone talks to. */
module.exports = class PhoneEnvironment extends require(testEnvironment) {
  timers = [];

  async setup() {
    await super.setup();
    // Servers and native addons run outside the sandbox, whose globals are a phone's.
    this.global.host = {
      fetch,
      AbortController,
      require,
      startServers: (options) =>
        typeScript.require('../servers.ts', __filename).startServers(options),
    };
    for (const name of ['setTimeout', 'setInterval']) {
      this.global[name] = (...args) => {
        const timer = globalThis[name](...args);
        this.timers.push(timer);
        return timer;
      };
    }
  }

  /** An app never stops its own timers: they end with its process. */
  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
