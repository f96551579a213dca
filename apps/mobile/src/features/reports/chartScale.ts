import { t } from 'i18next';

import { formatPaise, PAISE_PER_RUPEE } from '@/utils/money';

const MIN_AXIS_PAISE = 1_000 * PAISE_PER_RUPEE;
/** Each has a half that is also a round number, for the middle label. */
const AXIS_STEPS = [1, 1.2, 1.6, 2, 3, 4, 5, 6, 8];
const AMOUNT_UNITS = [
  { name: 'crore', paise: 1_00_00_000 * PAISE_PER_RUPEE },
  { name: 'lakh', paise: 1_00_000 * PAISE_PER_RUPEE },
  { name: 'thousand', paise: 1_000 * PAISE_PER_RUPEE },
] as const;

/** Returns the smallest round amount that is not below `maxPaise`. */
export function getAxisMaximum(maxPaise: number): number {
  const paise = Math.max(maxPaise, MIN_AXIS_PAISE);
  const magnitude = 10 ** Math.floor(Math.log10(paise));
  const step = AXIS_STEPS.find((candidate) => candidate * magnitude >= paise) ?? 10;
  return Math.round(step * magnitude);
}

/** "₹500", "₹40K", "₹2.5L" or "₹1.2Cr". */
export function formatAxisAmount(paise: number): string {
  const unit = AMOUNT_UNITS.find((candidate) => paise >= candidate.paise);
  return unit
    ? t(`reports.shortAmounts.${unit.name}`, { value: Number((paise / unit.paise).toFixed(2)) })
    : formatPaise(paise);
}

export function formatPercent(part: number, total: number): string {
  return t('reports.percent', { percent: total > 0 ? Math.round((part / total) * 100) : 0 });
}
