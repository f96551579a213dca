import type { PropsWithChildren, ReactNode } from 'react';

import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Flex';

interface ReportCardProps extends PropsWithChildren {
  title: string;
  /** The card's main figure, at the right of the title. */
  headline?: string;
  legend?: ReactNode;
}

export function ReportCard({ title, headline, legend, children }: ReportCardProps) {
  return (
    <Card>
      <Row gap="xs" justify="space-between" wrap>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {headline ? <Text variant="heading">{headline}</Text> : legend}
      </Row>
      {children}
    </Card>
  );
}
