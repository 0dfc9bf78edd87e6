import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import { NOTIFICATION_TYPES, type NotificationType } from '@/server/src/shared/notification-types';

/** 'unknown' stands for any type that a newer server has added. */
type DisplayType = NotificationType | 'unknown';
type NotificationBadge = { icon: IconName; fill: ColorName; content: ColorName };

const ALERT_TITLES: Record<DisplayType, string> = {
  newEvent: 'New event',
  promoted: 'Off the waitlist',
  newFollower: 'New follower',
  mutual: 'It’s mutual',
  eventCancelled: 'Event cancelled',
  eventChanged: 'Change of plans',
  eventReminder: 'Coming up',
  hostMessage: 'From your host',
  rsvpRemoved: 'RSVP removed',
  viewingReminder: 'Coming up',
  viewingCancelled: 'Called off',
  stillLooking: 'Your search',
  unknown: 'Something new',
};

const PERSON_COLORS = { fill: 'personAccent', content: 'onPerson' } as const;
const EVENT_COLORS = { fill: 'eventAccent', content: 'onEvent' } as const;

const NOTIFICATION_BADGES: Record<DisplayType, NotificationBadge> = {
  newEvent: { icon: 'calendar', ...EVENT_COLORS },
  promoted: { icon: 'checkmark', fill: 'success', content: 'onSuccess' },
  newFollower: { icon: 'person', ...PERSON_COLORS },
  mutual: { icon: 'people', ...PERSON_COLORS },
  eventCancelled: { icon: 'close', fill: 'danger', content: 'onDanger' },
  eventChanged: { icon: 'swap-horizontal', fill: 'accent', content: 'onAccent' },
  eventReminder: { icon: 'alarm', ...EVENT_COLORS },
  hostMessage: { icon: 'megaphone', fill: 'accent', content: 'onAccent' },
  rsvpRemoved: { icon: 'close', fill: 'danger', content: 'onDanger' },
  viewingReminder: { icon: 'alarm', ...PERSON_COLORS },
  viewingCancelled: { icon: 'close', fill: 'danger', content: 'onDanger' },
  stillLooking: { icon: 'search', fill: 'accent', content: 'onAccent' },
  unknown: { icon: 'notifications', fill: 'accent', content: 'onAccent' },
};

export function isKnownNotificationType(type: string): type is NotificationType {
  return NOTIFICATION_TYPES.some((knownType) => knownType === type);
}

function getDisplayType(type: string): DisplayType {
  return isKnownNotificationType(type) ? type : 'unknown';
}

export function getAlertTitle(type: string): string {
  return ALERT_TITLES[getDisplayType(type)];
}

export function getNotificationBadge(type: string): NotificationBadge {
  return NOTIFICATION_BADGES[getDisplayType(type)];
}
