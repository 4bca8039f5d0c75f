import type { ExpoConfig } from 'expo/config';
import permissionTexts from './permissionTexts.json';
import { version } from './package.json';

// A phone treats another identifier as another app, with another journal.
const IDENTIFIER = 'app.diary.journal';
// The stores need a higher number for each upload.
const BUILD = 2;
const ACCENT = '#086F6B';

const { en } = permissionTexts;

// Only iOS lets an app word its own request.
const locales = Object.fromEntries(
  Object.entries(permissionTexts).map(([language, { photos, camera, calendar, faceId }]) => [
    language,
    {
      ios: {
        NSPhotoLibraryUsageDescription: photos,
        NSCameraUsageDescription: camera,
        NSCalendarsUsageDescription: calendar,
        NSCalendarsFullAccessUsageDescription: calendar,
        NSFaceIDUsageDescription: faceId,
      },
    },
  ]),
);

const config: ExpoConfig = {
  name: 'Diary',
  slug: 'diary',
  scheme: 'diary',
  version,
  icon: './assets/icon.png',
  primaryColor: ACCENT,
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: IDENTIFIER,
    buildNumber: String(BUILD),
    supportsTablet: true,
  },
  android: {
    package: IDENTIFIER,
    versionCode: BUILD,
    permissions: ['android.permission.USE_BIOMETRIC'],
    // Expo's template and libraries ask for these, and nothing here uses them.
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
      'READ_MEDIA_IMAGES',
      'READ_CALENDAR',
      'WRITE_CALENDAR',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT,
    },
  },
  locales,
  web: { output: 'single' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: '#F2F3F5',
        dark: { backgroundColor: '#0B0C0E' },
      },
    ],
    // An app that Xcode 27 builds without scenes is stopped at launch. A precompiled Expo would lack the
    // mend that withScenePickers makes.
    ['expo-build-properties', { ios: { enableSceneSupport: true, usePrecompiledModules: false } }],
    // No language here runs right to left. Mirrored, a chart's highlight and the photo pager would point at the wrong place.
    ['expo-localization', { supportsRTL: false, supportedLocales: Object.keys(locales) }],
    ['expo-sqlite', { useSQLCipher: true }],
    [
      'expo-image-picker',
      {
        photosPermission: en.photos,
        cameraPermission: en.camera,
        microphonePermission: false,
      },
    ],
    // Only iOS 16 asks, before it shows its form for a new event.
    [
      'expo-calendar',
      {
        calendarPermission: en.calendar,
        remindersPermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: en.faceId, configureAndroidBackup: false }],
    './plugins/withPrivacy',
    './plugins/withScenePickers',
  ],
};

export default config;
