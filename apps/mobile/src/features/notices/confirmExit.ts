import type { NoticeResponse, SettlementResponse } from '@roostdesk/contracts';
import { t } from 'i18next';

import { confirmAction } from '@/components/overlays/confirmAction';
import { formatBedName } from '@/features/rooms/bedDisplay';
import { formatAmount, toPaise } from '@/utils/money';

import { CHECKLIST_ITEMS, type ExitFormValues } from './exitForm';

export function confirmExit(
  notice: NoticeResponse,
  { checklist }: ExitFormValues,
  { refund, outstandingAmount }: SettlementResponse,
): Promise<boolean> {
  const bed = formatBedName(notice);
  const paragraphs: string[] = [
    toPaise(outstandingAmount) > 0
      ? t('exits.confirmDebt', { bed, amount: formatAmount(outstandingAmount) })
      : t('exits.confirmRefund', { bed, amount: formatAmount(refund) }),
  ];
  const uncheckedLabels = CHECKLIST_ITEMS.filter((item) => !checklist[item]).map((item) =>
    t(`exits.checklistItems.${item}`),
  );
  if (uncheckedLabels.length > 0) {
    paragraphs.push(t('exits.confirmUnchecked', { items: uncheckedLabels.join(', ') }));
  }
  return confirmAction({
    title: t('exits.confirmTitle', { name: notice.tenantName }),
    message: paragraphs.join('\n\n'),
    confirmLabel: t('exits.confirm'),
    isDestructive: false,
  });
}
