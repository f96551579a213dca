import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { IconTile } from '@/components/display/IconTile';
import { RowGroup } from '@/components/layout/Card';
import { Section } from '@/components/layout/Section';
import { ListRow } from '@/components/lists/ListRow';

import { useManagedProperties } from '../hooks/useManagedProperties';
import type { Member } from '../members';
import { AddPropertySheet } from './AddPropertySheet';
import { MembershipSheet } from './MembershipSheet';
import { RemoveMemberRow } from './RemoveMemberRow';

/** A member's role in each property, and the actions that change them. */
export function MemberAccess({ member }: { member: Member }) {
  const { t } = useTranslation();
  const [editedId, setEditedId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const { memberships } = member;
  const otherProperties = useManagedProperties().filter(({ id }) =>
    memberships.every(({ propertyId }) => propertyId !== id),
  );
  const editedMembership = memberships.find(({ id }) => id === editedId);
  const removableMembership = memberships.find(({ role }) => role !== 'owner');

  return (
    <>
      <Section title={t('team.access')}>
        <RowGroup>
          {memberships.map(({ id, propertyName, role }) => (
            <ListRow
              key={id}
              title={propertyName}
              subtitle={t(`common.roles.${role}`)}
              leading={<IconTile icon="business-outline" />}
              hasChevron={role !== 'owner'}
              onPress={role === 'owner' ? undefined : () => setEditedId(id)}
            />
          ))}
        </RowGroup>
      </Section>
      {otherProperties.length > 0 && (
        <Button
          label={t('team.addProperty')}
          icon="add"
          variant="outline"
          onPress={() => setIsAdding(true)}
        />
      )}
      {removableMembership && (
        <RemoveMemberRow
          title={t(member.isInvited ? 'team.cancelInvite' : 'team.removeFromTeam')}
          member={member}
          membership={removableMembership}
          scope="all"
        />
      )}
      {editedMembership && (
        <MembershipSheet
          member={member}
          membership={editedMembership}
          onClose={() => setEditedId(undefined)}
        />
      )}
      {isAdding && (
        <AddPropertySheet
          member={member}
          properties={otherProperties}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
}
