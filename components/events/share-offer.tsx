import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import type { EventActions } from '@/hooks/events/use-event-actions';
import type { Event } from '@/types/api.generated';

type ShareOfferProps = { event: Event; isNewEvent: boolean; actions: EventActions };

/** Opens once, when an event that the screen opened as a draft or as new is published. */
export function ShareOffer({ event, isNewEvent, actions }: ShareOfferProps) {
  const isFocused = useIsFocused();
  const [isPending, setIsPending] = useState(isNewEvent || event.status === 'draft');

  function shareInvitation() {
    // iOS dismisses the share sheet with the dialog that presents it, so the dialog closes last.
    void actions.shareEvent().then(() => setIsPending(false));
  }

  if (!isPending || event.status !== 'published' || !isFocused || actions.openDialog) return null;
  return (
    <ConfirmDialog
      icon="share-social"
      title="Now fill the room"
      message="Anyone can save a seat from your invitation, even without the app. There’s a poster to print, too."
      confirmButton={{ label: 'Share invitation', onPress: shareInvitation }}
      cancelLabel="Later"
      onCancel={() => setIsPending(false)}
    />
  );
}
