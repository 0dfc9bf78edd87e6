import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const apiUrl = process.env.HOUSEWARM_API_URL?.replace(/\/+$/, '');
if (apiUrl !== undefined && !apiUrl.startsWith('https://')) {
  throw new Error(`HOUSEWARM_API_URL must start with https://, received ${apiUrl}`);
}

const config: ExpoConfig = {
  name: 'Housewarm',
  slug: 'housewarm',
  scheme: 'housewarm',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: { bundleIdentifier: 'app.housewarm' },
  android: {
    package: 'app.housewarm',
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/monochrome-icon.png',
      backgroundColor: '#1A0F24',
    },
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/logo.png', imageWidth: 128, backgroundColor: '#1A0F24' },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiUrl },
};

export default config;
