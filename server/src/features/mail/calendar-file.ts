import { sql } from 'drizzle-orm';
import {
  ICalAttendeeStatus,
  ICalCalendar,
  ICalCalendarMethod,
  type ICalEventData,
  ICalEventStatus,
} from 'ical-generator';

import { calendarSequence } from '../../database/schema/mail';
import type { MailAttachment } from '../../lib/mailer';
import { SECOND_MS } from '../../shared/durations';
import { getUser } from '../accounts/users';
import type { AppContext } from '../app-context';

// SEQUENCE is a 32-bit integer, which holds the seconds since this time until 2094.
const SEQUENCE_EPOCH_MS = Date.UTC(2026, 0, 1);

export type CalendarEntry = {
  /** The UUID of the event or viewing. A later file with the same id replaces the entry. */
  id: string;
  title: string;
  startsAt: number;
  endsAt: number;
  location: string;
  description?: string;
  isCancelled?: boolean;
};

/** The time keeps the value rising across a restore, and the row within a second. */
function incrementSequence({ database, clock }: AppContext): number {
  const elapsedSeconds = Math.floor((clock.now() - SEQUENCE_EPOCH_MS) / SECOND_MS);
  return database
    .insert(calendarSequence)
    .values({ id: 1, value: elapsedSeconds })
    .onConflictDoUpdate({
      target: calendarSequence.id,
      set: { value: sql`max(${calendarSequence.value} + 1, excluded.value)` },
    })
    .returning()
    .get().value;
}

function renderCalendarFile(
  { clock }: AppContext,
  method: ICalCalendarMethod,
  entry: CalendarEntry,
  invitationFields?: Pick<ICalEventData, 'sequence' | 'organizer' | 'attendees'>,
): MailAttachment {
  const calendar = new ICalCalendar({ method, prodId: '//Housewarm//Housewarm//EN' });
  calendar.createEvent({
    id: entry.id,
    stamp: new Date(clock.now()),
    start: new Date(entry.startsAt),
    end: new Date(entry.endsAt),
    summary: entry.title,
    location: entry.location,
    description: entry.description,
    status: entry.isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    ...invitationFields,
  });
  return {
    filename: 'invite.ics',
    contentType: `text/calendar; charset=utf-8; method=${method}`,
    content: calendar.toString(),
  };
}

/** Calendars apply an update or a cancellation only to an invitation that names their owner. */
export function createCalendarAttachment(
  context: AppContext,
  userId: string,
  entry: CalendarEntry,
): MailAttachment {
  const { email } = getUser(context, userId);
  const method = entry.isCancelled ? ICalCalendarMethod.CANCEL : ICalCalendarMethod.REQUEST;
  return renderCalendarFile(context, method, entry, {
    sequence: incrementSequence(context),
    organizer: { name: 'Housewarm', email: context.supportEmail },
    attendees: email ? [{ email, status: ICalAttendeeStatus.ACCEPTED, rsvp: false }] : [],
  });
}

/** Writes nothing. Its SEQUENCE is 0, so every mailed file with the same id is newer. */
export function createCalendarDownload(context: AppContext, entry: CalendarEntry): MailAttachment {
  return renderCalendarFile(context, ICalCalendarMethod.PUBLISH, entry);
}
