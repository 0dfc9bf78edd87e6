import { eventRowStyles, ROW_COVER_SIZE } from '@/components/events/event-row';
import { FEATURED_COVER_HEIGHT } from '@/components/events/featured-event-card';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { RADII } from '@/constants/theme';

const ROW_COUNT = 5;

function HeadlineSkeleton() {
  return (
    <Column gap="lg">
      <SkeletonBlock width="45%" height={12} />
      <SkeletonBlock width="85%" height={20} />
      <SkeletonBlock width="55%" height={12} />
    </Column>
  );
}

export function EventListSkeleton({ hasFeaturedCard }: { hasFeaturedCard: boolean }) {
  return (
    <Skeleton>
      {hasFeaturedCard && (
        <Card>
          <Column gap="xl">
            <SkeletonBlock height={FEATURED_COVER_HEIGHT} radius={RADII.input} />
            <HeadlineSkeleton />
          </Column>
        </Card>
      )}
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <Card key={index} style={eventRowStyles.card}>
          <SkeletonBlock {...ROW_COVER_SIZE} radius={RADII.input} />
          <Column fills justify="center">
            <HeadlineSkeleton />
          </Column>
        </Card>
      ))}
    </Skeleton>
  );
}

export function EventDetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width="50%" height={14} />
      <SkeletonBlock width="80%" height={32} />
      <SkeletonBlock width="95%" height={14} />
      <Card>
        <HeadlineSkeleton />
      </Card>
      <Card>
        <HeadlineSkeleton />
      </Card>
    </Skeleton>
  );
}
