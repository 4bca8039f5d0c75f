import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

// A phone treats another identifier as another app, with another journal.
const IDENTIFIER = 'app.diary.journal';
// The stores need a higher number for each upload.
const BUILD = 1;
const ACCENT = '#086F6B';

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
    // The app is in English. Mirrored, a chart's highlight and the photo pager would point at the wrong place.
    ['expo-localization', { supportsRTL: false }],
    ['expo-sqlite', { useSQLCipher: true }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Diary adds the photos that you choose to a contact.',
        cameraPermission: 'Diary adds the photo that you take to a contact.',
        microphonePermission: false,
      },
    ],
    // Only iOS 16 asks, before it shows its form for a new event.
    [
      'expo-calendar',
      {
        calendarPermission: 'Diary adds the appointments that you choose to your calendar.',
        remindersPermission: false,
      },
    ],
    [
      'expo-secure-store',
      { faceIDPermission: 'Diary can unlock with Face ID.', configureAndroidBackup: false },
    ],
    './plugins/withPrivacy',
    './plugins/withScenePickers',
  ],
};

export default config;
