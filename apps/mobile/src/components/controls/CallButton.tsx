import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { COUNTRY_CODE, formatPhoneNumber } from '@/utils/phone';

import { showErrorToast } from '../overlays/toastStore';
import { IconButton } from './IconButton';

export function CallButton({ name, phoneNumber }: { name: string; phoneNumber: string }) {
  const { t } = useTranslation();

  function openDialer() {
    Linking.openURL(`tel:${COUNTRY_CODE}${phoneNumber}`).catch(() =>
      showErrorToast(t('errors.cannotCall', { phoneNumber: formatPhoneNumber(phoneNumber) })),
    );
  }

  return <IconButton icon="call-outline" label={t('common.call', { name })} onPress={openDialer} />;
}
