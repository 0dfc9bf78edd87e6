import { Skeleton, SkeletonBlock } from '@/components/ui/skeleton';
import { RADII } from '@/constants/theme';

export function EditorSkeleton() {
  return (
    <Skeleton repeatCount={6}>
      <SkeletonBlock width="30%" height={14} />
      <SkeletonBlock height={48} radius={RADII.input} />
    </Skeleton>
  );
}
