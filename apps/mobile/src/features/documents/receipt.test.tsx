import { screen } from '@testing-library/react-native';

import { buildBooking } from '@/testing/fixtures/bookings';
import { buildPayment } from '@/testing/fixtures/ledger';
import { renderApp } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

async function renderPayment(payment = buildPayment()) {
  const { services } = await renderApp({
    path: '/payments/payment-1',
    routes: { 'GET /payments/payment-1': payment, 'GET /bookings/booking-1': buildBooking() },
  });
  return services.sharing;
}

it('shares a PDF named after the receipt number', async () => {
  const sharing = await renderPayment();
  await pressButton('Share PDF');

  expect(sharing.sharePdf).toHaveBeenCalledWith({
    fileName: 'Receipt-12.pdf',
    html: expect.stringContaining('<td>January 2027 rent</td><td>₹9,000</td>'),
  });
});

it('names the bed at the time of the payment after a move', async () => {
  const sharing = await renderPayment(
    buildPayment({ previousBed: { roomNumber: '104', bedLabel: 'D' } }),
  );

  await pressButton('Print');

  expect(sharing.printHtml).toHaveBeenCalledWith(expect.stringContaining('<dd>Room 104 D</dd>'));
});

it('shows an error when printing fails', async () => {
  const sharing = await renderPayment();
  jest.mocked(sharing.printHtml).mockRejectedValue(new Error('No print service'));
  await pressButton('Print');

  expect(await screen.findByText(/Could not prepare the document/)).toBeOnTheScreen();
});

it('offers no receipt for an amount paid from the advance', async () => {
  await renderPayment(buildPayment({ mode: 'advance_adjustment', receiptNumber: null }));
  await screen.findByText('Rohan Iyer');

  expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
});
