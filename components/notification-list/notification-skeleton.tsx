import { StyleSheet } from 'react-native';

import { ARTWORK_WIDTH } from '@/components/notification-list/notification-artwork';
import { Column, Row } from '@/components/ui/layout';
import { RowGroup } from '@/components/ui/list-row';
import { Skeleton, SkeletonArch, SkeletonBlock } from '@/components/ui/skeleton';
import { SPACING } from '@/constants/theme';

function SkeletonRow() {
  return (
    <Row gap="xl" style={styles.row}>
      <SkeletonArch width={ARTWORK_WIDTH} />
      <Column fills gap="md">
        <SkeletonBlock width="90%" height={13} />
        <SkeletonBlock width="65%" height={13} />
        <SkeletonBlock width="25%" height={10} />
      </Column>
    </Row>
  );
}

export function NotificationSkeleton() {
  return (
    <Skeleton repeatCount={2}>
      <SkeletonBlock width={56} height={12} style={styles.title} />
      <RowGroup>
        <SkeletonRow />
        <SkeletonRow />
        <SkeletonRow />
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.xs, marginLeft: SPACING.xs },
  row: { paddingVertical: SPACING.xl },
});
