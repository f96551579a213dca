import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spacing } from '@/design-system';
import { isSuspended } from '@/offline/outboxPolicy';
import { useAllOutboxItems } from '@/offline/useOutbox';

import { Banner } from '../display/Banner';
import { hideToast } from '../overlays/toastStore';

const UNSENT_CHANGES_PATH = '/unsent-changes';

/** Tells the user, on any screen, that a queued change was not saved. */
export function RejectionBanner() {
  const { t } = useTranslation();
  const pathname = usePathname();
  const count = useAllOutboxItems().filter(isSuspended).length;

  // The toast that confirmed the change must not outlive its rejection.
  useEffect(() => {
    if (count > 0) {
      hideToast();
    }
  }, [count]);

  if (count === 0 || pathname.startsWith(UNSENT_CHANGES_PATH)) {
    return null;
  }
  return (
    <View style={{ paddingHorizontal: spacing.lg, paddingTop: spacing.sm }}>
      <Banner
        tone="danger"
        message={t('outbox.rejectionBanner', { count })}
        action={{ label: t('outbox.review'), onPress: () => router.navigate(UNSENT_CHANGES_PATH) }}
      />
    </View>
  );
}
