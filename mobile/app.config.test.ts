/// <reference types="node" />
import { execFileSync } from 'node:child_process';

import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';

import createAppConfig from './app.config';

interface IntrospectedConfig extends ExpoConfig {
  _internal: {
    modResults: { android: { manifest: AndroidManifest }; ios: { infoPlist: InfoPlist } };
  };
}

describe('the native projects', () => {
  let config: IntrospectedConfig;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      {
        cwd: __dirname,
        encoding: 'utf8',
        env: { ...process.env, EXPO_OFFLINE: '1', ANDROID_MAPS_API_KEY: 'maps-key' },
      },
    );
    config = JSON.parse(output) as IntrospectedConfig;
  });

  function listIosPermissions() {
    const keys = Object.keys(config._internal.modResults.ios.infoPlist);
    return keys.filter((key) => key.endsWith('UsageDescription')).sort();
  }

  it('declare only the Android permissions that a feature uses', () => {
    const { manifest } = config._internal.modResults.android.manifest;

    const actual = (manifest['uses-permission'] ?? [])
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name'].replace('android.permission.', ''));

    expect(actual.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('get the Android Maps key together with the flag that enables the map', () => {
    const { manifest } = config._internal.modResults.android.manifest;

    expect(manifest.application?.[0]?.['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
    expect(config.extra?.hasAndroidMapsKey).toBe(true);
  });

  it('exclude app data from Android backups', () => {
    const { manifest } = config._internal.modResults.android.manifest;

    expect(manifest.application?.[0]?.$['android:allowBackup']).toBe('false');
  });

  it('declare only the iOS permissions that a feature uses', () => {
    expect(listIosPermissions()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(['en', 'sq'])('explain every iOS permission in "%s"', (locale) => {
    const expected = Object.fromEntries(
      listIosPermissions().map((key) => [key, expect.any(String)]),
    );

    expect(config.locales?.[locale]).toEqual({ ios: expected });
  });
});

describe('EXPO_PUBLIC_API_URL', () => {
  const originalEnvironment = { NODE_ENV: process.env.NODE_ENV, EXPO_PUBLIC_API_URL: '' };

  afterEach(() => {
    Object.assign(process.env, originalEnvironment);
  });

  it.each(['http://api.example.com', ''])('cannot be "%s" in a release build', (apiUrl) => {
    Object.assign(process.env, { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });

    expect(createAppConfig).toThrow('EXPO_PUBLIC_API_URL');
  });

  it('cannot end in a slash, since the app appends paths to it', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

    expect(createAppConfig).toThrow('must not end in a slash');
  });

  it.each([
    ['production', 'https://api.example.com'],
    ['development', 'http://192.168.1.10:8080'],
  ])('in a %s build can be %s', (mode, apiUrl) => {
    Object.assign(process.env, { NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl });

    expect(createAppConfig).not.toThrow();
  });
});

describe('the Sentry plugin', () => {
  const PLUGIN_NAME = '@sentry/react-native/expo';

  beforeEach(() => {
    Object.assign(process.env, { SENTRY_ORG: '', SENTRY_PROJECT: '' });
  });

  it('is absent without a Sentry project', () => {
    expect(createAppConfig().plugins?.flat()).not.toContain(PLUGIN_NAME);
  });

  it('receives the configured project', () => {
    Object.assign(process.env, { SENTRY_ORG: 'zanat', SENTRY_PROJECT: 'mobile' });

    const expected = [PLUGIN_NAME, { organization: 'zanat', project: 'mobile' }];
    expect(createAppConfig().plugins).toContainEqual(expected);
  });
});
