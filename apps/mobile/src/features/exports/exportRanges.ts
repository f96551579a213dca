import { t } from 'i18next';

import { formatPeriod } from '@/utils/dateFormat';
import { getCurrentPeriod, shiftPeriod } from '@/utils/dates';

const RECENT_MONTH_OFFSETS = [0, -1, -2];
/** India's financial year starts in April, three months after the calendar year. */
const FINANCIAL_YEAR_OFFSET_MONTHS = 3;

export interface ExportRange {
  /** Identifies the range, and ends the file's name. */
  value: string;
  label: string;
  query: { fromMonth?: string; toMonth?: string };
}

export function listExportRanges(): ExportRange[] {
  const currentPeriod = getCurrentPeriod();
  const startYear = Number(shiftPeriod(currentPeriod, -FINANCIAL_YEAR_OFFSET_MONTHS).slice(0, 4));
  return [
    ...RECENT_MONTH_OFFSETS.map((offset) => createMonthRange(shiftPeriod(currentPeriod, offset))),
    createFinancialYearRange(startYear),
    createFinancialYearRange(startYear - 1),
    { value: 'all', label: t('dataExport.allTime'), query: {} },
  ];
}

function createMonthRange(period: string): ExportRange {
  return {
    value: period,
    label: formatPeriod(period),
    query: { fromMonth: period, toMonth: period },
  };
}

function createFinancialYearRange(startYear: number): ExportRange {
  const endYear = String(startYear + 1).slice(2);
  return {
    value: `FY${startYear}-${endYear}`,
    label: t('dataExport.financialYear', { startYear, endYear }),
    query: { fromMonth: `${startYear}-04`, toMonth: `${startYear + 1}-03` },
  };
}
