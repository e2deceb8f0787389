import { readFileSync } from 'node:fs';
import { THEMES } from './app/theme/themes.js';

function readJson(relativePath) {
  return JSON.parse(readFileSync(new URL(relativePath, import.meta.url), 'utf8'));
}

const APPLICATION_ID = 'app.sorotta';
const PERMISSION_TEXTS = readJson('./assets/permission-texts.json');
const { headerStart, primary } = THEMES.light;

export default {
  name: 'Sorotta',
  slug: 'sorotta',
  scheme: 'sorotta',
  version: readJson('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(Object.entries(PERMISSION_TEXTS).map(([locale, texts]) => [locale, { ios: texts }])),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { ...PERMISSION_TEXTS.en, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: headerStart,
    },
    // The system photo picker needs no permission to read the library.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Without the scene life cycle, an app built with Xcode 27 stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { microphonePermission: false }],
    'expo-local-authentication',
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    ['expo-media-library', { granularPermissions: [] }],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: primary }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    ['expo-splash-screen', { image: './assets/images/logo.png', imageWidth: 140, backgroundColor: headerStart }],
    './plugins/withBackupExclusion.cjs',
  ],
};
