const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so the first key does not wait for the other screens.
// Metro cannot defer default exports, of which react-native-web is made, so on the web it leaves
// imports to `lazyImports` in babel.config.js.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: { experimentalImportSupport: platform !== 'web', inlineRequires: true },
});

module.exports = config;
