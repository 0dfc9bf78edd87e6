import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withDangerousMod, withEntitlementsPlist } from 'expo/config-plugins';

import { version } from './package.json';

const APPLICATION_ID = 'app.housewarm';
/** Each upload to a store needs a higher number. */
const BUILD_NUMBER = 2;
const BACKGROUND_COLOR = '#1A0F24';

function readApiUrl(): string | undefined {
  const apiUrl = process.env.HOUSEWARM_API_URL || undefined;
  // Expo sets NODE_ENV to 'production' when it bundles for a release build.
  if (!apiUrl && process.env.NODE_ENV === 'production') {
    throw new Error('HOUSEWARM_API_URL is required for a release build; see .env.example');
  }
  if (apiUrl && !(apiUrl.startsWith('https://') && URL.canParse(apiUrl))) {
    throw new Error(`HOUSEWARM_API_URL must be an https:// URL, received ${apiUrl}`);
  }
  return apiUrl?.replace(/\/+$/, '');
}

function readLinkHost(): string | undefined {
  const linkHost = process.env.HOUSEWARM_LINK_HOST || undefined;
  if (linkHost && !/^[\w.-]+$/.test(linkHost)) {
    throw new Error(`HOUSEWARM_LINK_HOST must be a host name, received ${linkHost}`);
  }
  return linkHost;
}

const apiUrl = readApiUrl();
const linkHost = readLinkHost() ?? (apiUrl && new URL(apiUrl).hostname);
const androidGoogleMapsApiKey = process.env.HOUSEWARM_ANDROID_MAPS_API_KEY;

/** react-native-maps crashes on Android without a key. This mod runs only in an Android prebuild. */
const withRequiredMapsKey: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      if (androidGoogleMapsApiKey) return modConfig;
      throw new Error('HOUSEWARM_ANDROID_MAPS_API_KEY is required for Android; see .env.example');
    },
  ]);

/** expo-notifications adds the remote push entitlement, which local notifications do not need. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const config: ExpoConfig = {
  name: 'Housewarm',
  slug: 'housewarm',
  scheme: 'housewarm',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // A development build reaches Metro and the API over HTTP on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    // The cache holds private notes and other users' contact details.
    allowBackup: false,
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, pathPrefix: '/e/' },
          },
        ]
      : undefined,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    // The system's photo picker and calendar editor need no permission.
    blockedPermissions: [
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // From Xcode 27 an app must use the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      { image: './assets/images/logo.png', imageWidth: 128, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-notifications', { icon: './assets/images/notification-icon.png', color: '#B9400F' }],
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Housewarm uses your location to place your pin on the map, so you can find roommates and events nearby.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The app never requests this permission, but App Store Connect rejects an upload without
        // the description.
        motionUsagePermission: 'Housewarm doesn’t read your motion or fitness activity.',
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Housewarm uses the photos you choose for your profile and your room.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Housewarm adds an event to your calendar when you ask it to.',
        // The app never requests this permission, but expo-calendar links its API, and App Store
        // Connect asks for the description of each linked one.
        remindersPermission: 'Housewarm doesn’t read or change your reminders.',
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey }],
  ],
  experiments: { reactCompiler: true },
  extra: { apiUrl },
};

export default withoutPushEntitlement(withRequiredMapsKey(config));
