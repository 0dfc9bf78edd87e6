import { getViewingNoun, VIEWING_DURATION_MS } from '../../shared/viewings';
import type { AppContext } from '../app-context';
import { createCalendarAttachment } from '../mail/calendar-file';
import type { MailFact } from '../mail/mail-content';
import { renderMail } from '../mail/mail-layout';
import { enqueueMail } from '../mail/mail-outbox';
import { createTimeFact } from '../mail/time-fact';
import { createConversationUrl } from '../messages/conversation-link';
import type { Viewing } from '../messages/message-records';
import { enqueueOptionalMail } from '../notifications/optional-mail';
import { getProfileRecord } from '../profiles/profile-records';
import { getOtherParticipantId, listParticipantIds } from './viewing-records';

function getSchedule({ id, startsAt, timeZone }: Viewing) {
  return { id, startsAt, endsAt: startsAt + VIEWING_DURATION_MS, timeZone };
}

/** Returns the parts that the mails to userId about an accepted viewing share. */
function describeViewing(context: AppContext, viewing: Viewing, userId: string) {
  const otherUserId = getOtherParticipantId(viewing, userId);
  const { firstName } = getProfileRecord(context, otherUserId).fields;
  const schedule = getSchedule(viewing);
  const location = viewing.address ?? viewing.videoUrl ?? '';
  const locationFact: MailFact = viewing.address
    ? { icon: 'location', title: 'In person', detail: location }
    : { icon: 'video', title: 'Video call', detail: location };
  return {
    name: `${getViewingNoun(viewing)} with ${firstName}`,
    location,
    facts: [createTimeFact(schedule, context.clock.now()), locationFact],
    url: createConversationUrl(context, otherUserId),
    outboxOptions: { userId, mentionedUserIds: [otherUserId], expiresAt: schedule.endsAt },
  };
}

export function sendAcceptanceMail(context: AppContext, viewing: Viewing): void {
  for (const userId of listParticipantIds(viewing)) {
    const { name, location, facts, url, outboxOptions } = describeViewing(context, viewing, userId);
    const mail = renderMail(context, {
      subject: `Confirmed: your ${name}`,
      heading: 'It’s a plan',
      badge: { label: 'Confirmed', tone: 'success' },
      paragraphs: [`Your ${name} is confirmed. The attached file adds it to your calendar.`],
      facts,
      button: { label: 'Open the conversation', url },
      note: viewing.address
        ? 'Tell a friend where you’re going, and always see the room before you pay anything.'
        : 'Always see the room in person before you pay anything.',
    });
    const entry = { ...getSchedule(viewing), title: `Housewarm ${name}`, location };
    const attachments = [createCalendarAttachment(context, userId, entry)];
    enqueueMail(context, { ...mail, ...outboxOptions, attachments });
  }
}

export function sendReminderMail(context: AppContext, viewing: Viewing, userId: string): void {
  const { name, facts, url, outboxOptions } = describeViewing(context, viewing, userId);
  enqueueOptionalMail(context, {
    ...outboxOptions,
    requiredSetting: 'eventReminder',
    content: {
      subject: `Reminder: your ${name}`,
      heading: 'A quick reminder',
      paragraphs: [`Your ${name} is coming up.`],
      facts,
      button: { label: 'Open the conversation', url },
      note: 'Can’t make it? You can cancel in the conversation.',
    },
  });
}

/** Names no user and no place, so that no block, ban or deletion changes or discards it. */
export function sendCancellationMail(context: AppContext, viewing: Viewing): void {
  const schedule = getSchedule(viewing);
  const timeFact = createTimeFact(schedule, context.clock.now());
  const mail = renderMail(context, {
    subject: `Cancelled: your viewing or meet-up on ${timeFact.title}`,
    heading: 'It’s called off',
    badge: { label: 'Cancelled', tone: 'danger' },
    paragraphs: ['Your viewing or meet-up at this time is no longer happening.'],
    facts: [timeFact],
  });
  const entry = { ...schedule, title: 'Cancelled', location: '', isCancelled: true };
  for (const userId of listParticipantIds(viewing)) {
    const attachments = [createCalendarAttachment(context, userId, entry)];
    enqueueMail(context, { userId, ...mail, attachments, expiresAt: schedule.endsAt });
  }
}
