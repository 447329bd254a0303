const { withGradleProperties } = require("expo/config-plugins");

const PROPERTY_KEY = "AsyncStorage_db_size_in_MB";

/** Sets the size limit of AsyncStorage's database on Android, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((entry) => entry.key !== PROPERTY_KEY),
      { type: "property", key: PROPERTY_KEY, value: String(sizeInMegabytes) },
    ];
    return gradleConfig;
  });
};
