const { TestEnvironment } = require('jest-environment-node');

/** Sets TZ on the real process. Test code only sees a copy of process.env, which Date ignores. */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.previousTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = config.projectConfig.testEnvironmentOptions.timeZone;
    this.global.configuredTimeZone = process.env.TZ;
  }

  async teardown() {
    process.env.TZ = this.previousTimeZone;
    await super.teardown();
  }
};
