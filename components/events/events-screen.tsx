import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { WidenRadiusButton } from '@/components/app/empty-state-buttons';
import { SearchAreaButton } from '@/components/app/search-area-button';
import { EventList } from '@/components/events/event-list';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SCREEN_INSET, SPACING } from '@/constants/theme';
import { useAccount, useIsHost } from '@/hooks/account/use-account';
import { useServerTime } from '@/hooks/app/use-current-time';
import { useNearbyEventsQuery } from '@/hooks/events/use-nearby-events';
import { useOwnEventsQuery } from '@/hooks/events/use-own-events';
import { flattenPages } from '@/hooks/query-options';
import { MINUTE_MS } from '@/server/src/shared/durations';
import { groupNearbyEvents, groupOwnEvents } from '@/utils/event-sections';

const LIST_OPTIONS = [
  { value: 'nearby', label: 'Nearby' },
  { value: 'own', label: 'My events' },
] as const;

function NearbyEventList() {
  const query = useNearbyEventsQuery();
  const now = useServerTime(MINUTE_MS);

  return (
    <EventList
      query={query}
      items={groupNearbyEvents(flattenPages(query.data), now)}
      hasFeaturedCard
      emptyState={
        <EmptyState
          title="No events nearby yet"
          message="New ones show up here as hosts publish them. A wider radius may find one now."
        >
          <WidenRadiusButton />
        </EmptyState>
      }
    />
  );
}

function OwnEventList({ onBrowse }: { onBrowse: () => void }) {
  const account = useAccount();
  const query = useOwnEventsQuery();
  const now = useServerTime(MINUTE_MS);

  return (
    <EventList
      query={query}
      items={groupOwnEvents(flattenPages(query.data), account.id, now)}
      emptyState={
        <EmptyState
          icon="ticket"
          tone="event"
          title="Nothing planned yet"
          message="Events you join show up here."
        >
          <Button label="See nearby events" onPress={onBrowse} />
        </EmptyState>
      }
    />
  );
}

/** The selected list is a route parameter, so a link to /events always opens Nearby. */
export function EventsScreen({ listName }: { listName: 'nearby' | 'own' }) {
  const router = useRouter();
  const isHost = useIsHost();
  const selectList = (list: typeof listName) => router.setParams({ list });

  return (
    <Screen>
      <TabHeader title="Events">
        <SearchAreaButton />
        <NotificationBell />
      </TabHeader>
      <Row gap="md" style={styles.controls}>
        <Column fills>
          <SegmentedControl
            label="Events to show"
            options={LIST_OPTIONS}
            value={listName}
            onChange={selectList}
          />
        </Column>
        {isHost && (
          <Button
            label="New"
            aria-label="New event"
            icon="add"
            variant="outlined"
            isCompact
            offlineAction="create an event"
            onPress={() => router.navigate('/events/new')}
          />
        )}
      </Row>
      {listName === 'nearby' ? (
        <NearbyEventList />
      ) : (
        <OwnEventList onBrowse={() => selectList('nearby')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_INSET, paddingBottom: SPACING.md },
});
