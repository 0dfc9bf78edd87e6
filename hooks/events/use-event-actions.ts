import { useRouter } from 'expo-router';
import { useState } from 'react';

import type { EventAction } from '@/constants/event-labels';
import { useEventExport } from '@/hooks/events/use-event-export';
import { usePublishEvent } from '@/hooks/events/use-event-lifecycle';
import { useCreateRsvp } from '@/hooks/events/use-rsvp';
import type { Event } from '@/services/api/generated/ApiSchema';

export type EventActions = ReturnType<typeof useEventActions>;

/** The handler of each control on Event Detail, and the state of the request that one started. */
export function useEventActions(event: Event) {
  const router = useRouter();
  const rsvpCreation = useCreateRsvp(event);
  const publication = usePublishEvent();
  const { addToCalendar, shareEvent } = useEventExport(event);
  const [openDialog, setOpenDialog] = useState<'cancelRsvp' | 'deleteDraft' | null>(null);

  function confirmCancellation() {
    rsvpCreation.clearError();
    setOpenDialog('cancelRsvp');
  }

  function openEditor() {
    publication.reset();
    router.navigate(`/events/${event.id}/edit`);
  }

  const handlers: Record<EventAction, () => void> = {
    rsvp: rsvpCreation.createRsvp,
    joinWaitlist: rsvpCreation.createRsvp,
    takeSeat: rsvpCreation.createRsvp,
    cancelRsvp: confirmCancellation,
    leaveWaitlist: confirmCancellation,
    addToCalendar,
    share: shareEvent,
    browseEvents: () => router.dismissTo('/events'),
    openLiveRound: () => router.navigate(`/events/${event.id}/live`),
    openMetProfiles: () => router.navigate(`/events/${event.id}/people`),
    edit: openEditor,
    publish: () => publication.mutate(event.id),
    deleteDraft: () => setOpenDialog('deleteDraft'),
    openAttendeeList: () => router.navigate(`/events/${event.id}/check-in`),
    openCheckIn: () => router.navigate(`/events/${event.id}/check-in`),
    correctAttendance: () => router.navigate(`/events/${event.id}/check-in`),
    openRounds: () => router.navigate(`/events/${event.id}/rounds`),
    openSummary: () => router.navigate(`/events/${event.id}/summary`),
    hostAgain: () => router.navigate({ pathname: '/events/new', params: { copyFrom: event.id } }),
  };

  return {
    handlers,
    isPending: rsvpCreation.isPending || publication.isPending,
    error: event.status === 'draft' ? publication.error : rsvpCreation.error,
    openDialog,
    closeDialog: () => setOpenDialog(null),
  };
}
