import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APP_ID = process.env.APP_ID ?? 'org.gpswalkplanner.app';
const WHEN_LOCKED =
  'Your location keeps your walk recording while the screen is locked. It never leaves this phone.';

const config: ExpoConfig = {
  name: 'Gps Walk Planner',
  slug: 'gps-walk-planner',
  scheme: 'gpswalkplanner',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: '1',
    infoPlist: {
      // Audio lets a spoken update sound while the phone is locked.
      UIBackgroundModes: ['location', 'audio'],
      ITSAppUsesNonExemptEncryption: false,
    },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#1B4D35' },
    permissions: [
      // Android delivers fixes as persisted jobs, and kills an app that lacks this permission.
      'RECEIVE_BOOT_COMPLETED',
      'POST_NOTIFICATIONS',
      'ACTIVITY_RECOGNITION',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ],
    // Libraries and the template declare these; the app has no use for them.
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-asset',
    'expo-sqlite',
    'expo-iap',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: '#F6F1E5',
        dark: { backgroundColor: '#121611' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location starts loops where you are and records your walk. It never leaves this phone.',
        locationAlwaysAndWhenInUsePermission: WHEN_LOCKED,
        locationAlwaysPermission: WHEN_LOCKED,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-sensors', { motionPermission: 'Motion data counts your steps during a walk.' }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-build-properties',
      // Notifee's Android core is a prebuilt archive in its own package.
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;
