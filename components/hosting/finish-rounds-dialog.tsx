import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useQueueHostAction } from '@/hooks/hosting/use-host-actions';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';

type FinishRoundsDialogProps = { liveEvent: LiveEvent; onClose: () => void };

export function FinishRoundsDialog({
  liveEvent: { event, round },
  onClose,
}: FinishRoundsDialogProps) {
  const queueAction = useQueueHostAction(event.id);
  const condition = useIsOffline() ? ' once your phone has a signal' : '';

  function finishRounds() {
    queueAction({ type: 'finishRounds', roundNumber: round.roundNumber });
    onClose();
  }

  return (
    <ConfirmDialog
      icon="flag"
      title="Finish the rounds?"
      message={`This ends the current round. Guests see their matches and the people they met${condition}.`}
      confirmButton={{ label: 'Finish now', onPress: finishRounds }}
      cancelLabel="Keep going"
      onCancel={onClose}
    />
  );
}
