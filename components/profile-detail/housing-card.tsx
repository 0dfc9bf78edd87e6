import { StyleSheet, View } from 'react-native';

import { HousingSummary } from '@/components/profiles/housing-summary';
import { ProfileFact } from '@/components/profiles/profile-fact';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import type { VisibleProfileFields } from '@/server/src/shared/profile-fields';
import { listRoomFacts } from '@/utils/profiles/room-facts';

/** A holder's room with its details, or what a seeker is looking for. */
export function HousingCard({ profile }: { profile: VisibleProfileFields }) {
  const factWidth = useIsCompactLayout() ? '50%' : '33.33%';
  const facts = listRoomFacts(profile);
  const hasFacts = facts.length > 0;
  if (facts.length <= 1 && !profile.roomDescription) {
    const [fact] = facts;
    const extraDetail = fact && `${fact.label}: ${fact.value}`;
    return <HousingSummary profile={profile} extraDetail={extraDetail} />;
  }

  return (
    <Card style={styles.card}>
      <HousingSummary profile={profile} isCardHeader />
      <Column gap="lg" style={styles.details}>
        {hasFacts && (
          <Row wraps align="flex-start" style={styles.facts}>
            {facts.map((fact) => (
              <View key={fact.label} accessible style={[styles.fact, { width: factWidth }]}>
                <ProfileFact {...fact} />
              </View>
            ))}
          </Row>
        )}
        {profile.roomDescription ? (
          <>
            {hasFacts && <Divider />}
            <Text>{profile.roomDescription}</Text>
          </>
        ) : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  details: { paddingHorizontal: SPACING.xl, paddingVertical: 14 },
  facts: { rowGap: SPACING.lg },
  fact: { paddingRight: SPACING.sm },
});
