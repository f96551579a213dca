import { Card } from '@/components/layout/Card';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';

const CONTENT_HEIGHTS = [190, 84, 120];

export function ReportSkeleton() {
  return (
    <Skeleton>
      {CONTENT_HEIGHTS.map((height) => (
        <Card key={height}>
          <SkeletonBlock width="45%" height={20} />
          <SkeletonBlock height={height} />
        </Card>
      ))}
    </Skeleton>
  );
}
