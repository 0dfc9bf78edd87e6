import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { AttendanceCard } from '@/components/hosting/attendance-card';
import { AttendeeRow } from '@/components/hosting/attendee-row';
import { CheckInFooter } from '@/components/hosting/check-in-footer';
import { CheckInNotice } from '@/components/hosting/check-in-notice';
import { type HostContentProps, HostScreen } from '@/components/hosting/host-screen';
import { WaitlistRow } from '@/components/hosting/waitlist-row';
import { CardSegment } from '@/components/ui/card-segment';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { useScrollProps } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SectionTitle } from '@/components/ui/section-title';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { listAbsenceCounts } from '@/utils/hosting/attendance-counts';
import { groupAttendees, searchAttendees } from '@/utils/hosting/attendee-list';
import { hasEventEnded } from '@/utils/live-event/round-timing';

const SEGMENTS = ['admitted', 'arrived', 'absent'] as const;
type Segment = (typeof SEGMENTS)[number];

const EMPTY_STATES = {
  admitted: { icon: 'ticket', title: 'No RSVPs yet', message: 'People appear here as they RSVP.' },
  arrived: {
    icon: 'people',
    title: 'No one is checked in',
    message: 'Choose All, then tap a name.',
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

function CheckInContent({ liveEvent, attendees }: HostContentProps) {
  const { event, checkInPhase } = liveEvent;
  const scrollProps = useScrollProps(styles.list);
  const [searchText, setSearchText] = useState('');
  const [segment, setSegment] = useState<Segment>('admitted');

  const groups = groupAttendees(attendees);
  const hasEnded = hasEventEnded(checkInPhase);
  const hasOpened = hasEnded || checkInPhase === 'open';
  const labels = {
    admitted: 'All',
    arrived: hasEnded || groups.departed.length > 0 ? 'Came' : 'Here',
    absent: hasEnded ? 'No-shows' : 'Not here',
  };
  const absenceCounts = listAbsenceCounts({
    absentCount: groups.absent.length,
    departedCount: groups.departed.length,
    isFinal: hasEnded,
  });
  const isFull = groups.admitted.length >= event.capacity;
  const waitlistCount = { label: 'Waitlist', count: groups.waitlisted.length };
  // A search covers every segment, and hides the counts to keep its results above the keyboard.
  const isSearching = searchText !== '';
  const visibleSegment = isSearching ? 'admitted' : segment;
  const visibleWaitlist = visibleSegment === 'admitted' ? groups.waitlisted : [];
  const sections = [
    { key: 'admitted', data: searchAttendees(groups[visibleSegment], searchText) },
    { key: 'waitlisted', data: searchAttendees(visibleWaitlist, searchText) },
  ].filter(({ data }) => data.length > 0);

  const counts = hasOpened
    ? {
        count: groups.arrived.length,
        totalCount: groups.admitted.length,
        countLabel: labels.arrived.toLowerCase(),
        secondaryCounts: [...absenceCounts, waitlistCount],
      }
    : {
        count: groups.admitted.length,
        totalCount: event.capacity,
        countLabel: 'seats taken',
        secondaryCounts: [waitlistCount],
      };

  const header = (
    <Column gap="lg">
      {!isSearching && <AttendanceCard title={event.title} {...counts} />}
      <CheckInNotice liveEvent={liveEvent} />
      <SearchField placeholder="Search attendees" onSearch={setSearchText} />
      {hasOpened && !isSearching && (
        <SegmentedControl
          label="Attendees"
          options={SEGMENTS.map((value) => ({
            value,
            label: `${labels[value]} ${groups[value].length}`,
          }))}
          value={segment}
          onChange={setSegment}
        />
      )}
    </Column>
  );

  return (
    <>
      <SectionList
        sections={sections}
        keyExtractor={(attendee) => attendee.userId}
        stickySectionHeadersEnabled={false}
        initialNumToRender={8}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState {...EMPTY_STATES[isSearching ? 'search' : segment]} />}
        renderSectionHeader={({ section }) =>
          section.key === 'waitlisted' ? <SectionTitle>Waitlist</SectionTitle> : null
        }
        renderItem={({ item, index, section }) => (
          <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
            {item.state === 'waitlisted' ? (
              <WaitlistRow
                event={event}
                checkInPhase={checkInPhase}
                attendee={item}
                isFull={isFull}
              />
            ) : (
              <AttendeeRow event={event} checkInPhase={checkInPhase} attendee={item} />
            )}
          </CardSegment>
        )}
        {...scrollProps}
      />
      {hasOpened && <CheckInFooter liveEvent={liveEvent} />}
    </>
  );
}

export function CheckInScreen({ eventId }: { eventId: string }) {
  return <HostScreen eventId={eventId} title="Check-in" Content={CheckInContent} />;
}

const styles = StyleSheet.create({
  // The padding keeps the search field's focus ring inside the list.
  list: { gap: 0, paddingTop: 1 },
});
