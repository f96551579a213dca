import { formatAxisAmount, getAxisMaximum } from './chartScale';

it.each([
  [0, '₹1K', '₹500'],
  [9_000, '₹10K', '₹5K'],
  [1_00_000, '₹1L', '₹50K'],
  [4_59_000, '₹5L', '₹2.5L'],
  [1_10_00_000, '₹1.2Cr', '₹60L'],
])('labels the axis for ₹%d with %s and %s', (rupees, expectedTop, expectedMiddle) => {
  const axisPaise = getAxisMaximum(rupees * 100);

  expect([axisPaise, axisPaise / 2].map(formatAxisAmount)).toEqual([expectedTop, expectedMiddle]);
});
