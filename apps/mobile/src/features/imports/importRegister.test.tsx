import type { TenantImportResponse } from '@roostdesk/contracts';
import { screen, waitFor } from '@testing-library/react-native';

import { setTestClock } from '@/testing/clock';
import { dropConnection, failWithStatus, stallResponse, type RouteStubs } from '@/testing/fakeApi';
import { createFakeServices } from '@/testing/fakeServices';
import { buildProperty } from '@/testing/fixtures/account';
import { renderApp } from '@/testing/renderApp';
import { pressButton, pressOption } from '@/testing/userActions';

setTestClock('2027-01-09T04:00:00Z');

const IMPORT_ROUTE = 'POST /imports/tenants';
const ROW_ERROR = {
  rowNumber: 4,
  columnName: 'Mobile',
  code: 'register_invalid_phone',
  reason: '“12345” is not a 10-digit phone number',
  params: { value: '12345' },
};

function buildReport(overrides: Partial<TenantImportResponse> = {}): TenantImportResponse {
  return {
    createdBookingCount: 4,
    createdRoomCount: 3,
    createdBedCount: 5,
    skippedRowCount: 0,
    monthlyRentAmount: '36000.00',
    advanceHeldAmount: '72000.00',
    outstandingAmount: '104500.00',
    sampleTenants: [],
    unusedColumnNames: ['Remarks'],
    errorCount: 0,
    errors: [],
    ...overrides,
  };
}

function renderImport(routes: RouteStubs = {}, byteCount = 400) {
  const file = { name: 'register.csv', byteCount, formPart: new Blob(['Room']) };
  const services = createFakeServices({ pickDocument: async () => file });
  return renderApp({ path: '/imports/new', services, routes });
}

async function checkFile(stub: object = buildReport(), byteCount?: number) {
  const app = await renderImport({ [IMPORT_ROUTE]: stub }, byteCount);
  await pressButton('Choose a file');
  await pressOption('Yes, or it is already paid');
  await pressButton('Check the file');
  return app;
}

it('previews the totals and the unused columns', async () => {
  await checkFile();

  expect(await screen.findByLabelText('Outstanding: ₹1,04,500')).toBeOnTheScreen();
  expect(screen.getByText('This column is not used: Remarks')).toBeOnTheScreen();
});

it('sends a dry run, and saves only after the confirmation', async () => {
  const { api } = await checkFile();
  await pressButton('Import 4 tenants');
  await screen.findByText('Your register is in');

  const forms = api.getRequests(IMPORT_ROUTE).map(({ body }) => body as FormData);
  expect(forms.map((form) => form.get('dryRun'))).toEqual(['true', 'false']);
  expect(forms[1]?.get('firstBillingPeriod')).toBe('2027-02');
});

it('requires a file and an answer about this month’s rent', async () => {
  await renderImport();
  await pressButton('Check the file');

  expect(await screen.findByText('Choose the file to import')).toBeOnTheScreen();
  expect(screen.getByText('Choose one')).toBeOnTheScreen();
});

it('refuses an oversized file without uploading it', async () => {
  const { api } = await checkFile(buildReport(), 6_000_000);

  await screen.findByText('This file is larger than 5 MB');
  expect(api.getRequests(IMPORT_ROUTE)).toEqual([]);
});

it('shows why the server could not read the file', async () => {
  await checkFile(failWithStatus(422, { reason: 'This file has no rows', fieldName: 'file' }));

  expect(await screen.findByText('This file has no rows')).toBeOnTheScreen();
});

it('lists each error with its row and column', async () => {
  await checkFile(buildReport({ errorCount: 1, errors: [ROW_ERROR] }));

  expect(await screen.findByText('Row 4 · Mobile')).toBeOnTheScreen();
  expect(screen.getByText(ROW_ERROR.reason)).toBeOnTheScreen();
});

it('lists an error that arose after the preview', async () => {
  const { api } = await checkFile();
  await screen.findByText('Nothing is saved yet');
  api.stubRoutes({ [IMPORT_ROUTE]: buildReport({ errorCount: 1, errors: [ROW_ERROR] }) });
  await pressButton('Import 4 tenants');

  expect(await screen.findByText('1 thing to fix')).toBeOnTheScreen();
});

it('shows progress while the import runs', async () => {
  const { api } = await checkFile();
  await screen.findByText('Nothing is saved yet');
  api.stubRoutes({ [IMPORT_ROUTE]: stallResponse });
  await pressButton('Import 4 tenants');

  expect(await screen.findByText('Sending the file')).toBeOnTheScreen();
});

it('can be confirmed again after a dropped connection', async () => {
  const { api } = await checkFile();
  await screen.findByText('Nothing is saved yet');
  api.stubRoutes({ [IMPORT_ROUTE]: dropConnection });
  await pressButton('Import 4 tenants');
  await screen.findByText(/Could not reach the server/);
  api.stubRoutes({ [IMPORT_ROUTE]: buildReport() });
  await pressButton('Import 4 tenants');

  expect(await screen.findByText('Your register is in')).toBeOnTheScreen();
});

it('says so when the file adds nothing', async () => {
  await checkFile(buildReport({ createdBookingCount: 0, createdBedCount: 0, skippedRowCount: 4 }));

  expect(await screen.findByText('Nothing new to import')).toBeOnTheScreen();
});

it('shares the template', async () => {
  const bytes = new Uint8Array([80, 75]);
  const { services } = await renderImport({ 'GET /imports/tenants/template': bytes.buffer });
  await pressButton(/Get the template/);

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ fileName: 'tenant-register.xlsx', bytes }),
    ),
  );
});

it('is not offered to a manager', async () => {
  await renderApp({ path: '/more', properties: [buildProperty({ role: 'manager' })] });
  await screen.findByText('Properties');

  expect(screen.queryByText('Import tenants')).toBeNull();
});
