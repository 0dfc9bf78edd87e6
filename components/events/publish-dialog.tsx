import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import type { Event } from '@/types/api.generated';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';
import { formatEventStart } from '@/utils/events/format-event';

const CONSEQUENCE =
  'We’ll tell people nearby. Anyone with its link can see the title, description, time, venue name and your first name. The address shows in the app and with an RSVP. You can cancel it later, but not unpublish it.';

type PublishDialogProps = {
  event: Pick<Event, 'startsAt' | 'timeZone' | 'venueName'>;
  isPending?: boolean;
  error?: unknown;
  onConfirm: () => void;
  onClose: () => void;
};

export function PublishDialog({ event, isPending, error, onConfirm, onClose }: PublishDialogProps) {
  const clock = useClockSettings();
  const { icon, offlineAction } = EVENT_ACTION_LABELS.publish;

  return (
    <ConfirmDialog
      icon={icon}
      title="Publish this event?"
      message={`${formatEventStart(event, clock)} at ${event.venueName}. ${CONSEQUENCE}`}
      confirmButton={{
        label: 'Publish now',
        offlineAction,
        isLoading: isPending,
        onPress: onConfirm,
      }}
      cancelLabel="Not yet"
      error={error}
      onCancel={onClose}
    />
  );
}
