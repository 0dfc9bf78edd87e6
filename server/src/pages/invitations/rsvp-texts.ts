import type { Invitation } from '../../features/invitations/invitation-view';

const RSVP_TEXTS = {
  available: {
    button: { label: 'Save my seat', icon: 'ticket' },
    title: 'Save your seat',
    outcome: 'the seat is yours',
  },
  full: {
    button: { label: 'Join waitlist', icon: 'hourglass' },
    title: 'Join the waitlist',
    outcome: 'you’re in line',
  },
  live: {
    button: { label: 'I’m at the door', icon: 'location' },
    title: 'Ask to come in',
    outcome: 'the host sees your name',
  },
} as const;

export function getRsvpTexts({ status, isFull }: Invitation) {
  if (status === 'live') return RSVP_TEXTS.live;
  return isFull ? RSVP_TEXTS.full : RSVP_TEXTS.available;
}
