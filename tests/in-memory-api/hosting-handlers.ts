import type { InMemoryRouter } from '@/tests/in-memory-api/in-memory-router';
import { createEvent, SAMPLE_SESSION } from '@/tests/in-memory-api/sample-records';
import type { Event } from '@/types/api.generated';

export function addHostingHandlers(
  router: InMemoryRouter,
  state: { events: Event[] },
  getEvent: (eventId: string) => Event,
): void {
  const updateEvent = (eventId: string, changes: Partial<Event>): Event =>
    Object.assign(getEvent(eventId), changes);

  router.setHandler('post', '/events', ({ body }) => {
    const id = `event-${state.events.length + 1}`;
    const draft = createEvent({ ...body, id, hostId: SAMPLE_SESSION.userId, status: 'draft' });
    state.events.push(draft);
    return draft;
  });
  router.setHandler('patch', '/events/{id}', ({ path, body }) => updateEvent(path.id, body));
  router.setHandler('delete', '/events/{id}', ({ path }) => {
    state.events = state.events.filter(({ id }) => id !== path.id);
  });
  router.setHandler('post', '/events/{id}/publish', ({ path }) =>
    updateEvent(path.id, { status: 'published' }),
  );
  router.setHandler('post', '/events/{id}/host-messages', ({ path, body }) => {
    const { hostMessages = [] } = getEvent(path.id);
    const message = {
      ...body,
      id: `host-message-${hostMessages.length + 1}`,
      createdAt: new Date().toISOString(),
    };
    return updateEvent(path.id, { hostMessages: [message, ...hostMessages] });
  });
  router.setHandler('post', '/events/{id}/reports', () => {});
  router.setHandler('post', '/events/{id}/cancel', ({ path }) =>
    updateEvent(path.id, { status: 'cancelled' }),
  );
}
