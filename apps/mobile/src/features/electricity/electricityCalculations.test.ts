import { assert, integer, property } from 'fast-check';

import { calculateBill, splitEqually } from './electricityCalculations';

it('splits ₹1,000 among three as 333.34, 333.33 and 333.33', () => {
  expect(splitEqually(1000_00, 3)).toEqual([333_34, 333_33, 333_33]);
});

it('splits any cost into shares that add up and differ by at most one paisa', () => {
  assert(
    property(
      integer({ min: 1, max: 1e9 }),
      integer({ min: 1, max: 8 }),
      (totalPaise, shareCount) => {
        const shares = splitEqually(totalPaise, shareCount);

        expect(shares.reduce((sum, share) => sum + share)).toBe(totalPaise);
        expect(Math.max(...shares) - Math.min(...shares)).toBeLessThanOrEqual(1);
      },
    ),
  );
});

it.each([
  ['001000', '1,125', '₹8', 1000_00],
  ['1000.1', '1000.3', '10', 2_00],
  ['1000', '1000.5', '8.25', 4_13],
  ['1000', '1000', '8', undefined],
  ['1000', '12,5', '8', undefined],
])('costs %s to %s at %s as %s paise', (previousReading, reading, rate, expectedPaise) => {
  expect(calculateBill({ previousReading, reading, rate })?.costPaise).toBe(expectedPaise);
});
