import { createEventInCalendarAsync } from 'expo-calendar';

import type { CalendarEntry } from '@/services/device/Adapters';

/** Opens the system's own sheet, where the user saves or discards the entry. */
export async function addCalendarEntry(entry: CalendarEntry): Promise<void> {
  await createEventInCalendarAsync(entry);
}
