import { useTranslation } from 'react-i18next';

import { TotalBanner } from '@/components/display/TotalBanner';
import { useDashboardQuery } from '@/features/dashboard/hooks/dashboardQueries';
import { toPaise } from '@/utils/money';

/** The server's total of the overdue list, which is right even while that list is partly loaded. */
export function OverdueTotal() {
  const { t } = useTranslation();
  const amount = useDashboardQuery().data?.overdueAmount;

  if (!amount || toPaise(amount) === 0) {
    return null;
  }
  return <TotalBanner tone="danger" label={t('payments.totalOverdue')} amount={amount} />;
}
