import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { DarkPalette } from '@/components/ui/dark-palette';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { DARK_COLORS, SCREEN_INSET, SPACING } from '@/constants/theme';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useIsEventHost } from '@/hooks/events/use-event';
import { type LiveEvent, useLiveEvent } from '@/hooks/live-event/use-live-event';
import { useOwnLiveEvent } from '@/hooks/live-event/use-own-live-event';
import { useRoundQuery } from '@/hooks/live-event/use-round';
import type { Event } from '@/types/api.generated';
import { getAttendeeStatus } from '@/utils/live-event/attendee-status';
import { formatRoundTitle } from '@/utils/live-event/format-live-event';
import { ATTENDEE_STATUS_LABELS } from '@/utils/live-event/live-event-labels';

const MAX_FONT_SCALE = 1.3;

function describeHostStatus({ round, roundPhase }: LiveEvent): string {
  return {
    notStarted: 'Check-in is open',
    running: formatRoundTitle(round),
    paused: `Round ${round.roundNumber} is paused`,
    expired: `Time’s up for round ${round.roundNumber}`,
    finished: 'The rounds are over',
  }[roundPhase];
}

function describeAttendeeStatus(liveEvent: LiveEvent): string {
  const status = getAttendeeStatus(liveEvent);
  if (status !== 'paired') return ATTENDEE_STATUS_LABELS[status].title;
  const { roundNumber, pairs } = liveEvent.round;
  return `Round ${roundNumber} · Table ${pairs[0]?.tableNumber}`;
}

function StatusText({ event, round }: Pick<LiveEvent, 'event' | 'round'>) {
  const liveEvent = useLiveEvent(event, round);
  return useIsEventHost(event) ? describeHostStatus(liveEvent) : describeAttendeeStatus(liveEvent);
}

function BannerButton({ event }: { event: Event }) {
  const navigation = useStackNavigation();
  const routeName = useIsEventHost(event) ? 'Rounds' : 'LiveRound';
  const round = useRoundQuery(event.id).data;

  return (
    <Touchable
      onPress={() => navigation.navigate(routeName, { eventId: event.id })}
      style={styles.button}
    >
      <IconTile icon="radio" tone="success" />
      <Column fills>
        <Text
          variant="caption"
          color="onAccentContainer"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {`Live now · ${event.title}`}
        </Text>
        <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {round ? <StatusText event={event} round={round} /> : 'Open the rounds'}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={20} />
    </Touchable>
  );
}

/** Leads to the live round, or to round control for the host, while the user has a live event. */
export function LiveEventBanner() {
  const event = useOwnLiveEvent();
  if (!event) return null;

  return (
    <LinearGradient
      colors={[DARK_COLORS.gradientStart, DARK_COLORS.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
    >
      <DarkPalette>
        <BannerButton event={event} />
      </DarkPalette>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SCREEN_INSET,
    paddingVertical: SPACING.md,
  },
});
