const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Babel converts imports, as it does in Jest. Expo's default conversion emits a getter function for
// most exports, which adds 0.2 MB of Hermes bytecode.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

// Without "module", @hookform/resolvers resolves to CommonJS and adds a second react-hook-form.
config.resolver.resolverMainFields = ["react-native", "browser", "module", "main"];

module.exports = config;
