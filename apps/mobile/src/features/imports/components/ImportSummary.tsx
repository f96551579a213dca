import type { TenantImportResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';
import { SummaryLine } from '@/components/display/SummaryLine';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { Column } from '@/components/layout/Flex';
import { formatMonth } from '@/utils/dateFormat';
import { formatAmount } from '@/utils/money';
import { joinDetails } from '@/utils/text';

interface ImportSummaryProps {
  report: TenantImportResponse;
  firstBillingPeriod: string;
  caption?: string;
}

/** The counts and totals of an import, for comparison with the register's own. */
export function ImportSummary({ report, firstBillingPeriod, caption }: ImportSummaryProps) {
  const { t } = useTranslation();
  const inventoryCounts = [
    t('imports.newRoomCount', { count: report.createdRoomCount }),
    t('imports.newBedCount', { count: report.createdBedCount }),
  ];

  return (
    <>
      <Card variant="summary">
        <Column gap="xs">
          {caption ? (
            <Text variant="small" color="summaryText">
              {caption}
            </Text>
          ) : null}
          <Text variant="display" color="onPrimary">
            {t('imports.tenantCount', { count: report.createdBookingCount })}
          </Text>
          <Text color="summaryText">{joinDetails(...inventoryCounts)}</Text>
        </Column>
      </Card>
      <Card>
        <SummaryLine
          label={t('bookings.advanceHeld')}
          value={formatAmount(report.advanceHeldAmount)}
        />
        <SummaryLine
          label={t('existingTenants.outstanding')}
          value={formatAmount(report.outstandingAmount)}
        />
        <Divider />
        <SummaryLine
          label={t('bookings.monthlyRent')}
          value={formatAmount(report.monthlyRentAmount)}
        />
        <SummaryLine label={t('imports.firstRent')} value={formatMonth(firstBillingPeriod)} />
      </Card>
      {report.skippedRowCount > 0 && (
        <Banner
          tone="info"
          icon="information-circle-outline"
          message={t('imports.skippedRows', { count: report.skippedRowCount })}
        />
      )}
    </>
  );
}
