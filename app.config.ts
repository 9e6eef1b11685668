import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = 'app.tassel.bookmarks';
const ICON_BLUE = '#0B3A66';
const FACE_ID_TEXT = 'Tassel uses Face ID to unlock your bookmarks.';

const permissionTexts = (NSFaceIDUsageDescription: string, NSLocalNetworkUsageDescription: string) => ({
  ios: { NSFaceIDUsageDescription, NSLocalNetworkUsageDescription },
});

const [major = 0, minor = 0, patch = 0] = version.split('.').map(Number);
const buildNumber = major * 10_000 + minor * 100 + patch;

const config: ExpoConfig = {
  name: 'Tassel',
  slug: 'tassel',
  scheme: 'tassel',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ICON_BLUE,
    },
    allowBackup: false,
    // The template and libraries ask for these. DETECT_SCREEN_CAPTURE stays: expo-screen-capture needs it to start.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    supportsTablet: true,
    infoPlist: {
      // For a home server on plain http, and for pages in the Reader.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
      NSLocalNetworkUsageDescription: 'Tassel connects to your Nextcloud server on this network.',
    },
  },
  locales: {
    de: permissionTexts(
      'Tassel entsperrt deine Lesezeichen mit Face ID.',
      'Tassel verbindet sich mit deinem Nextcloud-Server in diesem Netzwerk.',
    ),
    fr: permissionTexts(
      'Tassel utilise Face ID pour déverrouiller vos favoris.',
      'Tassel se connecte à votre serveur Nextcloud sur ce réseau.',
    ),
    es: permissionTexts(
      'Tassel usa Face ID para desbloquear tus marcadores.',
      'Tassel se conecta a tu servidor Nextcloud en esta red.',
    ),
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [
    'expo-background-task',
    ['expo-local-authentication', { faceIDPermission: FACE_ID_TEXT }],
    ['expo-localization', { supportedLocales: ['en', 'de', 'fr', 'es'] }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_TEXT, configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: ICON_BLUE }],
    ['expo-sqlite', { useSQLCipher: true }],
    './plugins/withAndroidPrivacy.js',
    './plugins/withHttpClient.js',
    './plugins/withIosPrivacy.js',
    './plugins/withNetworkSecurity.js',
    './plugins/withoutDownloads.js',
    './plugins/withShareActivity.js',
    './plugins/withShareTarget.js',
  ],
};

export default config;
