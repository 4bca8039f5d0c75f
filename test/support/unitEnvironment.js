const { TestEnvironment } = require('jest-environment-node');

/** Adds `setTimeZone`. A test sees only a copy of process.env, so it cannot change the zone itself. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('UTC');
  }
};
