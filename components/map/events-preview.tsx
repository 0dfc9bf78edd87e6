import { useRouter } from 'expo-router';
import { FlatList } from 'react-native';

import { EventRow } from '@/components/events/event-row';
import { Button } from '@/components/ui/button';
import { useScrollProps } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useServerTime } from '@/hooks/app/use-current-time';
import { MINUTE_MS } from '@/server/src/shared/durations';
import type { Event } from '@/services/api/generated/ApiSchema';
import { getCurrentEvent } from '@/utils/event-state';
import { describeEvents } from '@/utils/format-map';

export function EventsPreview({ events }: { events: Event[] }) {
  const router = useRouter();
  const now = useServerTime(MINUTE_MS);
  const scrollProps = useScrollProps();
  const onlyEvent = events.length === 1 ? events[0] : undefined;

  return (
    <FlatList
      data={events.map((event) => getCurrentEvent(event, now))}
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => <EventRow event={item} />}
      ListHeaderComponent={
        onlyEvent ? null : (
          <Text role="heading" variant="title2">
            {describeEvents(events)}
          </Text>
        )
      }
      ListFooterComponent={
        onlyEvent && (
          <Button
            isCompact
            label="View event"
            onPress={() => router.navigate(`/events/${onlyEvent.id}`)}
          />
        )
      }
      alwaysBounceVertical={false}
      {...scrollProps}
    />
  );
}
