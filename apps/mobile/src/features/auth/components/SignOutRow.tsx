import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { ListRow } from '@/components/lists/ListRow';

import { useSignOut } from '../hooks/authActions';

export function SignOutRow() {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <ListRow
      title={t('auth.signOut')}
      titleColor="danger"
      leading={<IconTile icon="log-out-outline" tone="danger" />}
      onPress={signOut}
    />
  );
}
