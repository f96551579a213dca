import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { useSelectProperty } from '@/session/scope';
import { openTab } from '@/utils/navigation';

import { PropertyFields } from '../components/PropertyFields';
import { useCreatePropertyMutation } from '../hooks/propertyQueries';
import { propertySchema } from '../propertySchema';

export function NewPropertyScreen() {
  const { t } = useTranslation();
  const selectProperty = useSelectProperty();
  const createMutation = useCreatePropertyMutation();
  const form = useAppForm({
    schema: propertySchema,
    defaultValues: {
      name: '',
      type: 'pg',
      city: '',
      genderPolicy: 'any',
      noticeDays: '30',
      rentDueDay: '5',
      upiId: '',
    },
    saveValues: createMutation.mutateAsync,
    onSaved: (property) => {
      showSuccessToast(t('properties.created'));
      selectProperty(property.id);
      openTab('/');
    },
  });

  return (
    <FormScreen form={form} title={t('properties.add')} submitLabel={t('properties.create')}>
      <PropertyFields form={form} />
    </FormScreen>
  );
}
