import type { PushMessage } from '@roostdesk/contracts';
import { router } from 'expo-router';

import { useScope, useSelectProperty } from '@/session/scope';

import { getNotificationHref } from '../notificationDisplay';
import { useMarkReadMutation } from './notificationQueries';

type Notification = PushMessage & { readAt?: string | null };

/** Returns a function that marks a notification read and opens its record, in its property. */
export function useOpenNotification(): (notification: Notification) => void {
  const { isAllProperties } = useScope();
  const selectProperty = useSelectProperty();
  const markReadMutation = useMarkReadMutation();

  return (notification) => {
    if (!notification.readAt) {
      // A failure only leaves the notification unread, so it does not delay the navigation.
      markReadMutation.mutate([notification.id]);
    }
    if (!isAllProperties) {
      selectProperty(notification.propertyId);
    }
    router.push(getNotificationHref(notification));
  };
}
