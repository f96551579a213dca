import type { PropertyResponse } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContactFields } from '@/components/forms/ContactFields';
import { DateField } from '@/components/forms/DateField';
import { FormScreen } from '@/components/forms/FormScreen';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { PropertyPrompt } from '@/features/properties/components/PropertyPrompt';
import { getToday, toWallTime } from '@/utils/dates';

import { useCreateVisitMutation } from '../hooks/visitQueries';
import { walkInSchema } from '../visitSchemas';

export function NewVisitScreen() {
  const { t } = useTranslation();

  return (
    <PropertyPrompt title={t('visits.addWalkIn')} permission="manage_visits">
      {(property) => <WalkInForm property={property} />}
    </PropertyPrompt>
  );
}

function WalkInForm({ property }: { property: PropertyResponse }) {
  const { t } = useTranslation();
  const createMutation = useCreateVisitMutation();
  const [openedAt] = useState(() => toWallTime(Date.now()));
  const form = useAppForm({
    schema: walkInSchema,
    defaultValues: { visitorName: '', visitorPhone: '', scheduledAt: openedAt },
    saveValues: (values) => createMutation.mutateAsync({ ...values, propertyId: property.id }),
    onSaved: (visit) => {
      showSuccessToast(t('visits.saved'));
      router.replace(`/visits/${visit.id}`);
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('visits.addWalkIn')}
      subtitle={property.name}
      submitLabel={t('visits.save')}
    >
      <ContactFields
        form={form}
        nameLabel={t('visits.visitorName')}
        nameField="visitorName"
        phoneField="visitorPhone"
      />
      <DateField
        form={form}
        name="scheduledAt"
        mode="datetime"
        label={t('visits.dateAndTime')}
        minimumDate={getToday()}
      />
    </FormScreen>
  );
}
