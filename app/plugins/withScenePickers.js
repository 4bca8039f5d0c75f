const { readFileSync, renameSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const APP_WINDOW = 'UIApplication.shared.keyWindow?.rootViewController';
const SCENE_WINDOW = 'SceneGeometry.keyWindow()?.rootViewController';

/**
 * Expo SDK 57 presents every picker and share sheet from the application's key window, which can be nil in an app
 * that uses scenes. This mends its source in node_modules, so Expo's modules must be compiled from source.
 */
module.exports = (config) =>
  withDangerousMod(config, [
    'ios',
    (mod) => {
      const core = require.resolve('expo-modules-core/package.json', { paths: [mod.modRequest.projectRoot] });
      const file = join(dirname(core), 'ios/Utilities/Utilities.swift');
      const source = readFileSync(file, 'utf8');
      if (source.includes(SCENE_WINDOW)) return mod;
      if (!source.includes(APP_WINDOW))
        throw new Error(
          'expo-modules-core has changed. If it now presents from a scene, remove withScenePickers.',
        );
      // Replaced and not overwritten, since some installers link one file into many projects.
      writeFileSync(`${file}.new`, source.replace(APP_WINDOW, SCENE_WINDOW));
      renameSync(`${file}.new`, file);
      return mod;
    },
  ]);
