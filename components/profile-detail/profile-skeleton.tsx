import { INTRO_AVATAR_WIDTH } from '@/components/profile-detail/profile-intro';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Skeleton, SkeletonArch, SkeletonBlock } from '@/components/ui/skeleton';
import { RADII } from '@/constants/theme';
import { SCORE_CATEGORIES } from '@/server/src/shared/compatibility-score';

export function ProfileSkeleton() {
  return (
    <Skeleton>
      <Column gap="lg" align="center">
        <SkeletonArch width={INTRO_AVATAR_WIDTH} />
        <SkeletonBlock width="35%" height={26} />
        <SkeletonBlock width="65%" height={12} />
      </Column>
      <SkeletonBlock height={56} radius={RADII.block} />
      <Card>
        <Column gap="xxl">
          <SkeletonBlock width="45%" height={20} />
          {SCORE_CATEGORIES.map((category) => (
            <Row key={category} justify="space-between">
              <SkeletonBlock width="25%" height={14} />
              <SkeletonBlock width="45%" height={8} />
              <SkeletonBlock width="12%" height={14} />
            </Row>
          ))}
        </Column>
      </Card>
    </Skeleton>
  );
}
