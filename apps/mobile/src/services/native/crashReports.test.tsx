import * as Sentry from '@sentry/react-native';
import { screen, waitFor } from '@testing-library/react-native';

import { TenantCard } from '@/features/bookings/components/TenantCard';
import { createPage } from '@/testing/fakeApi';
import { createFakeServices } from '@/testing/fakeServices';
import { buildBooking } from '@/testing/fixtures/bookings';
import { renderApp } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';
import { normalizeDigits } from '@/utils/text';

import { createCrashReportService } from './crashReports';

const DSN = 'https://key@sentry.test/1';
const PHONE_NUMBER = '9876543210';
const SPELLINGS = [
  PHONE_NUMBER,
  '98765 43210',
  '+91 98765-43210',
  '+919876543210',
  '09876543210',
  '(987) 654-3210',
  '98.76.54.32.10',
  '98765\u00a043210',
  '\u202a98765\u202c – 43210',
  '98765\n43210',
  'tel:%2B91%2098765%2043210',
  '९८७६५ ४३२१०',
];

const mockSendEnvelope = jest.fn().mockResolvedValue({});

// The real SDK runs, and only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return {
    ...sentry,
    init: (options: object) =>
      sentry.init({
        ...options,
        transport,
        // In development this integration calls the Metro server.
        integrations: (defaults: { name: string }[]) =>
          defaults.filter(({ name }) => name !== 'DebugSymbolicator'),
      }),
  };
});
jest.mock('@/features/bookings/components/TenantCard');

async function waitForSentText(expectedText: string): Promise<string> {
  const getSentText = () => JSON.stringify(mockSendEnvelope.mock.calls);
  await waitFor(() => expect(getSentText()).toContain(expectedText));
  return getSentText();
}

/** Removes everything but digits, so that the check does not depend on a spelling. */
function expectNoPhoneNumber(sentText: string) {
  const digits = normalizeDigits(sentText).replace(/%[0-9A-F]{2}|\D/g, '');
  expect(digits).not.toContain(PHONE_NUMBER);
}

async function crashTenantScreen() {
  jest.mocked(TenantCard).mockImplementation(({ booking }) => {
    console.error('Rendering', booking);
    throw new Error(`Cannot render ${JSON.stringify(booking)} as ${SPELLINGS.join(' or ')}`);
  });
  await renderApp({
    path: '/tenants',
    services: createFakeServices({ crashReports: createCrashReportService(DSN) }),
    routes: { 'GET /bookings': createPage([buildBooking({ tenantPhone: PHONE_NUMBER })]) },
  });
  await pressButton(/Rohan Iyer/);
}

beforeAll(() => jest.spyOn(console, 'error').mockImplementation());
beforeEach(() => mockSendEnvelope.mockClear());
afterEach(() => Sentry.close());

it('does not start Sentry without a DSN', () => {
  createCrashReportService(undefined).reportError(new Error('Render failed'));

  expect(Sentry.getClient()).toBeUndefined();
});

it("sends no phone number after an error on a tenant's screen", async () => {
  await crashTenantScreen();

  expectNoPhoneNumber(await waitForSentText('Cannot render'));
});

it('offers a way back from a screen that crashed', async () => {
  await crashTenantScreen();
  await screen.findByText('This screen stopped working');

  await pressButton('Go back');

  expect(await screen.findByRole('button', { name: /Rohan Iyer/ })).toBeOnTheScreen();
  expect(screen.queryByText('This screen stopped working')).toBeNull();
});

it.each(SPELLINGS)('redacts %j from an error and its cause', async (spelling) => {
  const error = new Error(`Call to ${spelling} failed`, { cause: new Error(spelling) });

  createCrashReportService(DSN).reportError(error);

  expectNoPhoneNumber(await waitForSentText('Call to'));
});

it('sends no phone number from a thrown object', async () => {
  createCrashReportService(DSN).reportError({ tenantPhone: Number(PHONE_NUMBER) });

  expectNoPhoneNumber(await waitForSentText('tenantPhone'));
});

it('sends a failed sync with its source and code', async () => {
  const failure = { source: 'payment', code: 'payment_exceeds_balance', status: 422 };

  createCrashReportService(DSN).reportSyncFailure(failure);

  expect(await waitForSentText('Sync failed')).toContain('code=payment_exceeds_balance');
});
