import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { RowGroup } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/theme';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useIsEventHost } from '@/hooks/events/use-event';
import type { Event } from '@/types/api.generated';
import { formatEventTimes } from '@/utils/events/format-event';
import { formatDistanceBand } from '@/utils/profiles/format-profile';
import { formatDate } from '@/utils/time/format-time';

function EventFact({ icon, title, detail }: { icon: IconName; title: string; detail: string }) {
  return (
    <Row accessible gap="lg" style={styles.fact}>
      <IconTile icon={icon} tone="event" size={40} />
      <Column fills>
        <Text variant="headline">{title}</Text>
        <Text variant="footnote" color="textSecondary">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

/** When and where the event is, and for a guest, who hosts it. */
export function EventFacts({ event }: { event: Event }) {
  const clock = useClockSettings();
  const isHost = useIsEventHost(event);

  return (
    <RowGroup>
      <EventFact
        icon="calendar"
        title={formatDate(event.startsAt, event.timeZone, 'long')}
        detail={formatEventTimes(event, clock)}
      />
      <EventFact
        icon="location"
        title={event.venueName}
        detail={`${event.venueAddress} · ${formatDistanceBand(event.distanceBand)}`}
      />
      {!isHost && event.hostFirstName && (
        <EventFact
          icon="person"
          title={`Hosted by ${event.hostFirstName}`}
          detail="Checks guests in and runs the rounds"
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  fact: { paddingVertical: SPACING.lg },
});
