import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';
import { globSync } from 'tinyglobby';

const APP = path.resolve(__dirname, '../..');

/** The native files as every config plugin leaves them. */
const { android, ios } = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: APP,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  ),
)._internal.modResults;

if (Platform.OS === 'android') {
  it('asks only for location, phone and notifications', () => {
    const own = android.manifest.manifest['uses-permission'].map(({ $ }) => $);
    // A build merges in what each library's own manifest asks for.
    const ofLibraries = globSync('{,mobile/}node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml', {
      cwd: path.dirname(APP),
      absolute: true,
    })
      .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g)])
      .map(([, name]) => name);
    const wanted = new Set([...own.map((entry) => entry['android:name']), ...ofLibraries]);
    for (const entry of own) if (entry['tools:node'] === 'remove') wanted.delete(entry['android:name']);

    const asked = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'CALL_PHONE', 'POST_NOTIFICATIONS'];
    const givenWithoutAsking = ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'INTERNET', 'VIBRATE'];
    expect(wanted).toEqual(
      new Set([...asked, ...givenWithoutAsking].map((name) => `android.permission.${name}`)),
    );
  });

  it('opens aptprice:// links', () => {
    const filters = android.manifest.manifest.application[0].activity[0]['intent-filter'];
    expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']))).toContain(
      'aptprice',
    );
  });
} else {
  it('gives a reason for location, and for nothing else', () => {
    const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(reasons).toEqual(['NSLocationWhenInUseUsageDescription']);
    expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
  });

  it('opens aptprice:// links', () => {
    expect(ios.infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('aptprice');
  });
}
