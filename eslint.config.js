const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');
const noIteratorHelpers = require('./scripts/lint/noIteratorHelpers.cjs');

/** For each layer of src/, the other layers that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  'ports.ts': ['domain'],
  catalog: ['domain'],
  i18n: ['domain'],
  adapters: ['ports.ts', 'domain'],
  state: ['ports.ts', 'domain'],
  ui: ['i18n', 'ports.ts', 'domain'],
  screens: ['state', 'ui', 'i18n', 'ports.ts', 'domain'],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [layer, ...allowedLayers],
    message: `src/${layer} may import only: ${[layer, ...allowedLayers].join(', ')}.`,
  })),
  { target: 'src/App.tsx', from: 'src/adapters', message: 'Only entry points import adapters.' },
  {
    target: 'src',
    from: ['dev', 'test', 'scripts', 'bench'],
    message: 'Production code must not import development code.',
  },
  {
    target: 'scripts/*/**',
    from: 'src',
    except: ['domain'],
    message: 'Build scripts may import only src/domain.',
  },
];

const PACKAGE_ROOT_IMPORTS = [
  ...['zod', 'zod/mini'].map((name) => ({
    name,
    message: 'Import zod/v3. Metro bundles every locale of the other entry points (88 kB gzip).',
  })),
  { name: 'lodash', message: 'Import lodash/NAME, so that only that function is bundled.' },
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/NAME, so that only that icon is bundled.',
    allowTypeImports: true,
  },
];

const IMPURE_PACKAGE_IMPORTS = {
  regex:
    '^(?!\\.|(country-to-currency|d3-scale|gcoord|geolib|lodash|minisearch|reselect|zod)(/|$))',
  message: 'src/domain may import only the pure libraries that eslint.config.js lists.',
};

// Node and browsers have all of these, so no test would fail on them.
const MISSING_IN_HERMES = [
  { property: 'toSorted', message: 'Hermes lacks it. Sort a copy of the array.' },
  { object: 'Object', property: 'groupBy', message: 'Hermes lacks it. Use lodash/groupBy.' },
  { object: 'Map', property: 'groupBy', message: 'Hermes lacks it. Use lodash/groupBy.' },
  { object: 'Intl', property: 'DurationFormat', message: 'Hermes lacks it. Use a message.' },
  { object: 'Intl', property: 'ListFormat', message: 'Hermes lacks it. Use a message.' },
  { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks it. Use a message.' },
  { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it. Iterate over code points.' },
  { object: 'Intl', property: 'supportedValuesOf', message: 'Hermes lacks it.' },
  { property: 'formatRange', message: 'Hermes lacks it. Format each end separately.' },
  { property: 'formatRangeToParts', message: 'Hermes lacks it. Format each end separately.' },
  {
    property: 'localeCompare',
    message: 'Hermes constructs a collator on each call. Reuse one Intl.Collator.',
  },
];

module.exports = defineConfig([
  globalIgnores(['dist', '**/.expo', 'android', 'ios', 'playwright-report', 'test-results']),
  expoConfig,
  {
    name: 'all code',
    // The type checker covers the exports of packages, and parsing them again is slow.
    settings: { 'import/ignore': ['node_modules', '\\.json$'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    name: 'CommonJS',
    files: ['**/*.config.js', '**/*.cjs'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    name: 'tests',
    files: ['test/**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
  },
  {
    name: 'type-checked source',
    files: ['{src,dev,scripts,bench}/**/*.{ts,tsx}', 'app.config.ts'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true, allowAny: false, allowBoolean: false, allowNullish: false },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    name: 'code that runs on Hermes',
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { hermes: { rules: { 'no-iterator-helpers': noIteratorHelpers } } },
    rules: {
      'hermes/no-iterator-helpers': 'error',
      'import/no-nodejs-modules': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    name: 'production code',
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass development behaviour in from the dev entry point.' },
      ],
      'no-restricted-imports': ['error', { paths: PACKAGE_ROOT_IMPORTS }],
    },
  },
  {
    name: 'domain',
    files: ['src/domain/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: PACKAGE_ROOT_IMPORTS, patterns: [IMPURE_PACKAGE_IMPORTS] },
      ],
    },
  },
]);
