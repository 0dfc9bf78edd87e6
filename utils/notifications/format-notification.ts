import { HOUR_MS, MINUTE_MS } from '@/server/src/shared/durations';
import { normalizeSingleLineText } from '@/server/src/shared/text';
import type { EventSummary, NotificationRecord } from '@/types/api.generated';
import { formatEventChange } from '@/utils/notifications/format-event-change';
import { isKnownNotificationType } from '@/utils/notifications/notification-labels';
import { formatCount } from '@/utils/text/format-number';
import { type ClockSettings, formatDate, formatTime } from '@/utils/time/format-time';
import { countCalendarDays } from '@/utils/time/zoned-time';

const DAYS_PER_WEEK = 7;
const MAX_EXCERPT_LENGTH = 140;

export type NotificationContent = Pick<
  NotificationRecord,
  'type' | 'event' | 'hostMessage' | 'eventChange' | 'profile' | 'viewing'
>;

/** The parts of one message, in reading order. */
type NotificationText = { prefix?: string; emphasis: string; suffix: string };

/** "Sunday" within the coming week, and otherwise "Jan 23". */
function formatEventDay({ startsAt, timeZone }: EventSummary, now: number): string {
  const dayCount = countCalendarDays(now, Date.parse(startsAt), timeZone);
  const isInComingWeek = dayCount >= 0 && dayCount < DAYS_PER_WEEK;
  return formatDate(startsAt, timeZone, isInComingWeek ? 'weekday' : 'day');
}

function createExcerpt(text: string): string {
  const characters = Array.from(normalizeSingleLineText(text));
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}

function describeFollow({ type, profile }: NotificationContent): NotificationText {
  const name = profile?.firstName ?? 'Someone';
  if (type === 'newFollower') return { emphasis: name, suffix: ' followed you.' };
  const suffix = profile?.hasContactText ? ' Contact details are now open.' : '';
  return profile?.isMutual
    ? { emphasis: `You and ${name} follow each other.`, suffix }
    : { prefix: 'You and ', emphasis: name, suffix: ' followed each other.' };
}

function describeViewing(
  { type, profile, viewing }: NotificationContent,
  clock: ClockSettings,
): NotificationText {
  if (!viewing) return { emphasis: 'This viewing', suffix: ' is no longer available.' };
  const { startsAt, timeZone } = viewing;
  const emphasis = `${formatDate(startsAt, timeZone, 'short')} at ${formatTime(startsAt, clock, timeZone)}`;
  return type === 'viewingCancelled'
    ? {
        prefix: 'Your viewing or meet-up on ',
        emphasis,
        suffix: ' is cancelled. If it’s in your calendar, remove it.',
      }
    : { prefix: `You and ${profile?.firstName} agreed to meet on `, emphasis, suffix: '.' };
}

export function describeNotification(
  notification: NotificationContent,
  now: number,
  clock: ClockSettings,
): NotificationText {
  const { type, event, eventChange } = notification;
  if (!isKnownNotificationType(type))
    return { emphasis: 'There’s something new for you.', suffix: ' Update Housewarm to see it.' };
  if (type === 'newFollower' || type === 'mutual') return describeFollow(notification);
  if (type === 'viewingReminder' || type === 'viewingCancelled')
    return describeViewing(notification, clock);
  if (type === 'stillLooking')
    return {
      emphasis: 'Still looking?',
      suffix: ' Your move-in dates passed. Choose new ones to stay in Discover.',
    };
  if (!event) return { emphasis: 'This event', suffix: ' is no longer available.' };

  const { title, venueName, neighborhoodLabel } = event;
  const day = formatEventDay(event, now);
  const start = `${day} at ${formatTime(event.startsAt, clock, event.timeZone)}`;
  switch (type) {
    case 'newEvent':
      return {
        prefix: 'New near you: ',
        emphasis: title,
        suffix: ` in ${neighborhoodLabel} on ${day}.`,
      };
    case 'promoted':
      return { emphasis: 'You’re in!', suffix: ` A seat opened up at ${title} on ${day}.` };
    case 'hostMessage':
      return notification.hostMessage
        ? { emphasis: title, suffix: `: “${createExcerpt(notification.hostMessage.text)}”` }
        : { prefix: 'A message about ', emphasis: title, suffix: ' is no longer available.' };
    case 'rsvpRemoved':
      return { prefix: 'The host removed your RSVP to ', emphasis: title, suffix: ` on ${day}.` };
    case 'eventCancelled':
      return { emphasis: title, suffix: ` on ${day} was cancelled by the host.` };
    case 'eventChanged': {
      // A record that release 1.0.0 stored has no eventChange.
      const details = eventChange
        ? formatEventChange(eventChange.changedFields, { ...event, ...eventChange }, clock)
        : `It’s ${start}, at ${venueName}.`;
      return { emphasis: title, suffix: ` has changed. ${details}` };
    }
    case 'eventReminder':
      return Date.parse(event.startsAt) > now
        ? { emphasis: title, suffix: ` starts ${start}, at ${venueName}.` }
        : { emphasis: title, suffix: ` was set for ${start}, at ${venueName}.` };
  }
}

export function joinNotificationText({ prefix = '', emphasis, suffix }: NotificationText): string {
  return prefix + emphasis + suffix;
}

/** "12 min ago", "3 hours ago", "Yesterday", "Monday" or "Jan 8". */
export function formatRelativeTime(timestamp: string, now: number, timeZone: string): string {
  const time = Date.parse(timestamp);
  const ageMs = now - time;
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;

  const dayCount = countCalendarDays(time, now, timeZone);
  if (dayCount === 0) return `${formatCount(Math.floor(ageMs / HOUR_MS), 'hour')} ago`;
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < DAYS_PER_WEEK) return formatDate(time, timeZone, 'weekday');
  return formatDate(time, timeZone, 'day');
}
