import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/display/IconTile';
import { RowGroup } from '@/components/layout/Card';
import { ListRow } from '@/components/lists/ListRow';
import { useSession } from '@/session/stores';

import { useSignOut } from '../hooks/authActions';

/** Sign-out for the screens that come before the tabs, from which Settings is unreachable. */
export function SwitchAccountCard() {
  const { t } = useTranslation();
  const { user } = useSession();
  const signOut = useSignOut();

  return (
    <RowGroup>
      <ListRow
        title={t('auth.switchAccount')}
        subtitle={t('auth.signedInAs', { email: user.email })}
        leading={<IconTile icon="log-out-outline" tone="neutral" />}
        onPress={signOut}
      />
    </RowGroup>
  );
}
