import type { IconName } from '@/constants/icons';
import type { Tone } from '@/constants/theme';
import type { EventAction } from '@/utils/events/event-labels';

export type ParticipationLabel = {
  tone: Tone;
  icon: IconName;
  /** "{position}" is replaced with waitlistPos. */
  title: string;
  message: string;
  primaryAction?: EventAction;
  secondaryAction?: EventAction;
  /** Listed under the event's details. */
  otherActions?: readonly EventAction[];
};

const GOING = { tone: 'success', icon: 'checkmark-circle', title: 'You’re going' } as const;
const WAITLISTED = {
  tone: 'accent',
  icon: 'hourglass',
  title: 'You’re #{position} on the waitlist',
} as const;
const ENDED = { tone: 'neutral', icon: 'moon', title: 'This event has ended' } as const;
const CANCELLED = {
  tone: 'danger',
  icon: 'close-circle',
  title: 'This event was cancelled',
} as const;
const HOSTING = { tone: 'event', icon: 'star', title: 'You’re hosting' } as const;
const HOSTED = {
  ...ENDED,
  message: 'Thanks for hosting',
  primaryAction: 'hostAgain',
  secondaryAction: 'openSummary',
} as const;

/** What Event Detail says and offers for each combination of event status, RSVP state and role. */
export const PARTICIPATION_LABELS = {
  open: {
    tone: 'event',
    icon: 'information-circle',
    title: 'No RSVP yet',
    message: 'You can cancel until it starts',
    primaryAction: 'rsvp',
  },
  full: {
    tone: 'accent',
    icon: 'hourglass',
    title: 'This event is full',
    message: 'Seats can still free up',
    primaryAction: 'joinWaitlist',
  },
  doorOpen: {
    tone: 'event',
    icon: 'radio',
    title: 'Happening now',
    message: 'The host can still let you in',
    primaryAction: 'askToJoin',
  },
  atDoor: {
    tone: 'accent',
    icon: 'hand-left',
    title: 'At the door',
    message: 'The host has your request',
    primaryAction: 'showCode',
    secondaryAction: 'withdrawRequest',
  },
  removed: {
    tone: 'neutral',
    icon: 'exit',
    title: 'The host removed your RSVP',
    message: 'You can’t rejoin this event',
    secondaryAction: 'browseEvents',
  },
  roundsMissed: {
    ...ENDED,
    title: 'The rounds are over',
    message: 'Catch the next one',
    secondaryAction: 'browseEvents',
  },
  roundsFinished: {
    tone: 'success',
    icon: 'sparkles',
    title: 'The rounds are over',
    message: 'See who you met',
    primaryAction: 'openMetProfiles',
  },
  confirmed: {
    ...GOING,
    message: 'You can cancel until it starts',
    primaryAction: 'addToCalendar',
    secondaryAction: 'cancelRsvp',
  },
  confirmedAtCheckIn: {
    ...GOING,
    message: 'Check in with the host',
    primaryAction: 'openLiveRound',
    secondaryAction: 'cancelRsvp',
  },
  confirmedWhileLive: {
    ...GOING,
    title: 'It has started',
    message: 'Check in with the host',
    primaryAction: 'openLiveRound',
  },
  checkedIn: {
    ...GOING,
    title: 'You’re checked in',
    message: 'Enjoy the evening',
    primaryAction: 'openLiveRound',
  },
  departed: {
    tone: 'neutral',
    icon: 'exit',
    title: 'You’ve left',
    message: 'The host can check you back in',
    primaryAction: 'openLiveRound',
  },
  waitlisted: {
    ...WAITLISTED,
    message: 'We’ll tell you if you get a seat',
    secondaryAction: 'leaveWaitlist',
  },
  waitlistedPastCutoff: {
    ...WAITLISTED,
    message: 'A free seat now goes to whoever takes it first',
    secondaryAction: 'leaveWaitlist',
  },
  waitlistedWithCapacity: {
    ...WAITLISTED,
    tone: 'event',
    icon: 'sparkles',
    message: 'A seat is free: first come, first served',
    primaryAction: 'takeSeat',
    secondaryAction: 'leaveWaitlist',
  },
  waitlistedAtCheckIn: {
    ...WAITLISTED,
    message: 'At the venue? The host may have a seat',
    primaryAction: 'showCode',
    secondaryAction: 'leaveWaitlist',
  },
  waitlistedWhileLive: {
    ...WAITLISTED,
    message: 'It has started, so only the host can let you in',
    primaryAction: 'askToJoin',
    secondaryAction: 'showCode',
  },
  attended: {
    ...GOING,
    title: 'You were there',
    message: 'Stay in touch with the people you liked',
    primaryAction: 'openMetProfiles',
  },
  noShow: { ...ENDED, message: 'You weren’t checked in', secondaryAction: 'browseEvents' },
  ended: { ...ENDED, message: 'Catch the next one', secondaryAction: 'browseEvents' },
  cancelled: {
    ...CANCELLED,
    message: 'Everyone with an RSVP has been told',
    secondaryAction: 'browseEvents',
  },
  cancelledAfterCheckIn: {
    ...CANCELLED,
    message: 'You can still follow the people you met',
    primaryAction: 'openMetProfiles',
  },
  formerHostDraft: {
    tone: 'neutral',
    icon: 'create',
    title: 'Draft',
    message: 'Only hosts can publish',
    secondaryAction: 'browseEvents',
  },
  hostDraft: {
    tone: 'neutral',
    icon: 'create',
    title: 'Draft',
    message: 'Publishing tells people nearby',
    primaryAction: 'publish',
    secondaryAction: 'edit',
    otherActions: ['deleteDraft'],
  },
  hostPublished: {
    ...HOSTING,
    message: 'Open for RSVPs',
    primaryAction: 'openAttendeeList',
    secondaryAction: 'edit',
    otherActions: ['showDoorCode', 'openPoster', 'messageGuests', 'addToCalendar', 'hostAgain'],
  },
  hostAtCheckIn: {
    ...HOSTING,
    message: 'Check-in is open',
    primaryAction: 'openCheckIn',
    secondaryAction: 'edit',
    otherActions: ['showDoorCode', 'messageGuests', 'openRounds'],
  },
  hostLive: {
    ...HOSTING,
    tone: 'success',
    icon: 'radio',
    message: 'Happening now',
    primaryAction: 'openRounds',
    secondaryAction: 'openCheckIn',
    otherActions: ['showDoorCode', 'messageGuests', 'edit'],
  },
  hostRecentlyEnded: { ...HOSTED, otherActions: ['openMetProfiles', 'correctAttendance'] },
  hostEnded: { ...HOSTED, otherActions: ['openMetProfiles'] },
  hostCancelled: {
    ...CANCELLED,
    message: 'Everyone with an RSVP has been told',
    primaryAction: 'hostAgain',
  },
} as const satisfies Record<string, ParticipationLabel>;

export type Participation = keyof typeof PARTICIPATION_LABELS;
