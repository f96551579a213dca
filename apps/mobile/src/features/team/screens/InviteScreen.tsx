import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/FormScreen';
import { EmailField } from '@/components/forms/TextField';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { useScope } from '@/session/scope';
import { goBack } from '@/utils/navigation';

import { PropertiesField } from '../components/PropertiesField';
import { RoleField } from '../components/RoleField';
import { useInviteMutation } from '../hooks/teamQueries';
import { useManagedProperties } from '../hooks/useManagedProperties';
import { getDefaultPropertyIds, inviteSchema } from '../teamSchemas';

export function InviteScreen() {
  const { t } = useTranslation();
  const properties = useManagedProperties();
  const selectedProperties = useScope().getPermittedProperties('manage_team');
  const inviteMutation = useInviteMutation();
  const form = useAppForm({
    schema: inviteSchema,
    defaultValues: {
      email: '',
      role: 'staff',
      propertyIds: getDefaultPropertyIds(selectedProperties),
    },
    saveValues: inviteMutation.mutateAsync,
    onSaved: (_result, { email }) => {
      showSuccessToast(t('team.inviteSent', { email }));
      goBack();
    },
  });

  return (
    <FormScreen form={form} title={t('team.inviteTitle')} submitLabel={t('team.sendInvite')}>
      <EmailField
        form={form}
        name="email"
        label={t('team.email')}
        hint={t('team.emailHint')}
        autoComplete="off"
      />
      <RoleField form={form} name="role" />
      <PropertiesField form={form} name="propertyIds" properties={properties} />
    </FormScreen>
  );
}
