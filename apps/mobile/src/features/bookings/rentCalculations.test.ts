import { prorateRent } from './rentCalculations';

it('prorates a part month to the rupee', () => {
  expect(prorateRent(9000_00, 12, '2027-01-20')).toBe(3484_00);
});

it('keeps the paise of the rent for a whole month', () => {
  expect(prorateRent(9000_50, 31, '2027-01-01')).toBe(9000_50);
});
