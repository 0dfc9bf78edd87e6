export const NOTIFICATION_TYPES = [
  'newEvent',
  'promoted',
  'newFollower',
  'mutual',
  'eventCancelled',
  'eventChanged',
  'eventReminder',
  'rsvpRemoved',
  'hostMessage',
  'stillLooking',
  'viewingReminder',
  'viewingCancelled',
] as const;

export type NotificationType = (typeof NOTIFICATION_TYPES)[number];
