import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, withInfoPlist } from 'expo/config-plugins';

const APP_ID = 'app.muster.field';
const OLIVE = '#4F6E2C';

// Android's default of 6 MB holds only a few thousand objects.
const STORAGE_MB = 512;

function withLargerStorage(expoConfig: ExpoConfig): ExpoConfig {
  const key = 'AsyncStorage_db_size_in_MB';
  return withGradleProperties(expoConfig, (gradle) => {
    const others = gradle.modResults.filter((item) => item.type !== 'property' || item.key !== key);
    gradle.modResults = [...others, { type: 'property', key, value: String(STORAGE_MB) }];
    return gradle;
  });
}

// expo-task-manager asks for background fetch, which Muster does not use.
function withoutBackgroundFetch(expoConfig: ExpoConfig): ExpoConfig {
  return withInfoPlist(expoConfig, (plist) => {
    const modes = plist.modResults.UIBackgroundModes ?? [];
    plist.modResults.UIBackgroundModes = modes.filter((mode) => mode !== 'fetch');
    return plist;
  });
}

const LOCATION_USE =
  'Muster shows where you are on the map and warns you when you come near a hazard.';
const BACKGROUND_LOCATION_USE =
  'Muster checks your position against hazards while the phone is locked, so it can warn you.';
const CAMERA_USE = 'Muster uses the camera for photos, the AR view, video calls and broadcasts.';
const MICROPHONE_USE = 'Muster uses the microphone for calls and broadcasts.';
const PHOTOS_USE = 'Muster attaches the photos that you pick to objects, reports and messages.';
const MOTION_USE = 'Muster uses the motion sensors to point the AR view’s labels the right way.';
const LOCAL_NETWORK_USE = 'Muster connects calls directly to phones on the same network.';
const RECORDING = { cameraPermission: CAMERA_USE, microphonePermission: MICROPHONE_USE };

const config: ExpoConfig = {
  name: 'Muster',
  slug: 'muster',
  scheme: 'muster',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  locales: { es: './src/configs/translations/es/permissions.json' },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      // A call goes on while the phone is locked.
      UIBackgroundModes: ['audio'],
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: LOCAL_NETWORK_USE,
    },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACTIVITY_RECOGNITION',
      // The system's pickers need none. Writing stays, as the camera needs it before Android 10.
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    permissions: [
      'VIBRATE',
      'RECEIVE_BOOT_COMPLETED',
      // For calls through a headset.
      'BLUETOOTH_CONNECT',
      // Without the high rate, Android samples the compass only five times a second.
      'HIGH_SAMPLING_RATE_SENSORS',
    ],
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: OLIVE },
  },
  plugins: [
    'expo-router',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    '@rnmapbox/maps',
    '@sentry/react-native',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: OLIVE, defaultChannel: 'updates' },
    ],
    ['expo-camera', { ...RECORDING, barcodeScannerEnabled: false }],
    ['@config-plugins/react-native-webrtc', RECORDING],
    ['expo-sensors', { motionPermission: MOTION_USE }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 160, backgroundColor: OLIVE },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USE,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_USE,
        locationAlwaysPermission: BACKGROUND_LOCATION_USE,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_USE,
        ...RECORDING,
      },
    ],
  ],
};

export default withoutBackgroundFetch(withLargerStorage(config));
