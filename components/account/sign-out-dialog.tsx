import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useSignOut } from '@/hooks/account/use-sign-out';
import { useHasUnconfirmedWrites } from '@/hooks/app/use-unconfirmed-writes';
import { useHasQueuedWrites } from '@/hooks/app/use-write-queue';

const UNSENT_CHANGES_WARNING = 'Some changes are only on this phone, and signing out deletes them.';

export function SignOutDialog({ message, onClose }: { message: string; onClose: () => void }) {
  const signOut = useSignOut();
  const hasQueuedWrites = useHasQueuedWrites();
  const hasUnsentChanges = useHasUnconfirmedWrites() || hasQueuedWrites;

  return (
    <ConfirmDialog
      icon="log-out"
      title="Sign out?"
      message={hasUnsentChanges ? `${UNSENT_CHANGES_WARNING} ${message}` : message}
      confirmButton={{ label: 'Yes, sign out', onPress: signOut }}
      cancelLabel="Stay signed in"
      onCancel={onClose}
    />
  );
}
