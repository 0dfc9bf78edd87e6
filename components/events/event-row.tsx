import { StyleSheet } from 'react-native';

import { AttendeeSummary } from '@/components/events/attendee-summary';
import { EventHeadline } from '@/components/events/event-headline';
import { Badge } from '@/components/ui/badge';
import { TouchableCard } from '@/components/ui/card';
import { EventCover, THUMBNAIL_POSITION } from '@/components/ui/event-cover';
import { Column, Row } from '@/components/ui/layout';
import { RADII, SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useIsEventHost } from '@/hooks/events/use-event';
import type { Event } from '@/types/api.generated';
import { getParticipationBadge } from '@/utils/events/event-badges';

export const ROW_COVER_SIZE = { width: 84, height: 96 };

export function EventRow({ event }: { event: Event }) {
  const navigation = useStackNavigation();
  const isCompactLayout = useIsCompactLayout();
  const participationBadge = getParticipationBadge(event, useIsEventHost(event));

  return (
    <TouchableCard
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      style={eventRowStyles.card}
    >
      <EventCover
        eventId={event.id}
        contentPosition={THUMBNAIL_POSITION}
        style={[
          eventRowStyles.cover,
          isCompactLayout && eventRowStyles.narrowCover,
          event.status === 'cancelled' && eventRowStyles.fadedCover,
        ]}
      />
      <Column fills gap="xs" justify="center">
        <EventHeadline event={event} titleVariant="title3" />
        <AttendeeSummary event={event} maxAvatarCount={2} />
        {participationBadge && (
          <Row>
            <Badge {...participationBadge} />
          </Row>
        )}
      </Column>
    </TouchableCard>
  );
}

export const eventRowStyles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.lg, padding: 10 },
  cover: {
    width: ROW_COVER_SIZE.width,
    minHeight: ROW_COVER_SIZE.height,
    borderRadius: RADII.input,
  },
  narrowCover: { width: 48, height: 64, minHeight: 64 },
  fadedCover: { opacity: 0.45 },
});
