import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryChart } from '@/components/profile-detail/category-chart';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import type { ScoreCategory } from '@/server/src/shared/compatibility-score';
import type { CategoryChartData } from '@/utils/profile-detail/category-chart';
import { CATEGORY_LABELS } from '@/utils/profiles/profile-labels';

type CategoryRowProps = {
  category: ScoreCategory;
  phrase?: string;
  chart: CategoryChartData;
  /** What a screen reader says after the category's name, in place of the row's content. */
  accessibleDescription: string;
  trailing?: ReactNode;
};

export function CategoryRow({
  category,
  phrase,
  chart,
  accessibleDescription,
  trailing,
}: CategoryRowProps) {
  const isCompactLayout = useIsCompactLayout();
  const { label } = CATEGORY_LABELS[category];

  return (
    <Column
      accessible
      role="listitem"
      aria-label={`${label}. ${accessibleDescription}`}
      gap="xs"
      style={isCompactLayout ? styles.stackedRow : styles.row}
    >
      <Row gap="md">
        <Column fills>
          <Text variant="label">{label}</Text>
          {phrase ? (
            <Text variant="caption" color="textSecondary">
              {phrase}
            </Text>
          ) : null}
        </Column>
        {!isCompactLayout && (
          <View style={styles.chart}>
            <CategoryChart chart={chart} />
          </View>
        )}
        {trailing}
      </Row>
      {isCompactLayout && <CategoryChart chart={chart} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 40, justifyContent: 'center', paddingVertical: SPACING.xxs },
  stackedRow: { paddingVertical: SPACING.md },
  chart: { width: '45%' },
});
