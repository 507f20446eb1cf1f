const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const REMOVED_PERMISSIONS = ['INTERNET', 'SYSTEM_ALERT_WINDOW'];

/**
 * Removes permissions from Android release builds. `android.blockedPermissions` would remove them
 * from debug builds too, which need them to reach Metro and to show its overlays.
 */
module.exports = function withReleaseManifest(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await AndroidConfig.Manifest.writeAndroidManifestAsync(
        path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
        {
          manifest: {
            $: {
              'xmlns:android': 'http://schemas.android.com/apk/res/android',
              'xmlns:tools': 'http://schemas.android.com/tools',
            },
            'uses-permission': REMOVED_PERMISSIONS.map((name) => ({
              $: { 'android:name': `android.permission.${name}`, 'tools:node': 'remove' },
            })),
          },
        },
      );
      return modConfig;
    },
  ]);
};
