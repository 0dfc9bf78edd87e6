import { findOrCreateUser } from '../../src/features/accounts/users';
import type { AppContext } from '../../src/features/app-context';
import { insertDraft } from '../../src/features/event-editor/event-editing';
import { storePublication } from '../../src/features/event-editor/event-lifecycle';
import {
  type EventRecord,
  findEvent,
  getHostedEvent,
} from '../../src/features/events/event-records';
import { saveGuest } from '../../src/features/invitations/web-rsvp';
import { setAttendance } from '../../src/features/live-events/attendance';
import { startRound } from '../../src/features/live-events/round-control';
import { updateRsvp } from '../../src/features/rsvps/door-records';
import { createRsvp } from '../../src/features/rsvps/rsvp-changes';
import { isBelowRsvpLimit } from '../../src/features/rsvps/rsvp-preconditions';
import { listAdmittedRsvps } from '../../src/features/rsvps/rsvp-records';
import { HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import { type EventTemplate, type ScheduledTemplate, UPCOMING_TEMPLATES } from './event-templates';
import { getNewYorkTime } from './new-york-time';
import { createSampleId } from './sample-ids';
import { findNamedUserId, getNamedUserId, listGeneratedUserIds } from './sample-users';
import { SeededRandom } from './seeded-random';

const EVENT_DURATION_MS = 2 * HOUR_MS;
const ROUND_SETTINGS = { roundMinutes: 5, roundCount: 12 };
export const ROUND_INTERVAL_MS = (ROUND_SETTINGS.roundMinutes + 1) * MINUTE_MS;

type EventOccurrence = EventTemplate & { id: string; startsAt: number };

/** Returns a context whose clock is fixed at epochMs. */
export function createFixedClockContext(context: AppContext, epochMs: number): AppContext {
  return { ...context, clock: { now: () => epochMs } };
}

/** Returns the Host's first occurrence of the template that has not started. It may be unsaved. */
export function getNextOccurrence(
  context: AppContext,
  template: ScheduledTemplate,
): EventOccurrence {
  const now = context.clock.now();
  const hostId = getNamedUserId(context, 'host');
  for (let occurrenceIndex = 0; ; occurrenceIndex += 1) {
    const id = createSampleId(`${template.fields.title}.${occurrenceIndex}`);
    const event = findEvent(context, id);
    if (!event || (event.startsAt > now && event.hostId === hostId)) {
      return { ...template, id, startsAt: getNewYorkTime(now, template.dayOffset, template.hour) };
    }
  }
}

export function createSampleDraft(
  context: AppContext,
  { id, fields, startsAt }: EventOccurrence,
): EventRecord {
  return insertDraft(context, {
    ...fields,
    ...ROUND_SETTINGS,
    id,
    hostId: getNamedUserId(context, 'host'),
    startsAt,
    endsAt: startsAt + EVENT_DURATION_MS,
  });
}

function createSampleWebGuest(context: AppContext, firstName: string): string {
  const { id } = findOrCreateUser(context, `web-guest-${firstName.toLowerCase()}@example.com`);
  saveGuest(context, id, { firstName, role: 'seeker' });
  return id;
}

/** Publishes the event and creates its RSVPs, even if a developer has reached the Host's limits. */
export function publishSampleEvent(context: AppContext, occurrence: EventOccurrence): EventRecord {
  const { id, generatedRsvpCount, attendeeNames = [], webGuestNames = [] } = occurrence;
  const draft = createSampleDraft(context, occurrence);
  storePublication(context, draft);
  const event = getHostedEvent(context, draft.hostId, id);

  const random = new SeededRandom(Number.parseInt(id, 16));
  const attendeeIds = [
    ...random.shuffleItems(listGeneratedUserIds(context)).slice(0, generatedRsvpCount),
    ...attendeeNames.flatMap((name) => findNamedUserId(context, name) ?? []),
    ...webGuestNames.map((firstName) => createSampleWebGuest(context, firstName)),
  ];
  for (const userId of attendeeIds) {
    if (!isBelowRsvpLimit(context, userId)) continue;
    createRsvp(context, event, userId);
    // Hundreds of confirmations would bury a developer's own mail.
    updateRsvp(context, { eventId: id, userId }, { mailDueAt: null });
  }
  return event;
}

/** Checks in every confirmed attendee, one a minute, except absentCount generated users. */
export function checkInAttendees(
  context: AppContext,
  event: EventRecord,
  absentCount: number,
): void {
  const confirmedIds = listAdmittedRsvps(context, event.id).map((rsvp) => rsvp.userId);
  const absentIds = listGeneratedUserIds(context)
    .filter((userId) => confirmedIds.includes(userId))
    .slice(0, absentCount);
  const arrivedIds = confirmedIds.filter((userId) => !absentIds.includes(userId));
  for (const [index, userId] of arrivedIds.entries()) {
    setAttendance(
      createFixedClockContext(context, event.startsAt - index * MINUTE_MS),
      event,
      userId,
      'checkedIn',
    );
  }
}

/** Starts rounds 1 to roundCount, ROUND_INTERVAL_MS apart, from the context's current time. */
export function startRounds(context: AppContext, event: EventRecord, roundCount: number): void {
  const firstStartsAt = context.clock.now();
  for (let index = 0; index < roundCount; index += 1) {
    startRound(createFixedClockContext(context, firstStartsAt + index * ROUND_INTERVAL_MS), event, {
      roundNumber: index + 1,
    });
  }
}

/** Publishes a new occurrence of each upcoming event that has started. */
export function replenishUpcomingEvents(context: AppContext): void {
  for (const template of Object.values(UPCOMING_TEMPLATES)) {
    const occurrence = getNextOccurrence(context, template);
    if (!findEvent(context, occurrence.id)) publishSampleEvent(context, occurrence);
  }
}
