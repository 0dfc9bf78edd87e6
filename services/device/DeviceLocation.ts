import * as Location from 'expo-location';

import type { LocationResult } from '@/services/device/Adapters';

export async function getCurrentLocation(): Promise<LocationResult> {
  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };

  try {
    const { coords } = await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
    });
    return { status: 'found', point: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    // The call rejects when location services are off or no position can be determined.
    return { status: 'unavailable' };
  }
}
