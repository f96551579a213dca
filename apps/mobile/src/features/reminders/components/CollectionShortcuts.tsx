import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Column, Row } from '@/components/layout/Flex';

import { RemindAllSheet } from './RemindAllSheet';

const GROWING_COLUMN = { flexGrow: 1 };
/** On a narrower screen, both buttons fit on one line only without their icons. */
const MIN_WIDTH_FOR_ICONS = 384;

/** The two bulk jobs of rent week, above the list of balances. */
export function CollectionShortcuts() {
  const { t } = useTranslation();
  const [isRemindAllOpen, setIsRemindAllOpen] = useState(false);
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;

  return (
    <Row gap="sm" wrap>
      <Column style={GROWING_COLUMN}>
        <Button
          label={t('reminders.remindAll')}
          icon={hasIcons ? 'logo-whatsapp' : undefined}
          variant="tonal"
          onPress={() => setIsRemindAllOpen(true)}
        />
      </Column>
      <Column style={GROWING_COLUMN}>
        <Button
          label={t('electricity.title')}
          icon={hasIcons ? 'flash-outline' : undefined}
          variant="tonal"
          onPress={() => router.navigate('/payments/electricity')}
        />
      </Column>
      {isRemindAllOpen && <RemindAllSheet onClose={() => setIsRemindAllOpen(false)} />}
    </Row>
  );
}
