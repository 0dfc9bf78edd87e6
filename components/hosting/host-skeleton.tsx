import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Skeleton, SkeletonBlock, SkeletonProfileRow } from '@/components/ui/skeleton';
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
          <SkeletonProfileRow key={index} avatarWidth={36} />
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xl },
});
