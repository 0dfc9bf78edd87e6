import type { IconName } from '@/constants/icons';

type AttendeeStatusLabel = {
  /** Without an icon, the screen shows the attendee code. */
  icon?: IconName;
  title: string;
  message: string;
};

/** What the live round says to an attendee who has no table. */
export const ATTENDEE_STATUS_LABELS = {
  checkInNotOpen: {
    icon: 'time',
    title: 'You’re early',
    message: 'Check-in opens 30 minutes before the start. Your table will show here.',
  },
  notCheckedIn: {
    title: 'Say hello to the host',
    message: 'Show this screen to check in, and you’ll get a table in the next round.',
  },
  waitlisted: {
    title: 'You’re on the waitlist',
    message: 'If you’re at the venue, show this screen to the host. They may have a free seat.',
  },
  awaitingFirstRound: {
    icon: 'checkmark-circle',
    title: 'You’re checked in',
    message: 'Keep this screen open. Your phone will buzz when your first table is ready.',
  },
  awaitingNextRound: {
    icon: 'checkmark-circle',
    title: 'You’re checked in',
    message: 'You’ll join the next round. Keep this screen open, and your phone will buzz.',
  },
  unpaired: {
    icon: 'cafe',
    title: 'You sit this one out',
    message:
      'Grab a drink. Keep this screen open, and your phone will buzz when the round changes.',
  },
  departed: {
    icon: 'walk',
    title: 'You’ve left for the evening',
    message:
      'Still here? Ask the host to check you back in. You’ll see who you met after the last round.',
  },
  finished: {
    icon: 'sparkles',
    title: 'That’s a wrap',
    message: 'Follow the people you liked. If they follow you back, you can swap contact details.',
  },
  missed: {
    icon: 'moon',
    title: 'The rounds are over',
    message: 'You weren’t checked in. If you came, the host can correct that within 24 hours.',
  },
  cancelled: {
    icon: 'close-circle',
    title: 'This event was cancelled',
    message: 'There won’t be any more rounds.',
  },
} as const satisfies Record<string, AttendeeStatusLabel>;

export type AttendeeStatus = keyof typeof ATTENDEE_STATUS_LABELS;
