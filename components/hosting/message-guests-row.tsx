import { useState } from 'react';

import { HostMessageSheet } from '@/components/events/host-message-sheet';
import { ListRow } from '@/components/ui/list-row';
import type { Event } from '@/types/api.generated';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';

export function MessageGuestsRow({ event }: { event: Event }) {
  const { label, icon, offlineAction } = EVENT_ACTION_LABELS.messageGuests;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        tone="event"
        title={label}
        subtitle="By notification and email"
        offlineAction={offlineAction}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <HostMessageSheet event={event} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
