import i18next from 'i18next';

import { describeNotification } from './notificationDisplay';

it('translates a common task type', async () => {
  await i18next.changeLanguage('hi');

  const description = describeNotification({
    id: 'notification-1',
    propertyId: 'property-1',
    kind: 'task_assigned',
    recordId: 'task-1',
    params: { taskType: 'Linen change', dueDate: '2027-01-05' },
    readAt: null,
    createdAt: '2027-01-04T04:00:00Z',
  });

  expect(description).toContain('चादर बदलना');
});
