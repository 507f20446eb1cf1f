import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig, compileModsAsync } from 'expo/config-plugins';

import appJson from '../../app.json';
import withReleaseManifest from '../../plugins/withReleaseManifest';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

interface ModResults {
  android: { manifest: AndroidConfig.Manifest.AndroidManifest; gradleProperties: object[] };
  ios: { infoPlist: Record<string, unknown> };
}

/** The native configuration that `expo prebuild` would write. */
function introspectConfig(): ModResults {
  const cliArguments = [
    require.resolve('expo/bin/cli'),
    'config',
    '--type',
    'introspect',
    '--json',
  ];
  const json = execFileSync(process.execPath, cliArguments, {
    cwd: path.join(__dirname, '../..'),
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(json)._internal.modResults;
}

function listRemovedPermissions({ manifest }: AndroidConfig.Manifest.AndroidManifest): string[] {
  return (manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] === 'remove')
    .map((permission) => permission.$['android:name']);
}

const { android, ios } = introspectConfig();

describe('Android', () => {
  test('raises the size of the AsyncStorage database', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '1024',
    });
  });

  test('removes only the microphone permission from all builds', () => {
    expect(listRemovedPermissions(android.manifest)).toEqual(['android.permission.RECORD_AUDIO']);
  });

  test('removes the network and overlay permissions from release builds', async () => {
    const projectRoot = mkdtempSync(path.join(tmpdir(), 'release-manifest-'));
    try {
      const config = withReleaseManifest({ name: 'App', slug: 'app' });
      await compileModsAsync(config, { projectRoot, platforms: ['android'] });
      const manifestPath = path.join(projectRoot, 'android/app/src/release/AndroidManifest.xml');
      expect(listRemovedPermissions(await readAndroidManifestAsync(manifestPath))).toEqual([
        'android.permission.INTERNET',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ]);
    } finally {
      rmSync(projectRoot, { recursive: true });
    }
  });

  test('lists the release manifest plugin in app.json', () => {
    expect(appJson.expo.plugins).toContain('./plugins/withReleaseManifest');
  });

  test('labels the icon with the short name, and the app with its full name', () => {
    expect(getMainActivityOrThrow(android.manifest).$['android:label']).toBe('Pull Tracker');
    expect(getMainApplicationOrThrow(android.manifest).$['android:label']).toBe('@string/app_name');
  });
});

describe('iOS', () => {
  test('includes the records in device backups', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('has its own text for the camera and the photo library, and no other permission', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Pull Tracker uses the camera/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Pull Tracker adds the photos/),
    });
  });

  test('labels the icon with the short name', () => {
    expect(ios.infoPlist.CFBundleDisplayName).toBe('Pull Tracker');
  });
});
