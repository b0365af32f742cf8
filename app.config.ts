import type { ExpoConfig } from 'expo/config';

import englishStrings from './locales/en.json';
import packageJson from './package.json';

const APPLICATION_ID = 'app.silvershelf';
const BRAND_COLOR = '#14395E';
const { NSCameraUsageDescription, NSPhotoLibraryAddUsageDescription } = englishStrings.ios;

/** The libraries declare these in their manifests. No feature needs them. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
  'android.permission.RECORD_AUDIO',
  'com.google.android.c2dm.permission.RECEIVE',
];

/** A development build must reach Metro. Without INTERNET, ML Kit cannot send its usage metrics. */
const DEVELOPMENT_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

const config: ExpoConfig = {
  name: 'Silvershelf',
  slug: 'silvershelf',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  locales: {
    en: './locales/en.json',
    'zh-Hans': './locales/zh.json',
    'zh-Hant': './locales/zh.json',
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: isDevelopmentBuild
      ? UNUSED_PERMISSIONS
      : [...UNUSED_PERMISSIONS, ...DEVELOPMENT_PERMISSIONS],
  },
  plugins: [
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        // `false` here would block CAMERA for the whole app.
        cameraPermission: NSCameraUsageDescription,
        microphonePermission: false,
        photosPermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        savePhotosPermission: NSPhotoLibraryAddUsageDescription,
        photosPermission: false,
        granularPermissions: [],
      },
    ],
    // The accelerometer and the light sensor need no permission.
    ['expo-sensors', { motionPermission: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    ['expo-localization', { supportsRTL: false }],
    'expo-asset',
    'expo-font',
    'expo-image',
    'expo-sqlite',
  ],
};

export default config;
