import type { TenantImportResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/display/Avatar';
import { Text } from '@/components/display/Text';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { formatBedCode } from '@/features/rooms/bedDisplay';
import { formatDate } from '@/utils/dateFormat';
import { formatAmount } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { ImportSummary } from './ImportSummary';
import { UnusedColumnsBanner } from './UnusedColumnsBanner';

interface ImportPreviewProps {
  report: TenantImportResponse;
  firstBillingPeriod: string;
}

export function ImportPreview(props: ImportPreviewProps) {
  const { t } = useTranslation();
  const { unusedColumnNames, sampleTenants } = props.report;

  return (
    <>
      <ImportSummary {...props} caption={t('imports.nothingSavedYet')} />
      <UnusedColumnsBanner names={unusedColumnNames} />
      {sampleTenants.length > 0 && (
        <Section title={t('imports.sampleTitle')}>
          <RowGroup>
            {sampleTenants.map((tenant) => {
              const since = t('bookings.keyDates.active', { date: formatDate(tenant.checkInDate) });
              return (
                <ListRow
                  key={formatBedCode(tenant)}
                  title={tenant.tenantName}
                  subtitle={joinDetails(formatBedCode(tenant), since)}
                  leading={<Avatar name={tenant.tenantName} />}
                  trailing={<Text variant="bodyStrong">{formatAmount(tenant.rent)}</Text>}
                />
              );
            })}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
