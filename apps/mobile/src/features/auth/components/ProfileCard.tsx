import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/display/Avatar';
import { Badge } from '@/components/display/Badge';
import { Icon } from '@/components/display/Icon';
import { Text } from '@/components/display/Text';
import { FormSheet } from '@/components/forms/FormSheet';
import { Card } from '@/components/layout/Card';
import { Column, Row } from '@/components/layout/Flex';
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
      <Card onPress={() => setIsEditing(true)}>
        <Row>
          <Avatar name={name} isLarge />
          <Column gap="none" fill>
            <Row gap="sm">
              <Text variant="bodyStrong" numberOfLines={2}>
                {name}
              </Text>
              {property && <Badge tone="info" label={t(`common.roles.${property.role}`)} />}
            </Row>
            <Text variant="small" color="secondaryText" numberOfLines={1}>
              {user.email}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} color="secondaryText" />
        </Row>
      </Card>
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
