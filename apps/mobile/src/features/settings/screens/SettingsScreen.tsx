import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/display/Text';
import { RowGroup } from '@/components/layout/Card';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { Section } from '@/components/layout/Section';
import { QueryContent, RefreshableContent } from '@/components/states/QueryView';
import { SignOutRow } from '@/features/auth/components/SignOutRow';
import { useSession } from '@/session/stores';

import { CacheResetRow } from '../components/CacheResetRow';
import { LanguageControl } from '../components/LanguageControl';
import { NotificationSwitches } from '../components/NotificationSwitches';
import { useProfileQuery } from '../hooks/settingsQueries';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const profileQuery = useProfileQuery();

  return (
    <ScreenLayout title={t('settings.title')} subtitle={user.email}>
      <RefreshableContent query={profileQuery}>
        <Section title={t('settings.language')}>
          <LanguageControl />
        </Section>
        <Section title={t('settings.notificationsSection')}>
          <QueryContent query={profileQuery} errorTitle={t('settings.loadFailed')} isInline>
            {({ notificationSwitches }) => <NotificationSwitches values={notificationSwitches} />}
          </QueryContent>
        </Section>
        <Section title={t('shell.deviceSection')}>
          <RowGroup>
            <CacheResetRow />
            <SignOutRow />
          </RowGroup>
        </Section>
        <Text variant="caption" color="secondaryText" align="center">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </RefreshableContent>
    </ScreenLayout>
  );
}
