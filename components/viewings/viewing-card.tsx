import { openURL } from 'expo-linking';
import { StyleSheet } from 'react-native';

import { RoomThumbnail } from '@/components/profiles/room-photo';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconFact } from '@/components/ui/icon-fact';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { ViewingActions } from '@/components/viewings/viewing-actions';
import { SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useClockValue } from '@/hooks/app/use-clock-value';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useShowErrorToast } from '@/hooks/app/use-show-toast';
import { VIEWING_DURATION_MS } from '@/server/src/shared/viewings';
import type { Profile, Viewing } from '@/types/api.generated';
import { formatDate, formatTime } from '@/utils/time/format-time';
import { describeViewingStatus } from '@/utils/viewings/viewing-status';

/** profile is the other user. */
type ViewingCardProps = { viewing: Viewing; profile: Profile };

function ViewingThumbnail({ viewing, profile }: ViewingCardProps) {
  const viewer = useOwnProfile();
  const size = useIsCompactLayout() ? 48 : 68;
  if (viewing.isMeetUp)
    return <IconTile icon={viewing.videoUrl ? 'videocam' : 'cafe'} tone="person" size={size} />;
  return (
    <RoomThumbnail
      profile={profile.role === 'holder' ? profile : viewer}
      width={size}
      height={size}
    />
  );
}

export function ViewingCard({ viewing, profile }: ViewingCardProps) {
  const { state, timeZone, address, videoUrl } = viewing;
  const clock = useClockSettings();
  const showErrorToast = useShowErrorToast();
  const startsAt = Date.parse(viewing.startsAt);
  const hasStarted = useClockValue((now) => now >= startsAt);
  const hasEnded = useClockValue((now) => now >= startsAt + VIEWING_DURATION_MS);
  const isOpen = state === 'suggested' || state === 'accepted';
  // A call has no venue, so each user sees it in their own time zone.
  const shownTimeZone = videoUrl ? clock.timeZone : timeZone;
  const date = formatDate(startsAt, shownTimeZone, 'short');
  const time = formatTime(startsAt, clock, shownTimeZone);
  const separator = useIsCompactLayout() ? '\n' : ' · ';

  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <ViewingThumbnail viewing={viewing} profile={profile} />
        <Column fills gap="xxs">
          <IconFact {...describeViewingStatus(viewing, profile, hasStarted)} />
          <Text
            variant="title3"
            color={isOpen ? 'textPrimary' : 'textSecondary'}
            style={!isOpen && styles.closedTime}
          >
            {date + separator + time}
          </Text>
          <Text variant="footnote" color="textSecondary" selectable>
            {address ?? videoUrl}
          </Text>
        </Column>
      </Row>
      {state === 'accepted' && videoUrl !== null && !hasEnded && (
        <Button
          label="Open video link"
          icon="videocam"
          variant="outlined"
          isCompact
          onPress={() => void openURL(videoUrl).catch(showErrorToast)}
        />
      )}
      {state === 'cancelled' && !hasStarted && (
        <IconFact icon="calendar-outline" label="If it’s in your calendar, remove it." />
      )}
      {isOpen && !hasStarted && <ViewingActions viewing={viewing} profile={profile} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: 14 },
  closedTime: { textDecorationLine: 'line-through' },
});
