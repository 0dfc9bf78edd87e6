import { StyleSheet, View } from 'react-native';

import { CategoryRow } from '@/components/profile-detail/category-row';
import { LabeledMarker } from '@/components/profile-detail/chart-marker';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { type ColorName, SPACING } from '@/constants/theme';
import {
  calculateCompatibilityScore,
  calculateScoreBreakdown,
} from '@/server/src/shared/compatibility-score';
import type { ProfileFields, VisibleProfileFields } from '@/server/src/shared/profile-fields';
import { createCategoryChart } from '@/utils/profile-detail/category-chart';
import { describeCategoryScore, describeComparison } from '@/utils/profile-detail/category-phrases';
import { formatNumber } from '@/utils/text/format-number';

const MAX_SCORE = 100;

function Points({ points, weight, color }: { points: number; weight: number; color?: ColorName }) {
  return (
    <Text variant="label" color={color} align="right" style={styles.points}>
      {formatNumber(points)}
      <Text variant="caption" color="textSecondary">{` / ${weight}`}</Text>
    </Text>
  );
}

type ScoreBreakdownProps = { viewer: ProfileFields; profile: VisibleProfileFields };

export function ScoreBreakdown({ viewer, profile }: ScoreBreakdownProps) {
  const totalScore = calculateCompatibilityScore(viewer, profile);

  return (
    <Card style={styles.card}>
      <Row justify="space-between" wraps style={styles.header}>
        <Text role="heading" variant="title3">
          How you match
        </Text>
        <Row aria-hidden gap="md" style={layoutStyles.shrink}>
          <LabeledMarker owner="viewer" label="You" />
          <LabeledMarker owner="profile" label={profile.firstName} />
        </Row>
      </Row>
      <View role="list">
        {calculateScoreBreakdown(viewer, profile).map((score) => (
          <CategoryRow
            key={score.category}
            category={score.category}
            phrase={describeComparison(score, viewer, profile)}
            chart={createCategoryChart(score.category, profile, viewer)}
            accessibleDescription={describeCategoryScore(score, viewer, profile)}
            trailing={<Points points={score.points} weight={score.weight} />}
          />
        ))}
      </View>
      <Divider />
      <Row
        accessible
        role="group"
        aria-label={`Total. ${totalScore} of ${MAX_SCORE} points.`}
        justify="space-between"
        style={styles.total}
      >
        <Text variant="label">Total</Text>
        <Points points={totalScore} weight={MAX_SCORE} color="personAccent" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingVertical: SPACING.lg },
  header: { columnGap: SPACING.lg, rowGap: SPACING.xs },
  points: { minWidth: 54 },
  total: { paddingTop: SPACING.xs },
});
