import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { useSignOut } from '@/hooks/account/use-sign-out';
import { useHasNoteDrafts } from '@/hooks/notes/use-note-draft';

const UNSENT_NOTES_WARNING = 'Some notes are only on this phone, and signing out deletes them.';

export function SignOutDialog({ message, onClose }: { message: string; onClose: () => void }) {
  const signOut = useSignOut();
  const hasNoteDrafts = useHasNoteDrafts();

  return (
    <ConfirmDialog
      icon="log-out"
      title="Sign out?"
      message={hasNoteDrafts ? `${UNSENT_NOTES_WARNING} ${message}` : message}
      confirmButton={{ label: 'Yes, sign out', onPress: signOut }}
      cancelLabel="Stay signed in"
      onCancel={onClose}
    />
  );
}
