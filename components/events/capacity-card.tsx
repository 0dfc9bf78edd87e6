import { AttendeeSummary } from '@/components/events/attendee-summary';
import { CapacityBar } from '@/components/ui/capacity-bar';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TONES } from '@/constants/theme';
import type { Event } from '@/services/api/generated/ApiSchema';
import { getCapacityBadge } from '@/utils/event-badges';

export function CapacityCard({ event }: { event: Event }) {
  const { label, tone } = getCapacityBadge(event);

  return (
    <Card>
      <Column gap="lg">
        <Row gap="xs" justify="space-between" wraps>
          <Text variant="headline">
            {event.status === 'draft'
              ? `${event.capacity} seats`
              : `${event.confirmedCount} of ${event.capacity} going`}
          </Text>
          {event.status !== 'draft' && (
            <Text variant="label" color={TONES[tone].content}>
              {label}
            </Text>
          )}
        </Row>
        <CapacityBar capacity={event.capacity} takenCount={event.confirmedCount} />
        <AttendeeSummary event={event} maxAvatarCount={4} />
      </Column>
    </Card>
  );
}
