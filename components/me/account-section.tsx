import { useState } from 'react';

import { SignOutDialog } from '@/components/account/sign-out-dialog';
import { BecomeHostDialog } from '@/components/events/become-host-dialog';
import { Icon } from '@/components/ui/icon';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { useAccount, useIsHost } from '@/hooks/account/use-account';
import { useLegalPages } from '@/hooks/app/use-legal-pages';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';

export function AccountSection() {
  const navigation = useStackNavigation();
  const { openContactDetails } = useLegalPages();
  const { email } = useAccount();
  const isHost = useIsHost();
  const [isHostDialogOpen, setIsHostDialogOpen] = useState(false);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <>
      <SectionTitle>Account</SectionTitle>
      <RowGroup>
        {!isHost && (
          <ListRow
            title="Become a host"
            icon="megaphone-outline"
            onPress={() => setIsHostDialogOpen(true)}
          />
        )}
        <ListRow
          role="link"
          title="Contact us"
          icon="help-buoy-outline"
          trailing={<Icon name="open-outline" color="textSecondary" />}
          onPress={openContactDetails}
        />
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
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <Text variant="footnote" color="textSecondary" align="center">
        Signed in as {email}
      </Text>
      {isHostDialogOpen && <BecomeHostDialog onClose={() => setIsHostDialogOpen(false)} />}
      {isConfirmingSignOut && (
        <SignOutDialog
          message={`Your profile and RSVPs stay. To come back, we’ll email a new code to ${email}.`}
          onClose={() => setIsConfirmingSignOut(false)}
        />
      )}
    </>
  );
}
