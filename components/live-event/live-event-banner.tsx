import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DarkPalette } from '@/components/ui/dark-palette';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { DARK_COLORS, SCREEN_INSET, SPACING } from '@/constants/theme';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useAttendeeStatus } from '@/hooks/live-event/use-attendee-status';
import { type LiveEvent, useLiveEvent } from '@/hooks/live-event/use-live-event';
import { useRoundQuery } from '@/hooks/live-event/use-round';
import type { Event, Round } from '@/types/api.generated';
import { describeRoundChange } from '@/utils/live-event/attendee-status';
import { ATTENDEE_STATUS_LABELS } from '@/utils/live-event/live-event-labels';

const MAX_FONT_SCALE = 1.3;

type StatusProps = Pick<LiveEvent, 'event' | 'round'> & {
  describeStatus: (liveEvent: LiveEvent) => ReactNode;
};

/** round is undefined until it has loaded. */
type BannerProps = Omit<StatusProps, 'round'> & {
  round?: Round;
  routeName: 'Rounds' | 'LiveRound';
};

function AttendeeStatusText(liveEvent: LiveEvent) {
  const status = useAttendeeStatus(liveEvent);
  if (status !== 'paired') return ATTENDEE_STATUS_LABELS[status].title;
  const { roundNumber, pairs, hasPartnerLeft } = liveEvent.round;
  if (hasPartnerLeft) return describeRoundChange(status, liveEvent.round);
  return `Round ${roundNumber} · Table ${pairs[0]?.tableNumber}`;
}

function StatusText({ event, round, describeStatus }: StatusProps) {
  return describeStatus(useLiveEvent(event, round));
}

function BannerButton({ event, round, routeName, describeStatus }: BannerProps) {
  const navigation = useStackNavigation();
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
          {round ? (
            <StatusText event={event} round={round} describeStatus={describeStatus} />
          ) : (
            'Open the rounds'
          )}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={20} />
    </Touchable>
  );
}

export function LiveEventBanner(props: BannerProps) {
  return (
    <LinearGradient
      colors={[DARK_COLORS.gradientStart, DARK_COLORS.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
    >
      <DarkPalette>
        <BannerButton {...props} />
      </DarkPalette>
    </LinearGradient>
  );
}

export function AttendeeEventBanner({ event }: { event: Event }) {
  const round = useRoundQuery(event.id).data;
  return (
    <LiveEventBanner
      event={event}
      round={round}
      routeName="LiveRound"
      describeStatus={(liveEvent) => <AttendeeStatusText {...liveEvent} />}
    />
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
