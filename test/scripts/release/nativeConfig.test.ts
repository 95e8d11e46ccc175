import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import lockfile from '../../../package-lock.json';

const LANGUAGE_TAGS = ['en', 'de', 'fr', 'it', 'es', 'zh-Hans'];

function introspectConfig({ googleMapsKey }) {
  const json = execFileSync(
    process.execPath,
    ['scripts/expo.cjs', 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, GOOGLE_MAPS_ANDROID_KEY: googleMapsKey } },
  );
  const config = JSON.parse(json);
  const { android, ios } = config._internal.modResults;
  return { config, ios, manifest: android.manifest.manifest };
}

/** Gradle merges each library's manifest into the app's, which introspection does not do. */
function readLibraryPermissions() {
  return Object.keys(lockfile.packages)
    .map((packagePath) => `./${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'))
    .flatMap((xml) => [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, permission]) => permission);
}

function getMergedPermissions(manifest) {
  const permissions = new Set(readLibraryPermissions());
  for (const { $: attributes } of manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

function getGoogleMapsKey(manifest) {
  const entry = manifest.application[0]['meta-data'].find(
    ({ $: attributes }) => attributes['android:name'] === 'com.google.android.geo.API_KEY',
  );
  return entry?.$['android:value'];
}

describe('the default build', () => {
  const { config, ios, manifest } = introspectConfig({ googleMapsKey: '' });

  test('requests only coarse location, network access and vibration on Android', () => {
    expect(getMergedPermissions(manifest)).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
    ]);
  });

  test("turns Android's cloud backup off", () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('requests only foreground location on iOS', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys).toEqual(['NSLocationWhenInUseUsageDescription']);
  });

  test('requests reduced location accuracy on iOS', () => {
    expect(ios.infoPlist.NSLocationDefaultAccuracyReduced).toBe(true);
  });

  test('has no entitlement or background mode on iOS', () => {
    expect(ios.entitlements).toEqual({});
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('declares the six languages', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGE_TAGS);
  });

  test('translates the location prompt into each language', () => {
    const prompts = LANGUAGE_TAGS.map(
      (tag) => config.locales[tag].ios.NSLocationWhenInUseUsageDescription,
    );

    expect(new Set(prompts.filter(Boolean)).size).toBe(LANGUAGE_TAGS.length);
  });

  test('tells the app that it has no Google Maps key', () => {
    expect(getGoogleMapsKey(manifest)).toBeUndefined();
    expect(config.extra.hasGoogleMapsKey).toBe(false);
  });
});

test('GOOGLE_MAPS_ANDROID_KEY enables Google Maps', () => {
  const { config, manifest } = introspectConfig({ googleMapsKey: 'example-key' });

  expect(getGoogleMapsKey(manifest)).toBe('example-key');
  expect(config.extra.hasGoogleMapsKey).toBe(true);
});
