import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Diary',
  slug: 'diary',
  scheme: 'diary',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  plugins: [
    // In a browser each route is its own file, so the Lock screen loads no chart, import or backup code.
    ['expo-router', { asyncRoutes: { web: true, default: false }, sitemap: false }],
    ['expo-sqlite', { useSQLCipher: true }],
  ],
};

export default config;
