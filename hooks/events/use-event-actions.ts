import { useState } from 'react';

import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useEventExport } from '@/hooks/events/use-event-export';
import { useCreateRsvp } from '@/hooks/events/use-rsvp';
import type { Event } from '@/types/api.generated';
import type { EventAction } from '@/utils/events/event-labels';

export type EventActions = ReturnType<typeof useEventActions>;

/** The handler of each control on Event Detail, and the state of the request that one started. */
export function useEventActions(event: Event) {
  const navigation = useStackNavigation();
  const rsvpCreation = useCreateRsvp(event);
  const { addToCalendar, shareEvent, openPoster } = useEventExport(event);
  const [openDialog, setOpenDialog] = useState<
    'cancelRsvp' | 'deleteDraft' | 'doorCode' | 'messageGuests' | 'publish' | null
  >(null);

  function confirmCancellation() {
    rsvpCreation.clearError();
    setOpenDialog('cancelRsvp');
  }

  const handlers: Record<EventAction, () => void> = {
    rsvp: rsvpCreation.createRsvp,
    joinWaitlist: rsvpCreation.createRsvp,
    takeSeat: rsvpCreation.createRsvp,
    askToJoin: rsvpCreation.createRsvp,
    withdrawRequest: confirmCancellation,
    cancelRsvp: confirmCancellation,
    leaveWaitlist: confirmCancellation,
    addToCalendar,
    share: () => void shareEvent(),
    showDoorCode: () => setOpenDialog('doorCode'),
    openPoster,
    browseEvents: () => navigation.popTo('Tabs', { screen: 'Events' }),
    openLiveRound: () => navigation.navigate('LiveRound', { eventId: event.id }),
    showCode: () => navigation.navigate('LiveRound', { eventId: event.id }),
    openMetProfiles: () => navigation.navigate('MetProfiles', { eventId: event.id }),
    edit: () => navigation.navigate('EditEvent', { eventId: event.id }),
    publish: () => setOpenDialog('publish'),
    deleteDraft: () => setOpenDialog('deleteDraft'),
    messageGuests: () => setOpenDialog('messageGuests'),
    openAttendeeList: () => navigation.navigate('CheckIn', { eventId: event.id }),
    openCheckIn: () => navigation.navigate('CheckIn', { eventId: event.id }),
    correctAttendance: () => navigation.navigate('CheckIn', { eventId: event.id }),
    openRounds: () => navigation.navigate('Rounds', { eventId: event.id }),
    openSummary: () => navigation.navigate('HostSummary', { eventId: event.id }),
    hostAgain: () => navigation.navigate('NewEvent', { copyFrom: event.id }),
  };

  return {
    handlers,
    rsvpCreation,
    shareEvent,
    openDialog,
    closeDialog: () => setOpenDialog(null),
  };
}
