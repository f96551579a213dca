import { screen } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { createPage, dropConnection, failWithStatus, type RouteStubs } from '@/testing/fakeApi';
import { buildBooking } from '@/testing/fixtures/bookings';
import { buildDashboard } from '@/testing/fixtures/dashboard';
import { buildBed, buildRoom } from '@/testing/fixtures/rooms';
import { renderApp, setOnline } from '@/testing/renderApp';
import { fillField, pickDate, pressButton, pressOption, selectOption } from '@/testing/userActions';

setTestClock('2027-01-09T04:00:00Z');

async function fillBookingForm(routes: RouteStubs = {}) {
  const app = await renderApp({
    path: '/bookings/new',
    routes: {
      'GET /rooms': createPage([buildRoom()]),
      'POST /bookings': buildBooking(),
      ...routes,
    },
  });
  await fillField('Tenant name', 'Siddharth Menon');
  await fillField('Phone', '+91 90000-00002');
  await selectOption('Bed', 'Room 101 A');
  return app;
}

it('saves normalized input with the listed rent of the bed', async () => {
  const { api } = await fillBookingForm();
  await pressButton('Save booking');

  expect(api.getRequests('POST /bookings')[0]?.body).toEqual({
    bedId: 'bed-a',
    tenantName: 'Siddharth Menon',
    tenantPhone: '9000000002',
    checkInDate: '2027-01-09',
    rent: '9000.00',
    advance: '9000.00',
    firstRentAmount: '9000.00',
  });
});

it('prorates the first rent on request', async () => {
  const { api } = await fillBookingForm();
  await pickDate('Check-in date', '2027-01-20');
  await pressOption('12 days · ₹3,484');
  await pressButton('Save booking');

  expect(api.getRequests('POST /bookings')).toMatchObject([
    { body: { firstRentAmount: '3484.00' } },
  ]);
});

it('keeps a typed rent when the bed changes', async () => {
  await fillBookingForm();
  await fillField('Monthly rent', '8500');
  await selectOption('Bed', 'Room 101 B');

  expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('8500');
});

it('replaces the listed rent and advance with those of another bed', async () => {
  const beds = [buildBed(), buildBed({ id: 'bed-b', label: 'B', monthlyRent: '7500.00' })];
  const { api } = await fillBookingForm({ 'GET /rooms': createPage([buildRoom({ beds })]) });

  await selectOption('Bed', 'Room 101 B');
  await pressButton('Save booking');

  expect(api.getRequests('POST /bookings')[0]?.body).toMatchObject({
    rent: '7500.00',
    advance: '7500.00',
  });
});

it('books a vacant bed for today in four taps from the Dashboard', async () => {
  const { api } = await renderApp({
    routes: { 'GET /dashboard': buildDashboard(), 'GET /rooms': createPage([buildRoom()]) },
  });

  await pressButton(/9 vacant beds/);
  await pressButton('Room 101 A, Vacant');
  await pressButton('Book this bed');
  await fillField('Tenant name', 'Siddharth Menon');
  await fillField('Phone', '9000000002');
  await pressButton('Save booking');

  expect(api.getRequests('POST /bookings')[0]?.body).toMatchObject({
    bedId: 'bed-a',
    checkInDate: '2027-01-09',
  });
});

it('reports an occupied bed after a save that failed validation', async () => {
  await fillBookingForm();
  await fillField('Phone', '');
  await pressButton('Save booking');

  await selectOption('Bed', 'Room 101 B');

  expect(screen.getByText('Bed not available')).toBeOnTheScreen();
});

it('reports an occupied bed as not available', async () => {
  await fillBookingForm();
  await selectOption('Bed', 'Room 101 B');

  expect(screen.getByText('Bed not available')).toBeOnTheScreen();
});

it('rejects a phone number with nine digits', async () => {
  await fillBookingForm();
  await fillField('Phone', '90000 0001');
  await pressButton('Save booking');

  expect(await screen.findByText('Enter a 10-digit phone number')).toBeOnTheScreen();
});

it('keeps the input when the server refuses the booking', async () => {
  await fillBookingForm({
    'POST /bookings': failWithStatus(422, { reason: 'Bed not available', fieldName: 'bedId' }),
  });
  await pressButton('Save booking');

  await screen.findByText('Bed not available');
  expect(screen.getByLabelText('Tenant name')).toHaveDisplayValue('Siddharth Menon');
});

it('reuses the idempotency key when the first attempt got no answer', async () => {
  const { api } = await fillBookingForm({ 'POST /bookings': dropConnection });
  await pressButton('Save booking');
  await screen.findByText(/Could not reach the server/);
  api.stubRoutes({ 'POST /bookings': buildBooking() });
  await pressButton('Save booking');

  const keys = api.getRequests('POST /bookings').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('says that it needs a connection while offline', async () => {
  await fillBookingForm();
  await setOnline(false);

  expect(screen.getByText(/This needs internet/)).toBeOnTheScreen();
});

it('asks before discarding unsaved input', async () => {
  await fillBookingForm();
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
