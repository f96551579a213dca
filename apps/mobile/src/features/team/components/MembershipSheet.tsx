import type { MembershipResponse } from '@roostdesk/contracts';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/display/Banner';
import { FormSheet } from '@/components/forms/FormSheet';
import { useAppForm } from '@/components/forms/useAppForm';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { useSession } from '@/session/stores';

import { useUpdateMembershipMutation } from '../hooks/teamQueries';
import type { Member } from '../members';
import { roleSchema, toAssignableRole } from '../teamSchemas';
import { RemoveMemberRow } from './RemoveMemberRow';
import { RoleField } from './RoleField';

interface MembershipSheetProps {
  member: Member;
  membership: MembershipResponse;
  onClose(): void;
}

export function MembershipSheet({ member, membership, onClose }: MembershipSheetProps) {
  const { t } = useTranslation();
  const { user } = useSession();
  const updateMutation = useUpdateMembershipMutation(membership.id);
  const form = useAppForm({
    schema: roleSchema,
    defaultValues: { role: toAssignableRole(membership.role) },
    saveValues: updateMutation.mutateAsync,
    onSaved: () => {
      showSuccessToast(t('team.roleSaved'));
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={member.name}
      subtitle={membership.propertyName}
      submitLabel={t('common.saveChanges')}
      onClose={onClose}
    >
      <RoleField form={form} name="role" />
      {member.userId === user.id && <Banner tone="warning" message={t('team.ownRoleWarning')} />}
      {member.memberships.length > 1 && (
        <RemoveMemberRow
          title={t('team.removeFromProperty')}
          member={member}
          membership={membership}
          scope="property"
        />
      )}
    </FormSheet>
  );
}
