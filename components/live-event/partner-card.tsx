import { StyleSheet } from 'react-native';

import { ProfileName } from '@/components/profiles/profile-name';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { ScoreRing } from '@/components/ui/score-ring';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { calculateCompatibilityScore } from '@/server/src/shared/compatibility-score';
import type { Profile } from '@/types/api.generated';
import { listConversationPrompts } from '@/utils/live-event/conversation-prompts';

export function PartnerCard({ eventId, partner }: { eventId: string; partner: Profile }) {
  const navigation = useStackNavigation();
  const viewer = useOwnProfile();

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Opens the profile"
        onPress={() =>
          navigation.navigate('Profile', { userId: partner.userId, sourceEventId: eventId })
        }
        style={styles.summary}
      >
        <Avatar profile={partner} width={48} />
        <Column fills>
          <Text variant="footnote" color="textSecondary">
            You’re talking with
          </Text>
          <ProfileName firstName={partner.firstName} />
        </Column>
        <ScoreRing score={calculateCompatibilityScore(viewer, partner)} />
      </Touchable>
      <Divider />
      {listConversationPrompts(viewer, partner).map(({ icon, topic, question }) => (
        <Row key={topic} accessible gap="lg">
          <IconTile icon={icon} tone="accent" size={40} />
          <Column fills gap="xxs">
            <Text variant="footnote" color="onAccentContainer">
              {topic}
            </Text>
            <Text variant="headline">{question}</Text>
          </Column>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, paddingVertical: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
