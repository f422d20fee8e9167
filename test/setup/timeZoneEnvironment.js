const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives tests a global `setTimeZone(name)`. A test's own `process.env` is a copy, so only code
 * outside the test's context, such as this class, can change the time zone that `Date` uses.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  originalTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (name) => {
      process.env.TZ = name;
    };
  }

  async teardown() {
    if (this.originalTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
