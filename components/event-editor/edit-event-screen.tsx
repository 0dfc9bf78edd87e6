import { useState } from 'react';

import { EditorSkeleton } from '@/components/event-editor/editor-skeleton';
import { EventForm } from '@/components/event-editor/event-form';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCloseScreen } from '@/hooks/app/use-close-screen';
import { useFreshEventQuery } from '@/hooks/event-editor/use-fresh-event';
import { useIsEventHost } from '@/hooks/events/use-event';
import type { Event } from '@/types/api.generated';
import { toEventFormValues } from '@/utils/event-editor/event-form-values';
import { STATUS_BADGES } from '@/utils/events/event-badges';
import { isEventEndedOrCancelled } from '@/utils/events/event-state';

function SavedEventForm({ event }: { event: Event }) {
  const closeScreen = useCloseScreen();
  const isHost = useIsEventHost(event);
  // An event that ends during editing keeps its form, and the server explains the refusal.
  const [wasEndedOrCancelled] = useState(isEventEndedOrCancelled(event));

  if (isHost && !wasEndedOrCancelled)
    return (
      <EventForm event={event} initialValues={toEventFormValues(event)} onFinished={closeScreen} />
    );

  const statusMessage = event.status === 'cancelled' ? 'It was cancelled.' : 'It has ended.';
  return (
    <ScreenScrollView>
      <EmptyState
        icon="lock-closed"
        title="You can’t edit this event"
        message={isHost ? statusMessage : 'Only its host can change it.'}
      >
        <Button label="Go back" onPress={closeScreen} />
      </EmptyState>
    </ScreenScrollView>
  );
}

export function EditEventScreen({ eventId }: { eventId: string }) {
  const query = useFreshEventQuery(eventId);

  return (
    <Screen>
      <ScreenHeader
        title="Edit event"
        closeKind="close"
        trailing={
          query.data && <Badge {...STATUS_BADGES[query.data.status]} background="surface" />
        }
      />
      <QueryContent query={query} skeleton={<EditorSkeleton />}>
        {(event) => <SavedEventForm key={event.id} event={event} />}
      </QueryContent>
    </Screen>
  );
}
