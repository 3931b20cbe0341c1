import { execSync } from 'node:child_process';

import { version } from '../../package.json';

const config = JSON.parse(execSync('npm run -s expo:offline -- config --type introspect --json'));
const { android, ios } = config._internal.modResults;

test('Android asks only for what the app uses, and leaves its data out of cloud backup', () => {
  const { manifest } = android.manifest;
  const named = (removed) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  expect(named(false)).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
  expect(named(true)).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS asks only for the camera, and has no push entitlement', () => {
  const purposes = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(purposes).toEqual(['NSCameraUsageDescription']);
  expect(ios.entitlements).toEqual({});
});

test('the app and the package have one version', () => {
  expect(config.version).toBe(version);
});
