import { screen } from '@testing-library/react-native';
import { getLocales, useLocales } from 'expo-localization';

import { createPage, failWithStatus, type RouteStubs } from '@/testing/fakeApi';
import { buildUser } from '@/testing/fixtures/account';
import { buildBooking } from '@/testing/fixtures/bookings';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton, pressOption, pressTab } from '@/testing/userActions';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), useLocales: jest.fn() }));

function setPhoneLanguages(...languageCodes: string[]) {
  const locales = languageCodes.map((languageCode) => ({ languageCode }));
  (getLocales as jest.Mock).mockReturnValue(locales);
  (useLocales as jest.Mock).mockReturnValue(locales);
}

async function requestCodeInHindi(routes: RouteStubs) {
  setPhoneLanguages('hi');
  await renderApp({ session: null, routes });
  await fillField('ईमेल', 'asha@example.com');
  await pressButton('कोड भेजें');
}

beforeEach(() => setPhoneLanguages('en'));

it.each([
  [['hi'], 'कोड भेजें'],
  [['mr', 'hi', 'en'], 'कोड भेजें'],
  [['en', 'hi'], 'Send code'],
  [['ta'], 'Send code'],
])('follows the phone languages %j', async (languageCodes, expectedText) => {
  setPhoneLanguages(...languageCodes);

  await renderApp({ session: null });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('keeps the typed e-mail when the language changes on Sign-in', async () => {
  await renderApp({ session: null });
  await fillField('E-mail', 'asha@example.com');

  await pressOption('हिन्दी');

  expect(await screen.findByLabelText('ईमेल')).toHaveDisplayValue('asha@example.com');
});

it('clears a field error that is in the previous language', async () => {
  await renderApp({ session: null });
  await pressButton('Send code');
  await screen.findByText(/^Enter an e-mail address/);

  await pressOption('हिन्दी');

  expect(screen.queryByText(/^Enter an e-mail address/)).not.toBeOnTheScreen();
});

it('keeps the selected language after a restart', async () => {
  const { services } = await renderApp({ session: null });
  await pressOption('हिन्दी');
  await screen.unmountAsync();

  await renderApp({ session: null, services });

  expect(await screen.findByText('कोड भेजें')).toBeOnTheScreen();
});

it('returns to the phone language', async () => {
  await renderApp({ session: null });
  await pressOption('हिन्दी');

  await pressOption('फ़ोन की भाषा');

  expect(await screen.findByText('Send code')).toBeOnTheScreen();
});

it('translates the rows of a mounted list after a change in Settings', async () => {
  const booking = buildBooking({ status: 'active', checkInDate: '2020-03-05' });
  await renderApp({
    path: '/tenants',
    routes: { 'GET /bookings': createPage([booking]), 'GET /me': buildUser() },
  });
  await screen.findByText(/Since 5 Mar 2020/);
  await pressTab('More');
  await pressButton(/^Settings/);

  await pressOption('हिन्दी');
  await pressTab('किरायेदार');

  expect(await screen.findByText(/5 मार्च 2020 से/)).toBeOnTheScreen();
});

it('translates a server error with its params', async () => {
  await requestCodeInHindi({
    'POST /auth/code': failWithStatus(422, {
      code: 'text_too_long',
      reason: 'Use at most 254 characters',
      params: { maximum: '254' },
    }),
  });

  expect(await screen.findByText('ज़्यादा से ज़्यादा 254 अक्षर लिखें')).toBeOnTheScreen();
});

it('shows the reason for an unknown server error code', async () => {
  await requestCodeInHindi({
    'POST /auth/code': failWithStatus(422, { code: 'future_rule', reason: 'A newer rule' }),
  });

  expect(await screen.findByText('A newer rule')).toBeOnTheScreen();
});
