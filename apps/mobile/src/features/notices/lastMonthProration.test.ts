import { buildBooking } from '@/testing/fixtures/bookings';
import { buildDue } from '@/testing/fixtures/ledger';
import { buildSettlement } from '@/testing/fixtures/notices';

import { suggestProration } from './lastMonthProration';

it('deducts the days of a month that is not billed', () => {
  const settlement = buildSettlement({ exitedOn: '2027-01-03', lastRent: null });

  expect(suggestProration(buildBooking(), settlement)).toMatchObject({
    kind: 'deduction',
    amount: '871.00',
  });
});

it('treats rent that is dated after the exit as not billed', () => {
  const settlement = buildSettlement({ exitedOn: '2027-01-03', lastRent: buildDue() });

  expect(suggestProration(buildBooking(), settlement)).toMatchObject({
    kind: 'deduction',
    amount: '871.00',
  });
});

it('waives the days not stayed of a billed month', () => {
  const settlement = buildSettlement({ lastRent: buildDue() });

  expect(suggestProration(buildBooking(), settlement)).toMatchObject({
    kind: 'waiver',
    amount: '3194.00',
  });
});

it('waives at most the unpaid balance', () => {
  const lastRent = buildDue({ paidAmount: '8000.00', balance: '1000.00' });

  expect(suggestProration(buildBooking(), buildSettlement({ lastRent }))?.amount).toBe('1000.00');
});

it('uses the rent that the month was billed at', () => {
  const settlement = buildSettlement({ lastRent: buildDue() });

  expect(suggestProration(buildBooking({ rent: '12000.00' }), settlement)?.amount).toBe('3194.00');
});

it('counts from check-in when the stay began in the same month', () => {
  const booking = buildBooking({ checkInDate: '2027-01-11', firstBillingPeriod: '2027-01' });
  const lastRent = buildDue({ dueDate: '2027-01-11', amount: '6097.00', balance: '6097.00' });

  expect(suggestProration(booking, buildSettlement({ lastRent }))).toMatchObject({
    stayedDayCount: 10,
    amount: '3194.00',
  });
});

it('suggests nothing for a paid month', () => {
  expect(suggestProration(buildBooking(), buildSettlement())).toBeNull();
});

it('suggests nothing before the first billing period of an existing tenant', () => {
  const booking = buildBooking({ firstBillingPeriod: '2027-02' });

  expect(suggestProration(booking, buildSettlement({ lastRent: null }))).toBeNull();
});
