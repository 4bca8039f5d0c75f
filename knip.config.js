const app = require('./app/package.json');

// Metro, Expo, Jest and the commands find the entries by their names, not through an import.
module.exports = {
  ignoreExportsUsedInFile: { interface: true, type: true },
  ignoreUnresolved: ['babel-preset-expo', /^react-native-/],
  workspaces: {
    '.': {
      entry: [
        '{babel,lingui}.config.js',
        'bench/backup/inNode.ts',
        'bench/jobs/job.ts',
        'bench/kills/writer.ts',
        'bench/healthExport.ts',
        'e2e/pictures/*.ts',
        'scripts/checkMessages.ts',
        'scripts/inspect/main.ts',
        'test/fakes/**',
        'test/metro/*',
        // Knip does not follow the app's tests out of their workspace, to mark these as used.
        'test/{lock,support}/*',
      ],
      // It imports the files of an earlier commit.
      ignore: ['bench/jobs/transfersOfFirstRelease.mjs'],
      // Three come with Jest, the font is read by its path, and the fakes use the app's own packages.
      ignoreDependencies: [
        'jest-environment-node',
        'babel-jest',
        '@babel/core',
        '@expo-google-fonts/inter',
        ...Object.keys(app.dependencies),
      ],
    },
    app: {
      paths: { '@/*': ['./src/*'], '@test/*': ['../test/*'] },
      entry: [
        '{babel,metro}.config.js',
        'plugins/*.js',
        'src/**/*.{web,native,ios,android}.{ts,tsx}',
        'src/**/*.test.{ts,tsx}',
        'src/entry.ts',
        'src/platform/database/worker.ts',
        'web/*.js',
        // Each is loaded late, and used as a whole.
        'src/root/behindLock.ts',
        'src/transfer/import/heavyLibraries.ts',
      ],
      ignoreDependencies: [
        // Knip assumes it of every Expo app. This one takes no updates over the air.
        'expo-updates',
        // A plugin patches the one that Expo brings.
        'expo-modules-core',
      ],
    },
  },
};
