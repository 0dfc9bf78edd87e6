import { useState } from 'react';

import { CancelRsvpDialog } from '@/components/events/event-dialogs';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/notice';
import { useCreateRsvp } from '@/hooks/events/use-rsvp';
import type { Event } from '@/types/api.generated';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';

function AskToJoinButton({ event }: { event: Event }) {
  const { createRsvp, isPending, error } = useCreateRsvp(event);
  return (
    <>
      <ErrorNotice error={error} />
      <Button {...EVENT_ACTION_LABELS.askToJoin} isLoading={isPending} onPress={createRsvp} />
    </>
  );
}

function WithdrawButton({ event }: { event: Event }) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        {...EVENT_ACTION_LABELS.withdrawRequest}
        variant="outlined"
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <CancelRsvpDialog event={event} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

/** Makes or withdraws a door request. */
export function DoorButton({ event }: { event: Event }) {
  return event.rsvp?.doorRequestedAt ? (
    <WithdrawButton event={event} />
  ) : (
    <AskToJoinButton event={event} />
  );
}
