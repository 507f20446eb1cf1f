const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Sets the text under the Android icon, where the launcher would truncate the app's full name. */
module.exports = function withLauncherLabel(config, { label }) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$['android:label'] = label;
    return modConfig;
  });
};
