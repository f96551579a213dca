import type { BookingResponse, DueResponse, PaymentResponse } from '@roostdesk/contracts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/components/display/Banner';
import { SummaryLine } from '@/components/display/SummaryLine';
import { FormScreen } from '@/components/forms/FormScreen';
import { AmountField, TextField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import { useFieldDefault } from '@/components/forms/useFieldDefault';
import { Card } from '@/components/layout/Card';
import { Divider } from '@/components/layout/Divider';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { QueuedPaymentsBanner } from '@/features/payments/components/QueuedPaymentsBanner';
import { useQueuedPayments } from '@/features/payments/hooks/useQueuedPayments';
import { isReceivedMode } from '@/features/payments/paymentDisplay';
import { formatBedName, formatTenantAndBed } from '@/features/rooms/bedDisplay';
import { useScope } from '@/session/scope';
import { amountOrZeroSchema, reasonSchema } from '@/utils/fieldSchemas';
import { formatAmountInput, formatPaise, parseAmount, sumAmounts, toPaise } from '@/utils/money';
import { goBack } from '@/utils/navigation';

import { isStaying } from '../bookingFilters';
import { useCancelBookingMutation } from '../hooks/bookingQueries';

interface CancellationFormProps {
  booking: BookingResponse;
  dues: DueResponse[];
  payments: PaymentResponse[];
}

export function CancellationForm({ booking, dues, payments }: CancellationFormProps) {
  const { t } = useTranslation();
  const { hasPermission } = useScope();
  const queuedCount = useQueuedPayments(booking.id).length;
  const cancelMutation = useCancelBookingMutation(booking.id);

  const unvoidedPayments = payments.filter(({ voidedAt }) => !voidedAt);
  const receivedPaise = sumAmounts(
    unvoidedPayments.filter(({ mode }) => isReceivedMode(mode)).map(({ amount }) => amount),
  );
  const unpaidPaise = sumAmounts(dues.map(({ balance }) => balance));
  const isForbidden =
    isStaying(booking) &&
    unvoidedPayments.length > 0 &&
    !hasPermission('complete_exit', booking.propertyId);

  const form = useAppForm({
    schema: z.object({
      reason: reasonSchema,
      refund: amountOrZeroSchema.refine((refund) => toPaise(refund) <= receivedPaise, {
        error: t('cancellations.exceedsReceived', { amount: formatPaise(receivedPaise) }),
      }),
    }),
    defaultValues: { reason: '', refund: formatAmountInput(receivedPaise) },
    saveValues: cancelMutation.mutateAsync,
    onSaved: () => {
      showSuccessToast(t('cancellations.cancelled'));
      goBack();
    },
  });
  const refundPaise = parseAmount(useWatch({ control: form.control, name: 'refund' })) ?? 0;

  // A queued or another user's payment can arrive while the form is open.
  useFieldDefault(form, 'refund', formatAmountInput(receivedPaise));

  return (
    <FormScreen
      form={form}
      title={t('cancellations.title')}
      subtitle={formatTenantAndBed(booking)}
      submitLabel={t('cancellations.title')}
      isSubmitDisabled={isForbidden || queuedCount > 0}
      isDestructive
    >
      {isForbidden && <Banner tone="danger" message={t('cancellations.needsPermission')} />}
      <QueuedPaymentsBanner count={queuedCount} />
      {isStaying(booking) && (
        <Banner
          tone="warning"
          message={t('cancellations.checkedInWarning', { name: booking.tenantName })}
        />
      )}
      <TextField
        form={form}
        name="reason"
        label={t('common.reason')}
        placeholder={t('cancellations.reasonExample')}
      />
      {(receivedPaise > 0 || refundPaise > 0) && (
        <>
          <AmountField form={form} name="refund" label={t('cancellations.refund')} />
          <Card>
            <SummaryLine label={t('cancellations.received')} value={formatPaise(receivedPaise)} />
            <SummaryLine label={t('cancellations.returned')} value={formatPaise(-refundPaise)} />
            <Divider />
            <SummaryLine
              isTotal
              label={t('cancellations.kept')}
              value={formatPaise(receivedPaise - refundPaise)}
            />
          </Card>
        </>
      )}
      <Banner
        tone="neutral"
        icon="information-circle-outline"
        message={t(unpaidPaise > 0 ? 'cancellations.effectWithDues' : 'cancellations.effect', {
          bed: formatBedName(booking),
          amount: formatPaise(unpaidPaise),
        })}
      />
    </FormScreen>
  );
}
