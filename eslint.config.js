const expo = require('eslint-config-expo/flat');
const lingui = require('eslint-plugin-lingui');
const { defineConfig, globalIgnores } = require('eslint/config');

// Top to bottom. A layer imports only from those after it.
const SCREEN_LAYERS = ['app', 'root', 'features', 'parts', 'toolkit', 'ui', 'wording'];
const LAYERS = [...SCREEN_LAYERS, 'transfer', 'journal', 'lock', 'platform', 'domain'];
// The same among features, so that none of them import each other in a circle.
const FEATURES = [
  'settings',
  'activities',
  'people',
  'trends',
  'health',
  'search',
  'tags',
  'unlock',
  'import',
  'backup',
];
const TESTS = ['**/*.test.{ts,tsx}'];

const zone = (layer, others, message) => ({
  target: `app/src/${layer}`,
  from: others.map((other) => `app/src/${other}`),
  message,
});
const downwards = (folders) =>
  folders
    .slice(1)
    .map((folder, at) =>
      zone(folder, folders.slice(0, at + 1), `Imports point down: ${folders.join(' → ')}.`),
    );
const zones = [
  ...downwards(LAYERS),
  ...downwards(FEATURES.map((feature) => `features/${feature}`)),
  ...['transfer', 'journal', 'lock', 'platform', 'domain'].map((layer) => ({
    target: `app/src/${layer}`,
    from: 'node_modules/@lingui',
    message: 'Return a code and its values. The words for it belong in wording/.',
  })),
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

const NO_PARSING = 'Engines read dates in text differently, and Hermes checks no range. Use domain/time.ts.';
const dateParse = { object: 'Date', property: 'parse', message: NO_PARSING };
const dateOfText = {
  // Lint has no types, so a variable is told by its name.
  selector: `NewExpression[callee.name='Date'][arguments.length=1] > .arguments:matches(TemplateLiteral, Literal[raw=/^['"]/], [name=/day$|text$|cell$/i], [property.name=/day$|text$/i])`,
  message: NO_PARSING,
};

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
        { name: 'lucide', allowTypeImports: true, message: WHOLE_PACKAGE },
      ],
      patterns,
    },
  ],
});
const nodeModules = { group: ['node:*'], message: 'A phone has no Node modules.' };

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.cache', '**/.expo', 'app/ios', 'app/android', 'test-results']),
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
  {
    files: ['*.js', 'app/*.js', '{test,app/plugins}/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{app/src,scripts,bench}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-console': 'error',
      'no-alert': 'error',
      'no-restricted-globals': ['error', ...NETWORK.map((name) => ({ name, message: NO_NETWORK }))],
      'no-restricted-properties': ['error', ...networkProperties, ...notInHermes, dateParse],
      'no-restricted-syntax': ['error', dateOfText],
      ...restrictImports(nodeModules),
    },
  },
  // Each layer adds its problems' codes to one interface, by declaring it again.
  { files: ['**/*.ts'], rules: { '@typescript-eslint/no-empty-object-type': 'off' } },
  {
    files: [`app/src/{${SCREEN_LAYERS}}/**/*.{ts,tsx}`],
    ignores: TESTS,
    plugins: { lingui },
    rules: {
      'no-restricted-syntax': [
        'error',
        dateOfText,
        {
          selector: 'CallExpression[callee.name=/^use(JournalQuery|LongList)$/] > :function.arguments',
          message: 'The function is part of the key, so it must be one of a module.',
        },
      ],
      'lingui/t-call-in-function': 'error',
      'lingui/no-expression-in-message': 'error',
      'lingui/no-single-variables-to-translate': 'error',
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // One word that is not capitalised, or a constant, is code.
          ignore: ['^(?![A-Z])\\S*$', '^[A-Z0-9_-]+$', '^[^A-Za-z]*$', '(rgba|calc)\\(', '^Enter$'],
          ignoreNames: ['boxShadow', 'fontFamily'],
          ignoreFunctions: ['Error', 'require'],
        },
      ],
    },
  },
  {
    files: ['app/src/domain/**/*.ts'],
    ignores: TESTS,
    rules: restrictImports(nodeModules, {
      regex: '^(react|expo)',
      message: 'The rules are pure: no React and no device.',
    }),
  },
  {
    files: ['app/src/**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-properties': ['error', ...networkProperties, dateParse] },
  },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['app/src/**/node*.ts'], rules: restrictImports() },
]);
