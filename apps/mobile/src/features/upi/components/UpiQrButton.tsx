import { router } from 'expo-router';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import type { AppForm } from '@/components/forms/useAppForm';
import type { Payer } from '@/features/payments/paymentEntity';
import type { PaymentFormInput } from '@/features/payments/paymentSchema';
import { useScope } from '@/session/scope';
import { parseAmount } from '@/utils/money';

import { UpiQrSheet } from './UpiQrSheet';

interface UpiQrButtonProps {
  form: AppForm<PaymentFormInput>;
  payer: Payer;
  /** Closes the payment sheet. */
  onClose(): void;
}

/** Shows a QR for the amount in the payment form, while that form's mode is UPI. */
export function UpiQrButton({ form, payer, onClose }: UpiQrButtonProps) {
  const { t } = useTranslation();
  const property = useScope().getProperty(payer.propertyId);
  const [mode, amount] = useWatch({ control: form.control, name: ['mode', 'amount'] });
  const [isOpen, setIsOpen] = useState(false);

  async function openPropertyForm() {
    if (await form.confirmDiscard()) {
      onClose();
      router.navigate(`/properties/edit?propertyId=${payer.propertyId}`);
    }
  }

  if (mode !== 'upi' || !property) {
    return null;
  }
  return (
    <>
      <Button
        label={t('upi.showQr')}
        icon="qr-code-outline"
        variant="tonal"
        onPress={async () => setIsOpen(await form.trigger('amount', { shouldFocus: true }))}
      />
      {isOpen && (
        <UpiQrSheet
          property={property}
          payer={payer}
          amountPaise={parseAmount(amount) ?? 0}
          onAddUpiId={openPropertyForm}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
