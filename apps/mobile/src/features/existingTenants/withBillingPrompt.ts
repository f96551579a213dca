import { t } from 'i18next';

import type { FormSubmission } from '@/components/forms/useAppForm';

interface BillingForm extends FormSubmission {
  formState: { errors: { firstBillingPeriod?: unknown } };
}

/** Repeats the error of `FirstBillingField` in the footer, because that field can be off screen. */
export function withBillingPrompt(form: BillingForm): FormSubmission {
  return form.formState.errors.firstBillingPeriod
    ? { ...form, submitError: t('existingTenants.billingUnanswered') }
    : form;
}
