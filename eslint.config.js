const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// Top to bottom. A layer imports only from those after it.
const LAYERS = ['app', 'features', 'ui', 'transfer', 'journal', 'lock', 'platform', 'domain'];
const TESTS = ['**/*.test.{ts,tsx}'];

const zone = (layer, others, message) => ({
  target: `src/${layer}`,
  from: others.map((other) => `src/${other}`),
  message,
});
const zones = [
  ...LAYERS.slice(1).map((layer, at) =>
    zone(layer, LAYERS.slice(0, at + 1), `Imports point down: ${LAYERS.join(' → ')}.`),
  ),
  zone('ui', ['transfer', 'journal', 'lock'], 'The design system knows nothing of journals.'),
];

const NO_NETWORK = 'The app makes no network request.';
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const networkProperties = [
  ...['globalThis', 'window', 'self'].flatMap((object) => NETWORK.map((property) => ({ object, property }))),
  { property: 'sendBeacon' },
].map((use) => ({ ...use, message: NO_NETWORK }));

const notInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((use) => ({ ...use, message: "A phone's Hermes lacks this." }));

const WHOLE_PACKAGE = 'Import by subpath: Metro would bundle the whole package.';

const restrictImports = (...patterns) => ({
  'no-restricted-imports': [
    'error',
    {
      paths: [
        {
          name: 'react-native',
          importNames: ['Alert'],
          message: "It does nothing in a browser: use the app's dialog.",
        },
        { name: 'date-fns', allowTypeImports: true, message: WHOLE_PACKAGE },
        { name: 'date-fns/locale', allowTypeImports: true, message: WHOLE_PACKAGE },
        { name: 'lucide-react-native', allowTypeImports: true, message: WHOLE_PACKAGE },
      ],
      patterns,
    },
  ],
});
const nodeModules = { group: ['node:*'], message: 'A phone has no Node modules.' };

module.exports = defineConfig([
  globalIgnores(['dist', '.cache', '.expo', 'ios', 'android', 'test-results']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // The type check finds all of these, and without parsing each imported package again.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['*.js', '{test,plugins}/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{src,scripts,bench,plugins}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-console': 'error',
      'no-alert': 'error',
      'no-restricted-globals': ['error', ...NETWORK.map((name) => ({ name, message: NO_NETWORK }))],
      'no-restricted-properties': ['error', ...networkProperties, ...notInHermes],
      ...restrictImports(nodeModules),
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TESTS,
    rules: restrictImports(nodeModules, {
      regex: '^(react|expo)',
      message: 'The rules are pure: no React and no device.',
    }),
  },
  {
    files: ['src/**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-properties': ['error', ...networkProperties] },
  },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['src/**/node*.ts'], rules: restrictImports() },
]);
