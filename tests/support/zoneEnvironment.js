const { TestEnvironment } = require("jest-environment-node");

/** Tests see only a copy of `process.env`, so this gives them `setTimeZone`, which changes the real one. */
module.exports = class ZoneEnvironment extends TestEnvironment {
  home = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone = this.home) => (process.env.TZ = zone);
  }

  async teardown() {
    process.env.TZ = this.home;
    await super.teardown();
  }
};
