const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const UnitEnvironment = require('./unitEnvironment');

let canvasKit;

/** Resolves packages as React Native does, and gives Skia's own Jest mock the CanvasKit that it draws with. */
module.exports = class extends UnitEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKit ??= loadCanvasKit());
  }
};
