const { testEnvironment } = require('jest-expo/jest-preset');
const { require: requireTypeScript } = require('tsx/cjs/api');

/** React Native's test environment, with a way out to the machine that the phone talks to. */
module.exports = class PhoneEnvironment extends require(testEnvironment) {
  timers = [];

  async setup() {
    await super.setup();
    // Servers and native addons run outside the sandbox, whose globals are a phone's.
    this.global.host = {
      fetch,
      AbortController,
      require: (name) => requireTypeScript(name, __filename),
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
