import type { NotificationKind, NotificationResponse, PushMessage } from '@roostdesk/contracts';
import type { Href } from 'expo-router';
import { t } from 'i18next';

import type { IconName } from '@/components/display/Icon';
import type { Tone } from '@/design-system';
import { formatTaskType } from '@/features/tasks/taskTypes';
import { formatShortDate, formatTime } from '@/utils/dateFormat';
import { toIndiaDate } from '@/utils/dates';

export const KIND_APPEARANCES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  visit_requested: { icon: 'calendar-outline', tone: 'info' },
  booking_received: { icon: 'bed-outline', tone: 'success' },
  booking_conflicted: { icon: 'alert-circle-outline', tone: 'danger' },
  task_assigned: { icon: 'checkbox-outline', tone: 'info' },
  ticket_assigned: { icon: 'construct-outline', tone: 'warning' },
  ticket_commented: { icon: 'chatbox-ellipses-outline', tone: 'info' },
  marketplace_replied: { icon: 'storefront-outline', tone: 'info' },
  notice_submitted: { icon: 'exit-outline', tone: 'warning' },
};

/** A newer server can send a kind that this version of the app cannot show. */
export function hasKnownKind({ kind }: PushMessage): boolean {
  return kind in KIND_APPEARANCES;
}

export function getNotificationHref({ kind, recordId }: PushMessage): Href {
  switch (kind) {
    case 'visit_requested':
      return `/visits/${recordId}`;
    case 'booking_received':
      return `/bookings/${recordId}`;
    case 'booking_conflicted':
      return '/operations/rooms';
    case 'task_assigned':
      return `/tasks/${recordId}`;
    case 'ticket_assigned':
    case 'ticket_commented':
    case 'marketplace_replied':
      return `/tickets/${recordId}`;
    case 'notice_submitted':
      return `/notices/${recordId}`;
  }
}

export function describeNotification({ kind, params }: NotificationResponse): string {
  const { authorName, bedLabel, roomNumber, tenantName, visitorName } = params;
  const { checkInDate = '', dueDate = '', exitDate = '', scheduledAt = '' } = params;
  const { taskType = '', title = '' } = params;

  switch (kind) {
    case 'visit_requested':
      return t('notifications.details.visit_requested', {
        visitorName,
        date: formatShortDate(toIndiaDate(scheduledAt)),
        time: formatTime(scheduledAt),
      });
    case 'booking_received':
      return t('notifications.details.booking_received', {
        tenantName,
        roomNumber,
        bedLabel,
        date: formatShortDate(checkInDate),
      });
    case 'booking_conflicted':
      return t('notifications.details.booking_conflicted', { tenantName, roomNumber, bedLabel });
    case 'task_assigned':
      return t('notifications.details.task_assigned', {
        taskType: formatTaskType(taskType),
        date: formatShortDate(dueDate),
      });
    case 'ticket_commented':
      return t('notifications.details.ticket_commented', { authorName, title });
    case 'ticket_assigned':
    case 'marketplace_replied':
      return title;
    case 'notice_submitted':
      return t('notifications.details.notice_submitted', {
        tenantName,
        date: formatShortDate(exitDate),
      });
  }
}
