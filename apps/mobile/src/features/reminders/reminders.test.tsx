import { screen } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { createPage, dropConnection, type RouteStubs } from '@/testing/fakeApi';
import { buildProperty } from '@/testing/fixtures/account';
import { buildBalance, buildDue, buildDueSummary } from '@/testing/fixtures/ledger';
import { renderApp, setOnline } from '@/testing/renderApp';
import { fillField, pressButton, pressOption } from '@/testing/userActions';

setTestClock('2027-01-09T04:00:00Z');

function renderPayments(routes: RouteStubs = {}) {
  return renderApp({
    path: '/payments',
    properties: [buildProperty({ upiId: 'maple@bank' })],
    routes: {
      'GET /balances': createPage([buildBalance()]),
      'GET /dues': createPage([buildDue()]),
      'GET /dues/summary': buildDueSummary(),
      ...routes,
    },
  });
}

async function findMessage() {
  return (await screen.findByLabelText('Message')).props.value;
}

async function queuePayment(amount: string) {
  await pressButton(/Rohan Iyer/);
  await fillField('Amount', amount);
  await setOnline(false);
  await pressButton(`Record ₹${amount}`);
}

it('lists the balances of the tenant, their total and the UPI ID', async () => {
  const dues = [
    buildDue({ balance: '5000.00' }),
    buildDue({ id: 'due-2', kind: 'other', description: 'Laundry', balance: '250.50' }),
    buildDue({ id: 'due-3', bookingId: 'booking-2' }),
  ];
  await renderPayments({ 'GET /dues': createPage(dues) });
  await pressButton('Remind all overdue');

  expect(await findMessage()).toContain(
    '• January rent: ₹5,000 (due 5 Jan)\n• Laundry: ₹250.50 (due 5 Jan)\nTotal: ₹5,250.50\n\nPay by UPI to maple@bank',
  );
});

it.each(['=1+1', '<b>A & B</b>', '$& $t(common.all)'])(
  'keeps the name %s as text',
  async (tenantName) => {
    await renderPayments({ 'GET /balances': createPage([buildBalance({ tenantName })]) });
    await pressButton('Remind all overdue');

    expect(await findMessage()).toContain(`Hello ${tenantName},`);
  },
);

it('rewrites the message in the chosen tone', async () => {
  await renderPayments();
  await pressButton('Remind all overdue');
  await pressOption('Firm');

  expect(await findMessage()).toContain('Please clear them today');
});

it('opens the edited message in WhatsApp and records the reminder', async () => {
  const { api, services } = await renderPayments();
  await pressButton(/Rohan Iyer/);
  await pressButton('Remind Rohan Iyer');
  await fillField('Message', 'Rent, please');
  await pressButton('Open WhatsApp');

  expect(services.sharing.openWhatsApp).toHaveBeenCalledWith({
    phoneNumber: '9000000001',
    text: 'Rent, please',
  });
  expect(api.getRequests('POST /bookings/booking-1/reminders')).toHaveLength(1);
});

it('says so when the time of a reminder cannot be saved', async () => {
  await renderPayments({ 'POST /bookings/booking-1/reminders': dropConnection });
  await pressButton('Remind all overdue');
  await pressButton('Open WhatsApp');

  expect(await screen.findByText(/its time could not be saved/)).toBeOnTheScreen();
});

it('shows the date of the last reminder in the list', async () => {
  const balance = buildBalance({ reminderOpenedAt: '2027-01-05T19:00:00Z' });
  await renderPayments({ 'GET /balances': createPage([balance]) });

  expect(await screen.findByText(/Reminded 6 Jan/)).toBeOnTheScreen();
});

it('subtracts a pending payment and warns of it', async () => {
  await renderPayments();
  await queuePayment('4,000');
  await pressButton('Remind all overdue');

  expect(await findMessage()).toContain('Total: ₹5,000');
  expect(screen.getByText(/A payment of ₹4,000 is waiting/)).toBeOnTheScreen();
});

it('offers no message when a pending payment clears the dues', async () => {
  await renderPayments();
  await queuePayment('9,000');
  await pressButton('Remind all overdue');

  expect(await screen.findByText('Nothing is due')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Open WhatsApp' })).toBeNull();
});

it('steps through the overdue tenants only', async () => {
  await renderPayments({
    'GET /balances': createPage([
      buildBalance(),
      buildBalance({ bookingId: 'booking-2' }),
      buildBalance({ bookingId: 'booking-3', overdueAmount: '0.00' }),
    ]),
    'GET /dues': createPage([buildDue(), buildDue({ id: 'due-2', bookingId: 'booking-2' })]),
  });
  await pressButton('Remind all overdue');
  await pressButton('Open WhatsApp');
  await screen.findByText('Reminder 2 of 2');
  await pressButton('Skip');

  expect(await screen.findByText('You opened 1 reminder.')).toBeOnTheScreen();
});
