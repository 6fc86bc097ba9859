const WebAssemblyEnvironment = require('./environment');

/** A test's `process.env` is a copy; only the real one changes the time zone of `Date`. */
module.exports = class TimeZoneEnvironment extends WebAssemblyEnvironment {
  defaultTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setProcessTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') {
      process.env.TZ = this.defaultTimeZone;
    }
  }
};
