const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** Raises the cap on AsyncStorage's Android database. The default, 6 MB, fits about 10,000 drops. */
module.exports = function withAsyncStorageSize(config, { sizeInMegabytes }) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(sizeInMegabytes),
    );
    return modConfig;
  });
};
