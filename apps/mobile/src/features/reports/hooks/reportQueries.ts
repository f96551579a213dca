import {
  getCollectionReportOptions,
  getMonthReportOptions,
  getOverviewReportOptions,
} from '@roostdesk/contracts';
import { useQuery } from '@tanstack/react-query';

export function useOverviewReportQuery(propertyId: string | undefined) {
  return useQuery({
    ...getOverviewReportOptions({ query: { propertyId } }),
    meta: { topics: ['tenancy', 'ledger'] },
  });
}

export function useMonthReportQuery(propertyId: string | undefined, month: string) {
  return useQuery({
    ...getMonthReportOptions({ query: { propertyId, month } }),
    meta: { topics: ['tenancy', 'ledger', 'expenses', 'visits', 'tasks'] },
  });
}

export function useCollectionReportQuery(
  propertyId: string | undefined,
  dateRange: { startDate: string; endDate: string },
) {
  return useQuery({
    ...getCollectionReportOptions({ query: { propertyId, ...dateRange } }),
    meta: { topics: ['ledger'] },
  });
}
