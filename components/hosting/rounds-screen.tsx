import { useState } from 'react';

import { CheckInNotice } from '@/components/hosting/check-in-notice';
import { ConnectionBanner } from '@/components/hosting/connection-banner';
import { EventEndNotice } from '@/components/hosting/event-end-notice';
import { FinishRoundsDialog } from '@/components/hosting/finish-rounds-dialog';
import { FirstRoundButton } from '@/components/hosting/first-round-button';
import { type HostContentProps, HostScreen } from '@/components/hosting/host-screen';
import { PlanNotices } from '@/components/hosting/plan-notices';
import { RoundButtons } from '@/components/hosting/round-buttons';
import { RoundCard } from '@/components/hosting/round-card';
import { RoundPairList } from '@/components/hosting/round-pair-list';
import { RoundSettingsSheet } from '@/components/hosting/round-settings-sheet';
import { DeferredContent } from '@/components/ui/deferred-content';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { ScreenFooter } from '@/components/ui/screen';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useWakeLock } from '@/hooks/live-event/use-live-event';
import { useRoundHaptics } from '@/hooks/live-event/use-round-haptics';
import { getArrivedLabel } from '@/utils/hosting/attendance-counts';
import { groupAttendees } from '@/utils/hosting/attendee-list';
import { hasEventEnded } from '@/utils/live-event/round-timing';
import { formatCount } from '@/utils/text/format-number';

function RoundsContent({ hostedEvent }: HostContentProps) {
  const { event, attendees, roundPhase, checkInPhase } = hostedEvent;
  const navigation = useStackNavigation();
  const [openModal, setOpenModal] = useState<'settings' | 'finish'>();
  useRoundHaptics(hostedEvent);
  useWakeLock(hostedEvent);

  const groups = groupAttendees(attendees);
  const arrivedLabel = getArrivedLabel(groups, hasEventEnded(checkInPhase)).toLowerCase();
  const hasActiveRound = roundPhase !== 'notStarted' && roundPhase !== 'finished';
  const canChangeSettings = roundPhase !== 'finished' || checkInPhase === 'open';
  const openCheckIn = () => navigation.navigate('CheckIn', { eventId: event.id });
  const openSettings = () => setOpenModal('settings');
  const confirmFinish = () => setOpenModal('finish');
  const closeModal = () => setOpenModal(undefined);

  const actionList = (
    <RowGroup>
      <ListRow
        icon="person-add"
        tone="event"
        title="Check-in"
        subtitle={`${groups.arrived.length} of ${groups.admitted.length} ${arrivedLabel}`}
        onPress={openCheckIn}
      />
      {canChangeSettings && (
        <ListRow
          icon="options"
          tone="event"
          title="Rounds and length"
          subtitle={`${formatCount(event.roundCount, 'round')} of ${event.roundMinutes} min`}
          onPress={openSettings}
        />
      )}
      {hasActiveRound && (
        <ListRow
          icon="flag"
          tone="event"
          title="Finish early"
          subtitle="Lets everyone see who they met"
          onPress={confirmFinish}
        />
      )}
    </RowGroup>
  );

  const header = (
    <>
      <ConnectionBanner hostedEvent={hostedEvent} />
      <RoundCard
        liveEvent={hostedEvent}
        onOpenCheckIn={openCheckIn}
        onOpenSettings={openSettings}
      />
      <CheckInNotice liveEvent={hostedEvent} />
      {roundPhase !== 'finished' && (
        <>
          <EventEndNotice liveEvent={hostedEvent} />
          <PlanNotices hostedEvent={hostedEvent} />
        </>
      )}
    </>
  );

  return (
    <>
      <RoundPairList
        hostedEvent={hostedEvent}
        header={header}
        footer={<DeferredContent>{actionList}</DeferredContent>}
      />
      <ScreenFooter>
        {roundPhase === 'notStarted' ? (
          <FirstRoundButton hostedEvent={hostedEvent} />
        ) : (
          <RoundButtons hostedEvent={hostedEvent} onFinish={confirmFinish} />
        )}
      </ScreenFooter>
      {openModal === 'settings' && (
        <RoundSettingsSheet liveEvent={hostedEvent} onClose={closeModal} />
      )}
      {openModal === 'finish' && (
        <FinishRoundsDialog liveEvent={hostedEvent} onClose={closeModal} />
      )}
    </>
  );
}

export function RoundsScreen({ eventId }: { eventId: string }) {
  return <HostScreen eventId={eventId} title="Rounds" Content={RoundsContent} />;
}
