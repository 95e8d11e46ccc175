const ESM_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'tinybase',
  'd3-',
  'internmap',
  'lucide-react-native',
  '@shopify/flash-list',
  '@formatjs',
  'react-error-boundary',
  'country-to-currency',
].join('|');

const SCRIPT_PATTERN = '\\.[jt]sx?$';

function createPhoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform[SCRIPT_PATTERN];
  const scriptTransform = [
    transformer,
    {
      // Release builds run the React Compiler, so the tests run its output too.
      caller: { ...babelOptions.caller, supportsReactCompiler: true },
      // Metro implements import() in the app. Jest needs it compiled to require().
      plugins: ['@babel/plugin-transform-dynamic-import'],
    },
  ];
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['<rootDir>/test/scripts/'],
    transform: {
      ...preset.transform,
      [SCRIPT_PATTERN]: scriptTransform,
      '\\.mjs$': scriptTransform,
    },
    // Reading a global is slow in Jest's sandbox, and validating weather reads these constantly.
    sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'Promise'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

const scriptsProject = {
  displayName: 'scripts',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/scripts/**/*.test.ts'],
};

module.exports = {
  // The first render in each worker transforms React Native, which exceeds the 5 s default.
  testTimeout: 120_000,
  projects: [createPhoneProject('ios'), createPhoneProject('android'), scriptsProject],
};
