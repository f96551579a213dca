import type { NoticeResponse } from '@roostdesk/contracts';
import { t } from 'i18next';

import { formatPaymentMode } from '@/features/payments/paymentDisplay';
import { formatBedName } from '@/features/rooms/bedDisplay';
import { formatDate, formatWithPattern } from '@/utils/dateFormat';
import { toPaise } from '@/utils/money';

import type { PrintableDocument } from './documentHtml';

/** The lines add up to the refund, or to the negative of what the tenant owes. */
function buildSettlement(notice: NoticeResponse): Pick<PrintableDocument, 'lines' | 'total'> {
  const refundPaise = toPaise(notice.refund);
  const outstandingPaise = toPaise(notice.outstandingAmount);
  const lines = [
    { label: t('exits.advanceReceived'), paise: toPaise(notice.advanceReceived) },
    ...notice.deductionItems.map(({ description, amount }) => ({
      label: t('documents.exitStatement.deduction', { description }),
      paise: -toPaise(amount),
    })),
    { label: t('exits.unpaidDues'), paise: -toPaise(notice.unpaidDueAmount) },
  ];
  if (refundPaise === 0 && outstandingPaise > 0) {
    return { lines, total: { label: t('documents.exitStatement.owed'), paise: outstandingPaise } };
  }
  const adjustments = [
    { label: t('exits.owedAtExit'), paise: outstandingPaise },
    {
      label: t('exits.refundCorrection'),
      paise: toPaise(notice.refundCorrection),
    },
  ];
  return {
    lines: [...lines, ...adjustments.filter(({ paise }) => paise > 0)],
    total: { label: t('exits.refund'), paise: refundPaise },
  };
}

/** Returns null until the exit is completed. */
export function buildExitStatement(
  notice: NoticeResponse,
  issuer: PrintableDocument['issuer'],
): PrintableDocument | null {
  const { status, exitedOn, refundMode } = notice;
  if (status !== 'exited' || !exitedOn) {
    return null;
  }
  return {
    fileName: t('documents.exitStatement.fileName', {
      date: formatWithPattern(exitedOn, 'dd-MM-yyyy'),
    }),
    title: t('exits.statement'),
    issuer,
    facts: [
      { label: t('common.tenant'), value: notice.tenantName },
      { label: t('common.bed'), value: formatBedName(notice) },
      { label: t('exits.checkedIn'), value: formatDate(notice.checkInDate) },
      { label: t('exits.movedOut'), value: formatDate(exitedOn) },
      { label: t('documents.exitStatement.completedBy'), value: notice.completedByName },
      {
        label: t('exits.refundMode'),
        value: refundMode && formatPaymentMode(refundMode),
      },
    ],
    ...buildSettlement(notice),
  };
}
