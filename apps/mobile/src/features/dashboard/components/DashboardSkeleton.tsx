import { EqualColumns } from '@/components/layout/EqualColumns';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';

export function DashboardSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={132} />
      <SkeletonBlock width={72} height={16} />
      <EqualColumns minWidth={136}>
        {Array.from({ length: 6 }, (_, index) => (
          <SkeletonBlock key={index} height={66} />
        ))}
      </EqualColumns>
      <SkeletonBlock height={92} />
    </Skeleton>
  );
}
