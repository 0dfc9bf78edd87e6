import type { IconName } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';
import type { NotificationType } from '@/server/src/shared/notification-types';

export const ALERT_TITLES: Record<NotificationType, string> = {
  newEvent: 'New event',
  promoted: 'Off the waitlist',
  newFollower: 'New follower',
  mutual: 'It’s mutual',
  eventCancelled: 'Event cancelled',
  eventChanged: 'Change of plans',
  eventReminder: 'Coming up',
};

const PERSON_COLORS = { fill: 'personAccent', content: 'onPerson' } as const;
const EVENT_COLORS = { fill: 'eventAccent', content: 'onEvent' } as const;

export const NOTIFICATION_BADGES: Record<
  NotificationType,
  { icon: IconName; fill: ColorName; content: ColorName }
> = {
  newEvent: { icon: 'calendar', ...EVENT_COLORS },
  promoted: { icon: 'checkmark', fill: 'success', content: 'onSuccess' },
  newFollower: { icon: 'person', ...PERSON_COLORS },
  mutual: { icon: 'people', ...PERSON_COLORS },
  eventCancelled: { icon: 'close', fill: 'danger', content: 'onDanger' },
  eventChanged: { icon: 'swap-horizontal', fill: 'accent', content: 'onAccent' },
  eventReminder: { icon: 'alarm', ...EVENT_COLORS },
};
