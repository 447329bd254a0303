const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Without "module", Metro selects the CommonJS build of @hookform/resolvers/zod, which loads a
// second copy of react-hook-form.
config.resolver.resolverMainFields = ["react-native", "browser", "module", "main"];

module.exports = config;
