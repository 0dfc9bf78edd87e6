import { formatChangedFields, type TimeAndVenueField } from '../../shared/event-changes';
import type { EventRecord } from '../events/event-records';
import { type RenderedMail, renderMail } from '../mail/mail-layout';

const EVENT_MAIL_TEXTS = {
  promoted: {
    subjectPrefix: 'You’re in',
    heading: 'A seat opened up',
    introduction: 'You’ve moved off the waitlist, and the seat is yours.',
    closing: 'Can’t make it? Cancel in the app so the next person can come.',
  },
  eventChanged: {
    subjectPrefix: 'New time or venue',
    heading: 'Your event has changed',
    introduction: 'The host changed the {changedFields}. Here are the new details.',
    closing: 'Your RSVP still stands. If this no longer suits you, cancel in the app.',
  },
  eventCancelled: {
    subjectPrefix: 'Cancelled',
    heading: 'Your event was cancelled',
    introduction: 'Sorry, this evening is no longer happening.',
    closing: 'Open Housewarm to find another event near you.',
  },
};

export type MailedNotificationType = keyof typeof EVENT_MAIL_TEXTS;

export function renderEventMail(
  type: MailedNotificationType,
  event: EventRecord,
  changedFields: TimeAndVenueField[] = [],
): RenderedMail {
  const { subjectPrefix, ...texts } = EVENT_MAIL_TEXTS[type];
  const timeFormat = new Intl.DateTimeFormat('en-US', {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZone: event.timeZone,
    timeZoneName: 'short',
  });
  return renderMail({
    ...texts,
    introduction: texts.introduction.replace('{changedFields}', formatChangedFields(changedFields)),
    subject: `${subjectPrefix}: ${event.title}`,
    highlightLines: [
      event.title,
      `Starts ${timeFormat.format(event.startsAt)}`,
      `Ends ${timeFormat.format(event.endsAt)}`,
      `${event.venueName}, ${event.venueAddress}`,
    ],
  });
}
