import { useState } from 'react';

import { BecomeHostDialog } from '@/components/events/become-host-dialog';
import { Button } from '@/components/ui/button';
import { useIsHost } from '@/hooks/account/use-account';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';

/** Opens the event editor for a host, and BecomeHostDialog for any other user. */
export function HostEventButton() {
  const navigation = useStackNavigation();
  const isHost = useIsHost();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        label="Host an event"
        icon="megaphone-outline"
        variant="outlined"
        offlineAction="host an event"
        onPress={() => (isHost ? navigation.navigate('NewEvent') : setIsDialogOpen(true))}
      />
      {isDialogOpen && <BecomeHostDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
