import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING, type TextVariant } from '@/constants/theme';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import type { Event } from '@/types/api.generated';
import { getAvailabilityBadge } from '@/utils/events/event-badges';
import { formatEventArea, formatEventStart } from '@/utils/events/format-event';

/** The start, availability, title and area on an event's card. */
export function EventHeadline({
  event,
  titleVariant,
}: {
  event: Event;
  titleVariant: TextVariant;
}) {
  const clock = useClockSettings();

  return (
    <Column gap="xxs">
      <Row justify="space-between" wraps style={styles.firstLine}>
        <Text
          variant="smallLabel"
          color={event.status === 'cancelled' ? 'textSecondary' : 'eventAccent'}
          style={event.status === 'cancelled' && styles.struckThrough}
        >
          {formatEventStart(event, clock)}
        </Text>
        <Badge {...getAvailabilityBadge(event)} />
      </Row>
      <Text variant={titleVariant}>{event.title}</Text>
      <Text variant="footnote" color="textSecondary">
        {formatEventArea(event)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  firstLine: { columnGap: SPACING.xs, rowGap: SPACING.xxs },
  struckThrough: { textDecorationLine: 'line-through' },
});
