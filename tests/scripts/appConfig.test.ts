import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '@/package.json';
import { fromRoot } from '@/scripts/support/paths';
import { EXPO_ENV } from '@/scripts/support/webExport';

// What the config plugins would write into the native projects.
const config = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: fromRoot(),
    env: { ...process.env, ...EXPO_ENV },
    encoding: 'utf8',
  }),
);
const { infoPlist } = config.ios;
const { manifest } = config._internal.modResults.android.manifest;

/** A build merges each library's own manifest into the app's. */
function permissionsOfLibrary(name: string) {
  const file = fromRoot('node_modules', name, 'android/src/main/AndroidManifest.xml');
  const xml = existsSync(file) ? readFileSync(file, 'utf8') : '';
  return [...xml.matchAll(/<uses-permission\s[^>]*?android:name="([^"]+)"/g)].map(([, permission]) => permission);
}

test('iOS explains each of its four permissions, takes a rough location, and runs nothing in the background', () => {
  const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  const ownWords = expect.stringMatching(/^Wrenwire /);
  expect(Object.fromEntries(texts)).toEqual({
    NSCameraUsageDescription: ownWords,
    NSLocationWhenInUseUsageDescription: ownWords,
    NSMicrophoneUsageDescription: ownWords,
    NSPhotoLibraryUsageDescription: ownWords,
  });
  expect(infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
  expect(infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test('Android asks only for what the app uses', () => {
  const permissions = new Set(Object.keys(dependencies).flatMap(permissionsOfLibrary));
  for (const { $ } of manifest['uses-permission']) {
    if ($['tools:node'] === 'remove') permissions.delete($['android:name']);
    else permissions.add($['android:name']);
  }
  expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
    // The picker opens no camera without it on Android 9 and older.
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application[0].service ?? []).toEqual([]);
});

test('both phones open wrenwire:// links, by which sign-in returns', () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('wrenwire');
  const linkFilters = manifest.application[0].activity[0]['intent-filter'].flatMap(({ data = [] }) => data);
  expect(linkFilters).toContainEqual({ $: { 'android:scheme': 'wrenwire' } });
});

test('Android does not back up the chats that the device keeps', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});
