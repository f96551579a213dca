import type { MembershipResponse, RemovalScope } from '@roostdesk/contracts';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { RowGroup } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { confirmAction } from '@/components/overlays/confirmAction';
import { showOutcomeToast } from '@/components/overlays/toastStore';
import { goBack } from '@/utils/navigation';

import { useDeleteMembershipMutation } from '../hooks/teamQueries';
import type { Member } from '../members';

interface RemoveMemberRowProps {
  title: string;
  member: Member;
  membership: MembershipResponse;
  /** `all` also removes the member's other memberships, except those of an owner. */
  scope: RemovalScope;
}

export function RemoveMemberRow({ title, member, membership, scope }: RemoveMemberRowProps) {
  const { t } = useTranslation();
  const deleteMutation = useDeleteMembershipMutation(membership.id, scope);
  const affectedMemberships =
    scope === 'all' ? member.memberships.filter(({ role }) => role !== 'owner') : [membership];

  function leaveRemovedMembership() {
    const remaining = member.memberships.find((item) => !affectedMemberships.includes(item));
    if (remaining) {
      router.setParams({ id: remaining.id });
    } else {
      goBack();
    }
  }

  async function removeMember() {
    const { name, isInvited } = member;
    const properties = affectedMemberships.map(({ propertyName }) => propertyName).join(', ');
    const isConfirmed = await confirmAction({
      title: t('team.removeTitle', { name }),
      message: t(isInvited ? 'team.removeInviteMessage' : 'team.removeMessage', { properties }),
      confirmLabel: t('team.remove'),
    });
    if (!isConfirmed) {
      return;
    }
    if (await showOutcomeToast(deleteMutation.mutateAsync(), t('team.removed', { name }))) {
      leaveRemovedMembership();
    }
  }

  return (
    <RowGroup>
      <ListRow
        title={title}
        titleColor="danger"
        leading={<IconTile icon="person-remove-outline" tone="danger" />}
        onPress={deleteMutation.isPending ? undefined : removeMember}
      />
    </RowGroup>
  );
}
