import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useCancelEvent } from '@/hooks/events/use-event-lifecycle';
import type { Event } from '@/types/api.generated';
import { formatCount } from '@/utils/text/format-number';

type CancelEventDialogProps = {
  event: Event;
  onCancelled: (event: Event) => void;
  onClose: () => void;
};

export function CancelEventDialog({ event, onCancelled, onClose }: CancelEventDialogProps) {
  const { mutate, isPending, error } = useCancelEvent(event.id);
  const rsvpCount = event.confirmedCount + event.waitlistCount;
  const consequence =
    rsvpCount > 0
      ? `We’ll tell the ${formatCount(rsvpCount, 'person', 'people')} with an RSVP.`
      : 'No one has an RSVP yet.';

  function reportCancellation(cancelledEvent: Event) {
    onClose();
    onCancelled(cancelledEvent);
  }

  return (
    <ConfirmDialog
      icon="close-circle"
      title="Cancel this event?"
      message={`${consequence} This can’t be undone.`}
      confirmButton={{
        label: 'Cancel and tell everyone',
        variant: 'danger',
        offlineAction: 'cancel this event',
        isLoading: isPending,
        onPress: () => mutate(undefined, { onSuccess: reportCancellation }),
      }}
      cancelLabel="Keep event"
      error={error}
      onCancel={onClose}
    />
  );
}
