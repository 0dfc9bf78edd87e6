import { useRef, useState } from 'react';

import { useRecordCache } from '@/hooks/app/use-record-cache';
import { useApi } from '@/hooks/app/use-session';
import { cacheSavedEvent } from '@/hooks/events/event-cache';
import { ApiError } from '@/services/api/ApiErrors';
import type { Event } from '@/types/api.generated';
import { getChangedFields } from '@/utils/event-editor/event-form-schema';
import type { EventFields } from '@/utils/event-editor/event-form-values';

/**
 * saveEvent creates one draft however often it is retried, and afterwards sends changed fields only.
 * savedEvent ignores refetches, so that saving never reverts an edit made elsewhere.
 */
export function useSaveEvent(initialEvent: Event | undefined) {
  const api = useApi();
  const recordCache = useRecordCache();
  const [savedEvent, setSavedEvent] = useState(initialEvent);
  const unconfirmedDraftRef = useRef<EventFields | null>(null);
  const unconfirmedChangesRef = useRef<Partial<EventFields>>({});

  function storeEvent(event: Event): Event {
    unconfirmedChangesRef.current = {};
    setSavedEvent(event);
    cacheSavedEvent(recordCache, event);
    return event;
  }

  /** After a lost response it repeats the earlier body, which reuses that Idempotency-Key. */
  function createDraft(fields: EventFields): Promise<Event> {
    const body = unconfirmedDraftRef.current ?? fields;
    unconfirmedDraftRef.current = body;
    return api.post('/events', { body }).catch((error: unknown) => {
      if (error instanceof ApiError && error.status === 422) unconfirmedDraftRef.current = null;
      throw error;
    });
  }

  async function saveEvent(fields: EventFields): Promise<Event> {
    const event = savedEvent ?? storeEvent(await createDraft(fields));
    const changes = getChangedFields(event, fields, unconfirmedChangesRef.current);
    if (Object.keys(changes).length === 0) return event;
    unconfirmedChangesRef.current = changes;
    return storeEvent(await api.patch('/events/{id}', { path: { id: event.id }, body: changes }));
  }

  return { savedEvent, saveEvent };
}
