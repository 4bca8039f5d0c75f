const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const UnitEnvironment = require('./unitEnvironment');

const NOT_IN_HERMES = [
  'PluralRules',
  'Locale',
  'ListFormat',
  'RelativeTimeFormat',
  'Segmenter',
  'DisplayNames',
];

let canvasKit;

/** Resolves packages as React Native does, has only Hermes's part of Intl, and gives Skia's own Jest mock the CanvasKit that it draws with. */
module.exports = class extends UnitEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    for (const name of NOT_IN_HERMES) delete this.global.Intl[name];
    this.global.CanvasKit = await (canvasKit ??= loadCanvasKit());
  }
};
