import { PublishDialog } from '@/components/events/publish-dialog';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useCloseScreen } from '@/hooks/app/use-close-screen';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useDeleteDraft, usePublishEvent } from '@/hooks/events/use-event-lifecycle';
import { type RsvpCreation, useCancelRsvp } from '@/hooks/events/use-rsvp';
import type { Event } from '@/types/api.generated';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';
import { isWaitlisted } from '@/utils/events/event-state';
import { formatEventChange } from '@/utils/notifications/format-event-change';

const CANCELLATION_TEXTS = {
  cancelRsvp: {
    icon: 'ticket',
    title: 'Cancel your RSVP?',
    message: 'Your seat goes to someone else. You can RSVP again if there’s still room.',
    confirmLabel: 'Give up my seat',
    cancelLabel: 'Keep my seat',
  },
  leaveWaitlist: {
    icon: 'hourglass',
    title: 'Leave the waitlist?',
    message: 'If you join again, you’ll be last in line.',
    confirmLabel: 'Give up my place',
    cancelLabel: 'Keep my place',
  },
  withdrawRequest: {
    icon: 'hand-left',
    title: 'Withdraw your request?',
    message: 'The host won’t see you at the door anymore. You can ask again while it’s on.',
    confirmLabel: 'Withdraw my request',
    cancelLabel: 'Keep waiting',
  },
} as const;

type EventDialogProps = { event: Event; onClose: () => void };

export function CancelRsvpDialog({ event, onClose }: EventDialogProps) {
  const { mutate, isPending, error } = useCancelRsvp(event.id);
  const waitlistAction = event.rsvp?.doorRequestedAt ? 'withdrawRequest' : 'leaveWaitlist';
  const action = isWaitlisted(event) ? waitlistAction : 'cancelRsvp';
  const { confirmLabel, ...texts } = CANCELLATION_TEXTS[action];

  return (
    <ConfirmDialog
      {...texts}
      confirmButton={{
        ...EVENT_ACTION_LABELS[action],
        label: confirmLabel,
        variant: 'danger',
        isLoading: isPending,
        onPress: () => mutate(undefined, { onSuccess: onClose }),
      }}
      error={error}
      onCancel={onClose}
    />
  );
}

/** Opens when an RSVP was refused because the time or venue had changed. */
export function EventChangedDialog({
  event,
  rsvpCreation,
}: {
  event: Event;
  rsvpCreation: RsvpCreation;
}) {
  const clock = useClockSettings();
  const { unseenChanges, createRsvp, clearError } = rsvpCreation;

  if (unseenChanges.length === 0) return null;
  return (
    <ConfirmDialog
      icon="swap-horizontal"
      title="This event has changed"
      message={`${formatEventChange(unseenChanges, event, clock)} Still want to go?`}
      confirmButton={{ label: 'Yes, RSVP', offlineAction: 'RSVP', onPress: createRsvp }}
      cancelLabel="Not now"
      onCancel={clearError}
    />
  );
}

export function PublishDraftDialog({ event, onClose }: EventDialogProps) {
  const { mutate, isPending, error } = usePublishEvent();

  return (
    <PublishDialog
      event={event}
      isPending={isPending}
      error={error}
      onConfirm={() => mutate(event.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function DeleteDraftDialog({ event, onClose }: EventDialogProps) {
  const closeScreen = useCloseScreen();
  const navigation = useStackNavigation();
  const { mutate, isPending, error } = useDeleteDraft(event.id, () => {
    onClose();
    if (navigation.isFocused()) closeScreen();
  });

  return (
    <ConfirmDialog
      icon="trash"
      title="Delete this draft?"
      message="No one else has seen it, and you won’t be able to get it back."
      confirmButton={{
        label: 'Delete',
        variant: 'danger',
        offlineAction: EVENT_ACTION_LABELS.deleteDraft.offlineAction,
        isLoading: isPending,
        onPress: () => mutate(),
      }}
      cancelLabel="Keep draft"
      error={error}
      onCancel={onClose}
    />
  );
}
