import type { NotificationResponse } from '@roostdesk/contracts';
import { act, screen, waitFor } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { createPage, failWithStatus, type RouteStubs } from '@/testing/fakeApi';
import { createFakeEvents } from '@/testing/fakeEvents';
import { createFakeServices } from '@/testing/fakeServices';
import { buildProperty } from '@/testing/fixtures/account';
import { buildBooking } from '@/testing/fixtures/bookings';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

import { describeNotification } from './notificationDisplay';

const NOTIFICATION: NotificationResponse = {
  id: 'notification-1',
  propertyId: 'property-2',
  kind: 'booking_received',
  recordId: 'booking-1',
  params: { tenantName: 'Rohan Iyer', roomNumber: '101', bedLabel: 'A', checkInDate: '2027-02-01' },
  readAt: null,
  createdAt: '2027-01-20T04:00:00Z',
};

setTestClock('2027-01-20T06:30:00Z');

async function renderWithNotification(path: string, routes: RouteStubs = {}) {
  const events = createFakeEvents();
  const { api } = await renderApp({
    path,
    services: createFakeServices({ events }),
    properties: [buildProperty(), buildProperty({ id: 'property-2', name: 'Cedar Court' })],
    routes: {
      'GET /notifications': createPage([NOTIFICATION]),
      'GET /notifications/summary': { unreadCount: 1 },
      'POST /notifications/read': { unreadCount: 0 },
      'GET /bookings/booking-1': buildBooking({ propertyId: 'property-2' }),
      ...routes,
    },
  });
  return { api, events };
}

it('opens the inbox from the bell, which shows the unread count', async () => {
  await renderWithNotification('/more');

  await pressButton('Notifications, 1 unread');

  expect(
    await screen.findByText('Rohan Iyer booked room 101, bed A from 1 Feb.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Cedar Court · 9:30 am')).toBeOnTheScreen();
});

it('marks an opened notification as read', async () => {
  const { api } = await renderWithNotification('/notifications');

  await pressButton(/New online booking/);

  await waitFor(() =>
    expect(api.getRequests('POST /notifications/read')).toMatchObject([
      { body: { ids: ['notification-1'] } },
    ]),
  );
});

it('marks the whole inbox as read', async () => {
  const { api } = await renderWithNotification('/notifications');
  await screen.findByText('1 unread');
  api.stubRoutes({ 'GET /notifications/summary': { unreadCount: 0 } });

  await pressButton('Mark all read');

  expect(await screen.findByText('Nothing unread')).toBeOnTheScreen();
  expect(api.getRequests('POST /notifications/read')).toMatchObject([{ body: { ids: null } }]);
});

it('opens a pushed notification in its property', async () => {
  const { events } = await renderWithNotification('/more');
  await screen.findByLabelText('More, Maple House. Switch property');
  await act(async () => events.emitMessage({ notifications: [NOTIFICATION] }));

  await pressButton(/New online booking/);
  await screen.findByText('Rohan Iyer');
  await pressButton('Back');

  expect(await screen.findByLabelText('More, Cedar Court. Switch property')).toBeOnTheScreen();
});

it('keeps unsaved input when the user declines to open a notification of another property', async () => {
  const { events } = await renderWithNotification('/expenses/new');
  await fillField('Amount', '500');
  await act(async () => events.emitMessage({ notifications: [NOTIFICATION] }));
  await pressButton(/New online booking/);

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('500');
});

it('leads from an empty inbox to the settings', async () => {
  await renderWithNotification('/more', { 'GET /notifications': createPage([]) });
  await pressButton('Notifications, 1 unread');

  await pressButton('Choose notifications');

  expect(await screen.findByText('Notify me about')).toBeOnTheScreen();
});

it('skips a kind that this version does not know', async () => {
  const page = createPage([
    { ...NOTIFICATION, id: 'notification-2', kind: 'unknown' },
    NOTIFICATION,
  ]);

  await renderWithNotification('/notifications', { 'GET /notifications': page });

  expect(await screen.findAllByText('Cedar Court · 9:30 am')).toHaveLength(1);
});

it('shows a failed load', async () => {
  await renderWithNotification('/notifications', { 'GET /notifications': failWithStatus(503) });

  expect(await screen.findByText('Could not load notifications')).toBeOnTheScreen();
});

it("shows a visit's time in India", () => {
  const params = { visitorName: 'Kavya Rao', scheduledAt: '2027-01-21T19:00:00Z' };

  expect(describeNotification({ ...NOTIFICATION, kind: 'visit_requested', params })).toBe(
    'Kavya Rao would like to visit on 22 Jan at 12:30 am.',
  );
});
