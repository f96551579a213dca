import type { PaymentResponse } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { ReasonSheet } from '@/components/forms/ReasonSheet';
import { ListRow } from '@/components/lists/ListRow';
import { formatAmount } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { useVoidPaymentMutation } from '../hooks/paymentQueries';
import { formatPaidDueName } from '../paymentDisplay';

export function VoidPaymentRow({
  payment,
  tenantName,
}: {
  payment: PaymentResponse;
  tenantName: string;
}) {
  const { t } = useTranslation();
  const voidMutation = useVoidPaymentMutation(payment.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hintKey = payment.mode === 'advance_adjustment' ? 'voidAdjustmentHint' : 'voidHint';

  return (
    <>
      <ListRow
        title={t('corrections.voidPayment')}
        titleColor="danger"
        leading={<IconTile icon="ban-outline" tone="danger" />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReasonSheet
          title={t('corrections.voidPayment')}
          subtitle={joinDetails(tenantName, formatPaidDueName(payment))}
          hint={t(`corrections.${hintKey}`, { amount: formatAmount(payment.amount) })}
          successMessage={t('corrections.paymentVoided')}
          isDestructive
          saveReason={voidMutation.mutateAsync}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
