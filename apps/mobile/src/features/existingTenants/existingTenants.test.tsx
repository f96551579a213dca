import { screen, waitFor } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { emitChange } from '@/testing/emitChange';
import { createPage } from '@/testing/fakeApi';
import { buildBooking } from '@/testing/fixtures/bookings';
import { buildRoom } from '@/testing/fixtures/rooms';
import { renderApp } from '@/testing/renderApp';
import { fillField, pickDate, pressButton, pressOption, selectOption } from '@/testing/userActions';

setTestClock('2027-01-09T04:00:00Z');

async function openExistingTenantForm() {
  const app = await renderApp({
    path: '/bookings/new',
    routes: { 'GET /rooms': createPage([buildRoom()]), 'POST /bookings/existing': buildBooking() },
  });
  await fillField('Tenant name', 'Siddharth Menon');
  await pressOption('Already staying');
  return app;
}

async function fillExistingTenantForm() {
  const app = await openExistingTenantForm();
  await fillField('Phone', '90000 00002');
  await selectOption('Bed', 'Room 101 A');
  await pickDate('Check-in date', '2025-06-11');
  await fillField('Advance held', '18,000');
  return app;
}

it('saves a tenant who is already staying, with a blank amount as zero', async () => {
  const { api } = await fillExistingTenantForm();
  await pressOption('No, bill January rent too');
  await pressButton('Add tenant');

  await screen.findByText('Booking');
  expect(api.getRequests('POST /bookings/existing')[0]?.body).toEqual({
    bedId: 'bed-a',
    tenantName: 'Siddharth Menon',
    tenantPhone: '9000000002',
    checkInDate: '2025-06-11',
    rent: '9000.00',
    advanceHeld: '18000.00',
    outstandingAmount: '0.00',
    firstBillingPeriod: '2027-01',
  });
});

it.each([
  ['2025-06-11', '5 Jan'],
  ['2027-01-08', '8 Jan'],
])('for a check-in on %s, says that the first rent is due on %s', async (checkInDate, dueDate) => {
  await openExistingTenantForm();

  await pickDate('Check-in date', checkInDate);

  expect(screen.getByText(`It is billed now, as due on ${dueDate}`)).toBeOnTheScreen();
});

it('keeps the opening balances through a switch and back', async () => {
  await fillExistingTenantForm();

  await pressOption('New tenant');
  await pressOption('Already staying');

  expect(screen.getByLabelText('Advance held')).toHaveDisplayValue('18,000');
});

it('suggests an advance for a bed that was chosen before the switch', async () => {
  await fillExistingTenantForm();

  await pressOption('New tenant');

  expect(screen.getByLabelText('Advance')).toHaveDisplayValue('9,000');
});

it('confirms the save with a toast', async () => {
  await fillExistingTenantForm();
  await pressOption('Yes, or it is already paid');

  await pressButton('Add tenant');

  expect(await screen.findByText('Tenant added')).toBeOnTheScreen();
});

it('requires a choice of the first month to bill', async () => {
  await fillExistingTenantForm();
  await pressButton('Add tenant');

  expect(await screen.findByText('Choose one')).toBeOnTheScreen();
});

it('points to the unanswered billing question from beside the save button', async () => {
  await fillExistingTenantForm();

  await pressButton('Add tenant');

  expect(await screen.findByText(/^Answer the question/)).toBeOnTheScreen();
});

it('keeps the input when switching back to a new tenant', async () => {
  await fillExistingTenantForm();
  await pressOption('New tenant');

  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('90000 00002');
});

it('asks before discarding input typed before the switch', async () => {
  await openExistingTenantForm();
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('sends only the corrected opening balance', async () => {
  const balances = { advanceHeld: '18000.00', outstandingAmount: '4500.00' };
  const { api } = await renderApp({
    path: '/bookings/booking-1/opening-balances',
    routes: {
      'GET /bookings/booking-1/opening-balances': balances,
      'PATCH /bookings/booking-1/opening-balances': balances,
    },
  });
  await fillField('Outstanding', '500');
  await pressButton('Save changes');

  expect(api.getRequests('PATCH /bookings/booking-1/opening-balances')[0]?.body).toEqual({
    outstandingAmount: '500.00',
  });
});

it('does not undo an advance that another user corrected meanwhile', async () => {
  const path = '/bookings/booking-1/opening-balances';
  const getBalances = jest.fn(() => ({ advanceHeld: '0.00', outstandingAmount: '4500.00' }));
  const { api, services } = await renderApp({ path, routes: { [`GET ${path}`]: getBalances } });
  await fillField('Outstanding', '500');
  getBalances.mockReturnValue({ advanceHeld: '9000.00', outstandingAmount: '4500.00' });
  emitChange(services, 'ledger');
  await waitFor(() => expect(getBalances).toHaveBeenCalledTimes(2));

  await pressButton('Save changes');

  expect(api.getRequests(`PATCH ${path}`)[0]?.body).toEqual({ outstandingAmount: '500.00' });
});

it('shows the current opening balances after a restart with the form open', async () => {
  const path = '/bookings/booking-1/opening-balances';
  const balances = { advanceHeld: '1800.00', outstandingAmount: '0.00' };
  const { services } = await renderApp({ path, routes: { [`GET ${path}`]: balances } });
  await screen.findByDisplayValue('1,800');
  await screen.unmountAsync();

  const correctedBalances = { ...balances, advanceHeld: '18000.00' };
  await renderApp({ path, services, routes: { [`GET ${path}`]: correctedBalances } });

  expect(await screen.findByDisplayValue('18,000')).toBeOnTheScreen();
});
