import Constants from 'expo-constants';

import { getApiUrl } from '@/services/api/ApiUrl';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

test('prefers the configured URL to the Metro host', () => {
  Constants.expoConfig = {
    hostUri: '192.0.2.7:8081',
    extra: { apiUrl: 'https://api.example.com' },
  };

  expect(getApiUrl()).toBe('https://api.example.com');
});

test('uses port 4000 of the Metro host in a development build', () => {
  Constants.expoConfig = { hostUri: '192.0.2.7:8081', extra: {} };

  expect(getApiUrl()).toBe('http://192.0.2.7:4000');
});

test('throws without a configured URL or a Metro host', () => {
  Constants.expoConfig = { extra: {} };

  expect(getApiUrl).toThrow('HOUSEWARM_API_URL');
});
