const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// inlineRequires evaluates a module at its first use, so the start skips every unopened screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
