import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/display/ProgressBar';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Row } from '@/components/layout/Flex';

import type { TaskProgress } from '../taskFilters';

/** Renders nothing for a day without tasks. */
export function ProgressCard({ doneCount, openCount }: TaskProgress) {
  const { t } = useTranslation();
  const totalCount = doneCount + openCount;

  if (totalCount === 0) {
    return null;
  }
  return (
    <Card>
      <Row>
        <Text variant="bodyStrong" fill>
          {t('tasks.progress', { doneCount, totalCount })}
        </Text>
        <Text variant="small" color={openCount > 0 ? 'secondaryText' : 'success'}>
          {openCount > 0 ? t('tasks.remaining', { count: openCount }) : t('tasks.allDone')}
        </Text>
      </Row>
      <ProgressBar segments={[{ value: doneCount, color: 'successSolid' }]} total={totalCount} />
    </Card>
  );
}
