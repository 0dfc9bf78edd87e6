import { StyleSheet } from 'react-native';

import { getArchStyle } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { RADII, SPACING } from '@/constants/theme';

const ROW_COUNT = 8;

export function HostSkeleton() {
  return (
    <Skeleton>
      <Card style={styles.card}>
        <SkeletonBlock width="55%" height={12} />
        <SkeletonBlock width="40%" height={44} radius={RADII.input} />
        <SkeletonBlock height={16} />
      </Card>
      <Card style={styles.card}>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <Row key={index} gap="lg">
            <SkeletonBlock height={36} style={getArchStyle(36)} />
            <Column fills gap="md">
              <SkeletonBlock width="40%" height={16} />
              <SkeletonBlock width="65%" height={12} />
            </Column>
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xl },
});
