const appConfig = require("@awning/mobile/metro.config");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// The preview evaluates its modules in the same order as the app.
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
