const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Production transforms inline the EXPO_PUBLIC_ variables, but Metro's cache key omits them.
const publicVariables = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);
config.cacheVersion = JSON.stringify(publicVariables.sort());

// Inline requires defer a module's evaluation until its first use. They also reorder side effects,
// so they are enabled only for the web, whose bundle the browser tests run.
config.transformer.getTransformOptions = async (_entryFiles, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;
