import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import foundHomeImage from '@/assets/images/found-home.webp';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { IconList } from '@/components/ui/icon-list';
import { Column } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/list-row';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { flattenPages } from '@/hooks/app/query-options';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useOwnEventsQuery } from '@/hooks/events/use-own-events';
import { formatList } from '@/server/src/shared/text';
import type { Event } from '@/types/api.generated';
import { formatCount } from '@/utils/text/format-number';
import { formatDate } from '@/utils/time/format-time';

const MIN_HEIGHT_FOR_FULL_ARTWORK = 700;
const MAX_LISTED_DATE_COUNT = 3;

type FinishSearchSheetProps = {
  isSaving: boolean;
  error: unknown;
  onConfirm: (cancelledRsvpEventIds: string[]) => void;
  onClose: () => void;
};

function hasFutureRsvp({ status, rsvp }: Event): boolean {
  return status === 'published' && rsvp !== null && rsvp.state !== 'cancelled';
}

/** "Jan 14 and Jan 21" */
function formatEventDates(events: Event[]): string {
  const dates = events.map(({ startsAt, timeZone }) => formatDate(startsAt, timeZone, 'day'));
  const omittedCount = dates.splice(MAX_LISTED_DATE_COUNT).length;
  return formatList(omittedCount > 0 ? [...dates, `${omittedCount} more`] : dates);
}

export function FinishSearchSheet({ isSaving, error, onConfirm, onClose }: FinishSearchSheetProps) {
  const { firstName } = useOwnProfile();
  const { height, fontScale } = useWindowDimensions();
  const isCompactLayout = useIsCompactLayout();
  const eventsQuery = useOwnEventsQuery();
  const [shouldCancelRsvps, setShouldCancelRsvps] = useState(true);
  const events = flattenPages(eventsQuery.data).filter(hasFutureRsvp);
  const artworkHeight = height / fontScale < MIN_HEIGHT_FOR_FULL_ARTWORK ? 112 : 200;

  // The switch is in the footer, so that it is never scrolled out of view when the user confirms.
  const footer = (
    <>
      {events.length > 0 && (
        <Column>
          <Divider />
          <SwitchRow
            icon={isCompactLayout ? undefined : 'ticket'}
            tone="event"
            title={`Give up my seat at ${formatCount(events.length, 'event')}`}
            subtitle={formatEventDates(events)}
            isDisabled={isSaving}
            isOn={shouldCancelRsvps}
            onChange={setShouldCancelRsvps}
          />
        </Column>
      )}
      {eventsQuery.isLoadingError && (
        <Notice
          tone="accent"
          icon="ticket"
          title="We couldn’t check your RSVPs, so they’ll stay."
          action={{ label: 'Retry', onPress: () => void eventsQuery.refetch() }}
        />
      )}
      <ErrorNotice error={error} />
      <Column gap="md">
        <Button
          label="Finish my search"
          offlineAction="finish your search"
          isLoading={isSaving || eventsQuery.isLoading}
          onPress={() => onConfirm(shouldCancelRsvps ? events.map(({ id }) => id) : [])}
        />
        <Text variant="footnote" color="textSecondary" align="center">
          You can start looking again any time.
        </Text>
      </Column>
    </>
  );

  return (
    <BottomSheet
      title="You found someone!"
      artwork={
        <Image
          source={foundHomeImage}
          accessibilityLabel=""
          contentPosition={{ top: '80%', left: '50%' }}
          style={{ height: artworkHeight }}
        />
      }
      footer={footer}
      isSaving={isSaving}
      onClose={onClose}
    >
      <Text color="textSecondary" align="center" style={styles.greeting}>
        Welcome home, {firstName}. Here’s what happens next.
      </Text>
      <IconList
        tone="person"
        items={[{ icon: 'eye-off', label: 'You’ll leave Discover and the map.' }]}
      />
      <IconList
        tone="success"
        items={[{ icon: 'chatbubbles', label: 'Your connections and messages stay.' }]}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  greeting: { marginTop: -SPACING.md, marginBottom: SPACING.md },
});
