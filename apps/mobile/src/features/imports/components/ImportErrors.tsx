import type { TenantImportResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { getFailureMessage } from '@/api/errors';
import { IconTile } from '@/components/display/IconTile';
import { Text } from '@/components/display/Text';
import { RowGroup } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
import { ListRow } from '@/components/lists/ListRow';

import { UnusedColumnsBanner } from './UnusedColumnsBanner';

export function ImportErrors({ report }: { report: TenantImportResponse }) {
  const { t } = useTranslation();
  const unlistedCount = report.errorCount - report.errors.length;

  return (
    <>
      <Row>
        <IconTile icon="alert-circle-outline" tone="danger" size={56} isRound />
        <Column gap="none" fill>
          <Text variant="title" role="alert">
            {t('imports.errorsTitle', { count: report.errorCount })}
          </Text>
          <Text variant="small" color="secondaryText">
            {t('imports.errorsMessage')}
          </Text>
        </Column>
      </Row>
      <UnusedColumnsBanner names={report.unusedColumnNames} />
      <RowGroup>
        {report.errors.map(({ rowNumber, columnName, ...cause }, index) => (
          <ListRow
            key={index}
            title={t('imports.errorLocation', { rowNumber, columnName })}
            subtitle={getFailureMessage({ status: null, ...cause })}
          />
        ))}
      </RowGroup>
      {unlistedCount > 0 && (
        <Text variant="small" color="secondaryText" align="center">
          {t('imports.moreErrors', { count: unlistedCount })}
        </Text>
      )}
    </>
  );
}
