import { ConfirmDialog } from '@/components/ui/confirm-dialog';

export function DeleteRoomDialog({
  onConfirm,
  onCancel,
}: {
  onConfirm: () => void;
  onCancel: () => void;
}) {
  return (
    <ConfirmDialog
      icon="bed"
      title="Delete your room?"
      message="Switching to “I need a room” removes your listing, with its photos and details. This can’t be undone."
      confirmButton={{
        label: 'Delete room and save',
        variant: 'danger',
        offlineAction: 'save your changes',
        onPress: onConfirm,
      }}
      cancelLabel="Keep editing"
      onCancel={onCancel}
    />
  );
}
