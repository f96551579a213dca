import type { OpeningBalancesResponse } from '@roostdesk/contracts';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';
import { FormScreen } from '@/components/forms/FormScreen';
import { AmountField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import { EqualColumns } from '@/components/layout/EqualColumns';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { QueryGate } from '@/components/states/QueryGate';
import { useBookingQuery } from '@/features/bookings/hooks/bookingQueries';
import { toAmountInput } from '@/utils/money';
import { goBack } from '@/utils/navigation';
import { pickChanges } from '@/utils/pickChanges';

import { openingBalancesSchema } from '../existingTenantSchemas';
import {
  useCorrectOpeningBalancesMutation,
  useOpeningBalancesQuery,
} from '../hooks/existingTenantQueries';

export function OpeningBalancesScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const balancesQuery = useOpeningBalancesQuery(id);

  return (
    <QueryGate
      query={balancesQuery}
      title={t('existingTenants.correct')}
      errorTitle={t('existingTenants.loadFailed')}
    >
      {(balances) => <OpeningBalancesForm bookingId={id} balances={balances} />}
    </QueryGate>
  );
}

interface OpeningBalancesFormProps {
  bookingId: string;
  balances: OpeningBalancesResponse;
}

function OpeningBalancesForm({ bookingId, balances }: OpeningBalancesFormProps) {
  const { t } = useTranslation();
  const booking = useBookingQuery(bookingId).data;
  const correctMutation = useCorrectOpeningBalancesMutation(bookingId);
  const [originalBalances] = useState(balances);
  const form = useAppForm({
    schema: openingBalancesSchema,
    defaultValues: {
      advanceHeld: toAmountInput(balances.advanceHeld),
      outstandingAmount: toAmountInput(balances.outstandingAmount),
    },
    saveValues: (values) => correctMutation.mutateAsync(pickChanges(originalBalances, values)),
    onSaved: () => {
      showSuccessToast(t('existingTenants.corrected'));
      goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('existingTenants.correct')}
      subtitle={booking?.tenantName}
      submitLabel={t('common.saveChanges')}
    >
      <EqualColumns>
        <AmountField
          form={form}
          name="advanceHeld"
          label={t('bookings.advanceHeld')}
          nextField="outstandingAmount"
        />
        <AmountField
          form={form}
          name="outstandingAmount"
          label={t('existingTenants.outstanding')}
        />
      </EqualColumns>
      <Banner
        tone="info"
        icon="information-circle-outline"
        message={t('existingTenants.correctMessage')}
      />
    </FormScreen>
  );
}
