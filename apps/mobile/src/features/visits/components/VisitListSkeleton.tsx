import { Card } from '@/components/layout/Card';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { Column, Row } from '@/components/layout/Flex';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { CONTROL_HEIGHT, radius } from '@/design-system';

const NAME_WIDTHS = ['62%', '48%', '70%'] as const;

export function VisitListSkeleton() {
  const controlBlock = <SkeletonBlock height={CONTROL_HEIGHT} borderRadius={radius.md} />;

  return (
    <Skeleton>
      {NAME_WIDTHS.map((nameWidth) => (
        <Card key={nameWidth}>
          <Row>
            <SkeletonBlock width={40} height={40} borderRadius={radius.pill} />
            <Column gap="sm" fill>
              <SkeletonBlock width={nameWidth} />
              <SkeletonBlock width="40%" />
            </Column>
          </Row>
          {controlBlock}
          <EqualColumns>
            {controlBlock}
            {controlBlock}
          </EqualColumns>
        </Card>
      ))}
    </Skeleton>
  );
}
