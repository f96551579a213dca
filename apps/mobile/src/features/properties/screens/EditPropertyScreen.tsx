import type { PropertyResponse } from '@roostdesk/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { openTab } from '@/utils/navigation';
import { pickChanges } from '@/utils/pickChanges';

import { OwnerSection } from '../components/OwnerSection';
import { PropertyFields } from '../components/PropertyFields';
import { PropertyPrompt } from '../components/PropertyPrompt';
import { useUpdatePropertyMutation } from '../hooks/propertyQueries';
import { propertySchema } from '../propertySchema';

export function EditPropertyScreen() {
  const { t } = useTranslation();

  return (
    <PropertyPrompt title={t('properties.editTitle')} permission="edit_property">
      {(property) => <EditPropertyForm property={property} />}
    </PropertyPrompt>
  );
}

function EditPropertyForm({ property }: { property: PropertyResponse }) {
  const { t } = useTranslation();
  const updateMutation = useUpdatePropertyMutation(property.id);
  const [originalProperty] = useState(property);
  const isOwner = property.permissions.includes('own_property');
  const form = useAppForm({
    schema: propertySchema,
    defaultValues: {
      name: property.name,
      type: property.type,
      city: property.city,
      genderPolicy: property.genderPolicy,
      noticeDays: String(property.noticeDays),
      rentDueDay: String(property.rentDueDay),
      upiId: property.upiId ?? '',
    },
    saveValues: ({ managerCanCompleteExit, ...values }) =>
      updateMutation.mutateAsync({
        ...pickChanges(originalProperty, values),
        // Ownership can be transferred while the form is open.
        managerCanCompleteExit: isOwner ? managerCanCompleteExit : undefined,
      }),
    onSaved: () => {
      showSuccessToast(t('properties.saved'));
      openTab('/');
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('properties.editTitle')}
      subtitle={property.name}
      submitLabel={t('common.saveChanges')}
    >
      <PropertyFields form={form} />
      {isOwner && <OwnerSection property={property} form={form} />}
    </FormScreen>
  );
}
