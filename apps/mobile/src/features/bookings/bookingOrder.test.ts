import { buildBooking } from '@/testing/fixtures/bookings';

import { sortCurrentBookings } from './bookingOrder';

const BOOKINGS = [
  buildBooking({ tenantName: 'Dev', checkInDate: '2027-02-01' }),
  buildBooking({ tenantName: 'Zoya', checkInDate: '2027-01-20' }),
  buildBooking({ tenantName: 'aarav', checkInDate: '2027-03-01' }),
];

it.each([
  ['current', ['aarav', 'Dev', 'Zoya']],
  ['reserved', ['Zoya', 'Dev', 'aarav']],
] as const)('orders %s bookings as %j', (status, expectedNames) => {
  const bookings = sortCurrentBookings(BOOKINGS, { status, source: 'any' });

  expect(bookings.map(({ tenantName }) => tenantName)).toEqual(expectedNames);
});
