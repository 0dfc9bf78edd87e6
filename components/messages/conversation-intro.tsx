import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconFact } from '@/components/ui/icon-fact';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useTheme } from '@/hooks/app/use-theme';
import { areBothSeekers } from '@/server/src/shared/viewings';
import type { EventSummary, Profile } from '@/types/api.generated';
import { formatDate } from '@/utils/time/format-time';

type ConversationIntroProps = { profile: Profile; sourceEvent: EventSummary | undefined };

/** The card above the first message: how the two met, and the safety tip. */
export function ConversationIntro({ profile, sourceEvent }: ConversationIntroProps) {
  const { colors } = useTheme();
  const viewer = useOwnProfile();
  const ringStyle = { marginLeft: -SPACING.md, borderWidth: 2, borderColor: colors.surface };

  return (
    <Card style={styles.card}>
      <Row gap="lg" style={styles.summary}>
        <Row>
          <Avatar profile={viewer} width={36} />
          <Avatar profile={profile} width={40} style={ringStyle} />
        </Row>
        <Column fills>
          <Text role="heading" variant="title3">
            {sourceEvent
              ? `You met ${formatDate(sourceEvent.startsAt, sourceEvent.timeZone, 'day')}`
              : `You and ${profile.firstName}`}
          </Text>
          {sourceEvent ? (
            <IconFact icon="ticket" label={sourceEvent.title} accentColor="eventAccent" />
          ) : (
            <Text variant="footnote" color="textSecondary">
              Your conversation starts here.
            </Text>
          )}
        </Column>
      </Row>
      <Row gap="md" style={[styles.tip, { backgroundColor: colors.accentContainer }]}>
        <Icon name="shield-checkmark" size={15} color="onAccentContainer" />
        <Text variant="footnote" color="onAccentContainer" style={layoutStyles.fill}>
          {areBothSeekers(viewer, profile)
            ? 'Meet in public, and see a place before you pay.'
            : 'Always see the room before you pay anything.'}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  summary: { paddingHorizontal: 14, paddingVertical: 10 },
  tip: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderBottomLeftRadius: RADII.card - 1,
    borderBottomRightRadius: RADII.card - 1,
  },
});
