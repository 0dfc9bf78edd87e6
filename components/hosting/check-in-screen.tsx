import { useEffect, useRef, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AttendeeFilter, type AttendeeFilterValue } from '@/components/hosting/attendee-filter';
import { AttendeeMenu, type AttendeeMenuStep } from '@/components/hosting/attendee-menu';
import { AttendeeRow } from '@/components/hosting/attendee-row';
import { CheckInCounts } from '@/components/hosting/check-in-counts';
import { CheckInFooter } from '@/components/hosting/check-in-footer';
import { CheckInNotice } from '@/components/hosting/check-in-notice';
import { ConnectionBanner } from '@/components/hosting/connection-banner';
import { DoorSection } from '@/components/hosting/door-section';
import { type HostContentProps, HostScreen } from '@/components/hosting/host-screen';
import { MessageGuestsRow } from '@/components/hosting/message-guests-row';
import { WalkInSheet } from '@/components/hosting/walk-in-sheet';
import { Button } from '@/components/ui/button';
import { CardSegment } from '@/components/ui/card-segment';
import { EmptyState } from '@/components/ui/empty-state';
import { Column, Row } from '@/components/ui/layout';
import { RowGroup } from '@/components/ui/list-row';
import { useScrollProps } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SectionTitle } from '@/components/ui/section-title';
import { useWakeLock } from '@/hooks/live-event/use-live-event';
import { groupAttendees, type NamedAttendee, searchAttendees } from '@/utils/hosting/attendee-list';
import { hasEventEnded } from '@/utils/live-event/round-timing';

const EMPTY_STATES = {
  admitted: { icon: 'ticket', title: 'No RSVPs yet', message: 'People appear here as they RSVP.' },
  arrived: {
    icon: 'people',
    title: 'No one is checked in',
    message: 'Choose All, then tap a name.',
  },
  departed: {
    icon: 'walk',
    title: 'No one has left early',
    message: 'When someone does, choose Left early in their menu.',
  },
  absent: {
    icon: 'checkmark-done',
    title: 'No one is missing',
    message: 'Everyone with a seat is checked in.',
  },
  search: {
    icon: 'search',
    title: 'No one by that name',
    message: 'Try the four-digit code on their screen.',
  },
} as const;

function CheckInContent({ hostedEvent }: HostContentProps) {
  const { event, attendees, checkInPhase } = hostedEvent;
  const scrollProps = useScrollProps(styles.list);
  const listRef = useRef<SectionList<NamedAttendee>>(null);
  const [searchText, setSearchText] = useState('');
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [filter, setFilter] = useState<AttendeeFilterValue>('admitted');
  const [menu, setMenu] = useState<{ userId: string; step?: AttendeeMenuStep }>();
  const [isAddingWalkIn, setIsAddingWalkIn] = useState(false);
  useWakeLock(hostedEvent);

  const groups = groupAttendees(attendees);
  const isOpen = checkInPhase === 'open';
  const hasEnded = hasEventEnded(checkInPhase);
  const menuAttendee = attendees.find(({ userId }) => userId === menu?.userId);
  const openMenu = (userId: string) => setMenu({ userId, step: 'options' });
  const openWalkInSheet = () => setIsAddingWalkIn(true);

  const isSearching = searchText !== '';
  // Hiding the cards keeps the search field and its results above the keyboard.
  const areCardsHidden = isSearching || (isSearchFocused && isKeyboardVisible);
  const hasDoorSection = isOpen && !isSearching;
  const visibleFilter = isSearching ? 'admitted' : filter;
  const waitlist = groups.waitlisted.filter(
    ({ doorRequestedAt }) => visibleFilter === 'admitted' && !(hasDoorSection && doorRequestedAt),
  );
  const sections = [
    { key: 'admitted', data: searchAttendees(groups[visibleFilter], searchText) },
    { key: 'waitlisted', data: searchAttendees(waitlist, searchText) },
  ].filter(({ data }) => data.length > 0);

  useEffect(() => {
    if (areCardsHidden) listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [areCardsHidden]);

  const header = (
    <Column gap="lg">
      <Column gap="lg" style={areCardsHidden && styles.hidden}>
        <ConnectionBanner hostedEvent={hostedEvent} />
        <CheckInCounts hostedEvent={hostedEvent} />
        <CheckInNotice liveEvent={hostedEvent} />
        {hasDoorSection && (
          <DoorSection
            hostedEvent={hostedEvent}
            onOpenMenu={openMenu}
            onAddWalkIn={openWalkInSheet}
          />
        )}
      </Column>
      <Row gap="md">
        <Column fills>
          <SearchField
            placeholder="Search guests"
            onSearch={setSearchText}
            onFocusChange={setIsSearchFocused}
          />
        </Column>
        {(isOpen || hasEnded) && !isSearching && (
          <AttendeeFilter groups={groups} hasEnded={hasEnded} value={filter} onChange={setFilter} />
        )}
      </Row>
    </Column>
  );

  const emptyState = (
    <EmptyState {...EMPTY_STATES[isSearching ? 'search' : filter]}>
      {isSearching && isOpen && (
        <Button
          label="Add a walk-in"
          icon="person-add"
          variant="outlined"
          onPress={openWalkInSheet}
        />
      )}
    </EmptyState>
  );

  const canMessageGuests = (isOpen || checkInPhase === 'notOpen') && !isSearching;
  const footer = canMessageGuests ? (
    <RowGroup>
      <MessageGuestsRow event={event} />
    </RowGroup>
  ) : null;

  return (
    <>
      <SectionList
        ref={listRef}
        sections={sections}
        keyExtractor={(attendee) => attendee.userId}
        stickySectionHeadersEnabled={false}
        initialNumToRender={8}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
        renderSectionHeader={({ section }) =>
          section.key === 'waitlisted' ? <SectionTitle>Waitlist</SectionTitle> : null
        }
        renderItem={({ item, index, section }) => (
          <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
            <AttendeeRow hostedEvent={hostedEvent} attendee={item} onOpenMenu={openMenu} />
          </CardSegment>
        )}
        {...scrollProps}
      />
      {(isOpen || hasEnded) && <CheckInFooter hostedEvent={hostedEvent} />}
      <WalkInSheet
        hostedEvent={hostedEvent}
        isOpen={isAddingWalkIn}
        onClose={() => setIsAddingWalkIn(false)}
      />
      {menuAttendee && (
        <AttendeeMenu
          key={menuAttendee.userId}
          hostedEvent={hostedEvent}
          attendee={menuAttendee}
          step={menu?.step}
          onStepChange={(step) => setMenu({ userId: menuAttendee.userId, step })}
        />
      )}
    </>
  );
}

export function CheckInScreen({ eventId }: { eventId: string }) {
  return <HostScreen eventId={eventId} title="Check-in" Content={CheckInContent} />;
}

const styles = StyleSheet.create({
  // The padding keeps the search field's focus ring inside the list.
  list: { gap: 0, paddingTop: 1 },
  hidden: { display: 'none' },
});
