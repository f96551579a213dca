import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Text } from '@/components/display/Text';
import { Card } from '@/components/layout/Card';
import { Column } from '@/components/layout/Flex';
import { useScope } from '@/session/scope';

export function SetupCard() {
  const { t } = useTranslation();
  const { hasPermission } = useScope();

  return (
    <Card variant="summary">
      <Column gap="xs">
        <Text variant="title" color="onPrimary">
          {t('dashboard.setupTitle')}
        </Text>
        <Text color="summaryText">{t('dashboard.setupMessage')}</Text>
      </Column>
      <Button
        label={t('rooms.addRooms')}
        icon="add"
        onPress={() => router.navigate('/rooms/new')}
      />
      {hasPermission('import_tenants') && (
        <Button
          label={t('imports.setupAction')}
          icon="cloud-upload-outline"
          variant="outline"
          onPress={() => router.navigate('/imports/new')}
        />
      )}
    </Card>
  );
}
