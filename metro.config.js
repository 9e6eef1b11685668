const { getDefaultConfig } = require('expo/metro-config');
const { buildSandbox } = require('./scripts/buildSandbox.cjs');

buildSandbox();

const config = getDefaultConfig(__dirname);
config.transformer.babelTransformerPath = require.resolve('@lingui/metro-transformer/expo');
// A module is evaluated when it is first used, so start-up pays only for what the first screen needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
config.resolver.sourceExts.push('po');

module.exports = config;
