import { openURL } from 'expo-linking';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useAddToCalendar } from '@/hooks/app/use-add-to-calendar';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useShowErrorToast } from '@/hooks/app/use-show-toast';
import { getPosterUrl } from '@/server/src/shared/invitation-paths';
import type { CalendarEntry } from '@/services/device/Adapters';
import type { Event } from '@/types/api.generated';
import { formatShareText, formatVenue } from '@/utils/events/format-event';

function createCalendarEntry(event: Event): CalendarEntry {
  return {
    title: event.title,
    location: formatVenue(event),
    notes: `${event.description}\n\n${event.publicUrl}`.trim(),
    startDate: new Date(event.startsAt),
    endDate: new Date(event.endsAt),
    timeZone: event.timeZone,
  };
}

/** Hands event to the system's calendar sheet or share sheet. */
export function useEventExport(event: Event) {
  const { shareText } = useAdapters();
  const clock = useClockSettings();
  const addEntry = useAddToCalendar();
  const showErrorToast = useShowErrorToast();

  function addToCalendar() {
    addEntry(createCalendarEntry(event));
  }

  function shareEvent() {
    return shareText(formatShareText(event, clock)).catch(showErrorToast);
  }

  // An in-app browser has no Print command.
  function openPoster() {
    openURL(getPosterUrl(event.publicUrl)).catch(showErrorToast);
  }

  return { addToCalendar, shareEvent, openPoster };
}
