import type { AuditEventResponse, BedResponse, Role } from '@roostdesk/contracts';
import { screen } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { emitChange } from '@/testing/emitChange';
import { createPage } from '@/testing/fakeApi';
import { buildProperty } from '@/testing/fixtures/account';
import { buildBooking } from '@/testing/fixtures/bookings';
import { buildLedger, buildPayment } from '@/testing/fixtures/ledger';
import { buildBed, buildRoom } from '@/testing/fixtures/rooms';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton, selectOption } from '@/testing/userActions';

setTestClock('2027-01-09T04:00:00Z');

describe('moving', () => {
  async function chooseBed(bed: Partial<BedResponse> = {}) {
    const app = await renderApp({
      path: '/bookings/booking-1/move',
      routes: {
        'GET /bookings/booking-1': buildBooking(),
        'GET /rooms': createPage([buildRoom({ beds: [buildBed(bed)] })]),
      },
    });
    await selectOption('New bed', 'Room 101 A');
    return app;
  }

  it('moves to a vacant bed', async () => {
    const { api } = await chooseBed();
    await pressButton('Move tenant');

    expect(api.getRequests('POST /bookings/booking-1/transfer-bed')[0]?.body).toEqual({
      bedId: 'bed-a',
    });
  });

  it('swaps with the tenant of an occupied bed', async () => {
    const { api } = await chooseBed({ status: 'occupied', bookingId: 'booking-2' });
    await pressButton('Swap beds');

    expect(api.getRequests('POST /bookings/booking-1/swap-beds')[0]?.body).toEqual({
      otherBookingId: 'booking-2',
    });
  });

  it.each<[string, Partial<BedResponse>]>([
    ['leaves it', {}],
    ['is replaced', { status: 'occupied', bookingId: 'booking-3' }],
  ])('requests the chosen bed, not a swap, after its tenant %s', async (_change, updatedBed) => {
    const { api, services } = await chooseBed({ status: 'occupied', bookingId: 'booking-2' });
    api.stubRoutes({ 'GET /rooms': createPage([buildRoom({ beds: [buildBed(updatedBed)] })]) });
    emitChange(services, 'tenancy');

    await pressButton('Move tenant');

    expect(api.getRequests('POST /bookings/booking-1/transfer-bed')[0]?.body).toEqual({
      bedId: 'bed-a',
    });
  });

  it('refuses a blocked bed', async () => {
    await chooseBed({ status: 'blocked' });

    expect(await screen.findByText('Bed not available')).toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  function openCancellationForm(role: Role = 'owner') {
    return renderApp({
      path: '/bookings/booking-1/cancel',
      properties: [buildProperty({ role })],
      routes: {
        'GET /bookings/booking-1': buildBooking(),
        'GET /bookings/booking-1/ledger': buildLedger({
          payments: [
            buildPayment({ amount: '4000.00' }),
            buildPayment({ voidedAt: '2027-01-08T04:00:00Z' }),
            buildPayment({ mode: 'opening_balance' }),
          ],
        }),
      },
    });
  }

  it('proposes to return all the money received', async () => {
    const { api } = await openCancellationForm();
    await fillField('Reason', 'Did not arrive');
    await pressButton('Cancel booking');

    expect(api.getRequests('POST /bookings/booking-1/cancel')[0]?.body).toEqual({
      reason: 'Did not arrive',
      refund: '4000.00',
    });
  });

  async function receiveSecondPayment({ api, services }: Awaited<ReturnType<typeof renderApp>>) {
    await screen.findByText('₹4,000');
    const payments = [buildPayment({ amount: '4000.00' }), buildPayment({ amount: '5000.00' })];
    api.stubRoutes({ 'GET /bookings/booking-1/ledger': buildLedger({ payments }) });
    emitChange(services, 'ledger');
    await screen.findByText('₹9,000');
  }

  it('also proposes to return a payment that arrives while the form is open', async () => {
    await receiveSecondPayment(await openCancellationForm());

    expect(await screen.findByDisplayValue('9,000')).toBeOnTheScreen();
  });

  it('proposes a refund when the first payment arrives while the form is open', async () => {
    const { api, services } = await renderApp({
      path: '/bookings/booking-1/cancel',
      routes: {
        'GET /bookings/booking-1': buildBooking(),
        'GET /bookings/booking-1/ledger': buildLedger(),
      },
    });
    await fillField('Reason', 'Did not arrive');

    api.stubRoutes({
      'GET /bookings/booking-1/ledger': buildLedger({ payments: [buildPayment()] }),
    });
    emitChange(services, 'ledger');

    expect(await screen.findByDisplayValue('9,000')).toBeOnTheScreen();
  });

  it('keeps a typed refund when a payment arrives', async () => {
    const app = await openCancellationForm();
    await fillField('Amount returned', '1,000');

    await receiveSecondPayment(app);

    expect(screen.getByDisplayValue('1,000')).toBeOnTheScreen();
  });

  it('refuses to return more than was received', async () => {
    await openCancellationForm();
    await fillField('Amount returned', '4001');
    await pressButton('Cancel booking');

    expect(await screen.findByText('This is more than the ₹4,000 received')).toBeOnTheScreen();
  });

  it('is disabled for a manager once the tenant has checked in and paid', async () => {
    await openCancellationForm('manager');

    expect(await screen.findByRole('button', { name: 'Cancel booking' })).toBeDisabled();
  });
});

describe('history', () => {
  const rentDetails = { amount: '4000.00', dueKind: 'rent', duePeriod: '2027-01' };

  it.each<[string, AuditEventResponse['details'], RegExp]>([
    ['payment_recorded', { ...rentDetails, mode: 'cash' }, /January rent/],
    [
      'payment_recorded',
      { ...rentDetails, mode: 'cash', paidOn: '2027-01-02' },
      /January rent · Paid on 2 Jan/,
    ],
    [
      'payment_recorded',
      { ...rentDetails, mode: 'cash', paidOn: '2027-01-09' },
      /January rent\sToday/,
    ],
    ['payment_voided', { ...rentDetails, reason: 'Entered twice' }, /January rent · Entered twice/],
    ['due_waived', { ...rentDetails, cause: 'days_not_stayed' }, /January rent · Days not stayed/],
    [
      'booking_updated',
      { rent: '9500.00', previousRent: '9000.00' },
      /Rent changed from ₹9,000 to ₹9,500/,
    ],
    [
      'bed_transferred',
      { previousRoomNumber: '104', previousBedLabel: 'D', roomNumber: '101', bedLabel: 'B' },
      /Moved from 104 D to 101 B/,
    ],
    [
      'exit_completed',
      { exitedOn: '2027-01-09', refund: '0.00', outstandingAmount: '4000.00' },
      /₹4,000 left to collect/,
    ],
  ])('describes %s in plain words', async (action, details, expectedText) => {
    const event: AuditEventResponse = {
      id: 'event-1',
      action,
      details,
      actorName: 'Meera Shah',
      createdAt: '2027-01-09T03:00:00Z',
    };
    await renderApp({
      path: '/bookings/booking-1',
      routes: {
        'GET /bookings/booking-1': buildBooking(),
        'GET /bookings/booking-1/history': createPage([event]),
      },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
