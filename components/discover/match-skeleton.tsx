import { StyleSheet } from 'react-native';

import { MATCH_AVATAR_WIDTH, MATCH_CARD_PADDING } from '@/components/discover/match-card';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { SCORE_RING_SIZE } from '@/components/ui/score-ring';
import { Skeleton, SkeletonArch, SkeletonBlock } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';

export function MatchSkeleton() {
  return (
    <Skeleton repeatCount={4}>
      <Card style={styles.card}>
        <Row gap="lg" align="flex-start">
          <SkeletonArch width={MATCH_AVATAR_WIDTH} />
          <Column fills gap="lg" style={styles.lines}>
            <SkeletonBlock width="75%" height={20} />
            <SkeletonBlock width="55%" height={12} />
            <SkeletonBlock width="90%" height={12} />
          </Column>
          <SkeletonBlock width={SCORE_RING_SIZE} height={SCORE_RING_SIZE} />
        </Row>
        <Row gap="sm">
          <SkeletonBlock width="42%" height={28} />
          <SkeletonBlock width="38%" height={28} />
        </Row>
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: MATCH_CARD_PADDING },
  lines: { paddingTop: SPACING.md },
});
