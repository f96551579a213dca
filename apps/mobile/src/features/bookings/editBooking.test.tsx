import type { BookingResponse } from '@roostdesk/contracts';
import { screen, waitFor } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { emitChange } from '@/testing/emitChange';
import { buildBooking } from '@/testing/fixtures/bookings';
import { renderApp } from '@/testing/renderApp';
import { fillField, pickDate, pressButton } from '@/testing/userActions';

const BOOKING_ROUTE = 'GET /bookings/booking-1';
const UPDATE_ROUTE = 'PATCH /bookings/booking-1';
const RESERVED_BOOKING = buildBooking({
  status: 'reserved',
  checkInDate: '2027-01-20',
  firstRentAmount: '3484.00',
});

setTestClock('2027-01-09T04:00:00Z');

function openEditForm(booking: BookingResponse) {
  return renderApp({ path: '/bookings/booking-1/edit', routes: { [BOOKING_ROUTE]: booking } });
}

/** Types a new name, and then receives `changes` from another user. */
async function renameDuringUpdate(booking: BookingResponse, changes: Partial<BookingResponse>) {
  const { api, services } = await openEditForm(booking);
  await fillField('Tenant name', 'Rohan K Iyer');
  const getChangedBooking = jest.fn(() => ({ ...booking, ...changes }));
  api.stubRoutes({ [BOOKING_ROUTE]: getChangedBooking });
  emitChange(services, 'tenancy');
  await waitFor(() => expect(getChangedBooking).toHaveBeenCalled());
  return api;
}

it('does not undo a rent that another user changed meanwhile', async () => {
  const api = await renameDuringUpdate(buildBooking(), { rent: '9500.00' });

  await pressButton('Save changes');

  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toEqual({ tenantName: 'Rohan K Iyer' });
});

it('keeps the input when the tenant is checked in meanwhile', async () => {
  await renameDuringUpdate(RESERVED_BOOKING, { status: 'active' });

  expect(await screen.findByLabelText('Tenant name')).toHaveDisplayValue('Rohan K Iyer');
});

it('prorates the first rent again for a new check-in date', async () => {
  const { api } = await openEditForm(RESERVED_BOOKING);
  await pickDate('Check-in date', '2027-01-22');

  await pressButton('Save changes');

  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toEqual({
    checkInDate: '2027-01-22',
    firstRentAmount: '2903.00',
  });
});

it('does not send a full first rent again for a new check-in date', async () => {
  const { api } = await openEditForm({ ...RESERVED_BOOKING, firstRentAmount: '9000.00' });
  await pickDate('Check-in date', '2027-01-22');

  await pressButton('Save changes');

  expect(api.getRequests(UPDATE_ROUTE)[0]?.body).toEqual({ checkInDate: '2027-01-22' });
});
