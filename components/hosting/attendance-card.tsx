import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CapacityBar } from '@/components/ui/capacity-bar';
import { Column, Row } from '@/components/ui/layout';
import { SummaryCard } from '@/components/ui/summary-card';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

type AttendanceCardProps = {
  title?: string;
  count: number;
  totalCount: number;
  /** Completes "19 of 24 …". */
  countLabel: string;
  /** A button beside the count. */
  action?: ReactNode;
  secondaryCounts?: { label: string; count: number }[];
};

export function AttendanceCard({
  title,
  count,
  totalCount,
  countLabel,
  action,
  secondaryCounts = [],
}: AttendanceCardProps) {
  const totalText = `of ${totalCount} ${countLabel}`;
  return (
    <SummaryCard>
      {title ? (
        <Text variant="overline" color="onAccentContainer">
          {title}
        </Text>
      ) : null}
      <Row gap="md" justify="space-between" wraps style={styles.counts}>
        <Row
          accessible
          role="heading"
          aria-label={`${count} ${totalText}`}
          gap="md"
          align="baseline"
        >
          <Text variant="statistic">{count}</Text>
          <Text variant="headline">{totalText}</Text>
        </Row>
        <Row gap="lg">
          {secondaryCounts.map((secondaryCount) => (
            <Column key={secondaryCount.label} accessible align="flex-end">
              <Text variant="score" style={styles.secondaryCount}>
                {secondaryCount.count}
              </Text>
              <Text variant="caption" color="textSecondary">
                {secondaryCount.label}
              </Text>
            </Column>
          ))}
          {action}
        </Row>
      </Row>
      {totalCount > 0 && <CapacityBar capacity={totalCount} occupiedCount={count} color="accent" />}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  counts: { columnGap: SPACING.xl, marginVertical: -SPACING.xs },
  secondaryCount: { fontSize: 21, lineHeight: 26 },
});
