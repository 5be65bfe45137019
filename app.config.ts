import type { ExpoConfig } from 'expo/config';
import { findFirebaseFiles } from './firebase.config';

const APPLICATION_ID = 'app.saltline';
const BRAND_COLOR = '#0a62d0';
const CAMERA_PERMISSION = 'Saltline uses the camera to photograph meals and estimate their salt.';
const MICROPHONE_PERMISSION =
  'Saltline uses the microphone when you say a blood pressure reading instead of typing it.';

/** Paths are absolute because the dev project in `dev/` shares this configuration. */
function resolveAsset(fileName: string): string {
  return require.resolve(`./src/assets/${fileName}`);
}

const firebaseFiles = findFirebaseFiles();
const FIREBASE_PLUGINS: NonNullable<ExpoConfig['plugins']> = [
  // Swift Package Manager cannot link Firebase as a static framework.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
];
const FIREBASE_BUILD_PROPERTIES = {
  ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] },
};

const config: ExpoConfig = {
  name: 'Saltline',
  slug: 'saltline',
  description: 'Salt and blood pressure log',
  version: '1.0.0',
  scheme: 'saltline',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    googleServicesFile: firebaseFiles?.ios,
    // Plain HTTP reaches only the local network, where the development server runs.
    infoPlist: { NSAppTransportSecurity: { NSAllowsLocalNetworking: true } },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: firebaseFiles?.android,
    adaptiveIcon: {
      foregroundImage: resolveAsset('adaptive-icon.png'),
      monochromeImage: resolveAsset('monochrome-icon.png'),
      backgroundColor: BRAND_COLOR,
    },
    permissions: [
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.health.READ_BLOOD_PRESSURE',
      'android.permission.health.READ_HEALTH_DATA_HISTORY',
      'android.permission.health.READ_HEART_RATE',
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_WEIGHT',
    ],
    // Libraries and Expo's template declare these. The app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-build-properties',
      { android: { minSdkVersion: 26 }, ...(firebaseFiles && FIREBASE_BUILD_PROPERTIES) },
    ],
    [
      'expo-splash-screen',
      { image: resolveAsset('adaptive-icon.png'), imageWidth: 280, backgroundColor: BRAND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: BRAND_COLOR }],
    // `microphonePermission: false` on either plugin would also block voice entry.
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: MICROPHONE_PERMISSION },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Saltline reads only the meal photos that you choose.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        speechRecognitionPermission: 'Saltline turns the reading that you say into numbers.',
      },
    ],
    [
      '@kingstinct/react-native-healthkit',
      {
        NSHealthShareUsageDescription:
          'Saltline reads blood pressure, heart rate, weight and steps, so that you need not type them.',
        NSHealthUpdateUsageDescription: 'Saltline does not add to or change your health data.',
        background: false,
      },
    ],
    'react-native-health-connect',
    '@react-native-community/datetimepicker',
    'expo-background-task',
    'expo-web-browser',
    // The text is English, and the chart library mirrors its lines but not its axes.
    ['expo-localization', { supportsRTL: false }],
    ...(firebaseFiles ? FIREBASE_PLUGINS : []),
  ],
  experiments: { reactCompiler: true },
};

export default config;
