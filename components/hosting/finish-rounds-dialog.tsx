import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useRoundCommand } from '@/hooks/live-event/use-round';

export function FinishRoundsDialog({ eventId, onClose }: { eventId: string; onClose: () => void }) {
  const roundCommand = useRoundCommand(eventId, onClose);
  return (
    <ConfirmDialog
      icon="flag"
      title="Finish the rounds?"
      message="This ends the current round, and everyone can see and follow the people they met."
      confirmButton={{
        label: 'Finish now',
        offlineAction: 'finish the rounds',
        isLoading: roundCommand.isPending,
        onPress: () => roundCommand.mutate({ type: 'finish' }),
      }}
      cancelLabel="Keep going"
      error={roundCommand.error}
      onCancel={onClose}
    />
  );
}
