import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { addCalendarEntry } from '@/services/device/DeviceCalendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const ENTRY = { title: 'Roommate Night', timeZone: 'America/New_York' };
const REQUEST_COUNTS_BY_VERSION = Platform.select({
  ios: [
    ['16.7', 1],
    ['17.0', 0],
    ['26.1', 0],
  ],
  android: [
    [24, 0],
    [36, 0],
  ],
});

beforeEach(() => jest.clearAllMocks());

test.each(REQUEST_COUNTS_BY_VERSION)(
  'opens the system sheet on version %s after %i permission requests',
  async (version, expectedCount) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

    await addCalendarEntry(ENTRY);

    expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(ENTRY);
  },
);
