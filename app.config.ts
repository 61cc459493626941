import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.tickquill';
const BUILD = 1;
const NIGHT = '#13111a';

const config: ExpoConfig = {
  name: 'Tickquill',
  slug: 'tickquill',
  scheme: 'tickquill',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  backgroundColor: NIGHT,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_ID, buildNumber: String(BUILD), config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    versionCode: BUILD,
    // The server is the backup: a journal restored without its session would only be stale.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: NIGHT,
    },
    // The template and libraries declare these for features that the app doesn't use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    // The app is English only, and Android would otherwise mirror it on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: NIGHT }],
    './plugins/withStorageSize',
  ],
  extra: {
    apiUrl: process.env.TICKQUILL_API_URL?.replace(/\/+$/, ''),
    bugsnagKey: process.env.BUGSNAG_API_KEY,
  },
};

export default config;
