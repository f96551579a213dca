import type { PushMessage } from '@roostdesk/contracts';
import { router } from 'expo-router';

import { confirmDiscardOfMountedForms } from '@/components/forms/useDiscardPrompt';
import { useScope, useSelectProperty } from '@/session/scope';

import { getNotificationHref } from '../notificationDisplay';
import { useMarkReadMutation } from './notificationQueries';

type Notification = PushMessage & { readAt?: string | null };

/** Returns a function that marks a notification read and opens its record, in its property. */
export function useOpenNotification(): (notification: Notification) => Promise<void> {
  const { isAllProperties, propertyId } = useScope();
  const selectProperty = useSelectProperty();
  const markReadMutation = useMarkReadMutation();

  return async (notification) => {
    const changesProperty = !isAllProperties && notification.propertyId !== propertyId;
    // A change of property resets the open screens.
    if (changesProperty && !(await confirmDiscardOfMountedForms())) {
      return;
    }
    if (!notification.readAt) {
      // A failure only leaves the notification unread, so it does not delay the navigation.
      markReadMutation.mutate([notification.id]);
    }
    if (changesProperty) {
      selectProperty(notification.propertyId);
    }
    router.push(getNotificationHref(notification));
  };
}
