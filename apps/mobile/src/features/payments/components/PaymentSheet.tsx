import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/FormSheet';
import { Sheet, type SheetProps } from '@/components/overlays/Sheet';
import { QueryContent } from '@/components/states/QueryView';
import { formatTenantAndBed } from '@/features/rooms/bedDisplay';
import { UpiQrButton } from '@/features/upi/components/UpiQrButton';
import { getToday } from '@/utils/dates';
import { formatPaise, parseAmount, toPaise } from '@/utils/money';

import { usePayableDuesQuery } from '../hooks/usePayableDuesQuery';
import { usePaymentForm } from '../hooks/usePaymentForm';
import type { PayableDue } from '../paymentAllocation';
import type { Payer } from '../paymentEntity';
import { EarlyRentOffer } from './EarlyRentOffer';
import { NothingDueState } from './NothingDueState';
import { PaymentFields } from './PaymentFields';

interface PaymentSheetProps extends Pick<SheetProps, 'headerAction' | 'onClose'> {
  payer: Payer;
  initialDueId?: string;
}

export function PaymentSheet({ payer, initialDueId, ...props }: PaymentSheetProps) {
  const { t } = useTranslation();
  const duesQuery = usePayableDuesQuery(payer);
  const payableDues = duesQuery.data ?? [];
  const sheetProps = {
    ...props,
    title: t('payments.recordPayment'),
    subtitle: formatTenantAndBed(payer),
  };

  // The form stays open, with its input, if another user settles the dues.
  const [hasForm, setHasForm] = useState(false);
  if (!hasForm && payableDues.length > 0) {
    setHasForm(true);
  }

  if (hasForm) {
    return (
      <PaymentFormSheet
        {...sheetProps}
        payer={payer}
        payableDues={payableDues}
        initialDueId={initialDueId}
      />
    );
  }
  return (
    <Sheet {...sheetProps}>
      <QueryContent query={duesQuery} errorTitle={t('payments.loadFailed')} isInline>
        {() => (
          <>
            <NothingDueState tenantName={payer.tenantName} />
            <EarlyRentOffer bookingId={payer.bookingId} />
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}

interface PaymentFormSheetProps extends SheetProps {
  payer: Payer;
  payableDues: PayableDue[];
  initialDueId: string | undefined;
}

function PaymentFormSheet(props: PaymentFormSheetProps) {
  const { payer, payableDues, initialDueId, ...sheetProps } = props;
  const { t } = useTranslation();
  const formState = usePaymentForm({ payer, payableDues, initialDueId, onSaved: props.onClose });
  const { form, selectTarget } = formState;
  const amountPaise = parseAmount(useWatch({ control: form.control, name: 'amount' }));
  const hasOverdueRent = payableDues.some(
    ({ due }) => due.kind === 'rent' && due.dueDate < getToday(),
  );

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
        <EarlyRentOffer
          bookingId={payer.bookingId}
          isCompact
          onCreated={(due) => selectTarget(due.id, toPaise(due.balance))}
        />
      )}
      <PaymentFields {...formState} />
      <UpiQrButton form={form} payer={payer} onClose={props.onClose} />
    </FormSheet>
  );
}
