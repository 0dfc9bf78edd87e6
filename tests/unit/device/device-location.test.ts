import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { getCurrentLocation, LOCATION_TIMEOUT_MS } from '@/services/device/DeviceLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(async () => ({ granted: true })),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 40.7, longitude: -73.9 } })),
}));
jest.useFakeTimers();

test('returns the position', async () => {
  expect(await getCurrentLocation()).toEqual({ status: 'found', point: { lat: 40.7, lng: -73.9 } });
});

test('returns denied without permission', async () => {
  jest.mocked(requestForegroundPermissionsAsync).mockResolvedValueOnce({ granted: false });

  expect(await getCurrentLocation()).toEqual({ status: 'denied' });
});

test('returns unavailable when location services are off', async () => {
  jest.mocked(getCurrentPositionAsync).mockRejectedValueOnce(new Error('services disabled'));

  expect(await getCurrentLocation()).toEqual({ status: 'unavailable' });
});

test('returns unavailable when no position arrives within the timeout', async () => {
  jest.mocked(getCurrentPositionAsync).mockReturnValueOnce(new Promise(() => {}));

  const result = getCurrentLocation();
  await jest.advanceTimersByTimeAsync(LOCATION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'unavailable' });
});
