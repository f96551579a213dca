import type { DueResponse } from '@roostdesk/contracts';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/FormSheet';
import { Sheet } from '@/components/overlays/Sheet';
import { QueryPlaceholder } from '@/components/states/QueryPlaceholder';
import { StateMessage } from '@/components/states/StateMessage';
import { formatBedName } from '@/features/rooms/bedDisplay';
import { UpiQrButton } from '@/features/upi/components/UpiQrButton';
import { formatPaise, parseAmount, toAmountInput } from '@/utils/money';
import { joinDetails } from '@/utils/text';

import { useUnpaidDuesQuery } from '../hooks/dueQueries';
import { usePaymentForm } from '../hooks/usePaymentForm';
import type { Payer } from '../paymentEntity';
import { EarlyRentOffer } from './EarlyRentOffer';
import { PaymentFields } from './PaymentFields';

interface PaymentSheetProps {
  payer: Payer;
  initialDueId?: string;
  /** An icon button beside the close button. */
  headerAction?: ReactNode;
  onClose(): void;
}

export function PaymentSheet({ payer, ...props }: PaymentSheetProps) {
  const { t } = useTranslation();
  const duesQuery = useUnpaidDuesQuery(payer.propertyId);
  const sheetProps = {
    ...props,
    title: t('payments.recordPayment'),
    subtitle: joinDetails(payer.tenantName, formatBedName(payer)),
  };

  if (duesQuery.data) {
    return <PaymentFormSheet payer={payer} unpaidDues={duesQuery.data} {...sheetProps} />;
  }
  return (
    <Sheet {...sheetProps}>
      <QueryPlaceholder query={duesQuery} errorTitle={t('payments.loadFailed')} isInline />
    </Sheet>
  );
}

interface PaymentFormSheetProps extends PaymentSheetProps {
  title: string;
  subtitle: string;
  unpaidDues: DueResponse[];
}

function PaymentFormSheet({
  payer,
  unpaidDues,
  initialDueId,
  ...sheetProps
}: PaymentFormSheetProps) {
  const { t } = useTranslation();
  const { form, payableDues } = usePaymentForm({
    payer,
    unpaidDues,
    initialDueId,
    onSaved: sheetProps.onClose,
  });
  const amountPaise = parseAmount(useWatch({ control: form.control, name: 'amount' }));
  // If someone else settles the dues while the form is open, it stays open and says so.
  const [wasSettledOnOpen] = useState(payableDues.length === 0);
  const hasOverdueRent = payableDues.some(({ due }) => due.kind === 'rent' && due.isOverdue);

  function selectDue(due: DueResponse) {
    form.setValue('target', due.id);
    if (!form.getFieldState('amount').isDirty) {
      form.reset({ ...form.getValues(), amount: toAmountInput(due.balance) });
    }
  }

  if (wasSettledOnOpen && payableDues.length === 0) {
    return (
      <Sheet {...sheetProps}>
        <StateMessage
          isCompact
          icon="checkmark-done"
          tone="success"
          title={t('payments.nothingDue')}
          message={t('payments.nothingDueMessage', { name: payer.tenantName })}
        />
        <EarlyRentOffer bookingId={payer.bookingId} onCreated={selectDue} />
      </Sheet>
    );
  }
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      worksOffline
      submitLabel={
        amountPaise
          ? t('payments.recordAmount', { amount: formatPaise(amountPaise) })
          : t('payments.recordPayment')
      }
    >
      {!hasOverdueRent && (
        <EarlyRentOffer bookingId={payer.bookingId} isCompact onCreated={selectDue} />
      )}
      <PaymentFields form={form} payableDues={payableDues} />
      <UpiQrButton form={form} payer={payer} onClose={sheetProps.onClose} />
    </FormSheet>
  );
}
