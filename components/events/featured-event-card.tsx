import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AttendeeSummary, hasAttendeeSummary } from '@/components/events/attendee-summary';
import { EventChangedDialog } from '@/components/events/event-dialogs';
import { EventHeadline } from '@/components/events/event-headline';
import { OverlapNotice } from '@/components/events/overlap-notice';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { TouchableCard } from '@/components/ui/card';
import { EventCover } from '@/components/ui/event-cover';
import { Icon } from '@/components/ui/icon';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useIsEventHost } from '@/hooks/events/use-event';
import { useCreateRsvp } from '@/hooks/events/use-rsvp';
import type { Event } from '@/types/api.generated';
import { getParticipationBadge } from '@/utils/events/event-badges';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';
import { getRsvpAction } from '@/utils/events/event-state';
import { formatEventRounds } from '@/utils/events/format-event';

export const FEATURED_COVER_HEIGHT = 168;

export function FeaturedEventCard({ event }: { event: Event }) {
  const navigation = useStackNavigation();
  const isCompactLayout = useIsCompactLayout();
  const isHost = useIsEventHost(event);
  const rsvpCreation = useCreateRsvp(event);
  const { createRsvp, isPending, error, overlappingEvent } = rsvpCreation;
  const [buttonSize, setButtonSize] = useState({ width: 72, height: MIN_TOUCH_SIZE });
  const participationBadge = getParticipationBadge(event, isHost);
  const rsvpAction = isHost ? undefined : getRsvpAction(event);

  return (
    <Column gap="md">
      <View>
        <TouchableCard
          onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
          style={styles.card}
        >
          <EventCover
            eventId={event.id}
            contentPosition={{ top: isCompactLayout ? '55%' : '30%' }}
            style={[styles.cover, isCompactLayout && styles.shortCover]}
          />
          <Column gap="sm" style={styles.content}>
            <EventHeadline event={event} titleVariant="title2" />
            <Row gap="md" justify="space-between">
              {hasAttendeeSummary(event) ? (
                <AttendeeSummary event={event} maxAvatarCount={3} />
              ) : (
                <Text variant="footnote" color="textSecondary" style={layoutStyles.shrink}>
                  {formatEventRounds(event)}
                </Text>
              )}
              {rsvpAction ? (
                <View style={buttonSize} />
              ) : (
                <Icon name="chevron-forward" color="textSecondary" />
              )}
            </Row>
          </Column>
          {participationBadge && (
            <View style={styles.badge}>
              <Badge {...participationBadge} background="surface" />
            </View>
          )}
        </TouchableCard>
        {/* A control cannot contain another, so the button lies over a gap of its size in the card. */}
        {rsvpAction && (
          <View
            onLayout={({ nativeEvent: { layout } }) =>
              setButtonSize({ width: layout.width, height: layout.height })
            }
            style={styles.button}
          >
            <Button
              {...EVENT_ACTION_LABELS[rsvpAction]}
              icon={undefined}
              isCompact
              isLoading={isPending}
              onPress={createRsvp}
            />
          </View>
        )}
      </View>
      {overlappingEvent && <OverlapNotice event={overlappingEvent} />}
      <ErrorNotice error={error} />
      <EventChangedDialog event={event} rsvpCreation={rsvpCreation} />
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  cover: {
    height: FEATURED_COVER_HEIGHT,
    borderTopLeftRadius: RADII.card - 1,
    borderTopRightRadius: RADII.card - 1,
  },
  shortCover: { height: 104 },
  content: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
  badge: { position: 'absolute', top: 14, left: 14 },
  button: { position: 'absolute', right: SPACING.xl, bottom: SPACING.lg },
});
