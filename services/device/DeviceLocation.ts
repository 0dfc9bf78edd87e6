import * as Location from 'expo-location';

import { SECOND_MS } from '@/server/src/shared/durations';
import type { LocationResult } from '@/services/device/Adapters';

export const LOCATION_TIMEOUT_MS = 20 * SECOND_MS;

/** getCurrentPositionAsync has no timeout option. */
function getPositionWithTimeout(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(reject, LOCATION_TIMEOUT_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export async function getCurrentLocation(): Promise<LocationResult> {
  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };

  try {
    const { coords } = await getPositionWithTimeout();
    return { status: 'found', point: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    // The call rejects when location services are off or no position can be determined.
    return { status: 'unavailable' };
  }
}
