import { recordReminder, type BalanceResponse } from '@roostdesk/contracts';
import { t } from 'i18next';
import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';

import { useApiMutation } from '@/api/useApiMutation';
import { useAppForm } from '@/components/forms/useAppForm';
import { showErrorToast } from '@/components/overlays/toastStore';
import type { Payer } from '@/features/payments/paymentEntity';
import { useServices } from '@/services/ServicesContext';
import { createTextSchema } from '@/utils/fieldSchemas';

const reminderSchema = z.object({ message: createTextSchema(10_000) });

export type Recipient = Payer &
  Pick<BalanceResponse, 'propertyName' | 'tenantPhone' | 'reminderOpenedAt'>;

interface ReminderFormOptions {
  recipient: Recipient;
  suggestedMessage: string;
  onOpened(): void;
}

/** The message follows `suggestedMessage` until the user edits it. */
export function useReminderForm({ recipient, suggestedMessage, onOpened }: ReminderFormOptions) {
  const { sharing } = useServices();
  const recordMutation = useApiMutation(['tenancy'], (options) =>
    recordReminder({ ...options, path: { id: recipient.bookingId } }),
  );
  const form = useAppForm({
    schema: reminderSchema,
    defaultValues: { message: suggestedMessage },
    saveValues: ({ message }) =>
      sharing.openWhatsApp({ phoneNumber: recipient.tenantPhone, text: message }),
    onSaved: () => {
      recordMutation.mutateAsync().catch(() => showErrorToast(t('reminders.notRecorded')));
      onOpened();
    },
  });

  const resetMessage = () => form.reset({ message: suggestedMessage });
  const resetUneditedMessage = useEffectEvent(() => {
    if (!form.isDirty) {
      resetMessage();
    }
  });
  useEffect(() => resetUneditedMessage(), [suggestedMessage]);

  const isEditOutdated = form.isDirty && form.formState.defaultValues?.message !== suggestedMessage;
  return { form, isEditOutdated, resetMessage };
}
