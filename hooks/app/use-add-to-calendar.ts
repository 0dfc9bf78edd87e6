import { useAdapters } from '@/hooks/app/use-adapters';
import { useShowToast } from '@/hooks/app/use-show-toast';
import type { CalendarEntry } from '@/services/device/Adapters';

/** Returns a function that opens the system's calendar sheet, and shows a toast if it cannot. */
export function useAddToCalendar(): (entry: CalendarEntry) => void {
  const { addCalendarEntry } = useAdapters();
  const showToast = useShowToast();
  return (entry) => {
    addCalendarEntry(entry).catch(() =>
      showToast('Couldn’t open your calendar. Check calendar access in Settings.', 'alert-circle'),
    );
  };
}
