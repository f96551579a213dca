import type { BedResponse } from '@roostdesk/contracts';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BedField, type BedFieldProps } from './BedField';

/** The bed of a new booking. Choosing one that is not vacant shows an error at once. */
export function VacantBedField<TInput extends FieldValues>(
  props: Omit<BedFieldProps<TInput>, 'label'>,
) {
  const { form, name, onSelect } = props;
  const { t } = useTranslation();

  async function handleSelection(bed: BedResponse) {
    onSelect?.(bed);
    // Validation clears the field's error, so it must finish before a new one is set.
    await form.trigger(name);
    if (bed.status !== 'vacant') {
      form.setError(name, { message: t('bookings.bedNotAvailable') });
    }
  }

  return <BedField {...props} label={t('common.bed')} onSelect={handleSelection} />;
}
