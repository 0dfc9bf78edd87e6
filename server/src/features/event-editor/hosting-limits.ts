import { ApiError, createValidationError } from '../../lib/api-error';
import { DAY_MS } from '../../shared/durations';
import { MAX_DAILY_PUBLICATION_COUNT, MAX_DRAFT_COUNT } from '../../shared/event-limits';
import type { AppContext } from '../app-context';
import { type EventRecord, listHostedEvents } from '../events/event-records';

type EventIdentity = Pick<EventRecord, 'hostId' | 'title' | 'startsAt' | 'venueName'>;

function assertNotDuplicate(hostedEvents: EventRecord[], event: EventIdentity): void {
  const isDuplicate = hostedEvents.some(
    ({ publicationState, title, startsAt, venueName }) =>
      publicationState === 'published' &&
      startsAt === event.startsAt &&
      title.toLowerCase() === event.title.toLowerCase() &&
      venueName.toLowerCase() === event.venueName.toLowerCase(),
  );
  if (isDuplicate) {
    throw createValidationError({
      title: 'You’ve already published this event, at the same time and venue. It’s in My events.',
    });
  }
}

export function assertCanCreateDraft(context: AppContext, event: EventIdentity): void {
  const hostedEvents = listHostedEvents(context, event.hostId);
  assertNotDuplicate(hostedEvents, event);
  const drafts = hostedEvents.filter(({ publicationState }) => publicationState === 'draft');
  if (drafts.length >= MAX_DRAFT_COUNT) {
    throw new ApiError(
      409,
      'DRAFT_LIMIT_REACHED',
      `You can keep ${MAX_DRAFT_COUNT} drafts. Publish or delete one first.`,
    );
  }
}

/** A publication counts for 24 hours even if its event is cancelled, because it was announced. */
export function assertCanPublish(context: AppContext, event: EventIdentity): void {
  const hostedEvents = listHostedEvents(context, event.hostId);
  assertNotDuplicate(hostedEvents, event);
  const windowStart = context.clock.now() - DAY_MS;
  const recentEvents = hostedEvents.filter(
    ({ publishedAt }) => publishedAt !== null && publishedAt > windowStart,
  );
  if (recentEvents.length >= MAX_DAILY_PUBLICATION_COUNT) {
    throw new ApiError(
      409,
      'PUBLICATION_LIMIT_REACHED',
      `You can publish ${MAX_DAILY_PUBLICATION_COUNT} events in 24 hours. This one is saved as a draft for later.`,
    );
  }
}
