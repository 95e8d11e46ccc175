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
].join('|');

function createPhoneProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['<rootDir>/test/scripts/'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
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
