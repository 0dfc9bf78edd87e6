import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 4000;

/**
 * Returns the HTTPS address from the app config. Without one, it returns the API on the machine
 * that runs Metro. Only Metro's manifest has hostUri, so a release build never uses HTTP.
 */
export function getApiUrl(): string {
  const configuredUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof configuredUrl === 'string') return configuredUrl;

  const metroHost = Constants.expoConfig?.hostUri?.split(':')[0];
  if (!metroHost) throw new Error('extra.apiUrl is missing: build with HOUSEWARM_API_URL set');
  return `http://${metroHost}:${DEVELOPMENT_API_PORT}`;
}
