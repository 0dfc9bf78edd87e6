import { DAY_MS } from '@/server/src/shared/durations';
import type { Event } from '@/types/api.generated';
import { advanceEventStatus, isWaitlisted } from '@/utils/events/event-state';
import { toZonedDate } from '@/utils/time/zoned-time';

/** Only the first event of a section has its title. */
export type EventListItem = { event: Event; sectionTitle: string | undefined };

const WEEK_SECTIONS = ['This week', 'Next week', 'Later'] as const;
const OWN_SECTIONS = ['Drafts', 'Hosting', 'Going', 'Waitlisted', 'Cancelled', 'Past'] as const;
const REFERENCE_MONDAY = Date.parse('2024-01-01');

function groupEvents<Title extends string>(
  events: Event[],
  sectionTitles: readonly Title[],
  getSectionTitle: (event: Event) => Title,
): EventListItem[] {
  return sectionTitles.flatMap((title) =>
    events
      .filter((event) => getSectionTitle(event) === title)
      .map((event, index) => ({ event, sectionTitle: index === 0 ? title : undefined })),
  );
}

/** Weeks run from Monday to Sunday. */
function getWeekIndex(timestamp: string | number, timeZone: string): number {
  return Math.floor(
    (Date.parse(toZonedDate(timestamp, timeZone)) - REFERENCE_MONDAY) / (7 * DAY_MS),
  );
}

function getWeekSection({ startsAt, timeZone }: Event, now: number) {
  const weekOffset = getWeekIndex(startsAt, timeZone) - getWeekIndex(now, timeZone);
  return WEEK_SECTIONS[Math.max(weekOffset, 0)] ?? 'Later';
}

function getOwnSection(event: Event, userId: string, now: number) {
  if (event.status === 'draft') return 'Drafts';
  if (event.status === 'ended' || Date.parse(event.endsAt) <= now) return 'Past';
  if (event.status === 'cancelled') return 'Cancelled';
  if (event.hostId === userId) return 'Hosting';
  return isWaitlisted(event) ? 'Waitlisted' : 'Going';
}

/** Omits the events that have ended since the list was fetched. */
export function groupNearbyEvents(events: Event[], now: number): EventListItem[] {
  const upcomingEvents = events
    .map((event) => advanceEventStatus(event, now))
    .filter(({ status }) => status !== 'ended');
  return groupEvents(upcomingEvents, WEEK_SECTIONS, (event) => getWeekSection(event, now));
}

export function groupOwnEvents(events: Event[], userId: string, now: number): EventListItem[] {
  const currentEvents = events.map((event) => advanceEventStatus(event, now));
  return groupEvents(currentEvents, OWN_SECTIONS, (event) => getOwnSection(event, userId, now));
}
