import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconList } from '@/components/ui/icon-list';
import type { IconLabel } from '@/constants/icons';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import type { Event } from '@/types/api.generated';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';
import { formatEventStart } from '@/utils/events/format-event';

const EFFECTS: IconLabel[] = [
  { icon: 'notifications', label: 'We’ll tell people nearby. You can cancel, but not unpublish.' },
  { icon: 'link', label: 'Anyone with its link sees it and your first name.' },
  { icon: 'location', label: 'The address shows in the app, and with an RSVP.' },
];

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
      message={`${formatEventStart(event, clock)} at ${event.venueName}`}
      confirmButton={{
        label: 'Publish now',
        offlineAction,
        isLoading: isPending,
        onPress: onConfirm,
      }}
      cancelLabel="Not yet"
      error={error}
      onCancel={onClose}
    >
      <IconList items={EFFECTS} tone="event" />
    </ConfirmDialog>
  );
}
