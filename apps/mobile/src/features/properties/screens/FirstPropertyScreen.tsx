import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Banner } from '@/components/display/Banner';
import { IconTile } from '@/components/display/IconTile';
import { StreetIllustration } from '@/components/display/StreetIllustration';
import { Text } from '@/components/display/Text';
import { RowGroup } from '@/components/layout/Card';
import { Column } from '@/components/layout/Flex';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { ListRow } from '@/components/lists/ListRow';
import { RefreshableContent } from '@/components/states/QueryView';
import { spacing } from '@/design-system';
import { SwitchAccountCard } from '@/features/auth/components/SwitchAccountCard';
import { useSession } from '@/session/stores';

import { usePropertiesQuery } from '../hooks/propertyQueries';

const SETUP_STEPS = [
  { name: 'details', icon: 'business-outline' },
  { name: 'rooms', icon: 'bed-outline' },
  { name: 'tenants', icon: 'people-outline' },
] as const;

/**
 * Replaces the tabs while the user has no property. The form is a route of its own, so that an
 * invite, which replaces this screen with the picker, discards no input.
 */
export function FirstPropertyScreen() {
  const { t } = useTranslation();
  const { user } = useSession();
  const propertiesQuery = usePropertiesQuery();

  return (
    <ScreenLayout
      title={t('common.appName')}
      hasBackButton={false}
      footer={
        <Button
          label={t('properties.getStarted')}
          onPress={() => router.navigate('/properties/new')}
        />
      }
    >
      <RefreshableContent query={propertiesQuery}>
        <StreetIllustration />
        <Column gap="xs" style={{ paddingVertical: spacing.sm }}>
          <Text variant="title" role="heading" align="center">
            {t('properties.firstTitle')}
          </Text>
          <Text color="secondaryText" align="center">
            {t('properties.firstMessage')}
          </Text>
        </Column>
        <RowGroup>
          {SETUP_STEPS.map(({ name, icon }) => (
            <ListRow
              key={name}
              title={t(`properties.firstSteps.${name}.title`)}
              subtitle={t(`properties.firstSteps.${name}.hint`)}
              leading={<IconTile icon={icon} />}
            />
          ))}
        </RowGroup>
        <Banner
          tone="info"
          icon="mail-outline"
          message={t('properties.joinHint', { email: user.email })}
        />
        <SwitchAccountCard />
      </RefreshableContent>
    </ScreenLayout>
  );
}
