import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/controls/IconButton';
import { useScope } from '@/session/scope';

export function SearchButton() {
  const { t } = useTranslation();

  if (!useScope().hasPermission('manage_bookings')) {
    return null;
  }
  return (
    <IconButton
      icon="search-outline"
      label={t('common.search')}
      onPress={() => router.navigate('/search')}
    />
  );
}
