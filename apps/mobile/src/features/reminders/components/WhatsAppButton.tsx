import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/IconButton';
import { showErrorToast } from '@/components/overlays/toastStore';
import { useServices } from '@/services/ServicesContext';
import { formatPhoneNumber } from '@/utils/phone';

export function WhatsAppButton({ name, phoneNumber }: { name: string; phoneNumber: string }) {
  const { t } = useTranslation();
  const { sharing } = useServices();

  function openChat() {
    sharing
      .openWhatsApp({ phoneNumber })
      .catch(() =>
        showErrorToast(t('reminders.noWhatsApp', { phoneNumber: formatPhoneNumber(phoneNumber) })),
      );
  }

  return (
    <IconButton icon="logo-whatsapp" label={t('reminders.chatWith', { name })} onPress={openChat} />
  );
}
