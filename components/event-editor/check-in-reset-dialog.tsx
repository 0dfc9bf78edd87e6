import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { MAX_CHECK_IN_SHIFT_HOURS } from '@/server/src/shared/event-limits';

type CheckInResetDialogProps = { onConfirm: () => void; onClose: () => void };

export function CheckInResetDialog({ onConfirm, onClose }: CheckInResetDialogProps) {
  return (
    <ConfirmDialog
      icon="calendar"
      title="Clear the check-ins?"
      message={`You’re moving the start by more than ${MAX_CHECK_IN_SHIFT_HOURS} hours, so everyone has to check in again. Seats and any rounds that ran are kept.`}
      confirmButton={{
        label: 'Move and clear',
        variant: 'danger',
        offlineAction: 'save',
        onPress: onConfirm,
      }}
      cancelLabel="Keep editing"
      onCancel={onClose}
    />
  );
}
