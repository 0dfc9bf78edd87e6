import { StyleSheet } from 'react-native';

import { EventList } from '@/components/events/event-list';
import { HostEventButton } from '@/components/events/host-event-button';
import { WidenRadiusButton } from '@/components/location/empty-state-buttons';
import { SearchAreaButton } from '@/components/location/search-area-button';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SCREEN_INSET, SPACING } from '@/constants/theme';
import { useAccount, useAccountQuery, useIsHost } from '@/hooks/account/use-account';
import { flattenPages } from '@/hooks/app/query-options';
import { useServerTime } from '@/hooks/app/use-current-time';
import { useRefetchOnFocus } from '@/hooks/app/use-refetch-on-focus';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useNearbyEventsQuery } from '@/hooks/events/use-nearby-events';
import { useOwnEventsQuery } from '@/hooks/events/use-own-events';
import { MINUTE_MS } from '@/server/src/shared/durations';
import { groupNearbyEvents, groupOwnEvents } from '@/utils/events/event-sections';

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
          <HostEventButton />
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

type EventListName = 'nearby' | 'own';
type EventsScreenProps = {
  listName: EventListName;
  onListChange: (listName: EventListName) => void;
};

/** The selected list is a route parameter, so a link to /events always opens Nearby. */
export function EventsScreen({ listName, onListChange }: EventsScreenProps) {
  const navigation = useStackNavigation();
  const isHost = useIsHost();
  // An admin grants the host role in the database, which sends no stream message.
  useRefetchOnFocus(useAccountQuery());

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
            onChange={onListChange}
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
            onPress={() => navigation.navigate('NewEvent')}
          />
        )}
      </Row>
      {listName === 'nearby' ? (
        <NearbyEventList />
      ) : (
        <OwnEventList onBrowse={() => onListChange('nearby')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SCREEN_INSET, paddingBottom: SPACING.md },
});
