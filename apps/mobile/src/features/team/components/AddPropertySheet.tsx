import type { PropertyResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/FormSheet';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';

import { useInviteMutation } from '../hooks/teamQueries';
import type { Member } from '../members';
import { accessSchema, getDefaultPropertyIds, toAssignableRole } from '../teamSchemas';
import { PropertiesField } from './PropertiesField';
import { RoleField } from './RoleField';

interface AddPropertySheetProps {
  member: Member;
  /** The properties that `member` can be added to. */
  properties: PropertyResponse[];
  onClose(): void;
}

export function AddPropertySheet({ member, properties, onClose }: AddPropertySheetProps) {
  const { t } = useTranslation();
  const inviteMutation = useInviteMutation();
  const form = useAppForm({
    schema: accessSchema,
    defaultValues: {
      role: toAssignableRole(member.role),
      propertyIds: getDefaultPropertyIds(properties),
    },
    saveValues: (values) => inviteMutation.mutateAsync({ ...values, email: member.email }),
    onSaved: () => {
      showSuccessToast(t('team.propertyAdded', { name: member.name }));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('team.addProperty')}
      subtitle={member.name}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <RoleField form={form} name="role" />
      <PropertiesField form={form} name="propertyIds" properties={properties} />
    </FormSheet>
  );
}
