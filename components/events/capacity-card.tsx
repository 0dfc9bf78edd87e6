import { AttendeeSummary } from '@/components/events/attendee-summary';
import { CapacityBar } from '@/components/ui/capacity-bar';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TONES } from '@/constants/theme';
import type { Event } from '@/types/api.generated';
import { getAvailabilityBadge } from '@/utils/events/event-badges';
import { getRemainingCapacity } from '@/utils/events/event-state';

export function CapacityCard({ event }: { event: Event }) {
  const { status, capacity, confirmedCount, waitlistCount } = event;
  const { label, tone } = getAvailabilityBadge(event);
  const isFull = status === 'published' && getRemainingCapacity(event) === 0;
  const fullLabel = waitlistCount > 0 ? `Full · ${waitlistCount} waiting` : 'Full';

  return (
    <Card>
      <Column gap="lg">
        <Row gap="xs" justify="space-between" wraps>
          <Text variant="headline">
            {status === 'draft' ? `${capacity} seats` : `${confirmedCount} of ${capacity} going`}
          </Text>
          <Text variant="label" color={TONES[tone].content}>
            {isFull ? fullLabel : label}
          </Text>
        </Row>
        <CapacityBar capacity={capacity} occupiedCount={confirmedCount} />
        <AttendeeSummary event={event} maxAvatarCount={4} />
      </Column>
    </Card>
  );
}
