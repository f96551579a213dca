import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/display/Avatar';
import { Badge } from '@/components/display/Badge';
import { FormSheet } from '@/components/forms/FormSheet';
import { RowGroup } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { showSuccessToast } from '@/components/overlays/toastStore';
import { useScope } from '@/session/scope';
import { useSession } from '@/session/stores';

import { useNameForm } from '../hooks/useNameForm';
import { NameField } from './NameField';

export function ProfileCard() {
  const { t } = useTranslation();
  const { user } = useSession();
  const { property } = useScope();
  const [isEditing, setIsEditing] = useState(false);
  const name = user.name ?? user.email;

  return (
    <>
      <RowGroup>
        <ListRow
          title={name}
          subtitle={user.email}
          leading={<Avatar name={name} isLarge />}
          trailing={property && <Badge tone="info" label={t(`common.roles.${property.role}`)} />}
          hasChevron
          onPress={() => setIsEditing(true)}
        />
      </RowGroup>
      {isEditing && <ProfileSheet email={user.email} onClose={() => setIsEditing(false)} />}
    </>
  );
}

function ProfileSheet({ email, onClose }: { email: string; onClose(): void }) {
  const { t } = useTranslation();
  const form = useNameForm(() => {
    showSuccessToast(t('auth.nameSaved'));
    onClose();
  });

  return (
    <FormSheet
      form={form}
      title={t('auth.profile')}
      subtitle={email}
      submitLabel={t('common.save')}
      onClose={onClose}
    >
      <NameField form={form} />
    </FormSheet>
  );
}
