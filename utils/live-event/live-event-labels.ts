import type { IconName } from '@/constants/icons';

export const PICK_DISCLOSURE = 'A match shares contact details';

export type AttendeeStatusLabel = {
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
    message: 'Show this screen to check in. Your tables will then show here.',
  },
  waitlisted: {
    title: 'You’re on the waitlist',
    message: 'If you’re at the venue, show this screen to the host. They may have a free seat.',
  },
  notJoined: {
    icon: 'hand-left',
    title: 'It has started',
    message: 'If you’re at the venue, ask to join. The host lets people in while there’s room.',
  },
  atDoor: {
    title: 'At the door',
    message: 'The host has your request. Show them this screen, and they can let you in.',
  },
  removed: {
    icon: 'exit',
    title: 'The host removed your RSVP',
    message: 'You can’t rejoin this event, but you’re welcome at others.',
  },
  awaitingFirstRound: {
    icon: 'checkmark-circle',
    title: 'You’re checked in',
    message: 'Keep the app open. Your phone will buzz when your first table is ready.',
  },
  awaitingNextRound: {
    icon: 'checkmark-circle',
    title: 'You’re checked in',
    message: 'You’ll join the next round. Keep the app open, and your phone will buzz.',
  },
  awaitingFinish: {
    icon: 'checkmark-circle',
    title: 'You’re checked in',
    message: 'This is the last round. When it’s over, you’ll see everyone who came.',
  },
  followingPlan: {
    title: 'Your planned tables',
    message: 'Listen for the host to call each round.',
  },
  withoutPlan: {
    title: 'Ask the host what’s next',
    message: 'No further table is planned for you.',
  },
  unpaired: {
    icon: 'cafe',
    title: 'You sit this one out',
    message: 'Grab a drink. Keep the app open, and your phone will buzz when the round changes.',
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
    message:
      'Thanks for coming. Follow the people you liked, and you can message if they follow back.',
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
