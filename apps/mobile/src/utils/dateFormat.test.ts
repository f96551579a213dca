import i18next from 'i18next';

import { formatDate, formatPeriod, formatTime } from './dateFormat';

it.each([
  ['en', '00:05', '12:05 am'],
  ['en', '11:59', '11:59 am'],
  ['en', '12:00', '12:00 pm'],
  ['en', '23:30', '11:30 pm'],
  ['hi', '03:59', 'रात 3:59'],
  ['hi', '04:00', 'सुबह 4:00'],
  ['hi', '12:00', 'दोपहर 12:00'],
  ['hi', '16:30', 'शाम 4:30'],
  ['hi', '20:00', 'रात 8:00'],
])('in %s formats %s as %s', async (language, wallTime, expectedText) => {
  await i18next.changeLanguage(language);

  expect(formatTime(`2027-01-20T${wallTime}:00+05:30`)).toBe(expectedText);
});

it('formats a date with the full Hindi month name', async () => {
  await i18next.changeLanguage('hi');

  expect(formatDate('2027-01-20')).toBe('20 जनवरी 2027');
});

it('formats a period with a Hindi month name and ASCII digits', async () => {
  await i18next.changeLanguage('hi');

  expect(formatPeriod('2027-01')).toBe('जनवरी 2027');
});
