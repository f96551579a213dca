import { formatAmount, parseAmount, sumAmounts, toDecimal } from './money';

it.each([
  ['9000', 900000],
  [' ₹9,000 ', 900000],
  ['Rs. 9000/-', 900000],
  ['1,25,000', 12500000],
  ['1000.1', 100010],
  ['९०००', 900000],
])('parses the typed amount %j', (text, expectedPaise) => {
  expect(parseAmount(text)).toBe(expectedPaise);
});

it.each(['', '9,50', '1.234', '-5', '1e3', 'nine'])(
  'rejects the invalid or ambiguous amount %j',
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);

it.each([
  ['0.00', '₹0'],
  ['999.00', '₹999'],
  ['125000.00', '₹1,25,000'],
  ['10000000.00', '₹1,00,00,000'],
  ['1250.30', '₹1,250.30'],
  ['-1000.00', '−₹1,000'],
])('formats %s as %s', (amount, expectedText) => {
  expect(formatAmount(amount)).toBe(expectedText);
});

it('adds amounts without floating-point error', () => {
  expect(toDecimal(sumAmounts(['1000.10', '250.20']))).toBe('1250.30');
});
