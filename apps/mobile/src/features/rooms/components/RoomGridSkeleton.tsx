import { EqualColumns } from '@/components/layout/EqualColumns';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';

export function RoomGridSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock width={96} height={16} />
      <EqualColumns minWidth={160}>
        {Array.from({ length: 8 }, (_, index) => (
          <SkeletonBlock key={index} height={108} />
        ))}
      </EqualColumns>
    </Skeleton>
  );
}
