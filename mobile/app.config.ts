import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'al.zanat.app';
const BRAND_COLOR = '#2456D6';
const DARK_BACKGROUND_COLOR = '#0D1016';
/** Optional. Without it, Android shows a job's area and a link instead of a map. */
const ANDROID_MAPS_API_KEY = process.env.ANDROID_MAPS_API_KEY;

const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription: 'Take a photo for your CV, or photos and video of the workplace.',
    NSLocationWhenInUseUsageDescription:
      'Your location is used to show the jobs closest to you and to mark a workplace on the map.',
    NSMicrophoneUsageDescription: 'Record sound with your video of the workplace.',
    NSPhotoLibraryUsageDescription: 'Choose photos and video for your CV, company or job post.',
  },
  sq: {
    NSCameraUsageDescription: 'Bëj një foto për CV-në, ose foto dhe video të vendit të punës.',
    NSLocationWhenInUseUsageDescription:
      'Vendndodhja përdoret për të të treguar punët më të afërta dhe për të shënuar vendin e punës në hartë.',
    NSMicrophoneUsageDescription: 'Regjistro zërin bashkë me videon e vendit të punës.',
    NSPhotoLibraryUsageDescription:
      'Zgjidh foto dhe video për CV-në, kompaninë ose njoftimin e punës.',
  },
};

type Plugins = NonNullable<ExpoConfig['plugins']>;

const PLUGINS: Plugins = [
  '@react-native-community/datetimepicker',
  'expo-background-task',
  [
    'expo-image-picker',
    {
      cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
      microphonePermission: PERMISSION_TEXTS.en.NSMicrophoneUsageDescription,
      photosPermission: PERMISSION_TEXTS.en.NSPhotoLibraryUsageDescription,
    },
  ],
  ['expo-localization', { supportedLocales: ['en', 'sq'] }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: PERMISSION_TEXTS.en.NSLocationWhenInUseUsageDescription,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 128,
      backgroundColor: BRAND_COLOR,
      dark: { image: './assets/splash-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
    },
  ],
  'expo-sqlite',
  ['expo-video', { supportsBackgroundPlayback: false, supportsPictureInPicture: false }],
  ['react-native-maps', { androidGoogleMapsApiKey: ANDROID_MAPS_API_KEY }],
];

/** Expo CLI sets NODE_ENV to "production" whenever it bundles for a release. */
function checkApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (process.env.NODE_ENV === 'production' && !apiUrl.startsWith('https://')) {
    throw new Error(`a release build requires an https:// EXPO_PUBLIC_API_URL, got "${apiUrl}"`);
  }
  if (apiUrl.endsWith('/')) {
    throw new Error(`EXPO_PUBLIC_API_URL must not end in a slash, got "${apiUrl}"`);
  }
}

/** The plugin uploads source maps during a native build, which fails without a Sentry project. */
function listSentryPlugins(): Plugins {
  const organization = process.env.SENTRY_ORG;
  const project = process.env.SENTRY_PROJECT;
  return organization && project
    ? [['@sentry/react-native/expo', { organization, project, url: process.env.SENTRY_URL }]]
    : [];
}

export default function createAppConfig(): ExpoConfig {
  checkApiUrl();

  return {
    name: 'Zanat',
    slug: 'zanat',
    scheme: 'zanat',
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BRAND_COLOR,
    icon: './assets/app-icon.png',
    locales: { en: { ios: PERMISSION_TEXTS.en }, sq: { ios: PERMISSION_TEXTS.sq } },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: {
        backgroundColor: BRAND_COLOR,
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/monochrome-icon.png',
      },
    },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      },
    },
    plugins: [...PLUGINS, ...listSentryPlugins()],
    extra: { hasAndroidMapsKey: Boolean(ANDROID_MAPS_API_KEY) },
  };
}
