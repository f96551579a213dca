import { parsePhoneNumber } from './phone';

it.each([
  '9000000001',
  '+91 90000-00001',
  '09000000001',
  '919000000001',
  '\u202a+91 90000 00001\u202c',
])('normalizes %j', (text) => {
  expect(parsePhoneNumber(text)).toBe('9000000001');
});

it('keeps a ten-digit number that starts with 91', () => {
  expect(parsePhoneNumber('9100000001')).toBe('9100000001');
});

it.each(['900000001', '90000000011', '+1 9000000001'])('rejects %j', (text) => {
  expect(parsePhoneNumber(text)).toBeNull();
});
