import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useRecordCache } from '@/hooks/app/use-record-cache';
import { useApi } from '@/hooks/app/use-session';
import { cacheSavedEvent } from '@/hooks/events/event-cache';
import type { Event, EventChanges } from '@/types/api.generated';
import { getChangedFields } from '@/utils/event-editor/event-form-schema';
import type { EventFields } from '@/utils/event-editor/event-form-values';

export type SaveOptions = Pick<EventChanges, 'confirmsCheckInReset'>;

export function getSaveMutationKey(eventId: string) {
  return ['saveEvent', eventId];
}

/**
 * saveEvent creates one draft with eventId however often it is retried, and afterwards sends changed
 * fields only. savedEvent ignores refetches, so that saving never reverts an edit made elsewhere.
 */
export function useSaveEvent(eventId: string, initialEvent: Event | undefined) {
  const api = useApi();
  const recordCache = useRecordCache();
  const [savedEvent, setSavedEvent] = useState(initialEvent);
  const unconfirmedChangesRef = useRef<Partial<EventFields>>({});

  function storeEvent(event: Event): Event {
    unconfirmedChangesRef.current = {};
    setSavedEvent(event);
    cacheSavedEvent(recordCache, event);
    return event;
  }

  async function createDraft(fields: EventFields): Promise<Event> {
    const event = await api.post('/events', { body: { ...fields, id: eventId } });
    // An eventId from before a restart can name an event that has been published since.
    return event.status === 'draft' ? event : api.post('/events', { body: fields });
  }

  async function sendFields({
    fields,
    ...options
  }: { fields: EventFields } & SaveOptions): Promise<Event> {
    const event = savedEvent ?? storeEvent(await createDraft(fields));
    const path = { id: event.id };
    const changes = getChangedFields(event, fields, unconfirmedChangesRef.current);
    // The status of savedEvent can be outdated, so a save without changes reads the event.
    if (Object.keys(changes).length === 0)
      return savedEvent ? api.get('/events/{id}', { path }) : event;
    unconfirmedChangesRef.current = changes;
    return storeEvent(await api.patch('/events/{id}', { path, body: { ...changes, ...options } }));
  }

  const { mutateAsync } = useMutation({
    mutationKey: getSaveMutationKey(eventId),
    mutationFn: sendFields,
  });
  return { savedEvent, saveEvent: mutateAsync };
}
