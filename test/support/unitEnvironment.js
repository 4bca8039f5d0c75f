const { runInContext } = require('node:vm');
const { TestEnvironment } = require('jest-environment-node');

// Node reads each global of a test through a slow hook, unless it is declared. No test replaces these.
const BUILT_INS =
  'Array, ArrayBuffer, BigInt, Boolean, Error, JSON, Map, Math, Number, Object, Reflect, RegExp, Set, String, Symbol, Uint8Array, WeakMap, WeakSet, isFinite, isNaN, parseInt';

/** Adds `setTimeZone`. A test sees only a copy of process.env, so it cannot change the zone itself. */
module.exports = class extends TestEnvironment {
  async setup() {
    await super.setup();
    runInContext(`const { ${BUILT_INS} } = globalThis;`, this.getVmContext());
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone('UTC');
  }
};
