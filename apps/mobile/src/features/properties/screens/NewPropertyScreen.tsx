import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/IconButton';
import { Banner } from '@/components/display/Banner';
import { FormScreen } from '@/components/forms/FormScreen';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { useSignOut } from '@/features/auth/hooks/authActions';
import { useScope, useSelectProperty } from '@/session/scope';
import { useSession } from '@/session/stores';
import { openTab } from '@/utils/navigation';

import { PropertyFields } from '../components/PropertyFields';
import { useCreatePropertyMutation } from '../hooks/propertyQueries';
import { propertySchema } from '../propertySchema';

export function NewPropertyScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const isFirstProperty = useScope().properties.length === 0;
  const selectProperty = useSelectProperty();
  const signOut = useSignOut();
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
      if (!isFirstProperty) {
        openTab('/');
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(isFirstProperty ? 'properties.firstTitle' : 'properties.add')}
      hasBackButton={!isFirstProperty}
      actions={
        isFirstProperty && (
          <IconButton icon="log-out-outline" label={t('auth.signOut')} onPress={signOut} />
        )
      }
      submitLabel={t('properties.create')}
    >
      <PropertyFields form={form} />
      {isFirstProperty && (
        <Banner
          tone="info"
          icon="people-outline"
          message={t('properties.joinHint', { email: user.email })}
        />
      )}
    </FormScreen>
  );
}
