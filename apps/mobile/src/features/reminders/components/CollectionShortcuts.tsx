import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { Column, Row } from '@/components/layout/Flex';

import { RemindAllSheet } from './RemindAllSheet';

const GROWING_COLUMN = { flexGrow: 1 };

/** The two bulk jobs of rent week, above the list of balances. */
export function CollectionShortcuts() {
  const { t } = useTranslation();
  const [isRemindAllOpen, setIsRemindAllOpen] = useState(false);

  return (
    <Row gap="sm" wrap>
      <Column style={GROWING_COLUMN}>
        <Button
          label={t('reminders.remindAll')}
          icon="logo-whatsapp"
          variant="tonal"
          onPress={() => setIsRemindAllOpen(true)}
        />
      </Column>
      <Column style={GROWING_COLUMN}>
        <Button
          label={t('electricity.title')}
          icon="flash-outline"
          variant="tonal"
          onPress={() => router.navigate('/payments/electricity')}
        />
      </Column>
      {isRemindAllOpen && <RemindAllSheet onClose={() => setIsRemindAllOpen(false)} />}
    </Row>
  );
}
