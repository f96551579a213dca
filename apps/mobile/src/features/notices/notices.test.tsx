import { screen } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { createPage, failWithStatus } from '@/testing/fakeApi';
import { buildProperty } from '@/testing/fixtures/account';
import { buildBooking } from '@/testing/fixtures/bookings';
import { buildNotice } from '@/testing/fixtures/notices';
import { renderApp, setOnline } from '@/testing/renderApp';
import { fillField, pickDate, pressButton } from '@/testing/userActions';

setTestClock('2027-01-09T04:00:00Z');

function openNoticeForm() {
  return renderApp({
    path: '/notices/new?bookingId=booking-1',
    routes: { 'GET /bookings': createPage([buildBooking()]) },
  });
}

function openNotice(notice = buildNotice(), property = buildProperty()) {
  return renderApp({
    path: '/notices/notice-1',
    properties: [property],
    routes: { 'GET /notices/notice-1': notice },
  });
}

describe('list', () => {
  it('prompts for a notice when none is open', async () => {
    await renderApp({ path: '/tenants/notices', routes: { 'GET /notices': createPage([]) } });

    expect(await screen.findByText('Nobody is leaving')).toBeOnTheScreen();
  });

  it('shows a failed load', async () => {
    await renderApp({ path: '/tenants/notices', routes: { 'GET /notices': failWithStatus(422) } });

    expect(await screen.findByText('Could not load notices')).toBeOnTheScreen();
  });

  it('marks an approved notice whose exit date has come', async () => {
    const notice = buildNotice({ status: 'approved', exitDate: '2027-01-09' });
    await renderApp({ path: '/tenants/notices', routes: { 'GET /notices': createPage([notice]) } });

    expect(await screen.findByText('Exit due')).toBeOnTheScreen();
  });

  it('opens a notice from the Tenants tab while offline', async () => {
    await renderApp({ path: '/tenants', routes: { 'GET /notices': createPage([buildNotice()]) } });
    await screen.findByText('1 to approve');
    await setOnline(false);
    await pressButton(/Notices & exits/);
    await pressButton(/Rohan Iyer/);

    expect(await screen.findByLabelText('Exit date: 8 Feb')).toBeOnTheScreen();
  });
});

describe('form', () => {
  it('defaults to exactly the notice period, which is not short', async () => {
    await openNoticeForm();

    expect(await screen.findByText(/^30 days of notice/)).toBeOnTheScreen();
  });

  it('does not offer a tenant whose notice is waiting for approval', async () => {
    await renderApp({
      path: '/notices/new',
      routes: {
        'GET /bookings': createPage([buildBooking()]),
        'GET /notices': createPage([buildNotice()]),
      },
    });

    expect(await screen.findByText(/has no open notice/)).toBeOnTheScreen();
  });

  it('warns about a short notice before saving', async () => {
    await openNoticeForm();
    await pickDate('Exit date', '2027-01-19');

    expect(screen.getByText('Short notice: 10 days instead of the required 30.')).toBeOnTheScreen();
  });

  it('refuses an exit date before the notice date', async () => {
    await openNoticeForm();
    await pickDate('Exit date', '2027-01-08');
    await pressButton('Save notice');

    expect(
      await screen.findByText('The exit date cannot be before the notice date'),
    ).toBeOnTheScreen();
  });
});

describe('detail', () => {
  it('rejects with a reason', async () => {
    const { api } = await openNotice();
    await pressButton('Reject');
    await fillField('Reason', 'Lock-in period');
    await pressButton('Reject notice');

    expect(api.getRequests('POST /notices/notice-1/reject')).toMatchObject([
      { body: { reason: 'Lock-in period' } },
    ]);
  });

  it.each([
    ['Withdraw notice', 1],
    ['Cancel', 0],
  ])('answers "%s" in the confirmation with %d withdrawals', async (buttonLabel, expectedCount) => {
    const { api } = await openNotice();
    await pressButton('More actions');
    await pressButton('Withdraw notice');

    await pressButton(buttonLabel);

    expect(api.getRequests('POST /notices/notice-1/withdraw')).toHaveLength(expectedCount);
  });

  it('sends only the changed exit date', async () => {
    const { api } = await openNotice();
    await pressButton('More actions');
    await pressButton('Change dates');
    await pickDate('Exit date', '2027-02-28');
    await pressButton('Save changes');

    expect(api.getRequests('PATCH /notices/notice-1')[0]?.body).toEqual({ exitDate: '2027-02-28' });
  });

  it('tells a manager who completes the exit', async () => {
    await openNotice(buildNotice({ status: 'approved' }), buildProperty({ role: 'manager' }));

    expect(await screen.findByText('An owner or head completes the exit.')).toBeOnTheScreen();
  });

  it('itemizes the statement of a completed exit', async () => {
    const deductionItems = [{ description: 'Cupboard lock', amount: '1000.00' }];
    await openNotice(
      buildNotice({ status: 'exited', exitedOn: '2027-01-09', deductionItems, refund: '8000.00' }),
    );

    expect(await screen.findByLabelText('Cupboard lock: −₹1,000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Refund to tenant: ₹8,000')).toBeOnTheScreen();
  });
});
