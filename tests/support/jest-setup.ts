import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';

import { takeSchemaViolations } from '@/tests/in-memory-api/response-validation';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-navigation/native', () => {
  const actualModule = jest.requireActual('@react-navigation/native');
  return {
    ...actualModule,
    useNavigationContainerRef: jest.fn(actualModule.useNavigationContainerRef),
  };
});
jest.mock('expo-linking', () => ({
  openURL: jest.fn(),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock('expo-localization', () => {
  const getCalendars = () => [{ timeZone: 'America/New_York', uses24hourClock: false }];
  const getLocales = () => [{ languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' }];
  return { getCalendars, useCalendars: getCalendars, getLocales, useLocales: getLocales };
});
// Jest has no layout, so every press is at (0, 0) and would count as a second tap.
jest.mock('@/components/ui/repeated-tap', () => ({ acceptTap: () => true }));

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
});

afterEach(() => expect(takeSchemaViolations()).toEqual([]));
