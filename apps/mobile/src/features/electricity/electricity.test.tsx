import { screen } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { emitChange } from '@/testing/emitChange';
import { createPage, failWithStatus } from '@/testing/fakeApi';
import { buildMeter, buildMeterReading } from '@/testing/fixtures/electricity';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

setTestClock('2027-01-09T04:00:00Z');

async function openReadingForm(meters = [buildMeter()]) {
  const app = await renderApp({
    path: '/payments/electricity',
    routes: { 'GET /meters': createPage(meters) },
  });
  await pressButton(/Room 101/);
  return app;
}

it('bills from the remembered reading and rate, in equal shares', async () => {
  const { api } = await openReadingForm();
  await fillField('New reading', '1125');
  await pressButton('Charge ₹1,000');

  expect(api.getRequests('POST /meter-readings')[0]?.body).toEqual({
    roomId: 'room-1',
    lastReadingId: 'reading-1',
    previousReading: '1000.00',
    reading: '1125.00',
    rate: '8.00',
    description: 'Electricity, 125 units',
    dueDate: '2027-01-09',
    shares: [
      { bookingId: 'booking-1', amount: '333.34' },
      { bookingId: 'booking-2', amount: '333.33' },
      { bookingId: 'booking-3', amount: '333.33' },
    ],
  });
});

it('sends edited shares and leaves out a tenant who pays nothing', async () => {
  const { api } = await openReadingForm();
  await fillField('New reading', '1125');
  await fillField('Rohan, bed A', '666.67');
  await fillField('Kabir, bed B', '');
  await pressButton('Charge ₹1,000');

  expect(api.getRequests('POST /meter-readings')[0]?.body).toHaveProperty('shares', [
    { bookingId: 'booking-1', amount: '666.67' },
    { bookingId: 'booking-3', amount: '333.33' },
  ]);
});

it('refuses shares that do not add up to the cost', async () => {
  await openReadingForm();
  await fillField('New reading', '1125');
  await fillField('Rohan, bed A', '333.33');

  expect(screen.getByText('The shares are ₹0.01 short of the cost.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Charge ₹1,000' })).toBeDisabled();
});

it.each([
  ['999', 'Enter a reading above the previous one'],
  ['12,5', 'Enter a reading like 1250 or 1250.5'],
])('refuses the reading %s', async (reading, expectedError) => {
  await openReadingForm();
  await fillField('New reading', reading);
  await pressButton('Add charges');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
});

it('starts from the reading that another user has just saved', async () => {
  const { api } = await openReadingForm();
  const lastReading = buildMeterReading({ id: 'reading-2', reading: '1120.00' });
  await fillField('New reading', '1125');
  api.stubRoutes({
    'GET /meters': createPage([buildMeter({ lastReading })]),
    'POST /meter-readings': failWithStatus(422, { reason: 'Someone has just billed this meter.' }),
  });
  await pressButton('Charge ₹1,000');

  expect(await screen.findByRole('button', { name: 'Charge ₹40' })).toBeOnTheScreen();
});

describe('when a reading at a newer rate loads while the form is open', () => {
  async function receiveNewerReading({ api, services }: Awaited<ReturnType<typeof renderApp>>) {
    await screen.findByDisplayValue('1000');
    const lastReading = buildMeterReading({ id: 'reading-2', reading: '1120.00', rate: '10.00' });
    api.stubRoutes({ 'GET /meters': createPage([buildMeter({ lastReading })]) });
    emitChange(services, 'ledger');
    await screen.findByDisplayValue('1120');
  }

  it('suggests that rate', async () => {
    await receiveNewerReading(await openReadingForm());

    expect(screen.getByLabelText('Rate per unit')).toHaveDisplayValue('10');
  });

  it('keeps a typed rate', async () => {
    const app = await openReadingForm();
    await fillField('Rate per unit', '9');

    await receiveNewerReading(app);

    expect(screen.getByLabelText('Rate per unit')).toHaveDisplayValue('9');
  });
});

it('warns when the previous reading goes back over billed units', async () => {
  await openReadingForm();
  await fillField('Previous reading', '900');

  expect(screen.getByText(/This room is billed up to 1000\./)).toBeOnTheScreen();
});

it('suggests the rate of another room for a first reading', async () => {
  await openReadingForm([
    buildMeter({ lastReading: null }),
    buildMeter({ roomId: 'room-2', roomNumber: '102' }),
  ]);

  expect(await screen.findByLabelText('Rate per unit')).toHaveDisplayValue('8');
});

it('offers no form for a room without tenants', async () => {
  await openReadingForm([buildMeter({ tenants: [] })]);

  expect(await screen.findByText('Nobody to bill')).toBeOnTheScreen();
});
