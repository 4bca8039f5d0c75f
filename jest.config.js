const { readdirSync, readFileSync } = require('node:fs');

const aliases = { '^@/(.*)$': '<rootDir>/app/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

// A file in test/fakes stands in for the native package that it is named after.
const fakes = Object.fromEntries(
  readdirSync(`${__dirname}/test/fakes`, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => [
      `^${file.replace(/\.tsx?$/, '').replaceAll('\\', '/')}$`,
      `<rootDir>/test/fakes/${file}`,
    ]),
);

const common = {
  roots: ['<rootDir>/app/src', '<rootDir>/test'],
  moduleNameMapper: { ...aliases, ...fakes },
  globalSetup: '<rootDir>/test/sqlcipher/compile.js',
};

const transformFor = (caller) => {
  const code = ['<rootDir>/test/support/codeTransform.js', { caller: { name: 'metro', ...caller } }];
  // The first pattern is spelled as the preset's, to take its place.
  return { '\\.[jt]sx?$': code, '\\.mjs$': code, '\\.po$': '<rootDir>/test/support/poTransform.js' };
};

const unit = {
  ...common,
  displayName: 'unit',
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: {
    ...common.moduleNameMapper,
    '^react-native-web/dist/(exports/.*)': 'react-native-web/dist/cjs/$1',
  },
  testEnvironment: '<rootDir>/test/support/unitEnvironment.js',
  transform: transformFor({ platform: 'web', isServer: true }),
  transformIgnorePatterns: ['/node_modules/(?!@exodus|country-to-currency|sql-template-tag)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/wording.ts'],
};

// Files, formats and query plans once more, on the phone's SQLCipher, which is an older SQLite than Node's.
const sqlcipher = {
  ...unit,
  displayName: 'sqlcipher',
  testMatch: [
    '**/journal/{formats,queryPlans}.test.ts',
    '**/lock/keyringFile.test.ts',
    '**/backup/backup.test.ts',
  ],
  moduleNameMapper: {
    ...unit.moduleNameMapper,
    '^better-sqlite3-multiple-ciphers$': '<rootDir>/test/sqlcipher/Database.ts',
  },
};

// These ship code that Node cannot run as it is.
const uncompiled =
  'react-native|@react-native|expo|@expo|standard-navigation|@shopify|@gorhom|lucide|victory-native|d3-|internmap|@exodus|sql-template-tag|react-error-boundary|country-to-currency';

// Android runs only the tests of a branch on the system, which say so in their names.
const withPlatformTests = readdirSync(`${__dirname}/app/src`, { recursive: true })
  .filter((file) => file.endsWith('.test.tsx'))
  .filter((file) => readFileSync(`${__dirname}/app/src/${file}`, 'utf8').includes('[platform]'))
  .map((file) => `**/${file.replaceAll('\\', '/')}`);

const phone = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: platform === 'ios' ? ['**/*.test.tsx'] : withPlatformTests,
  testEnvironment: '<rootDir>/test/support/phoneEnvironment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  transform: transformFor({ bundler: 'jest', engine: 'hermes', platform }),
  transformIgnorePatterns: [
    `/node_modules/(?!${uncompiled})`,
    '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
  ],
  setupFilesAfterEnv: [
    'react-native-gesture-handler/jestSetup.js',
    '@shopify/react-native-skia/jestSetup.js',
    '<rootDir>/test/support/phoneSetup.ts',
    '<rootDir>/test/support/wording.ts',
  ],
  fakeTimers: {
    advanceTimers: 5,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
  },
});

module.exports = { projects: [unit, sqlcipher, phone('ios'), phone('android')], testTimeout: 120_000 };
