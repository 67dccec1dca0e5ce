import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { colors } from './src/lib/tokens.json';

const APPLICATION_ID = 'app.sayso';

const config: ExpoConfig = {
  name: 'Sayso',
  slug: 'sayso',
  scheme: 'sayso',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  backgroundColor: colors.light.background,
  primaryColor: colors.light.primary,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: colors.light.primary,
    },
    // A restored copy of the local store would replay its edit queue on another device.
    allowBackup: false,
    // Added by the template and by libraries. The system pickers need no storage permission.
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-apple-authentication',
    'expo-localization',
    [
      'expo-image-picker',
      {
        photosPermission: 'Sayso uses the photo you choose as the picture for something you saved.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Sayso uses your approximate location to show nearby places first. It is never stored.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          activationRule: { supportsText: true, supportsWebUrlWithMaxCount: 1 },
        },
        android: { enabled: true, singleShareMimeTypes: ['text/plain'] },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: colors.light.background,
        dark: { backgroundColor: colors.dark.background },
      },
    ],
    ['./plugins/with-async-storage-size', { megabytes: 256 }],
    // This plugin uploads source maps during a native build, which fails without the token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
