const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Without "module", Metro selects the CommonJS build of @hookform/resolvers/zod, which loads a
// second copy of react-hook-form.
config.resolver.resolverMainFields = ["react-native", "browser", "module", "main"];

// Inline requires evaluate a module at its first use, so a start evaluates only what it needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
