import { useState } from 'react';

import { EditorSkeleton } from '@/components/event-editor/editor-skeleton';
import { EventForm } from '@/components/event-editor/event-form';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useFreshEventQuery } from '@/hooks/event-editor/use-fresh-event';
import { type UnsentEvent, useUnsentEvent } from '@/hooks/event-editor/use-unsent-event';
import type { Event } from '@/types/api.generated';
import {
  copyEventFormValues,
  createEmptyEventValues,
} from '@/utils/event-editor/event-form-values';

type CopiedEventFormProps = {
  sourceEventId: string;
  unsentEvent: UnsentEvent;
  onFinished: (event: Event) => void;
};

function CopiedEventForm({ sourceEventId, unsentEvent, onFinished }: CopiedEventFormProps) {
  const query = useFreshEventQuery(sourceEventId);
  const [openedAt] = useState(Date.now);

  return (
    <QueryContent query={query} skeleton={<EditorSkeleton />}>
      {(sourceEvent) => (
        <EventForm
          unsentEvent={unsentEvent}
          initialValues={copyEventFormValues(sourceEvent, openedAt)}
          onFinished={onFinished}
        />
      )}
    </QueryContent>
  );
}

/** With sourceEventId, the form starts as a copy of that event. */
export function NewEventScreen({ sourceEventId }: { sourceEventId?: string }) {
  const navigation = useStackNavigation();
  const { searchArea } = useOwnProfile();
  const { timeZone } = useClockSettings();
  const unsentEvent = useUnsentEvent(sourceEventId);

  function openEvent(event: Event) {
    navigation.replace('EventDetail', { eventId: event.id, origin: 'NewEvent' });
  }

  return (
    <Screen>
      <ScreenHeader title="New event" closeKind="close" />
      {sourceEventId ? (
        <CopiedEventForm
          sourceEventId={sourceEventId}
          unsentEvent={unsentEvent}
          onFinished={openEvent}
        />
      ) : (
        <EventForm
          unsentEvent={unsentEvent}
          initialValues={createEmptyEventValues(searchArea, timeZone)}
          onFinished={openEvent}
        />
      )}
    </Screen>
  );
}
