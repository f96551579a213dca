import type { NoticeResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/display/Badge';
import { SummaryLine } from '@/components/display/SummaryLine';
import { Text } from '@/components/display/Text';
import { TotalBanner } from '@/components/display/TotalBanner';
import { Card, RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';
import { formatPaymentMode } from '@/features/payments/paymentDisplay';
import { formatAmount, toPaise } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { CHECKLIST_ITEMS } from '../exitForm';
import { SubtractedLine } from './SubtractedLine';

/** The settlement and checklist of a completed exit. Its lines add up to the refund. */
export function ExitStatement({ notice }: { notice: NoticeResponse }) {
  const { t } = useTranslation();
  const { refund, refundMode, refundCorrection, outstandingAmount, completedByName } = notice;

  return (
    <>
      <Section title={t('exits.settlement')}>
        <Card>
          <SummaryLine
            label={t('exits.advanceReceived')}
            value={formatAmount(notice.advanceReceived)}
          />
          {notice.deductionItems.map(({ description, amount }, index) => (
            <SubtractedLine key={index} label={description} amount={amount} />
          ))}
          <SubtractedLine label={t('exits.unpaidDues')} amount={notice.unpaidDueAmount} />
          {toPaise(outstandingAmount) > 0 && (
            <SummaryLine
              label={t('exits.owedAtExit')}
              value={formatAmount(outstandingAmount)}
              color="danger"
            />
          )}
          {toPaise(refundCorrection) > 0 && (
            <SummaryLine
              label={t('exits.refundCorrection')}
              value={formatAmount(refundCorrection)}
            />
          )}
          <TotalBanner
            tone={toPaise(refund) > 0 ? 'success' : 'neutral'}
            label={t('exits.refund')}
            amount={refund}
          />
          <Text variant="small" color="secondaryText">
            {joinDetails(
              refundMode && t('exits.refundPaidBy', { mode: formatPaymentMode(refundMode) }),
              completedByName && t('exits.completedBy', { name: completedByName }),
            )}
          </Text>
        </Card>
      </Section>
      <Section title={t('exits.checklist')}>
        <RowGroup>
          {CHECKLIST_ITEMS.map((item) => (
            <ListRow
              key={item}
              title={t(`exits.checklistItems.${item}`)}
              trailing={
                notice.checklist?.[item] ? (
                  <Badge tone="success" label={t('common.done')} />
                ) : (
                  <Badge tone="warning" label={t('exits.notDone')} />
                )
              }
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
