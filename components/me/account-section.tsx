import { useRouter } from 'expo-router';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/account/use-account';
import { useSignOut } from '@/hooks/account/use-sign-in';
import { useHasNoteDrafts } from '@/hooks/notes/use-note-draft';

export function AccountSection() {
  const router = useRouter();
  const { email } = useAccount();
  const signOut = useSignOut();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const signOutEffect = useHasNoteDrafts()
    ? 'Some notes are only on this phone, and signing out deletes them.'
    : 'Your profile and RSVPs stay.';

  return (
    <>
      <SectionTitle>Account</SectionTitle>
      <RowGroup>
        <ListRow
          title="Sign out"
          icon="log-out-outline"
          trailing={null}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow
          title="Delete account"
          icon="trash-outline"
          tone="danger"
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </RowGroup>
      <Text variant="footnote" color="textSecondary" align="center">
        Signed in as {email}
      </Text>
      {isConfirmingSignOut && (
        <ConfirmDialog
          icon="log-out"
          title="Sign out?"
          message={`${signOutEffect} To come back, we’ll email a new code to ${email}.`}
          confirmButton={{ label: 'Yes, sign out', onPress: signOut }}
          cancelLabel="Stay signed in"
          onCancel={() => setIsConfirmingSignOut(false)}
        />
      )}
    </>
  );
}
