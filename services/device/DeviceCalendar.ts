import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEntry } from '@/services/device/Adapters';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired(): boolean {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

/**
 * Opens the system's own sheet, where the user saves or discards the entry. It rejects when a
 * required permission is denied, or when Android has no calendar app.
 */
export async function addCalendarEntry(entry: CalendarEntry): Promise<void> {
  if (isPermissionRequired()) await requestCalendarPermissionsAsync();
  await createEventInCalendarAsync(entry);
}
