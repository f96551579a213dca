import type { DueResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { DraftFormScreen, DraftGate } from '@/components/forms/DraftFormScreen';
import { QueryGate } from '@/components/states/QueryGate';
import type { OutboxItem } from '@/offline/outboxTypes';
import { goBack } from '@/utils/navigation';

import { PaymentFields } from '../components/PaymentFields';
import { useUnpaidDuesQuery } from '../hooks/dueQueries';
import { usePaymentForm } from '../hooks/usePaymentForm';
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
  const duesQuery = useUnpaidDuesQuery(draftItem.payload.payer.propertyId);

  return (
    <QueryGate
      query={duesQuery}
      title={t('payments.editPayment')}
      errorTitle={t('payments.loadFailed')}
    >
      {(unpaidDues) => <PaymentDraftForm draftItem={draftItem} unpaidDues={unpaidDues} />}
    </QueryGate>
  );
}

function PaymentDraftForm({ draftItem, unpaidDues }: DraftProps & { unpaidDues: DueResponse[] }) {
  const { t } = useTranslation();
  const { payer } = draftItem.payload;
  const { form, payableDues } = usePaymentForm({ payer, unpaidDues, draftItem, onSaved: goBack });

  return (
    <DraftFormScreen
      form={form}
      draftItem={draftItem}
      title={t('payments.editPayment')}
      subtitle={payer.tenantName}
    >
      <PaymentFields form={form} payableDues={payableDues} />
    </DraftFormScreen>
  );
}
