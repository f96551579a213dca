import { useTranslation } from 'react-i18next';

import { DraftFormScreen, DraftGate } from '@/components/forms/DraftFormScreen';
import { QueryGate } from '@/components/states/QueryGate';
import type { OutboxItem } from '@/offline/outboxTypes';
import { goBack } from '@/utils/navigation';

import { PaymentFields } from '../components/PaymentFields';
import { usePayableDuesQuery } from '../hooks/usePayableDuesQuery';
import { usePaymentForm } from '../hooks/usePaymentForm';
import type { PayableDue } from '../paymentAllocation';
import { paymentEntity, type PaymentPayload } from '../paymentEntity';

interface DraftProps {
  draftItem: OutboxItem<PaymentPayload>;
}

export function EditQueuedPaymentScreen() {
  return (
    <DraftGate entity={paymentEntity}>
      {(draftItem) => <PaymentDraftLoader draftItem={draftItem} />}
    </DraftGate>
  );
}

function PaymentDraftLoader({ draftItem }: DraftProps) {
  const { t } = useTranslation();
  const duesQuery = usePayableDuesQuery(draftItem.payload.payer);

  return (
    <QueryGate
      query={duesQuery}
      title={t('payments.editPayment')}
      errorTitle={t('payments.loadFailed')}
    >
      {(payableDues) => <PaymentDraftForm draftItem={draftItem} payableDues={payableDues} />}
    </QueryGate>
  );
}

function PaymentDraftForm({ draftItem, payableDues }: DraftProps & { payableDues: PayableDue[] }) {
  const { t } = useTranslation();
  const { payer } = draftItem.payload;
  const formState = usePaymentForm({ payer, payableDues, draftItem, onSaved: goBack });

  return (
    <DraftFormScreen
      form={formState.form}
      draftItem={draftItem}
      title={t('payments.editPayment')}
      subtitle={payer.tenantName}
    >
      <PaymentFields {...formState} />
    </DraftFormScreen>
  );
}
