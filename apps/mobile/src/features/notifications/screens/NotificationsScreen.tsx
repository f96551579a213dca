import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/controls/LinkButton';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { QueryList } from '@/components/lists/QueryList';
import { showOutcomeToast } from '@/components/overlays/toastStore';
import { StateMessage } from '@/components/states/StateMessage';
import { formatRelativeDate } from '@/utils/dateFormat';
import { toIndiaDate } from '@/utils/dates';

import { NotificationRow } from '../components/NotificationRow';
import {
  useMarkReadMutation,
  useNotificationsQuery,
  useUnreadCount,
} from '../hooks/notificationQueries';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { hasKnownKind } from '../notificationDisplay';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const notificationsQuery = useNotificationsQuery();
  const unreadCount = useUnreadCount();
  const markReadMutation = useMarkReadMutation();
  const openNotification = useOpenNotification();
  const summary = unreadCount
    ? t('notifications.unreadCount', { count: unreadCount })
    : t('notifications.nothingUnread');

  function markAllRead() {
    void showOutcomeToast(markReadMutation.mutateAsync(null), t('notifications.markedAllRead'));
  }

  return (
    <ScreenLayout
      title={t('notifications.title')}
      subtitle={unreadCount === undefined ? undefined : summary}
      actions={
        Boolean(unreadCount) && (
          <LinkButton label={t('notifications.markAllRead')} onPress={markAllRead} />
        )
      }
    >
      <QueryList
        query={notificationsQuery}
        items={notificationsQuery.data?.filter(hasKnownKind)}
        getKey={({ id }) => id}
        getSectionTitle={({ createdAt }) => formatRelativeDate(toIndiaDate(createdAt))}
        renderItem={(item) => (
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        )}
        errorTitle={t('notifications.loadFailed')}
        emptyState={
          <StateMessage
            icon="notifications-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{
              label: t('notifications.openSettings'),
              variant: 'outline',
              onPress: () => router.dismissTo('/more/settings'),
            }}
          />
        }
      />
    </ScreenLayout>
  );
}
