import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { IconButton } from '@/components/controls/IconButton';

import type { Recipient } from '../hooks/useReminderForm';
import { ReminderSheet } from './ReminderSheet';

interface RemindButtonProps {
  recipient: Recipient;
  isIconOnly?: boolean;
}

export function RemindButton({ recipient, isIconOnly }: RemindButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => setIsOpen(true);

  return (
    <>
      {isIconOnly ? (
        <IconButton
          icon="logo-whatsapp"
          label={t('reminders.remindTenant', { name: recipient.tenantName })}
          onPress={openSheet}
        />
      ) : (
        <Button label={t('reminders.remind')} variant="outline" onPress={openSheet} />
      )}
      {isOpen && <ReminderSheet recipient={recipient} onClose={() => setIsOpen(false)} />}
    </>
  );
}
