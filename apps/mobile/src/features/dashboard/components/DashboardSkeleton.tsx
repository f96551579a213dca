import { Card } from '@/components/layout/Card';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { Column, Row } from '@/components/layout/Flex';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { radius } from '@/design-system';

export function DashboardSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={132} />
      <SkeletonBlock width={72} height={16} />
      <EqualColumns minWidth={136}>
        {Array.from({ length: 6 }, (_, index) => (
          <Card key={index}>
            <Row>
              <SkeletonBlock width={38} height={38} borderRadius={radius.md} />
              <Column gap="sm" fill>
                <SkeletonBlock width="45%" />
                <SkeletonBlock />
              </Column>
            </Row>
          </Card>
        ))}
      </EqualColumns>
      <Card>
        <SkeletonBlock width="35%" />
        <SkeletonBlock width="50%" height={20} />
        <SkeletonBlock height={8} />
      </Card>
    </Skeleton>
  );
}
