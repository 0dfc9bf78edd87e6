import { FlatList } from 'react-native';

import { EventRow } from '@/components/events/event-row';
import { Button } from '@/components/ui/button';
import { useScrollProps } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useServerTime } from '@/hooks/app/use-current-time';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { MINUTE_MS } from '@/server/src/shared/durations';
import type { Event } from '@/types/api.generated';
import { advanceEventStatus } from '@/utils/events/event-state';
import { describeEvents } from '@/utils/map/format-map';

export function EventsPreview({ events }: { events: Event[] }) {
  const navigation = useStackNavigation();
  const now = useServerTime(MINUTE_MS);
  const scrollProps = useScrollProps();
  const onlyEvent = events.length === 1 ? events[0] : undefined;

  return (
    <FlatList
      data={events.map((event) => advanceEventStatus(event, now))}
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => <EventRow event={item} />}
      ListHeaderComponent={
        onlyEvent ? null : (
          <Text role="heading" variant="title2" maxFontSizeMultiplier={1.3}>
            {describeEvents(events)}
          </Text>
        )
      }
      ListFooterComponent={
        onlyEvent && (
          <Button
            isCompact
            label="View event"
            onPress={() => navigation.navigate('EventDetail', { eventId: onlyEvent.id })}
          />
        )
      }
      alwaysBounceVertical={false}
      {...scrollProps}
    />
  );
}
