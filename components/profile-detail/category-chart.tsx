import { StyleSheet, View } from 'react-native';

import {
  ChartMarker,
  LabeledMarker,
  MARKER_SIZE,
  type MarkerOwner,
} from '@/components/profile-detail/chart-marker';
import { Icon } from '@/components/ui/icon';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { IconLabel } from '@/constants/icons';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import type { Range } from '@/server/src/shared/limits';
import type { CategoryChartData, StepChartData } from '@/utils/profile-detail/category-chart';
import { PRIVATE_LABEL } from '@/utils/profiles/profile-labels';

function StepChart({ stepCount, profileIndex, viewerIndex }: StepChartData) {
  const { colors } = useTheme();
  const firstIndex = Math.min(profileIndex, viewerIndex ?? profileIndex);
  const lastIndex = Math.max(profileIndex, viewerIndex ?? profileIndex);

  return (
    <Row justify="space-between">
      <Row align="stretch" style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={{ flexGrow: firstIndex }} />
        <View style={{ flexGrow: lastIndex - firstIndex, backgroundColor: colors.personAccent }} />
        <View style={{ flexGrow: stepCount - 1 - lastIndex }} />
      </Row>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={styles.step}>
          {(index < firstIndex || index > lastIndex) && (
            <View style={[styles.tick, { backgroundColor: colors.border }]} />
          )}
          {index === viewerIndex && <ChartMarker owner="viewer" style={styles.stepMarker} />}
          {index === profileIndex && <ChartMarker owner="profile" style={styles.stepMarker} />}
        </View>
      ))}
    </Row>
  );
}

function RangeBar({ owner, range }: { owner: MarkerOwner; range: Range }) {
  return (
    <Row>
      <View style={{ flexGrow: range.min }} />
      <ChartMarker owner={owner} style={[styles.bar, { flexGrow: range.max - range.min }]} />
      <View style={{ flexGrow: 1 - range.max }} />
    </Row>
  );
}

function UnscoredLabel({ icon, label }: IconLabel) {
  const { colors } = useTheme();
  return (
    <Row gap="xs" justify="center" style={[styles.pill, { backgroundColor: colors.surfaceMuted }]}>
      <Icon name={icon} size={13} color="textSecondary" />
      <Text variant="badge" color="textSecondary" style={layoutStyles.shrink}>
        {label}
      </Text>
    </Row>
  );
}

export function CategoryChart({ chart }: { chart: CategoryChartData }) {
  switch (chart.kind) {
    case 'steps':
      return <StepChart {...chart} />;
    case 'ranges':
      return (
        <Column gap="xxs">
          {chart.viewerRange && <RangeBar owner="viewer" range={chart.viewerRange} />}
          <RangeBar owner="profile" range={chart.profileRange} />
        </Column>
      );
    case 'labels':
      return (
        <Row wraps style={styles.labels}>
          {chart.viewerLabel ? <LabeledMarker owner="viewer" label={chart.viewerLabel} /> : null}
          <LabeledMarker owner="profile" label={chart.profileLabel} />
        </Row>
      );
    case 'private':
      return <UnscoredLabel icon="lock-closed" label={PRIVATE_LABEL} />;
    case 'differentCurrency':
      return <UnscoredLabel icon="swap-horizontal" label="Other currency" />;
  }
}

const styles = StyleSheet.create({
  track: { position: 'absolute', left: MARKER_SIZE / 2, right: MARKER_SIZE / 2, height: 3 },
  step: { width: MARKER_SIZE, height: MARKER_SIZE, alignItems: 'center', justifyContent: 'center' },
  tick: { width: 6, height: 6, borderRadius: RADII.pill },
  stepMarker: { position: 'absolute' },
  // The width keeps a range of one value visible.
  bar: { width: 8, height: 8 },
  labels: { columnGap: SPACING.md },
  pill: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs, borderRadius: RADII.pill },
});
