import { execFileSync } from 'node:child_process';

import { INVITATION_PATH_PREFIX } from '@/server/src/shared/invitation-paths';

const RELEASE_VARIABLES = {
  NODE_ENV: 'production',
  HOUSEWARM_API_URL: 'https://api.example.com',
  HOUSEWARM_ANDROID_MAPS_API_KEY: 'sample-maps-key',
};

describe('environment variables', () => {
  function loadConfig(overrides) {
    const environment = jest.replaceProperty(process, 'env', {
      ...process.env,
      ...RELEASE_VARIABLES,
      ...overrides,
    });
    jest.resetModules();
    try {
      return jest.requireActual('@/app.config').default;
    } finally {
      environment.restore();
    }
  }

  test('removes a trailing slash from HOUSEWARM_API_URL', () => {
    const { extra } = loadConfig({ HOUSEWARM_API_URL: 'https://api.example.com/' });

    expect(extra.apiUrl).toBe('https://api.example.com');
  });

  test('claims only invitation links, on the host of HOUSEWARM_API_URL', () => {
    const { ios, android } = loadConfig();

    expect(ios.associatedDomains).toEqual(['applinks:api.example.com']);
    expect(android.intentFilters).toMatchObject([
      { autoVerify: true, data: { host: 'api.example.com', pathPrefix: INVITATION_PATH_PREFIX } },
    ]);
  });

  test('prefers HOUSEWARM_LINK_HOST, and refuses a URL there', () => {
    const { ios } = loadConfig({ HOUSEWARM_LINK_HOST: 'example.com' });

    expect(ios.associatedDomains).toEqual(['applinks:example.com']);
    expect(() => loadConfig({ HOUSEWARM_LINK_HOST: 'https://example.com' })).toThrow('host name');
  });

  test.each(['http://api.example.com', 'api.example.com', 'https://'])(
    'rejects the API URL %s',
    (apiUrl) => {
      expect(() => loadConfig({ HOUSEWARM_API_URL: apiUrl })).toThrow('must be an https:// URL');
    },
  );

  test('requires HOUSEWARM_API_URL in a release build', () => {
    expect(() => loadConfig({ HOUSEWARM_API_URL: '' })).toThrow('HOUSEWARM_API_URL is required');
  });

  test('treats an empty HOUSEWARM_API_URL as unset in a development build', () => {
    const { extra } = loadConfig({ NODE_ENV: 'development', HOUSEWARM_API_URL: '' });

    expect(extra.apiUrl).toBeUndefined();
  });

  test('stops an Android prebuild without HOUSEWARM_ANDROID_MAPS_API_KEY', async () => {
    const config = loadConfig({ HOUSEWARM_ANDROID_MAPS_API_KEY: '' });

    await expect(config.mods.android.dangerous({ ...config, modRequest: {} })).rejects.toThrow(
      'HOUSEWARM_ANDROID_MAPS_API_KEY',
    );
  });
});

describe('expo config --type introspect', () => {
  let ios, manifest;

  beforeAll(() => {
    const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      env: { ...process.env, ...RELEASE_VARIABLES, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1' },
    });
    const { modResults } = JSON.parse(output)._internal;
    ios = modResults.ios;
    manifest = modResults.android.manifest.manifest;
  });

  function listAndroidPermissions({ isRemoved }) {
    return manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  test('has only the expected iOS usage descriptions, in the app’s own words', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const appDescription = expect.stringMatching(/^Housewarm /);

    expect(Object.fromEntries(descriptions)).toEqual({
      NSLocationWhenInUseUsageDescription: appDescription,
      NSMotionUsageDescription: appDescription,
      NSPhotoLibraryUsageDescription: appDescription,
      // expo-calendar calls RCTFatal at launch unless these four exist.
      NSCalendarsUsageDescription: appDescription,
      NSCalendarsFullAccessUsageDescription: appDescription,
      NSRemindersUsageDescription: appDescription,
      NSRemindersFullAccessUsageDescription: appDescription,
      // expo-dev-client removes this entry from a release build only if it has this wording.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  test('declares an iOS scene', () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toHaveLength(1);
  });

  test('has no iOS entitlement but the associated domain', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.associated-domains': ['applinks:api.example.com'],
    });
  });

  test('allows the iOS background task', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  });

  test('requests only the expected Android permissions', () => {
    expect(listAndroidPermissions({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  test('removes the unused Android permissions that libraries declare', () => {
    expect(listAndroidPermissions({ isRemoved: true })).toEqual([
      'CAMERA',
      'READ_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_CALENDAR',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('allows no HTTP to the internet', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
  });

  test('writes the maps key to the Android manifest', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'sample-maps-key' },
    });
  });
});
