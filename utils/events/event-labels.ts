import type { IconName } from '@/constants/icons';

type ActionLabel = { label: string; icon?: IconName; offlineAction?: string };

export const EVENT_ACTION_LABELS = {
  rsvp: { label: 'RSVP', icon: 'ticket', offlineAction: 'RSVP' },
  joinWaitlist: { label: 'Join waitlist', icon: 'hourglass', offlineAction: 'join the waitlist' },
  takeSeat: { label: 'Take the seat', icon: 'ticket', offlineAction: 'take the seat' },
  cancelRsvp: { label: 'Cancel RSVP', offlineAction: 'cancel your RSVP' },
  leaveWaitlist: { label: 'Leave waitlist', offlineAction: 'leave the waitlist' },
  askToJoin: { label: 'Ask to join', icon: 'hand-left', offlineAction: 'ask to join' },
  withdrawRequest: { label: 'Withdraw', offlineAction: 'withdraw your request' },
  showCode: { label: 'Show my code', icon: 'keypad' },
  addToCalendar: { label: 'Add to calendar', icon: 'calendar' },
  share: { label: 'Share', icon: 'share-outline' },
  showDoorCode: { label: 'Door QR code', icon: 'qr-code' },
  openPoster: { label: 'Print a poster', icon: 'print', offlineAction: 'open the poster' },
  browseEvents: { label: 'Find another event' },
  openLiveRound: { label: 'Open live round', icon: 'radio' },
  openMetProfiles: { label: 'People I met', icon: 'people' },
  edit: { label: 'Edit', icon: 'create-outline', offlineAction: 'edit this event' },
  publish: { label: 'Publish', icon: 'paper-plane', offlineAction: 'publish' },
  deleteDraft: { label: 'Delete draft', icon: 'trash', offlineAction: 'delete this draft' },
  messageGuests: {
    label: 'Message guests',
    icon: 'megaphone',
    offlineAction: 'message your guests',
  },
  openAttendeeList: { label: 'Guest list', icon: 'people' },
  openCheckIn: { label: 'Check-in', icon: 'checkmark-done' },
  correctAttendance: { label: 'Correct attendance', icon: 'checkmark-done' },
  openRounds: { label: 'Rounds', icon: 'timer' },
  openSummary: { label: 'Summary', icon: 'stats-chart' },
  hostAgain: { label: 'Host again', icon: 'repeat', offlineAction: 'create an event' },
} as const satisfies Record<string, ActionLabel>;

export type EventAction = keyof typeof EVENT_ACTION_LABELS;
