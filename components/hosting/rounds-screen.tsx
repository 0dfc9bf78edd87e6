import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CheckInNotice } from '@/components/hosting/check-in-notice';
import { EventEndNotice } from '@/components/hosting/event-end-notice';
import { FinishRoundsDialog } from '@/components/hosting/finish-rounds-dialog';
import { FirstRoundButton } from '@/components/hosting/first-round-button';
import { type HostContentProps, HostScreen } from '@/components/hosting/host-screen';
import { PairCard } from '@/components/hosting/pair-card';
import { PairingStatus } from '@/components/hosting/pairing-status';
import { RoundButtons } from '@/components/hosting/round-buttons';
import { RoundCard } from '@/components/hosting/round-card';
import { RoundSettingsSheet } from '@/components/hosting/round-settings-sheet';
import { Column } from '@/components/ui/layout';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { ScreenFooter, useScrollProps } from '@/components/ui/screen';
import { SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useRoundHaptics } from '@/hooks/live-event/use-round-haptics';
import { groupAttendees, selectAttendees } from '@/utils/hosting/attendee-list';
import { formatCount } from '@/utils/text/format-number';

function RoundsContent({ liveEvent, attendees }: HostContentProps) {
  const { event, round, roundPhase, checkInPhase } = liveEvent;
  const navigation = useStackNavigation();
  const scrollProps = useScrollProps(styles.list);
  const hasTwoColumns = !useIsCompactLayout();
  const [openModal, setOpenModal] = useState<'settings' | 'finish'>();
  useRoundHaptics(liveEvent);

  const { admitted, arrived } = groupAttendees(attendees);
  const hasActiveRound = roundPhase !== 'notStarted' && roundPhase !== 'finished';
  const canChangeSettings = roundPhase !== 'finished' || checkInPhase === 'open';
  const openCheckIn = () => navigation.navigate('CheckIn', { eventId: event.id });
  const openSettings = () => setOpenModal('settings');
  const confirmFinish = () => setOpenModal('finish');
  const closeModal = () => setOpenModal(undefined);

  const header = (
    <Column gap="lg">
      <RoundCard liveEvent={liveEvent} onOpenCheckIn={openCheckIn} onOpenSettings={openSettings} />
      <CheckInNotice liveEvent={liveEvent} />
      {roundPhase !== 'finished' && <EventEndNotice liveEvent={liveEvent} />}
      {hasActiveRound && <PairingStatus liveEvent={liveEvent} attendees={attendees} />}
    </Column>
  );

  const actionList = (
    <RowGroup>
      <ListRow
        icon="person-add"
        tone="event"
        title="Check-in"
        subtitle={`${arrived.length} of ${admitted.length} checked in`}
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
          offlineAction="finish the rounds"
          onPress={confirmFinish}
        />
      )}
    </RowGroup>
  );

  return (
    <>
      <FlatList
        // FlatList cannot change numColumns while it is mounted.
        key={String(hasTwoColumns)}
        numColumns={hasTwoColumns ? 2 : 1}
        columnWrapperStyle={hasTwoColumns && styles.gridRow}
        data={hasActiveRound ? round.pairs : []}
        keyExtractor={({ tableNumber }) => String(tableNumber)}
        renderItem={({ item }) => (
          <View style={hasTwoColumns && styles.gridCell}>
            <PairCard
              tableNumber={item.tableNumber}
              attendees={selectAttendees(attendees, item.userIds)}
            />
          </View>
        )}
        initialNumToRender={4}
        ListHeaderComponent={header}
        ListFooterComponent={actionList}
        ListFooterComponentStyle={styles.actionList}
        {...scrollProps}
      />
      <ScreenFooter>
        {roundPhase === 'notStarted' ? (
          <FirstRoundButton liveEvent={liveEvent} />
        ) : (
          // The key clears the error of a request whose response was lost but whose round started.
          <RoundButtons key={round.roundNumber} liveEvent={liveEvent} onFinish={confirmFinish} />
        )}
      </ScreenFooter>
      {openModal === 'settings' && (
        <RoundSettingsSheet liveEvent={liveEvent} onClose={closeModal} />
      )}
      {openModal === 'finish' && <FinishRoundsDialog eventId={event.id} onClose={closeModal} />}
    </>
  );
}

export function RoundsScreen({ eventId }: { eventId: string }) {
  return <HostScreen eventId={eventId} title="Rounds" Content={RoundsContent} />;
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  gridRow: { marginHorizontal: -SPACING.xs },
  gridCell: { width: '50%', paddingHorizontal: SPACING.xs },
  actionList: { marginTop: SPACING.xs },
});
